import {
  APIError,
  type JWSTransactionDecodedPayload,
  Status,
} from '@apple/app-store-server-library';
import {describe, expect, it} from 'vitest';

import {createAppStoreVerifier} from '../../src/entitlements/appStoreVerifier.js';
import type {AppStoreSettings} from '../../src/settings.js';
import {createDevReceipt} from '../support/requestBuilders.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {createCertificateChain} from './certificateChain.js';
import {
  APP_IDENTIFIERS,
  BUNDLE_ID,
  createVerifierWithMockStore,
  TRANSACTION_ID,
} from './mockAppStore.js';
import {
  FUTURE_DATE,
  PAST_DATE,
  PRODUCT_IDS,
  requestVerification,
  type StoreReply,
} from './storeTestSupport.js';

type Scenario = {
  receipt?: string;
  reply?: StoreReply;
  environments?: AppStoreSettings['environments'];
};

const {pool} = setUpTestDatabase();
const trustedChain = await createCertificateChain();

function signTransaction(
  overrides: JWSTransactionDecodedPayload = {},
  chain = trustedChain,
): Promise<string> {
  return chain.signPayload({
    transactionId: TRANSACTION_ID,
    originalTransactionId: TRANSACTION_ID,
    bundleId: BUNDLE_ID,
    productId: PRODUCT_IDS.monthly,
    type: 'Auto-Renewable Subscription',
    environment: 'Production',
    expiresDate: FUTURE_DATE.getTime(),
    signedDate: Date.now(),
    ...overrides,
  });
}

async function createStatusReply(
  status: Status,
  transaction: JWSTransactionDecodedPayload = {},
): Promise<StoreReply> {
  const {environment = 'Production'} = transaction;
  const gracePeriodExpiresDate =
    status === Status.BILLING_GRACE_PERIOD ? FUTURE_DATE.getTime() : undefined;
  const lastTransaction = {
    status,
    originalTransactionId: TRANSACTION_ID,
    signedTransactionInfo: await signTransaction(transaction),
    signedRenewalInfo: await trustedChain.signPayload({
      environment,
      gracePeriodExpiresDate,
    }),
  };
  return {
    status: 200,
    body: {
      environment,
      bundleId: BUNDLE_ID,
      data: [
        {subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction]},
      ],
    },
  };
}

async function verifyReceipt({
  receipt,
  reply,
  environments = ['Production'],
}: Scenario = {}) {
  const appStore = await createVerifierWithMockStore(
    trustedChain.rootCertificate,
    reply ?? (await createStatusReply(Status.ACTIVE)),
    environments,
  );
  return requestVerification(
    pool,
    {appStore},
    {store: 'appStore', receipt: receipt ?? (await signTransaction())},
  );
}

async function createAlteredReceipt(): Promise<string> {
  const [header, , signature] = (await signTransaction()).split('.');
  const [, payload] = (
    await signTransaction({productId: PRODUCT_IDS.yearly})
  ).split('.');
  return [header, payload, signature].join('.');
}

describe('an authentic App Store receipt', () => {
  it('is active until the subscription expires', async () => {
    expect(await verifyReceipt()).toEqual({
      active: true,
      plan: 'monthly',
      expiresAt: FUTURE_DATE.toISOString(),
    });
  });

  it('takes its plan and expiry from the latest renewal', async () => {
    const receipt = await signTransaction({expiresDate: PAST_DATE.getTime()});
    const reply = await createStatusReply(Status.ACTIVE, {
      productId: PRODUCT_IDS.yearly,
    });

    expect(await verifyReceipt({receipt, reply})).toMatchObject({
      active: true,
      plan: 'yearly',
    });
  });

  it('is active during a billing grace period', async () => {
    const reply = await createStatusReply(Status.BILLING_GRACE_PERIOD, {
      expiresDate: PAST_DATE.getTime(),
    });

    expect(await verifyReceipt({reply})).toMatchObject({
      active: true,
      expiresAt: FUTURE_DATE.toISOString(),
    });
  });

  it.each([
    ['expired', Status.EXPIRED, {expiresDate: PAST_DATE.getTime()}],
    [
      'in billing retry',
      Status.BILLING_RETRY,
      {expiresDate: PAST_DATE.getTime()},
    ],
    ['refunded', Status.REVOKED, {revocationDate: PAST_DATE.getTime()}],
  ])(
    'is inactive when the subscription is %s',
    async (_description, status, transaction) => {
      const reply = await createStatusReply(status, transaction);

      expect(await verifyReceipt({reply})).toMatchObject({
        active: false,
        expiresAt: PAST_DATE.toISOString(),
      });
    },
  );

  it('is accepted from the sandbox when the settings list it', async () => {
    const receipt = await signTransaction({environment: 'Sandbox'});
    const reply = await createStatusReply(Status.ACTIVE, {
      environment: 'Sandbox',
    });

    expect(
      await verifyReceipt({
        receipt,
        reply,
        environments: ['Production', 'Sandbox'],
      }),
    ).toMatchObject({active: true});
  });

  it('is refused for another product', async () => {
    const reply = await createStatusReply(Status.ACTIVE, {productId: 'other'});

    expect(await verifyReceipt({reply})).toMatchObject({
      code: 'invalid_receipt',
    });
  });

  it('is refused when the store does not know the transaction', async () => {
    const reply = {
      status: 404,
      body: {errorCode: APIError.TRANSACTION_ID_NOT_FOUND},
    };

    expect(await verifyReceipt({reply})).toMatchObject({
      code: 'invalid_receipt',
    });
  });

  it.each<StoreReply>([
    {status: 500, body: {errorCode: APIError.GENERAL_INTERNAL}},
    {status: 429, body: {errorCode: APIError.RATE_LIMIT_EXCEEDED}},
    {status: 404, body: {errorCode: APIError.ACCOUNT_NOT_FOUND_RETRYABLE}},
    {status: 401, body: {}},
    'disconnect',
  ])('gets 503 when the reply is %j', async reply => {
    expect(await verifyReceipt({reply})).toMatchObject({status: 503});
  });
});

it.each([
  [
    'signed by an untrusted chain',
    await signTransaction({}, await createCertificateChain()),
  ],
  ['altered after signing', await createAlteredReceipt()],
  ['for another app', await signTransaction({bundleId: 'com.example.other'})],
  ['from the sandbox', await signTransaction({environment: 'Sandbox'})],
  ['from Xcode', await signTransaction({environment: 'Xcode'})],
  ['for development', createDevReceipt()],
])('refuses an App Store receipt %s', async (_description, receipt) => {
  expect(await verifyReceipt({receipt})).toMatchObject({
    status: 422,
    code: 'invalid_receipt',
  });
});

it('refuses at start-up a private key file that holds no key', () => {
  const settings: AppStoreSettings = {
    ...APP_IDENTIFIERS,
    privateKeyFile: writeTemporaryFile('key.p8', 'not a key'),
    rootCertificateFiles: [],
    environments: ['Production'],
  };

  expect(() => createAppStoreVerifier(settings)).toThrow(
    'APP_STORE_PRIVATE_KEY_FILE must be a .p8 private key',
  );
});
