import {Router} from 'express';
import pTimeout from 'p-timeout';
import type {Pool} from 'pg';

import type {Entitlement, EntitlementRequest} from '../apiTypes.js';
import {ApiError} from '../http/ApiError.js';
import type {JsonRequest} from '../http/JsonRequest.js';
import {saveEntitlement} from './entitlementQueries.js';
import {
  type ReceiptVerifiers,
  STORE_TIMEOUT_MS,
  type VerifiedPurchase,
} from './ReceiptVerifier.js';

export function createEntitlementsRouter(
  pool: Pool,
  receiptVerifiers: ReceiptVerifiers,
): Router {
  return Router().post(
    '/entitlements/verify',
    async ({body}: JsonRequest<EntitlementRequest>, response) => {
      const purchase = await verifyWithStore(receiptVerifiers, body);
      await saveEntitlement(pool, body.installId, body.store, purchase);
      const entitlement: Entitlement = {
        active: purchase.expiresAt > new Date(),
        plan: purchase.plan,
        expiresAt: purchase.expiresAt.toISOString(),
      };
      response.json(entitlement);
    },
  );
}

async function verifyWithStore(
  receiptVerifiers: ReceiptVerifiers,
  {store, receipt}: EntitlementRequest,
): Promise<VerifiedPurchase> {
  const verifier = receiptVerifiers[store];
  if (!verifier) {
    throw new ApiError('service_unavailable', `${store} is not configured`);
  }
  try {
    return await pTimeout(verifier.verifyReceipt(receipt), {
      milliseconds: STORE_TIMEOUT_MS,
    });
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    throw new ApiError(
      'service_unavailable',
      `${store} is unreachable or sent an unusable response`,
    );
  }
}
