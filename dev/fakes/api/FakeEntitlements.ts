import type {Entitlement, EntitlementRequest} from '@/models/apiTypes';

import {createProblemError} from './createProblemError';

const RECEIPT_PATTERN = /^dev:(monthly|yearly):[^:]+:(\d{1,14})$/;

/** Accepts receipts of the form `dev:<plan>:<purchaseId>:<expiry ms>`. */
export class FakeEntitlements {
  private readonly expiryMsByInstallId = new Map<string, number>();

  verifyReceipt({installId, receipt}: EntitlementRequest): Entitlement {
    const [, plan, expiryText] = RECEIPT_PATTERN.exec(receipt) ?? [];
    if (!expiryText) {
      throw createProblemError('invalid_receipt');
    }
    const expiryMs = Number(expiryText);
    this.expiryMsByInstallId.set(installId, expiryMs);
    return {
      active: this.isSubscriber(installId),
      plan: plan === 'yearly' ? 'yearly' : 'monthly',
      expiresAt: new Date(expiryMs).toISOString(),
    };
  }

  isSubscriber(installId: string): boolean {
    return (this.expiryMsByInstallId.get(installId) ?? 0) > Date.now();
  }
}
