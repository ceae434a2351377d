import {useQuery} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {isSubscriberAtom} from '@/atoms/subscription';
import {MS_PER_MINUTE} from '@/models/localTime';
import {
  checkStoreAtom,
  recordPurchaseAtom,
  unverifiedPurchaseAtom,
  verifyPendingPurchaseAtom,
} from '@/offline/purchaseVerification';
import {useServices} from '@/services/ServicesContext';

const STORE_CHECK_STALE_TIME_MS = 60 * MS_PER_MINUTE;

/** Both steps are queries, so they are retried after a failure, on reconnection and in the foreground. */
export function useEntitlementSync(): void {
  const {billing} = useServices();
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const unverifiedPurchase = useAtomValue(unverifiedPurchaseAtom);
  const checkStore = useSetAtom(checkStoreAtom);
  const recordPurchase = useSetAtom(recordPurchaseAtom);
  const verifyPendingPurchase = useSetAtom(verifyPendingPurchaseAtom);

  useEffect(
    () => billing.watchPurchases(recordPurchase),
    [billing, recordPurchase],
  );
  useQuery({
    // The key changes when the entitlement expires, which is when a renewal is due.
    queryKey: ['storeCheck', isSubscriber],
    queryFn: () => checkStore().then(() => null),
    gcTime: 0,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: STORE_CHECK_STALE_TIME_MS,
  });
  useQuery({
    queryKey: ['purchaseVerification', unverifiedPurchase],
    queryFn: () => verifyPendingPurchase().then(() => null),
    enabled: unverifiedPurchase !== null,
    gcTime: 0,
  });
}
