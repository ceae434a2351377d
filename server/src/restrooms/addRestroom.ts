import type {Pool} from 'pg';

import type {AddRestroomRequest, Coordinates} from '../apiTypes.js';
import type {ContributionResult} from '../contributions/applyContribution.js';
import {type Queryable, withTransaction} from '../database/pool.js';
import {getPositionFields, type PositionFields} from '../geography/position.js';
import {ApiError} from '../http/ApiError.js';
import {getRemainingRestroom, getRestroom} from './restroomQueries.js';
import {parseName, parseText} from './restroomText.js';
import {
  DUPLICATE_RADIUS_METERS,
  refreshRestrooms,
  type SourceRecordFields,
} from './sourceRecords.js';

export async function addRestroom(
  pool: Pool,
  request: AddRestroomRequest,
  supportedCountries: readonly string[],
): Promise<ContributionResult> {
  const fields = getStatedFields(request, supportedCountries);
  return withTransaction(pool, async client => {
    // One lock for every add: two positions 25 m apart can lie in different cells of any grid.
    await client.query(
      `SELECT pg_advisory_xact_lock(hashtext('add restroom'))`,
    );

    const {rowCount} = await client.query(
      'SELECT FROM restrooms WHERE id = $1',
      [request.id],
    );
    if (rowCount) {
      return {
        restroom: await getRemainingRestroom(client, request.id),
        isNew: false,
      };
    }
    await assertNoDuplicate(client, request);

    await client.query(
      `INSERT INTO source_records (source_id, external_id, restroom_id, fields)
       VALUES ('community', $1::uuid, $1, $2)`,
      [request.id, fields],
    );
    await refreshRestrooms(client, [request.id]);
    return {restroom: await getRestroom(client, request.id), isNew: true};
  });
}

export function requireSupportedPosition(
  point: Coordinates,
  supportedCountries: readonly string[],
): PositionFields {
  const position = getPositionFields(point, supportedCountries);
  if (!position) {
    throw new ApiError(
      'unsupported_country',
      `lat and lng must lie in one of ${supportedCountries.join(', ')}`,
    );
  }
  return position;
}

function getStatedFields(
  request: AddRestroomRequest,
  supportedCountries: readonly string[],
): SourceRecordFields {
  const {
    name,
    roomType,
    keyScheme,
    listedAttributes,
    entranceInstructions = '',
  } = request;
  return {
    name: parseName(name),
    listedAttributes,
    // The form's defaults state nothing, so a source imported later can supply these fields.
    roomType: roomType === 'unknown' ? undefined : roomType,
    keyScheme: keyScheme === 'none' ? undefined : keyScheme,
    entranceInstructions:
      parseText('entranceInstructions', entranceInstructions) || undefined,
    ...requireSupportedPosition(request, supportedCountries),
  };
}

async function assertNoDuplicate(
  database: Queryable,
  {lat, lng}: Coordinates,
): Promise<void> {
  const {rows} = await database.query<{id: string}>(
    `SELECT id FROM restrooms
     WHERE is_visible AND ST_DWithin(location, ST_Point($1, $2, 4326)::geography, $3)
     ORDER BY ST_Distance(location, ST_Point($1, $2, 4326)::geography)
     LIMIT 1`,
    [lng, lat, DUPLICATE_RADIUS_METERS],
  );
  if (rows[0]) {
    const restroom = await getRestroom(database, rows[0].id);
    throw new ApiError(
      'duplicate_restroom',
      `restroom ${restroom.id} is within ${DUPLICATE_RADIUS_METERS} m`,
      {restroom},
    );
  }
}
