import PQueue from 'p-queue';

import {ApiError} from './http/ApiError.js';

export type QueueLimits = {
  /** Identifies the queue in the error and the log. */
  name: string;
  concurrency: number;
  maxWaitingCount: number;
};

/** A queue that rejects with service_unavailable at once when it is full, so that overload builds no backlog. */
export function createBoundedQueue({
  name,
  concurrency,
  maxWaitingCount,
}: QueueLimits) {
  const queue = new PQueue({concurrency});
  return {
    async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
      if (queue.size >= maxWaitingCount) {
        throw new ApiError(
          'service_unavailable',
          `the ${name} queue is at its limit of ${maxWaitingCount} waiting tasks`,
        );
      }
      // No timeout is set; the option removes `void` from the result type.
      return queue.add(task, {throwOnTimeout: true});
    },
    waitUntilIdle: () => queue.onIdle(),
  };
}
