import dayjs from 'dayjs';
import {v4 as createUuid} from 'uuid';

import type {Plan} from '@/models/apiTypes';
import type {
  BillingService,
  Offer,
  Purchase,
  PurchaseResult,
} from '@/services/BillingService';

import {ListenerSet} from '../dev/fakes/ListenerSet';

/** A purchase that only the development server and FakeApiClient accept. */
export function createFakePurchase(
  plan: Plan,
  expiresAtMs = dayjs()
    .add(1, plan === 'yearly' ? 'year' : 'month')
    .valueOf(),
): Purchase {
  return {
    store: 'appStore',
    receipt: `dev:${plan}:${createUuid()}:${expiresAtMs}`,
  };
}

export class FakeBillingService implements BillingService {
  nextPurchaseResult: PurchaseResult['status'] | 'failed' = 'purchased';
  isStoreReachable = true;
  /** What `current` returns. */
  activePurchase: Purchase | null = null;
  /** A purchase from another phone, which only `restore` finds. */
  restorablePurchase: Purchase | null = null;
  readonly acknowledgedReceipts = new Set<string>();
  private readonly listeners = new ListenerSet<Purchase>();

  async getOffers(): Promise<Offer[]> {
    this.assertStoreReachable();
    return [
      {plan: 'yearly', localizedPrice: '$19.99'},
      {plan: 'monthly', localizedPrice: '$2.99'},
    ];
  }

  async buy(plan: Plan): Promise<PurchaseResult> {
    this.assertStoreReachable();
    const status = this.nextPurchaseResult;
    if (status === 'failed') {
      throw new Error(`purchase of plan ${plan} failed`);
    }
    if (status !== 'purchased') {
      return {status};
    }
    this.activePurchase = createFakePurchase(plan);
    return {status, purchase: this.activePurchase};
  }

  async restore() {
    this.assertStoreReachable();
    this.activePurchase ??= this.restorablePurchase;
    return this.activePurchase;
  }

  async current() {
    this.assertStoreReachable();
    return this.activePurchase;
  }

  async acknowledge({receipt}: Purchase) {
    this.assertStoreReachable();
    this.acknowledgedReceipts.add(receipt);
  }

  watchPurchases(listener: (purchase: Purchase) => void) {
    return this.listeners.add(listener);
  }

  async openSubscriptionSettings() {}

  /** A renewal, or a pending purchase that completes. */
  emitPurchase(purchase: Purchase): void {
    this.activePurchase = purchase;
    this.listeners.emit(purchase);
  }

  private assertStoreReachable(): void {
    if (!this.isStoreReachable) {
      throw new Error('store is unreachable');
    }
  }
}
