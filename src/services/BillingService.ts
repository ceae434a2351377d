import type {Plan, Store} from '@/models/apiTypes';

import type {Unsubscribe} from './deviceServices';

export interface Offer {
  plan: Plan;
  /** Formatted by the store, with its currency. */
  localizedPrice: string;
}

export interface Purchase {
  store: Store;
  /** The StoreKit 2 JWS or the Play purchase token. */
  receipt: string;
}

export type PurchaseResult =
  | {status: 'purchased'; purchase: Purchase}
  | {status: 'pending'}
  | {status: 'cancelled'};

/** A call rejects when the store fails or is unreachable. */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  buy(plan: Plan): Promise<PurchaseResult>;
  /** Synchronizes with the store account, which may ask the user to sign in. */
  restore(): Promise<Purchase | null>;
  /** The active subscription known to the store. Never prompts. */
  current(): Promise<Purchase | null>;
  /** Idempotent. Google refunds a purchase that is not acknowledged within three days. */
  acknowledge(purchase: Purchase): Promise<void>;
  /** Reports renewals, and pending purchases that complete later. */
  watchPurchases(listener: (purchase: Purchase) => void): Unsubscribe;
  openSubscriptionSettings(): Promise<void>;
}
