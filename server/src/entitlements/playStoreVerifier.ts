import {readFileSync} from 'node:fs';

import {
  androidpublisher,
  type androidpublisher_v3,
  auth,
} from '@googleapis/androidpublisher';
import {GaxiosError} from 'gaxios';

import {ApiError} from '../http/ApiError.js';
import type {PlayStoreSettings} from '../settings.js';
import {
  getPlan,
  type ReceiptVerifier,
  STORE_TIMEOUT_MS,
} from './ReceiptVerifier.js';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// A cancelled subscription does not renew, but stays paid for until its expiry.
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

// A malformed token, an unknown token, and one that expired too long ago to query.
const INVALID_TOKEN_STATUSES = [400, 404, 410];

// The token becomes part of a URL. Any other text would fail on the way and look like an outage.
const TOKEN_PATTERN = /^[!-~]{1,4096}$/;

/** Asks Google Play for the current state of the subscription behind a purchase token. */
export function createPlayStoreVerifier(
  settings: PlayStoreSettings,
  publisher = createPublisher(settings),
): ReceiptVerifier {
  return {
    async verifyReceipt(token) {
      if (!TOKEN_PATTERN.test(token)) {
        throw new ApiError(
          'invalid_receipt',
          'a purchase token must have 1 to 4096 printable ASCII characters',
        );
      }
      const {data: subscription} = await publisher.purchases.subscriptionsv2
        .get(
          {packageName: settings.packageName, token},
          {timeout: STORE_TIMEOUT_MS, retry: false},
        )
        .catch(throwStoreError);

      // During a deferred change of plan, the item that has not started has no expiryTime.
      const {
        lineItems = [],
        subscriptionState,
        linkedPurchaseToken,
      } = subscription;
      const lineItem =
        lineItems.toSorted(
          (first, second) => getExpiryTime(second) - getExpiryTime(first),
        )[0] ?? {};
      const purchase = {
        purchaseId: token,
        plan: getPlan(settings.productIds, lineItem.productId),
      };

      if (!STATES_WITH_ACCESS.includes(subscriptionState ?? '')) {
        return {
          ...purchase,
          expiresAt: new Date(Math.min(getExpiryTime(lineItem), Date.now())),
        };
      }
      return {
        ...purchase,
        expiresAt: new Date(getExpiryTime(lineItem)),
        replacedPurchaseId: linkedPurchaseToken ?? undefined,
      };
    },
  };
}

function createPublisher(
  settings: PlayStoreSettings,
): androidpublisher_v3.Androidpublisher {
  const client = new auth.JWT({scopes: PUBLISHER_SCOPE});
  client.fromJSON(
    JSON.parse(readFileSync(settings.serviceAccountFile, 'utf8')),
  );
  return androidpublisher({version: 'v3', auth: client});
}

function getExpiryTime({
  expiryTime,
}: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}

function throwStoreError(error: unknown): never {
  if (!(error instanceof GaxiosError) || error.status === undefined) {
    throw error;
  }
  // The OAuth endpoint answers 400 too, when the service account's key is revoked.
  const isPurchaseRequest = String(error.config.url).includes('/purchases/');
  if (isPurchaseRequest && INVALID_TOKEN_STATUSES.includes(error.status)) {
    throw new ApiError(
      'invalid_receipt',
      'Google Play does not know the purchase token',
    );
  }
  throw new ApiError(
    'service_unavailable',
    `playStore answered with status ${error.status}`,
  );
}
