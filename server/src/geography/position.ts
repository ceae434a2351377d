import {iso1A2Code} from '@rapideditor/country-coder';
import {find as findTimeZones} from 'geo-tz/all';
import ngeohash from 'ngeohash';

import type {Coordinates, Restroom} from '../apiTypes.js';

const MAX_GEOHASH_LENGTH = 12;

export type PositionFields = Pick<
  Restroom,
  'lat' | 'lng' | 'geohash' | 'countryCode' | 'timeZone'
>;

/** ISO 3166-1 alpha-2, or null on the open sea. A territory such as Puerto Rico has its country's code. */
export function getCountryCode({lat, lng}: Coordinates): string | null {
  return iso1A2Code([lng, lat]);
}

export function getTimeZone({lat, lng}: Coordinates): string {
  const [timeZone = 'Etc/UTC'] = findTimeZones(lat, lng);
  return timeZone;
}

export function getGeohash(
  {lat, lng}: Coordinates,
  length = MAX_GEOHASH_LENGTH,
): string {
  return ngeohash.encode(lat, lng, length);
}

/** The fields that follow from a position, or null outside supportedCountries. */
export function getPositionFields(
  point: Coordinates,
  supportedCountries: readonly string[],
): PositionFields | null {
  const countryCode = getCountryCode(point);
  if (countryCode === null || !supportedCountries.includes(countryCode)) {
    return null;
  }
  return {
    lat: point.lat,
    lng: point.lng,
    geohash: getGeohash(point),
    countryCode,
    timeZone: getTimeZone(point),
  };
}
