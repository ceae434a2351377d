import type {PoolClient} from 'pg';

import {ImportError} from '../ImportError.js';

const MAX_DROPPED_FRACTION = 0.05;
// Below this count the fraction says nothing about a small file's completeness.
const ALWAYS_ALLOWED_DROPPED_COUNT = 10;

type Coverage = {sourceId: string; areas: string[]};

/** How many of an area's rows a refresh may lack before it counts as truncated. */
export function getMaxDroppedCount(listedCount: number): number {
  return Math.max(
    ALWAYS_ALLOWED_DROPPED_COUNT,
    listedCount * MAX_DROPPED_FRACTION,
  );
}

export async function findStagedAreas(client: PoolClient): Promise<string[]> {
  const {rows} = await client.query<{area: string}>(
    `SELECT DISTINCT area FROM staged_rows WHERE status <> 'invalid'`,
  );
  return rows.map(row => row.area);
}

/** Refuses staged rows that look like part of the previous file for the same areas. */
export async function assertNotTruncated(
  client: PoolClient,
  {sourceId, areas}: Coverage,
): Promise<void> {
  const {rows} = await client.query<{
    listedCount: number;
    droppedCount: number;
    lastRowId: string | null;
  }>(
    `SELECT
       count(*)::integer AS "listedCount",
       count(*) FILTER (WHERE staged.external_id IS NULL)::integer AS "droppedCount",
       min(listing.external_id) FILTER (WHERE staged.external_id IS NULL AND listing.is_last_row) AS "lastRowId"
     FROM source_listings AS listing
     LEFT JOIN staged_rows AS staged ON staged.external_id = listing.external_id
     WHERE listing.source_id = $1 AND listing.area = ANY ($2)`,
    [sourceId, areas],
  );
  const {listedCount = 0, droppedCount = 0, lastRowId = null} = rows[0] ?? {};
  if (lastRowId === null && droppedCount <= getMaxDroppedCount(listedCount)) {
    return;
  }
  const detail =
    lastRowId === null ? '' : `, including the last (id ${lastRowId})`;
  throw new ImportError(
    `The input looks truncated: it lacks ${droppedCount} of the previous import's ${listedCount} rows${detail}. ` +
      'Download it again, or pass --allow-removals if the publisher removed those rows.',
  );
}

/** For sources whose rows name their own area: a row that changes area leaves its former one. */
export async function removeMovedListings(
  client: PoolClient,
  sourceId: string,
): Promise<void> {
  await client.query(
    `DELETE FROM source_listings AS listing
     USING staged_rows AS staged
     WHERE listing.source_id = $1 AND listing.external_id = staged.external_id
       AND listing.area <> staged.area AND staged.status <> 'invalid'`,
    [sourceId],
  );
}

/** Makes the staged rows the areas' listings, and returns the number of records hidden. */
export async function replaceListings(
  client: PoolClient,
  {sourceId, areas}: Coverage,
): Promise<number> {
  await client.query(
    'CREATE TEMPORARY TABLE removed_listings (external_id text)',
  );
  await client.query(
    `WITH removed AS (
       DELETE FROM source_listings AS listing
       WHERE source_id = $1 AND area = ANY ($2)
         AND NOT EXISTS (SELECT FROM staged_rows WHERE external_id = listing.external_id)
       RETURNING external_id
     )
     INSERT INTO removed_listings SELECT external_id FROM removed`,
    [sourceId, areas],
  );
  await client.query('ANALYZE removed_listings');
  const {rows} = await client.query<{hiddenCount: number}>(
    `WITH dropped AS (
       UPDATE source_records AS record SET status = 'dropped'
       WHERE source_id = $1
         AND external_id IN (SELECT external_id FROM removed_listings)
         AND NOT EXISTS (SELECT FROM source_listings WHERE source_id = $1 AND external_id = record.external_id)
       RETURNING restroom_id
     ), queued AS (
       INSERT INTO changed_restrooms (id) SELECT restroom_id FROM dropped
     )
     SELECT count(*)::integer AS "hiddenCount" FROM dropped`,
    [sourceId],
  );
  await client.query(
    `INSERT INTO source_listings (source_id, external_id, area, is_last_row)
     SELECT $1, external_id, area, is_last_row
     FROM staged_rows AS staged
     WHERE status <> 'invalid' AND NOT EXISTS (
       SELECT FROM source_listings
       WHERE (source_id, external_id, area, is_last_row) = ($1, staged.external_id, staged.area, staged.is_last_row)
     )
     ON CONFLICT (source_id, external_id, area) DO UPDATE SET is_last_row = excluded.is_last_row`,
    [sourceId],
  );
  await client.query('DROP TABLE removed_listings');
  return rows[0]?.hiddenCount ?? 0;
}
