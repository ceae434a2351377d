import {destination} from '@turf/destination';
import dayjs from 'dayjs';
import ngeohash from 'ngeohash';
import {v4 as createUuid} from 'uuid';

import {EMPTY_PROFILE, type Profile} from '@/atoms/profile';
import type {
  Attribute,
  AttributeTally,
  Coordinates,
  Entitlement,
  Hours,
  HoursRange,
  Place,
  Restroom,
} from '@/models/apiTypes';
import {toLngLat} from '@/models/geometry';
import type {OfflineRegion} from '@/models/offlineRegion';

export const USER_POSITION: Coordinates = {lat: -37.8174, lng: 144.966};

export function offsetPosition(
  distanceMeters: number,
  bearingDegrees = 0,
  origin = USER_POSITION,
): Coordinates {
  const [lng = 0, lat = 0] = destination(
    toLngLat(origin),
    distanceMeters,
    bearingDegrees,
    {units: 'meters'},
  ).geometry.coordinates;
  return {lat, lng};
}

/** An unconfirmed public restroom 100 m north of the user. */
export function createRestroom(overrides: Partial<Restroom> = {}): Restroom {
  const {lat, lng} = {...offsetPosition(100), ...overrides};
  return {
    id: createUuid(),
    lat,
    lng,
    geohash: ngeohash.encode(lat, lng, 12),
    name: 'Laneway Library',
    countryCode: 'AU',
    timeZone: 'Australia/Melbourne',
    roomType: 'unknown',
    sourceType: 'import',
    sourceName: 'OpenStreetMap',
    keyScheme: 'none',
    keyScope: 'facility',
    afterHoursKeyScheme: 'none',
    accessType: 'public',
    hasFee: null,
    hours: null,
    hoursNote: null,
    entranceInstructions: null,
    listedAttributes: {},
    tallies: [],
    singleOccConfirmed: false,
    closedReports: 0,
    reportedClosedUntil: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** A tally of votes that each have weight 1. */
export function createTally(
  attribute: Attribute,
  yesCount: number,
  noCount = 0,
): AttributeTally {
  return {
    attribute,
    yesCount,
    noCount,
    yesWeight: yesCount,
    noWeight: noCount,
    lastConfirmedAt: dayjs()
      .subtract(3, 'day')
      .subtract(1, 'hour')
      .toISOString(),
  };
}

/** A restroom with single occupancy and each of `attributes` confirmed. */
export function createConfirmedRestroom(
  attributes: Attribute[] = [],
  overrides: Partial<Restroom> = {},
): Restroom {
  return createRestroom({
    singleOccConfirmed: true,
    tallies: [
      createTally('singleOccupancy', 2),
      ...attributes.map(attribute => createTally(attribute, 2)),
    ],
    ...overrides,
  });
}

export function createHoursRange(
  day: number,
  open: string,
  close: string,
  overnight = false,
): HoursRange {
  return {day, open, close, overnight};
}

export function createWeeklyHours(days: HoursRange[]): Hours {
  return {hoursType: 'weekly', days, editedAt: null};
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {...EMPTY_PROFILE, ...overrides};
}

/** A negative `remainingDays` gives a lapsed subscription. */
export function createEntitlement(remainingDays = 30): Entitlement {
  return {
    active: true,
    plan: 'yearly',
    expiresAt: dayjs().add(remainingDays, 'day').toISOString(),
  };
}

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: createUuid(),
    name: 'Richmond',
    placeType: 'suburb',
    description: 'Victoria 3121',
    countryCode: 'AU',
    lat: -37.823,
    lng: 144.998,
    ...overrides,
  };
}

export function createOfflineRegion(
  overrides: Partial<OfflineRegion> = {},
): OfflineRegion {
  return {
    id: createUuid(),
    name: 'Melbourne',
    bbox: [144.93, -37.84, 144.98, -37.79],
    cells: [],
    basemap: null,
    downloadedAt: '2027-01-01T00:00:00.000Z',
    restroomCount: 12,
    sizeBytes: 5_000_000,
    ...overrides,
  };
}
