import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {createReceiptVerifiers} from '../../src/entitlements/createReceiptVerifiers.js';
import {isSubscriber} from '../../src/entitlements/entitlementQueries.js';
import {storeValues} from '../../src/generated/api.js';
import {setUpContributionApi} from '../support/contributionApi.js';
import {createDevReceipt, getDateInDays} from '../support/requestBuilders.js';
import {createTestSettings} from '../support/testApp.js';
import {requestVerification} from './storeTestSupport.js';

const {pool, postReceipt, createSubscriber} = setUpContributionApi();

function getSubscriberFlags(installIds: string[]): Promise<boolean[]> {
  return Promise.all(
    installIds.map(installId => isSubscriber(pool, installId, new Date())),
  );
}

describe('POST /entitlements/verify', () => {
  it('returns the plan and expiry of a valid receipt', async () => {
    const expiresAt = getDateInDays(365);

    const {body} = await postReceipt(
      randomUUID(),
      `dev:yearly:1:${expiresAt.getTime()}`,
    );

    expect(body).toEqual({
      active: true,
      plan: 'yearly',
      expiresAt: expiresAt.toISOString(),
    });
  });

  it.each([
    'receipt',
    'dev:weekly:1:1',
    'dev:monthly::1',
    'dev:monthly:1:soon',
  ])('refuses the malformed development receipt %s', async receipt => {
    const {body} = await postReceipt(randomUUID(), receipt);

    expect(body).toMatchObject({status: 422, code: 'invalid_receipt'});
  });

  it.each(storeValues)(
    'answers a development receipt with 503 while %s is not configured',
    async store => {
      const verifiers = createReceiptVerifiers(createTestSettings());

      const body = await requestVerification(pool, verifiers, {
        store,
        receipt: createDevReceipt(),
      });

      expect(body).toMatchObject({status: 503, code: 'service_unavailable'});
    },
  );
});

describe('one purchase', () => {
  it('backs its 5 most recently verified installs', async () => {
    const receipt = createDevReceipt();
    const firstInstallId = await createSubscriber(receipt);
    const installIds = [firstInstallId];
    while (installIds.length < 5) {
      installIds.push(await createSubscriber(receipt));
    }
    await postReceipt(firstInstallId, receipt);

    installIds.push(await createSubscriber(receipt));

    expect(await getSubscriberFlags(installIds)).toEqual([
      true,
      false,
      true,
      true,
      true,
      true,
    ]);
  });

  it('backs 5 installs when 20 verify at once', async () => {
    const receipt = createDevReceipt();

    const installIds = await Promise.all(
      Array.from({length: 20}, () => createSubscriber(receipt)),
    );

    expect((await getSubscriberFlags(installIds)).filter(Boolean)).toHaveLength(
      5,
    );
  });

  it('ends for every install once one of them reveals a refund', async () => {
    const purchaseId = randomUUID();
    const installId = await createSubscriber(createDevReceipt({purchaseId}));

    await postReceipt(
      randomUUID(),
      createDevReceipt({purchaseId, expiresAt: getDateInDays(-1)}),
    );

    expect(await getSubscriberFlags([installId])).toEqual([false]);
  });

  it('stays active when the install also verifies an older, expired purchase', async () => {
    const installId = await createSubscriber();

    await postReceipt(
      installId,
      createDevReceipt({expiresAt: getDateInDays(-100)}),
    );

    expect(await getSubscriberFlags([installId])).toEqual([true]);
  });
});
