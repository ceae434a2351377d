import {randomUUID} from 'node:crypto';

import type {Pool} from 'pg';

import type {Coordinates, Restroom} from '../../src/apiTypes.js';
import {withTransaction} from '../../src/database/pool.js';
import {
  getCountryCode,
  getGeohash,
  getTimeZone,
} from '../../src/geography/position.js';
import {getRestroom} from '../../src/restrooms/restroomQueries.js';
import {
  refreshRestrooms,
  type SourceRecordFields,
} from '../../src/restrooms/sourceRecords.js';

export const MELBOURNE: Coordinates = {lat: -37.8174, lng: 144.966};

/** On the WGS 84 ellipsoid at the latitude of MELBOURNE, as PostGIS measures it. */
const METERS_PER_DEGREE_OF_LATITUDE = 110_993;

export function moveNorth(
  {lat, lng}: Coordinates,
  distanceMeters: number,
): Coordinates {
  return {lat: lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE, lng};
}

/** Stores a restroom as an import from a government source would. */
export function insertRestroom(
  pool: Pool,
  overrides: Partial<SourceRecordFields> = {},
): Promise<Restroom> {
  const restroomId = randomUUID();
  const stated = {...MELBOURNE, ...overrides};
  const fields = {
    geohash: getGeohash(stated),
    countryCode: getCountryCode(stated),
    timeZone: getTimeZone(stated),
    ...stated,
  };
  return withTransaction(pool, async client => {
    await client.query(
      `INSERT INTO sources (id, tier, name, attribution, imported_at)
       VALUES ('test-city', 'government', 'Test City', '© Test City', now())
       ON CONFLICT DO NOTHING`,
    );
    await client.query(
      `INSERT INTO source_records (source_id, external_id, restroom_id, fields)
       VALUES ('test-city', $1::uuid, $1, $2)`,
      [restroomId, fields],
    );
    await refreshRestrooms(client, [restroomId]);
    return getRestroom(client, restroomId);
  });
}
