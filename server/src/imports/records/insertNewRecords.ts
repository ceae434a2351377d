import type {PoolClient} from 'pg';

import {DUPLICATE_RADIUS_METERS} from '../../restrooms/sourceRecords.js';
import type {OutcomeCount} from '../importCounts.js';

// A dropped record does not occupy its restroom, so votes and a moderator's merge follow a row whose id changed.
const CREATE_CANDIDATES_SQL = `
  CREATE TEMPORARY TABLE link_candidates AS
  SELECT new_row.external_id, restroom.id AS restroom_id,
    ST_Distance(restroom.location, new_row.location) AS distance_meters
  FROM new_rows AS new_row
  JOIN restrooms AS restroom ON ST_DWithin(restroom.location, new_row.location, $2)
  WHERE NOT EXISTS (
    SELECT FROM source_records
    WHERE restroom_id = restroom.id AND source_id = $1 AND status <> 'dropped'
  ) AND (
    restroom.merged_into_id IS NULL
    OR EXISTS (SELECT FROM source_records WHERE restroom_id = restroom.id AND source_id = $1)
  )`;

// The nearest remaining pair is always mutual, so every round links at least one.
const LINK_MUTUALLY_NEAREST_SQL = `
  INSERT INTO links
  SELECT external_id, restroom_id
  FROM (
    SELECT external_id, restroom_id,
      row_number() OVER (PARTITION BY external_id ORDER BY distance_meters, restroom_id) AS restroom_rank,
      row_number() OVER (PARTITION BY restroom_id ORDER BY distance_meters, external_id) AS row_rank
    FROM link_candidates
  ) AS ranked
  WHERE restroom_rank = 1 AND row_rank = 1`;

const REMOVE_LINKED_CANDIDATES_SQL = `
  ANALYZE link_candidates, links;
  DELETE FROM link_candidates WHERE external_id IN (SELECT external_id FROM links);
  DELETE FROM link_candidates WHERE restroom_id IN (SELECT restroom_id FROM links)`;

/** Pairs new rows with restrooms one to one, nearest first, whatever the order of the file. */
async function createLinks(
  client: PoolClient,
  sourceId: string,
): Promise<void> {
  await client.query(CREATE_CANDIDATES_SQL, [
    sourceId,
    DUPLICATE_RADIUS_METERS,
  ]);
  await client.query(
    'CREATE TEMPORARY TABLE links (external_id text PRIMARY KEY, restroom_id uuid NOT NULL)',
  );
  while ((await client.query(LINK_MUTUALLY_NEAREST_SQL)).rowCount) {
    await client.query(REMOVE_LINKED_CANDIDATES_SQL);
  }
  // If a replaced record's row returned, its restroom would have two rows of one source.
  await client.query(
    `DELETE FROM source_records
     WHERE source_id = $1 AND status = 'dropped' AND restroom_id IN (SELECT restroom_id FROM links)`,
    [sourceId],
  );
}

/**
 * Stores each staged row that has no record yet, linked to the nearest restroom
 * within 25 m that has no record from this source, or else to a new restroom.
 */
export async function insertNewRecords(
  client: PoolClient,
  sourceId: string,
): Promise<OutcomeCount[]> {
  await client.query(
    `CREATE TEMPORARY TABLE new_rows AS
     SELECT external_id, fields->>'geohash' AS geohash,
       ST_Point((fields->'lng')::float8, (fields->'lat')::float8, 4326)::geography AS location
     FROM staged_rows AS staged
     WHERE status <> 'invalid'
       AND NOT EXISTS (SELECT FROM source_records WHERE source_id = $1 AND external_id = staged.external_id)`,
    [sourceId],
  );
  await client.query('ANALYZE new_rows');
  await createLinks(client, sourceId);
  const {rows} = await client.query<OutcomeCount>(
    `WITH assigned AS (
       SELECT external_id, status, fields, geohash,
         coalesce(links.restroom_id, gen_random_uuid()) AS restroom_id,
         CASE
           WHEN status = 'closed' THEN 'hidden'
           WHEN links.restroom_id IS NULL THEN 'added'
           ELSE 'merged'
         END AS outcome
       FROM new_rows JOIN staged_rows USING (external_id) LEFT JOIN links USING (external_id)
     ), inserted AS (
       INSERT INTO source_records (source_id, external_id, restroom_id, status, fields)
       SELECT $1, external_id, restroom_id, status, fields FROM assigned
     ), queued AS (
       INSERT INTO changed_restrooms (id, geohash) SELECT restroom_id, geohash FROM assigned
     )
     SELECT outcome, count(*)::integer AS "rowCount" FROM assigned GROUP BY outcome`,
    [sourceId],
  );
  await client.query('DROP TABLE new_rows, link_candidates, links');
  return rows;
}
