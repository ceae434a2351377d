import {randomUUID} from 'node:crypto';
import {createServer} from 'node:http';

import {
  androidpublisher,
  type androidpublisher_v3,
  auth,
} from '@googleapis/androidpublisher';
import express from 'express';
import {describe, expect, it} from 'vitest';

import {
  isSubscriber,
  saveEntitlement,
} from '../../src/entitlements/entitlementQueries.js';
import {createPlayStoreVerifier} from '../../src/entitlements/playStoreVerifier.js';
import {listenOnLoopback} from '../support/loopback.js';
import {createDevReceipt} from '../support/requestBuilders.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {
  FUTURE_DATE,
  PAST_DATE,
  PRODUCT_IDS,
  requestVerification,
  sendStoreReply,
  type StoreReply,
} from './storeTestSupport.js';

const PACKAGE_NAME = 'com.example.alcove';
const PURCHASE_TOKEN = 'abcdefghijklmnop.AO-J1Oy_example';
const ACCESS_TOKEN = 'access-token';
const OAUTH_REPLY: StoreReply = {
  status: 200,
  body: {access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600},
};
const ACTIVE_ITEM = {
  productId: PRODUCT_IDS.yearly,
  expiryTime: FUTURE_DATE.toISOString(),
};
const EXPIRED_ITEM = {...ACTIVE_ITEM, expiryTime: PAST_DATE.toISOString()};
const UNSTARTED_ITEM = {productId: PRODUCT_IDS.monthly};

const {pool} = setUpTestDatabase();

function createReply(
  state: string,
  overrides: androidpublisher_v3.Schema$SubscriptionPurchaseV2 = {},
): StoreReply {
  return {
    status: 200,
    body: {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [ACTIVE_ITEM],
      ...overrides,
    },
  };
}

function createErrorReply(status: number): StoreReply {
  return {status, body: {error: {code: status, message: 'Request failed'}}};
}

/** Runs the real verifier and Google's client against a loopback OAuth endpoint and Play Developer API. */
async function verifyReceipt(
  reply: StoreReply,
  {receipt = PURCHASE_TOKEN, oauthReply = OAUTH_REPLY} = {},
) {
  const store = express()
    .post('/token', (_request, response) =>
      sendStoreReply(response, oauthReply),
    )
    .get(
      `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens/:token`,
      ({headers, params}, response) => {
        expect(headers.authorization).toBe(`Bearer ${ACCESS_TOKEN}`);
        sendStoreReply(
          response,
          params.token === PURCHASE_TOKEN ? reply : createErrorReply(400),
        );
      },
    );
  const {href: rootUrl} = await listenOnLoopback(createServer(store));

  const client = new auth.OAuth2({
    endpoints: {oauth2TokenUrl: `${rootUrl}token`},
    credentials: {refresh_token: 'refresh-token'},
  });
  const playStore = createPlayStoreVerifier(
    {
      packageName: PACKAGE_NAME,
      serviceAccountFile: '',
      productIds: PRODUCT_IDS,
    },
    androidpublisher({version: 'v3', auth: client, rootUrl}),
  );
  return requestVerification(pool, {playStore}, {store: 'playStore', receipt});
}

describe('a Google Play purchase token', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'is active until its expiry in state %s',
    async state => {
      expect(await verifyReceipt(createReply(state))).toEqual({
        active: true,
        plan: 'yearly',
        expiresAt: FUTURE_DATE.toISOString(),
      });
    },
  );

  it.each([
    ['expired', 'EXPIRED', EXPIRED_ITEM],
    ['refunded before its expiry', 'EXPIRED', ACTIVE_ITEM],
    ['on hold', 'ON_HOLD', EXPIRED_ITEM],
    ['paused', 'PAUSED', EXPIRED_ITEM],
    ['awaiting payment', 'PENDING', UNSTARTED_ITEM],
  ])('is inactive when %s', async (_description, state, lineItem) => {
    expect(
      await verifyReceipt(createReply(state, {lineItems: [lineItem]})),
    ).toMatchObject({active: false});
  });

  it('keeps the current plan during a deferred change', async () => {
    const reply = createReply('ACTIVE', {
      lineItems: [UNSTARTED_ITEM, ACTIVE_ITEM],
    });

    expect(await verifyReceipt(reply)).toMatchObject({
      active: true,
      plan: 'yearly',
    });
  });

  it('ends the purchase that it replaced', async () => {
    const installId = randomUUID();
    await saveEntitlement(pool, installId, 'playStore', {
      purchaseId: 'old-token',
      plan: 'monthly',
      expiresAt: FUTURE_DATE,
    });

    await verifyReceipt(
      createReply('ACTIVE', {linkedPurchaseToken: 'old-token'}),
    );

    expect(await isSubscriber(pool, installId, new Date())).toBe(false);
  });

  it('is refused for another product', async () => {
    const reply = createReply('ACTIVE', {
      lineItems: [{...ACTIVE_ITEM, productId: 'other'}],
    });

    expect(await verifyReceipt(reply)).toMatchObject({code: 'invalid_receipt'});
  });

  it.each([
    ['forged', 'forged-token'],
    ['a development receipt', createDevReceipt()],
    ['a valid token with a suffix', `${PURCHASE_TOKEN}?copy=2`],
    ['an unpaired surrogate', 'token\ud800'],
    ['too long for a URL', 'x'.repeat(20_000)],
  ])('is refused when it is %s', async (_description, receipt) => {
    expect(await verifyReceipt(createReply('ACTIVE'), {receipt})).toMatchObject(
      {code: 'invalid_receipt'},
    );
  });

  it.each([
    [404, 'invalid_receipt'],
    [410, 'invalid_receipt'],
    [403, 'service_unavailable'],
    [429, 'service_unavailable'],
    [503, 'service_unavailable'],
  ])("turns the store's status %d into %s", async (status, code) => {
    expect(await verifyReceipt(createErrorReply(status))).toMatchObject({code});
  });

  it('gets 503 when the store drops the connection', async () => {
    expect(await verifyReceipt('disconnect')).toMatchObject({status: 503});
  });

  it("gets 503 when the server's own credentials are refused", async () => {
    const oauthReply = {status: 400, body: {error: 'invalid_grant'}};

    expect(
      await verifyReceipt(createReply('ACTIVE'), {oauthReply}),
    ).toMatchObject({status: 503});
  });
});
