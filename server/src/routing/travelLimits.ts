import type {RouteRequest, TravelMode} from '../apiTypes.js';
import {ApiError} from '../http/ApiError.js';
import {getDistanceMeters} from './distance.js';
import type {Trip} from './snapping.js';

type TravelLimits = {
  /** A destination farther than this in a straight line is unreachable. */
  maxDistanceMeters: number;
  /** A trip with a destination farther than this is queued apart from short trips. */
  longTripMeters: number;
  /** A point farther than this from any usable way is unreachable. */
  maxSnapMeters: number;
};

const TRAVEL_LIMITS: Record<TravelMode, TravelLimits> = {
  walking: {
    maxDistanceMeters: 50_000,
    longTripMeters: 5000,
    maxSnapMeters: 300,
  },
  driving: {
    maxDistanceMeters: 500_000,
    longTripMeters: 5000,
    maxSnapMeters: 1000,
  },
};

/** Drops the destinations beyond the mode's distance limit, and throws if none remains. */
export function createTrip({origin, destinations, mode}: RouteRequest): Trip {
  const {maxDistanceMeters, maxSnapMeters} = TRAVEL_LIMITS[mode];
  const destinationsInRange = destinations
    .map((point, index) => ({point, index, maxSnapMeters}))
    .filter(({point}) => getDistanceMeters(origin, point) <= maxDistanceMeters);
  if (destinationsInRange.length === 0) {
    throw new ApiError(
      'no_route',
      `No destination is within ${maxDistanceMeters} m of origin, the limit for ${mode}`,
    );
  }
  return {
    origin: {point: origin, maxSnapMeters},
    destinations: destinationsInRange,
  };
}

export function isLongTrip(
  {origin, destinations}: Trip,
  mode: TravelMode,
): boolean {
  return destinations.some(
    ({point}) =>
      getDistanceMeters(origin.point, point) >
      TRAVEL_LIMITS[mode].longTripMeters,
  );
}
