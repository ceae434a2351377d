import type {RouteRequest, TravelMode} from '../apiTypes.js';
import {ApiError} from '../http/ApiError.js';
import {getDistanceMeters} from './distance.js';
import type {Trip} from './snapping.js';

type TravelLimits = {
  /** A destination farther than this in a straight line is unreachable. */
  maxDistanceMeters: number;
  /** A point farther than this from any usable way is unreachable. */
  maxSnapMeters: number;
};

const TRAVEL_LIMITS: Record<TravelMode, TravelLimits> = {
  walking: {
    maxDistanceMeters: 50_000,
    maxSnapMeters: 300,
  },
  driving: {
    maxDistanceMeters: 500_000,
    maxSnapMeters: 1000,
  },
};

const MAX_SHORT_TRIP_NEAREST_METERS = 5000;
/** In an outer suburb, the last of Emergency's 20 destinations is often over 5 km away. */
const MAX_SHORT_TRIP_FARTHEST_METERS = 10_000;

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

/** Long trips are queued apart from short trips. */
export function isLongTrip({origin, destinations}: Trip): boolean {
  const distancesMeters = destinations.map(({point}) =>
    getDistanceMeters(origin.point, point),
  );
  return (
    Math.min(...distancesMeters) > MAX_SHORT_TRIP_NEAREST_METERS ||
    Math.max(...distancesMeters) > MAX_SHORT_TRIP_FARTHEST_METERS
  );
}
