import polyline from '@mapbox/polyline';

import type {
  Coordinates,
  Route,
  RouteRequest,
  RouteStep,
  RouteVariant,
  TravelMode,
} from '@/models/apiTypes';
import {getDistanceMeters} from '@/models/geometry';

import {createProblemError} from './createProblemError';

const POLYLINE_PRECISION = 6;

const MODE_SETTINGS: Record<
  TravelMode,
  {metersPerSecond: number; maxDistanceMeters: number; variants: RouteVariant[]}
> = {
  walking: {
    metersPerSecond: 1.4,
    maxDistanceMeters: 50_000,
    variants: ['fastest', 'stepFree'],
  },
  driving: {
    metersPerSecond: 10,
    maxDistanceMeters: 500_000,
    variants: ['fastest'],
  },
};

/** Seconds to add to the travel time to `destination`, or null when it is unreachable. */
export type GetRouteDelay = (
  destination: Coordinates,
  variant: RouteVariant,
  mode: TravelMode,
) => number | null;

/** Runs north or south, then turns east or west. */
function createPath(
  origin: Coordinates,
  destination: Coordinates,
): Pick<Route, 'distanceMeters' | 'polyline' | 'steps'> {
  const corner = {lat: destination.lat, lng: origin.lng};
  const isNorthbound = destination.lat >= origin.lat;
  const isEastbound = destination.lng >= origin.lng;
  const turn = isNorthbound === isEastbound ? 'right' : 'left';
  const steps: RouteStep[] = [
    {
      maneuver: 'depart',
      instruction: `Head ${isNorthbound ? 'north' : 'south'} on Swanston Street.`,
      distanceMeters: getDistanceMeters(origin, corner),
      polylineIndex: 0,
    },
    {
      maneuver: turn,
      instruction: `Turn ${turn} onto Collins Street.`,
      distanceMeters: getDistanceMeters(corner, destination),
      polylineIndex: 1,
    },
    {
      maneuver: 'arrive',
      instruction: 'You have arrived at your destination.',
      distanceMeters: 0,
      polylineIndex: 2,
    },
  ];
  return {
    distanceMeters: steps.reduce(
      (total, step) => total + step.distanceMeters,
      0,
    ),
    polyline: polyline.encode(
      [origin, corner, destination].map(({lat, lng}) => [lat, lng]),
      POLYLINE_PRECISION,
    ),
    steps,
  };
}

function createRoute(
  {origin, destinations, mode}: RouteRequest,
  variant: RouteVariant,
  getDelaySeconds: GetRouteDelay,
): Route | null {
  const {metersPerSecond, maxDistanceMeters} = MODE_SETTINGS[mode];
  const candidates = destinations.map(destination => {
    const path = createPath(origin, destination);
    const delaySeconds = getDelaySeconds(destination, variant, mode);
    const isReachable =
      delaySeconds !== null && path.distanceMeters <= maxDistanceMeters;
    return isReachable
      ? {
          ...path,
          durationSeconds: path.distanceMeters / metersPerSecond + delaySeconds,
        }
      : null;
  });
  const [fastest] = candidates
    .filter(candidate => candidate !== null)
    .sort((first, second) => first.durationSeconds - second.durationSeconds);
  if (!fastest) {
    return null;
  }
  return {
    ...fastest,
    variant,
    destinationIndex: candidates.indexOf(fastest),
    destinationDurationsSeconds: candidates.map(
      candidate => candidate?.durationSeconds ?? null,
    ),
  };
}

export function createFakeRoutes(
  request: RouteRequest,
  getDelaySeconds: GetRouteDelay,
): Route[] {
  const routes = MODE_SETTINGS[request.mode].variants.flatMap(
    variant => createRoute(request, variant, getDelaySeconds) ?? [],
  );
  if (routes.length === 0) {
    throw createProblemError('no_route');
  }
  return routes;
}
