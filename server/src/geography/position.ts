import {feature as findRegion} from '@rapideditor/country-coder';
import {getCountryForTimezone} from 'countries-and-timezones';
import {find as findTimeZones, setCache} from 'geo-tz/all';
import {LRUCache} from 'lru-cache';
import ngeohash from 'ngeohash';

import type {Coordinates, Restroom} from '../apiTypes.js';

const MAX_GEOHASH_LENGTH = 12;
const MAX_CACHED_BOUNDARY_TILES = 2000;

// By default geo-tz keeps every boundary tile that it has decoded.
setCache({store: new LRUCache({max: MAX_CACHED_BOUNDARY_TILES})});

export type PositionFields = Pick<
  Restroom,
  'lat' | 'lng' | 'geohash' | 'countryCode' | 'timeZone'
>;

/** ISO 3166-1 alpha-2, or null beyond territorial waters. A territory such as Puerto Rico has its country's code. */
export function getCountryCode(point: Coordinates): string | null {
  return getTimeZoneCountryCode(getTimeZone(point));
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
  const timeZone = getTimeZone(point);
  const countryCode = getTimeZoneCountryCode(timeZone);
  if (countryCode === null || !supportedCountries.includes(countryCode)) {
    return null;
  }
  return {
    lat: point.lat,
    lng: point.lng,
    geohash: getGeohash(point),
    countryCode,
    timeZone,
  };
}

// Every zone in geo-tz/all lies in one country and follows its border exactly.
// country-coder's own outlines are simplified: they put Terrapin Point, on the
// US side of Niagara Falls, in Canada.
function getTimeZoneCountryCode(timeZone: string): string | null {
  const territory = getCountryForTimezone(timeZone);
  if (!territory) {
    return null;
  }
  return findRegion(territory.id)?.properties.country ?? territory.id;
}
