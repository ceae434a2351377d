import type {
  ReceiptVerifier,
  VerifiedPurchase,
} from '../src/entitlements/ReceiptVerifier.js';
import {ApiError} from '../src/http/ApiError.js';

const RECEIPT_PATTERN = /^dev:(monthly|yearly):([^:]+):(\d{1,14})$/;

/** Accepts the receipts of the app's fake billing service, for either store. */
export class FakeReceiptVerifier implements ReceiptVerifier {
  async verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
    const [, plan, purchaseId, expiryTimeMs] =
      RECEIPT_PATTERN.exec(receipt) ?? [];
    if (!purchaseId) {
      throw new ApiError(
        'invalid_receipt',
        'receipt must have the form dev:<monthly|yearly>:<purchaseId>:<expiry in epoch ms>',
      );
    }
    return {
      purchaseId,
      plan: plan === 'yearly' ? 'yearly' : 'monthly',
      expiresAt: new Date(Number(expiryTimeMs)),
    };
  }
}
