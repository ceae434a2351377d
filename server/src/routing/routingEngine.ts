import type {Pool} from 'pg';

import type {Route, RouteRequest} from '../apiTypes.js';
import {createBoundedQueue} from '../boundedQueue.js';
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
  const shortTripQueue = createBoundedQueue(SHORT_TRIP_LIMITS);
  const longTripQueue = createBoundedQueue(LONG_TRIP_LIMITS);

  return {
    async findRoutes(request) {
      const trip = createTrip(request);
      const queue = isLongTrip(trip) ? longTripQueue : shortTripQueue;
      return queue.runTask(async () =>
        findRoutes(await graph.getActor(), trip, request),
      );
    },
    async close() {
      graph.close();
      await Promise.all([
        shortTripQueue.waitUntilIdle(),
        longTripQueue.waitUntilIdle(),
      ]);
    },
  };
}
