import PQueue from 'p-queue';
import type {Pool} from 'pg';

import type {Route, RouteRequest} from '../apiTypes.js';
import {createBoundedQueue, type QueueLimits} from '../boundedQueue.js';
import {watchActiveGraph} from './activeGraph.js';
import {findRoutes} from './findRoutes.js';
import {createTrip, isLongTrip} from './travelLimits.js';

// Valhalla runs on Node's 4 worker threads. Long trips get one, so they cannot delay a search for
// the nearest restroom, and one stays free for file access and compression.
const SHORT_TRIP_LIMITS = {
  name: 'short trip',
  concurrency: 2,
  maxWaitingCount: 32,
};
const LONG_TRIP_LIMITS = {
  name: 'long trip',
  concurrency: 1,
  maxWaitingCount: 4,
};

/** A trip's calls run in parallel, so the limit on trips is also applied to their calls. */
function createQueues(limits: QueueLimits) {
  return {
    trips: createBoundedQueue(limits),
    calls: new PQueue({concurrency: limits.concurrency}),
  };
}

export type RoutingEngine = {
  findRoutes: (request: RouteRequest) => Promise<Route[]>;
  /** Resolves when the accepted requests have finished. */
  close: () => Promise<void>;
};

export function createRoutingEngine({
  pool,
  dataDirectory,
}: {
  pool: Pool;
  dataDirectory: string;
}): RoutingEngine {
  const graph = watchActiveGraph(pool, dataDirectory);
  const shortTripQueues = createQueues(SHORT_TRIP_LIMITS);
  const longTripQueues = createQueues(LONG_TRIP_LIMITS);

  return {
    async findRoutes(request) {
      const trip = createTrip(request);
      const {trips, calls} = isLongTrip(trip)
        ? longTripQueues
        : shortTripQueues;
      return trips.runTask(async () => {
        const actor = await graph.getActor();
        return findRoutes(call => calls.add(() => call(actor)), trip, request);
      });
    },
    async close() {
      graph.close();
      await Promise.all([
        shortTripQueues.trips.waitUntilIdle(),
        longTripQueues.trips.waitUntilIdle(),
      ]);
    },
  };
}
