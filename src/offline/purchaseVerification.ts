import {Mutex} from 'async-mutex';
import {atom} from 'jotai';
import {RESET} from 'jotai/utils';
import * as v from 'valibot';

import {isTemporaryFailure} from '@/api/errors';
import {servicesAtom} from '@/atoms/appStore';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {installIdAtom} from '@/atoms/installId';
import {entitlementAtom, isSubscriberAtom} from '@/atoms/subscription';
import type {Purchase} from '@/services/BillingService';

/** Stored before it is sent, so that a purchase outlives an unreachable backend and a restart. */
const latestPurchaseAtom = createPersistedAtom(
  'purchase',
  v.nullable(
    v.object({
      purchase: v.object({
        store: v.picklist(['appStore', 'playStore']),
        receipt: v.string(),
      }),
      isVerified: v.boolean(),
    }),
  ),
  null,
);

/** Makes the contribution queue wait for a store check or verification in progress. */
const mutexAtom = atom(() => new Mutex());

export const unverifiedPurchaseAtom = atom(get => {
  const latest = get(latestPurchaseAtom);
  return latest && !latest.isVerified ? latest.purchase : null;
});

export const recordPurchaseAtom = atom(null, (_get, set, purchase: Purchase) =>
  set(latestPurchaseAtom, {purchase, isVerified: false}),
);

/** Marks the store's subscription for verification, which finds renewals and refunds. */
export const checkStoreAtom = atom(null, (get, set) =>
  get(mutexAtom).runExclusive(async () => {
    const currentPurchase = await get(servicesAtom).billing.current();
    // The store stops listing a refunded purchase, and only the server can say that it was refunded.
    const purchase =
      currentPurchase ??
      (get(isSubscriberAtom) ? get(latestPurchaseAtom)?.purchase : null);
    if (purchase) {
      set(recordPurchaseAtom, purchase);
    }
  }),
);

/** Verifies a purchase or renewal that the server has not seen. A failure leaves the last entitlement as it is. */
export const verifyPendingPurchaseAtom = atom(null, (get, set) =>
  get(mutexAtom).runExclusive(async () => {
    const purchase = get(unverifiedPurchaseAtom);
    if (!purchase) {
      return;
    }
    const {apiClient, billing} = get(servicesAtom);
    const isStillLatest = () =>
      get(unverifiedPurchaseAtom)?.receipt === purchase.receipt;
    try {
      set(
        entitlementAtom,
        await apiClient.verifyEntitlement({
          installId: get(installIdAtom),
          ...purchase,
        }),
      );
    } catch (error) {
      if (!isTemporaryFailure(error) && isStillLatest()) {
        set(latestPurchaseAtom, RESET);
      }
      throw error;
    }
    // When this rejects, the purchase stays unverified and both steps are retried.
    await billing.acknowledge(purchase);
    if (isStillLatest()) {
      set(latestPurchaseAtom, {purchase, isVerified: true});
    }
  }),
);
