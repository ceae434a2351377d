import {createPrivateKey} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
} from '@apple/app-store-server-library';

import {ApiError} from '../http/ApiError.js';
import type {AppStoreSettings} from '../settings.js';
import {getPlan, type ReceiptVerifier} from './ReceiptVerifier.js';

type StoreEnvironment = {
  dataVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
};

// Xcode and LocalTesting are absent because the library checks no signature in them.
const ENVIRONMENT_BY_NAME = {
  Production: Environment.PRODUCTION,
  Sandbox: Environment.SANDBOX,
};

// Online checks would refuse a receipt whose certificate has expired since it
// was signed. The receipt only names the subscription; Apple's API gives its state.
const ENABLE_ONLINE_CHECKS = false;

const UNKNOWN_TRANSACTION_ERRORS: APIException['apiError'][] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

/** Verifies a StoreKit 2 transaction JWS, then asks the App Store for the subscription's current state. */
export function createAppStoreVerifier(
  settings: AppStoreSettings,
  ApiClient = AppStoreServerAPIClient,
): ReceiptVerifier {
  const {bundleId, appId, keyId, issuerId, productIds} = settings;
  const privateKey = readPrivateKey(settings.privateKeyFile);
  const rootCertificates = settings.rootCertificateFiles.map(filePath =>
    readFileSync(filePath),
  );
  const environments = settings.environments.map(name => {
    const environment = ENVIRONMENT_BY_NAME[name];
    return {
      dataVerifier: new SignedDataVerifier(
        rootCertificates,
        ENABLE_ONLINE_CHECKS,
        environment,
        bundleId,
        appId,
      ),
      apiClient: new ApiClient(
        privateKey,
        keyId,
        issuerId,
        bundleId,
        environment,
      ),
    };
  });

  return {
    async verifyReceipt(receipt) {
      const {dataVerifier, apiClient, purchaseId} = await decodeReceipt(
        environments,
        receipt,
      );
      const subscription = await fetchSubscription(apiClient, purchaseId);
      const transaction = await dataVerifier.verifyAndDecodeTransaction(
        subscription.signedTransactionInfo ?? '',
      );
      return {
        purchaseId,
        plan: getPlan(productIds, transaction.productId),
        expiresAt: new Date(
          await getAccessEndTime(dataVerifier, subscription, transaction),
        ),
      };
    },
  };
}

/** The library first parses the key during a request, where a wrong file would look like an outage. */
function readPrivateKey(filePath: string): string {
  const privateKey = readFileSync(filePath, 'utf8');
  try {
    createPrivateKey(privateKey);
  } catch {
    throw new Error(
      `APP_STORE_PRIVATE_KEY_FILE must be a .p8 private key, and ${filePath} is not`,
    );
  }
  return privateKey;
}

/** Finds the configured environment that accepts the receipt's signature and bundle id. */
async function decodeReceipt(
  environments: StoreEnvironment[],
  receipt: string,
): Promise<StoreEnvironment & {purchaseId: string}> {
  for (const environment of environments) {
    try {
      const {originalTransactionId} =
        await environment.dataVerifier.verifyAndDecodeTransaction(receipt);
      if (originalTransactionId) {
        return {...environment, purchaseId: originalTransactionId};
      }
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
    }
  }
  throw new ApiError(
    'invalid_receipt',
    'receipt is not a transaction that the App Store signed for this app',
  );
}

async function fetchSubscription(
  apiClient: AppStoreServerAPIClient,
  purchaseId: string,
): Promise<LastTransactionsItem> {
  const {data: groups = []} = await apiClient
    .getAllSubscriptionStatuses(purchaseId)
    .catch(throwStoreError);
  const subscription = groups
    .flatMap(group => group.lastTransactions ?? [])
    .find(item => item.originalTransactionId === purchaseId);
  if (!subscription) {
    throw new ApiError('invalid_receipt', 'receipt is not for a subscription');
  }
  return subscription;
}

function throwStoreError(error: unknown): never {
  if (!(error instanceof APIException)) {
    throw error;
  }
  if (UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) {
    throw new ApiError(
      'invalid_receipt',
      'the App Store does not know the transaction',
    );
  }
  throw new ApiError(
    'service_unavailable',
    `appStore answered with status ${error.httpStatusCode}`,
  );
}

async function getAccessEndTime(
  dataVerifier: SignedDataVerifier,
  {status, signedRenewalInfo = ''}: LastTransactionsItem,
  {expiresDate = 0, revocationDate}: JWSTransactionDecodedPayload,
): Promise<number> {
  if (status === Status.ACTIVE && revocationDate === undefined) {
    return expiresDate;
  }
  if (status === Status.BILLING_GRACE_PERIOD) {
    const renewal =
      await dataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return renewal.gracePeriodExpiresDate ?? expiresDate;
  }
  return Math.min(revocationDate ?? expiresDate, Date.now());
}
