import type {PoolClient} from 'pg';

import type {Restroom} from '../apiTypes.js';
import type {Queryable} from '../database/pool.js';
import {ApiError} from '../http/ApiError.js';

type RestroomState = {
  id: string;
  isVisible: boolean;
  mergedIntoId: string | null;
};

const SELECT_STATE_SQL = `
  SELECT id, is_visible AS "isVisible", merged_into_id AS "mergedIntoId"
  FROM restrooms WHERE id = $1`;

/** The JSON text of each visible restroom under the geohash prefixes, in a stable order. */
export async function getRestroomJsons(
  database: Queryable,
  geohashes: readonly string[],
): Promise<string[]> {
  const {rows} = await database.query<[string]>({
    name: 'get-restroom-jsons',
    rowMode: 'array',
    // '~' sorts after every geohash character. The subquery hides the array's
    // length from the planner, which then reuses one plan for every request.
    text: `
      SELECT response_json
      FROM unnest((SELECT $1::text[])) AS prefix
      CROSS JOIN LATERAL (
        SELECT response_json FROM restroom_responses
        WHERE is_visible AND geohash >= prefix AND geohash < prefix || '~'
        ORDER BY geohash, id
      ) AS cell`,
    values: [getDisjointPrefixes(geohashes)],
  });
  return rows.map(([json]) => json);
}

/** Returns hidden and merged restrooms too. */
export async function getRestroom(
  database: Queryable,
  restroomId: string,
): Promise<Restroom> {
  const {rows} = await database.query<{restroom: Restroom}>({
    name: 'get-restroom',
    text: 'SELECT response_json::json AS restroom FROM restroom_responses WHERE id = $1',
    values: [restroomId],
  });
  return requireRow(rows, restroomId).restroom;
}

/** The restroom itself, or the one it was merged into. */
export async function getRemainingRestroom(
  database: Queryable,
  restroomId: string,
): Promise<Restroom> {
  const {rows} = await database.query<RestroomState>(SELECT_STATE_SQL, [
    restroomId,
  ]);
  const {mergedIntoId} = requireRow(rows, restroomId);
  return mergedIntoId === null
    ? getRestroom(database, restroomId)
    : getRemainingRestroom(database, mergedIntoId);
}

/** Serialises the writers of one restroom until the transaction ends. */
export async function lockRestroom(
  client: PoolClient,
  restroomId: string,
): Promise<RestroomState> {
  const {rows} = await client.query<RestroomState>({
    name: 'lock-restroom',
    text: `${SELECT_STATE_SQL} FOR NO KEY UPDATE`,
    values: [restroomId],
  });
  return requireRow(rows, restroomId);
}

function requireRow<Row>([row]: Row[], restroomId: string): Row {
  if (!row) {
    throw new ApiError('not_found', `restroom ${restroomId} does not exist`);
  }
  return row;
}

function getDisjointPrefixes(geohashes: readonly string[]): string[] {
  const prefixes = [...new Set(geohashes)].sort();
  return prefixes.filter(
    prefix =>
      !prefixes.some(other => other !== prefix && prefix.startsWith(other)),
  );
}
