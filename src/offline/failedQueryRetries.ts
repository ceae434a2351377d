import type {QueryClient, QueryFilters} from '@tanstack/react-query';

import {getRetryAfterMs, isTemporaryFailure} from '@/api/errors';
import type {Unsubscribe} from '@/services/deviceServices';

import {BackoffTimer} from './BackoffTimer';

const FAILED_QUERIES: QueryFilters = {
  type: 'active',
  fetchStatus: 'idle',
  predicate: ({state}) => isTemporaryFailure(state.error),
};

/** Repeats reads that failed while the app stayed online, which no reconnection would refetch. */
export function startFailedQueryRetries(queryClient: QueryClient): Unsubscribe {
  const queryCache = queryClient.getQueryCache();
  const retryTimer = new BackoffTimer(() => void retryFailedQueries());
  let isRetryScheduled = false;

  async function retryFailedQueries(): Promise<void> {
    isRetryScheduled = false;
    await queryClient.refetchQueries(FAILED_QUERIES);
    if (queryCache.findAll(FAILED_QUERIES).length === 0) {
      isRetryScheduled = false;
      retryTimer.reset();
    }
  }

  const unsubscribe = queryCache.subscribe(event => {
    const error: unknown =
      event.type === 'updated' && event.action.type === 'error'
        ? event.action.error
        : null;
    if (isTemporaryFailure(error) && !isRetryScheduled) {
      isRetryScheduled = true;
      retryTimer.schedule(getRetryAfterMs(error));
    }
  });

  return () => {
    unsubscribe();
    retryTimer.reset();
  };
}
