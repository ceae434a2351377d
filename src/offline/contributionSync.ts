import {type AppStore, servicesAtom} from '@/atoms/appStore';
import {isOnlineAtom, retryRequestCountAtom} from '@/atoms/connectivity';
import {installIdAtom} from '@/atoms/installId';
import {findRefusal, type Refusal} from '@/models/contributions';
import type {Unsubscribe} from '@/services/deviceServices';

import {
  contributionStateAtom,
  openFormContributionIdAtom,
  pendingContributionsAtom,
  sendStatusAtom,
} from './contributionQueue';
import {ContributionSender} from './ContributionSender';
import {verifyPendingPurchaseAtom} from './purchaseVerification';
import {applyRestroomUpdateAtom} from './restroomQueries';

/** Sends the queue whenever the backend answers. `onLateRefusal` gets the refusals that no open form shows. */
export function startContributionSync(
  store: AppStore,
  onLateRefusal: (refusal: Refusal) => void,
): Unsubscribe {
  const sender = new ContributionSender({
    apiClient: store.get(servicesAtom).apiClient,
    getInstallId: () => store.get(installIdAtom),
    getState: () => store.get(contributionStateAtom),
    updateState: update => store.set(contributionStateAtom, update),
    verifyPendingPurchase: () => store.set(verifyPendingPurchaseAtom),
    onRestroom: restroom => store.set(applyRestroomUpdateAtom, restroom),
    onRefusal: ({id}) => {
      const refusal = findRefusal(store.get(contributionStateAtom), id);
      if (refusal && id !== store.get(openFormContributionIdAtom)) {
        onLateRefusal(refusal);
      }
    },
    onStatusChange: status => store.set(sendStatusAtom, status),
  });

  const sendPending = () => void sender.sendPending();
  const followConnectivity = () =>
    store.get(isOnlineAtom) ? void sender.start() : sender.stop();
  const subscriptions = [
    store.sub(isOnlineAtom, followConnectivity),
    store.sub(pendingContributionsAtom, sendPending),
    store.sub(retryRequestCountAtom, sendPending),
  ];
  followConnectivity();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    sender.stop();
  };
}
