import type {Route, RouteRequest} from '../apiTypes.js';
import {ApiError} from '../http/ApiError.js';
import {
  DRIVING_COSTING,
  STEP_FREE_COSTING,
  WALKING_COSTING,
} from './costings.js';
import {findFastestRoute, type RouteSearch} from './fastestRoute.js';
import {createStepFreeTrip, snapTrip, type Trip} from './snapping.js';
import type {CallRunner} from './valhalla.js';

async function findStepFreeRoute(
  walkingSearch: RouteSearch,
): Promise<Route | null> {
  const network = {...walkingSearch.network, costing: STEP_FREE_COSTING};
  const trip = await snapTrip(network, createStepFreeTrip(walkingSearch.trip));
  return (
    trip &&
    findFastestRoute({...walkingSearch, network, trip, variant: 'stepFree'})
  );
}

/** Returns the fastest route and, for walking, the step-free route if one exists. */
export async function findRoutes(
  runCall: CallRunner,
  trip: Trip,
  {mode, destinations, language = 'en'}: RouteRequest,
): Promise<Route[]> {
  const network = {
    runCall,
    costing: mode === 'walking' ? WALKING_COSTING : DRIVING_COSTING,
  };
  const snappedTrip = await snapTrip(network, trip);
  if (!snappedTrip) {
    throw new ApiError(
      'no_route',
      `origin is more than ${trip.origin.maxSnapMeters} m from any way open to ${mode}`,
    );
  }
  const search: RouteSearch = {
    network,
    trip: snappedTrip,
    variant: 'fastest',
    language,
    destinationCount: destinations.length,
  };
  // The step-free search has more calls to make, so it is queued first.
  const [stepFreeRoute, fastestRoute] = await Promise.all([
    mode === 'walking' ? findStepFreeRoute(search) : null,
    findFastestRoute(search),
  ]);
  if (!fastestRoute) {
    throw new ApiError(
      'no_route',
      `No destination is reachable from origin by ${mode}`,
    );
  }
  return stepFreeRoute ? [fastestRoute, stepFreeRoute] : [fastestRoute];
}
