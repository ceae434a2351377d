import {useMutation} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isSubscriberAtom} from '@/atoms/subscription';
import {useToast} from '@/hooks/useToast';
import type {Plan} from '@/models/apiTypes';
import {
  recordPurchaseAtom,
  unverifiedPurchaseAtom,
  verifyPendingPurchaseAtom,
} from '@/offline/purchaseVerification';
import type {Purchase} from '@/services/BillingService';
import {useServices} from '@/services/ServicesContext';

/** Why Plus has not started. */
export type PurchaseOutcome =
  'pending' | 'unverified' | 'failed' | 'refused' | 'nothingToRestore';

export function usePurchase() {
  const {t} = useTranslation('subscription');
  const {billing} = useServices();
  const store = useStore();
  const showToast = useToast();
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const isAwaitingVerification =
    useAtomValue(unverifiedPurchaseAtom) !== null && !isSubscriber;

  /** Resolves with false when the server has ruled that `purchase` gives no subscription. */
  async function submitPurchase(purchase: Purchase): Promise<boolean> {
    store.set(recordPurchaseAtom, purchase);
    await Promise.allSettled([store.set(verifyPendingPurchaseAtom)]);
    if (store.get(isSubscriberAtom)) {
      showToast(t('activated'));
      return true;
    }
    return store.get(unverifiedPurchaseAtom) !== null;
  }

  async function buyPlan(plan: Plan): Promise<PurchaseOutcome | null> {
    const result = await billing.buy(plan);
    if (result.status === 'purchased') {
      return (await submitPurchase(result.purchase)) ? null : 'refused';
    }
    return result.status === 'pending' ? 'pending' : null;
  }

  async function restorePurchase(): Promise<PurchaseOutcome | null> {
    const purchase = await billing.restore();
    return purchase && (await submitPurchase(purchase))
      ? null
      : 'nothingToRestore';
  }

  const {mutate, variables, data, isError, isPending} = useMutation({
    mutationFn: (request: Plan | 'restore') =>
      request === 'restore' ? restorePurchase() : buyPlan(request),
    networkMode: 'always',
  });

  function getOutcome(): PurchaseOutcome | null {
    if (isAwaitingVerification && !isPending) {
      return 'unverified';
    }
    return isError ? 'failed' : (data ?? null);
  }

  return {
    buy: (plan: Plan) => mutate(plan),
    restore: () => mutate('restore'),
    isBuying: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    outcome: getOutcome(),
  };
}
