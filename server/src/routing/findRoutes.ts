import type {Actor} from '@valhallajs/valhallajs';

import type {Route, RouteRequest} from '../apiTypes.js';
import {ApiError} from '../http/ApiError.js';
import {
  DRIVING_COSTING,
  STEP_FREE_COSTING,
  WALKING_COSTING,
} from './costings.js';
import {findFastestRoute} from './fastestRoute.js';
import {createStepFreeTrip, snapTrip, type Trip} from './snapping.js';

/** Returns the fastest route and, for walking, the step-free route if one exists. */
export async function findRoutes(
  actor: Actor,
  trip: Trip,
  {mode, destinations, language = 'en'}: RouteRequest,
): Promise<Route[]> {
  const options = {language, destinationCount: destinations.length};
  const network = {
    actor,
    costing: mode === 'walking' ? WALKING_COSTING : DRIVING_COSTING,
  };
  const snappedTrip = await snapTrip(network, trip);
  if (!snappedTrip) {
    throw new ApiError(
      'no_route',
      `origin is more than ${trip.origin.maxSnapMeters} m from any way open to ${mode}`,
    );
  }
  const fastestRoute = await findFastestRoute({
    ...options,
    network,
    trip: snappedTrip,
    variant: 'fastest',
  });
  if (!fastestRoute) {
    throw new ApiError(
      'no_route',
      `No destination is reachable from origin by ${mode}`,
    );
  }
  if (mode === 'driving') {
    return [fastestRoute];
  }

  const stepFreeNetwork = {actor, costing: STEP_FREE_COSTING};
  const stepFreeTrip = await snapTrip(
    stepFreeNetwork,
    createStepFreeTrip(snappedTrip),
  );
  const stepFreeRoute =
    stepFreeTrip &&
    (await findFastestRoute({
      ...options,
      network: stepFreeNetwork,
      trip: stepFreeTrip,
      variant: 'stepFree',
    }));
  return stepFreeRoute ? [fastestRoute, stepFreeRoute] : [fastestRoute];
}
