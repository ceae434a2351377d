import {atom} from 'jotai';

import {ApiProblemError, isTemporaryFailure} from '@/api/errors';

/** With its retries, a request to a hanging server takes over 30 s to fail. */
const SLOW_REQUEST_MS = 5_000;

/** Whether the backend answers. */
export const isOnlineAtom = atom(true);

/**
 * Counts slow and failed requests. Each causes a health check, which decides
 * `isOnlineAtom`, because one failing endpoint does not make the app offline.
 */
export const suspectRequestCountAtom = atom(0);

export const recordRequestAtom = atom(
  null,
  (get, set, response: Promise<unknown>) => {
    // An answer that was already on its way when the connection dropped says nothing about the present.
    const wasSentOffline = !get(isOnlineAtom);
    const recordAnswer = () =>
      set(isOnlineAtom, isOnline => isOnline || wasSentOffline);
    const countSuspectRequest = () =>
      set(suspectRequestCountAtom, count => count + 1);
    const slowRequestTimeout = setTimeout(countSuspectRequest, SLOW_REQUEST_MS);
    response
      .finally(() => clearTimeout(slowRequestTimeout))
      .then(recordAnswer, (error: unknown) => {
        if (isTemporaryFailure(error)) {
          countSuspectRequest();
        } else if (error instanceof ApiProblemError) {
          recordAnswer();
        }
      });
  },
);

export const retryRequestCountAtom = atom(0);

/** Retries the backend and the contribution queue without waiting for their backoff. */
export const requestRetryAtom = atom(null, (_get, set) =>
  set(retryRequestCountAtom, count => count + 1),
);
