import type {Route, RouteVariant} from '../apiTypes.js';
import {WALKING_SPEED_KMH} from './costings.js';
import {convertToWholeMeters, getDistanceMeters} from './distance.js';
import {createRouteSteps, type Language} from './routeSteps.js';
import type {SnappedWaypoint, Trip} from './snapping.js';
import {type Network, requestDurations, requestLeg} from './valhalla.js';

const WALKING_METERS_PER_SECOND = WALKING_SPEED_KMH / 3.6;
const MAX_ROUTE_ATTEMPTS = 3;

// Without a limit on detours, one unreachable destination makes the matrix search the whole graph.
const MAX_DETOUR_FACTOR = 2;
const DETOUR_ALLOWANCE_METERS = 3000;

type SnappedTrip = Trip<SnappedWaypoint>;
type Candidate = SnappedTrip['destinations'][number] & {
  durationSeconds: number | null;
};
type RouteOptions = {
  variant: RouteVariant;
  language: Language;
  destinationCount: number;
};

/** Includes the walk from the network to the destination, so one deep in a park is not favoured. */
function getTotalSeconds(
  networkSeconds: number,
  destination: SnappedWaypoint,
): number {
  return Math.round(
    networkSeconds + destination.snapMeters / WALKING_METERS_PER_SECOND,
  );
}

/** Sorts by duration. Destinations without one come last, by straight-line distance. */
async function rankDestinations(
  network: Network,
  {origin, destinations}: SnappedTrip,
): Promise<Candidate[]> {
  const getStraightMeters = ({point}: SnappedWaypoint) =>
    getDistanceMeters(origin.point, point);
  const maxPathMeters =
    MAX_DETOUR_FACTOR * Math.max(...destinations.map(getStraightMeters)) +
    DETOUR_ALLOWANCE_METERS;
  const durations =
    destinations.length > 1
      ? await requestDurations(network, origin, destinations, maxPathMeters)
      : [];

  return destinations
    .map((destination, targetIndex) => {
      const networkSeconds = durations[targetIndex] ?? null;
      return {
        ...destination,
        durationSeconds:
          networkSeconds === null
            ? null
            : getTotalSeconds(networkSeconds, destination),
      };
    })
    .sort(
      (left, right) =>
        (left.durationSeconds ?? Number.MAX_VALUE) -
          (right.durationSeconds ?? Number.MAX_VALUE) ||
        getStraightMeters(left) - getStraightMeters(right),
    );
}

/** Returns the route to the destination that takes the least time, or null if none is reachable. */
export async function findFastestRoute(
  network: Network,
  trip: SnappedTrip,
  {variant, language, destinationCount}: RouteOptions,
): Promise<Route | null> {
  const candidates = await rankDestinations(network, trip);
  const durations = Array.from(
    {length: destinationCount},
    (_, index) =>
      candidates.find(candidate => candidate.index === index)
        ?.durationSeconds ?? null,
  );

  for (const candidate of candidates.slice(0, MAX_ROUTE_ATTEMPTS)) {
    const leg = await requestLeg(network, [trip.origin, candidate], language);
    const steps = leg ? createRouteSteps(leg, language) : [];
    // The graph should exclude these already. A false step-free claim is worth a second check.
    const hasSteps = steps.some(
      ({maneuver}) => maneuver === 'steps' || maneuver === 'escalator',
    );
    if (!leg || (variant === 'stepFree' && hasSteps)) {
      durations[candidate.index] = null;
      continue;
    }
    const durationSeconds = getTotalSeconds(leg.summary.time, candidate);
    durations[candidate.index] = durationSeconds;
    return {
      variant,
      destinationIndex: candidate.index,
      destinationDurationsSeconds: durations,
      distanceMeters: convertToWholeMeters(leg.summary.length),
      durationSeconds,
      polyline: leg.shape,
      steps,
    };
  }
  return null;
}
