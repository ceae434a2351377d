import ngeohash from 'ngeohash';

import type {AddRestroomRequest, Coordinates, Restroom} from './apiTypes';
import {getDistanceMeters} from './geometry';
import {sortByDistance} from './sorting';

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 80;
export const MAX_INSTRUCTIONS_LENGTH = 500;

const DUPLICATE_RADIUS_METERS = 25;
const FULL_GEOHASH_LENGTH = 12;

/** What the person who adds a restroom states about it. */
export type NewRestroom = Omit<AddRestroomRequest, 'id' | 'installId'>;

/** Counts code points, as the server does, so an emoji is one character. */
export function isValidName(name: string): boolean {
  const {length} = [...name.trim()];
  return length >= MIN_NAME_LENGTH && length <= MAX_NAME_LENGTH;
}

export function findDuplicate(
  restrooms: readonly Restroom[],
  position: Coordinates,
): Restroom | undefined {
  const nearbyRestrooms = restrooms.filter(
    restroom =>
      getDistanceMeters(position, restroom) <= DUPLICATE_RADIUS_METERS,
  );
  return sortByDistance(nearbyRestrooms, position)[0];
}

/** Only the server knows the country and time zone. A new restroom has no hours, so nothing reads them. */
export function createUnconfirmedRestroom(
  id: string,
  fields: NewRestroom,
  createdAtMs: number,
): Restroom {
  const {
    lat,
    lng,
    name,
    roomType,
    keyScheme,
    listedAttributes,
    entranceInstructions,
  } = fields;
  return {
    id,
    lat,
    lng,
    geohash: ngeohash.encode(lat, lng, FULL_GEOHASH_LENGTH),
    countryCode: 'ZZ',
    timeZone: 'UTC',
    name: name.trim(),
    roomType,
    sourceType: 'community',
    sourceName: null,
    keyScheme,
    keyScope: 'facility',
    afterHoursKeyScheme: 'none',
    accessType: 'unknown',
    hasFee: null,
    hours: null,
    hoursNote: null,
    entranceInstructions: entranceInstructions?.trim() || null,
    listedAttributes,
    tallies: [],
    singleOccConfirmed: false,
    closedReports: 0,
    reportedClosedUntil: null,
    createdAt: new Date(createdAtMs).toISOString(),
  };
}
