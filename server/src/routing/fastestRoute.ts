import type {Route, RouteVariant} from '../apiTypes.js';
import {WALKING_SPEED_KMH} from './costings.js';
import {convertToWholeMeters, getDistanceMeters} from './distance.js';
import {createRouteSteps, type Language} from './routeSteps.js';
import type {SnappedWaypoint, Trip} from './snapping.js';
import {type Network, requestDurations, requestLeg} from './valhalla.js';

const WALKING_METERS_PER_SECOND = WALKING_SPEED_KMH / 3.6;

// Without a limit on detours, one unreachable destination makes the matrix search the whole graph.
const MAX_DETOUR_FACTOR = 1.5;
const DETOUR_ALLOWANCE_METERS = 1000;

export type RouteSearch = {
  network: Network;
  trip: Trip<SnappedWaypoint>;
  variant: RouteVariant;
  language: Language;
  /** In the request, including those that `trip` has dropped. */
  destinationCount: number;
};
type Path = Pick<
  Route,
  'distanceMeters' | 'durationSeconds' | 'polyline' | 'steps'
>;
type Candidate = {
  destination: RouteSearch['trip']['destinations'][number];
  durationSeconds: number;
  path?: Path;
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

async function findPath(
  {network, trip, variant, language}: RouteSearch,
  destination: SnappedWaypoint,
): Promise<Path | null> {
  const leg = await requestLeg(network, [trip.origin, destination], language);
  if (!leg) {
    return null;
  }
  const steps = createRouteSteps(leg, language);
  // The graph excludes these already. A false step-free claim is worth a second check.
  const hasSteps = steps.some(
    ({maneuver}) => maneuver === 'steps' || maneuver === 'escalator',
  );
  if (variant === 'stepFree' && hasSteps) {
    return null;
  }
  return {
    distanceMeters: convertToWholeMeters(leg.summary.length),
    durationSeconds: getTotalSeconds(leg.summary.time, destination),
    polyline: leg.shape,
    steps,
  };
}

async function getMatrixSeconds({
  network,
  trip: {origin, destinations},
}: RouteSearch): Promise<(number | null)[]> {
  if (destinations.length < 2) {
    return [];
  }
  const farthestMeters = Math.max(
    ...destinations.map(({point}) => getDistanceMeters(origin.point, point)),
  );
  const maxPathMeters =
    MAX_DETOUR_FACTOR * farthestMeters + DETOUR_ALLOWANCE_METERS;
  return requestDurations(network, origin, destinations, maxPathMeters);
}

/** A destination that the matrix missed gets its own search. Returns null if it is unreachable. */
async function createCandidate(
  search: RouteSearch,
  destination: Candidate['destination'],
  networkSeconds: number | null | undefined,
): Promise<Candidate | null> {
  if (typeof networkSeconds === 'number') {
    return {
      destination,
      durationSeconds: getTotalSeconds(networkSeconds, destination),
    };
  }
  const path = await findPath(search, destination);
  return path && {destination, durationSeconds: path.durationSeconds, path};
}

/** Returns the reachable destinations, fastest first. */
async function rankDestinations(search: RouteSearch): Promise<Candidate[]> {
  const matrixSeconds = await getMatrixSeconds(search);
  const candidates = await Promise.all(
    search.trip.destinations.map((destination, targetIndex) =>
      createCandidate(search, destination, matrixSeconds[targetIndex]),
    ),
  );
  return candidates
    .filter(candidate => candidate !== null)
    .sort((left, right) => left.durationSeconds - right.durationSeconds);
}

/** Returns the route to the destination that takes the least time, or null if none is reachable. */
export async function findFastestRoute(
  search: RouteSearch,
): Promise<Route | null> {
  const candidates = await rankDestinations(search);
  const durations = new Array<number | null>(search.destinationCount).fill(
    null,
  );
  for (const {destination, durationSeconds} of candidates) {
    durations[destination.index] = durationSeconds;
  }

  for (const candidate of candidates) {
    const destinationIndex = candidate.destination.index;
    const path =
      candidate.path ?? (await findPath(search, candidate.destination));
    durations[destinationIndex] = path?.durationSeconds ?? null;
    if (path) {
      return {
        variant: search.variant,
        destinationIndex,
        destinationDurationsSeconds: durations,
        ...path,
      };
    }
  }
  return null;
}
