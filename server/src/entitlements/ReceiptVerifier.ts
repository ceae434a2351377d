import type {Plan, Store} from '../apiTypes.js';
import {ApiError} from '../http/ApiError.js';

export type VerifiedPurchase = {
  /** The same for every renewal of one subscription. */
  purchaseId: string;
  plan: Plan;
  /** When access ends. It is in the past for an expired or refunded purchase. */
  expiresAt: Date;
  /** The purchase that a change of plan replaced with this one. */
  replacedPurchaseId?: string;
};

export interface ReceiptVerifier {
  /** Rejects with invalid_receipt for a refused receipt. Any other error means that the store gave no verdict. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
}

/** A store without a verifier is not configured. */
export type ReceiptVerifiers = Partial<Record<Store, ReceiptVerifier>>;

/** Below the app's 10 s request timeout. */
export const STORE_TIMEOUT_MS = 8000;

export function getPlan(
  productIds: Record<Plan, string>,
  productId: string | null | undefined,
): Plan {
  if (productId === productIds.monthly) {
    return 'monthly';
  }
  if (productId === productIds.yearly) {
    return 'yearly';
  }
  throw new ApiError(
    'invalid_receipt',
    `product ${productId} is not an Alcove subscription`,
  );
}
