import {onlineManager} from '@tanstack/react-query';

import {ApiProblemError} from '@/api/errors';
import {isForegroundAtom} from '@/atoms/appState';
import {type AppStore, servicesAtom} from '@/atoms/appStore';
import {
  isOnlineAtom,
  requestRetryAtom,
  retryRequestCountAtom,
  suspectRequestCountAtom,
} from '@/atoms/connectivity';
import type {Unsubscribe} from '@/services/deviceServices';

import {BackoffTimer} from './BackoffTimer';

function isRateLimited(error: unknown): boolean {
  return (
    error instanceof ApiProblemError && error.problem.code === 'rate_limited'
  );
}

/** Keeps `isOnlineAtom` current. A server outage raises no NetInfo event, so it also polls while offline. */
export function startConnectivityMonitor(store: AppStore): Unsubscribe {
  const {apiClient, connectivity} = store.get(servicesAtom);
  const pollTimer = new BackoffTimer(checkBackendIfOffline);
  let latestCheck: Promise<boolean> | null = null;

  async function checkBackend(): Promise<void> {
    const check = apiClient.checkHealth().then(() => true, isRateLimited);
    latestCheck = check;
    const isOnline = await check;
    // A check that started on the previous network can time out long after a later answer.
    if (latestCheck === check) {
      setOnline(isOnline);
    }
  }

  function checkBackendIfOffline(): void {
    if (!store.get(isOnlineAtom) && store.get(isForegroundAtom)) {
      void checkBackend();
    }
  }

  function setOnline(isOnline: boolean): void {
    latestCheck = null;
    store.set(isOnlineAtom, isOnline);
    if (!isOnline) {
      pollTimer.schedule();
    }
  }

  function cancelChecks(): void {
    latestCheck = null;
    pollTimer.reset();
  }

  // After a crash, the monitor restarts on a store that can already be offline.
  onlineManager.setOnline(store.get(isOnlineAtom));

  const subscriptions = [
    store.sub(isOnlineAtom, () => {
      cancelChecks();
      onlineManager.setOnline(store.get(isOnlineAtom));
    }),
    store.sub(suspectRequestCountAtom, () => {
      if (store.get(isOnlineAtom) && !latestCheck) {
        void checkBackend();
      }
    }),
    store.sub(retryRequestCountAtom, () => {
      pollTimer.reset();
      checkBackendIfOffline();
    }),
    store.sub(isForegroundAtom, () => {
      if (store.get(isForegroundAtom)) {
        store.set(requestRetryAtom);
      }
    }),
    connectivity.watchConnection(isConnected =>
      isConnected ? store.set(requestRetryAtom) : setOnline(false),
    ),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    cancelChecks();
    // The manager is global, and the next store starts online.
    onlineManager.setOnline(true);
  };
}
