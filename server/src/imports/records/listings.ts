import type {PoolClient} from 'pg';

import type {AreaComparison} from '../truncation.js';

type Coverage = {sourceId: string; areas: string[]};

export async function findStagedAreas(client: PoolClient): Promise<string[]> {
  const {rows} = await client.query<{area: string}>(
    `SELECT DISTINCT area FROM staged_rows WHERE status <> 'invalid'`,
  );
  return rows.map(row => row.area);
}

/** Compares the staged rows with the previous file of each area. */
export async function compareListings(
  client: PoolClient,
  {sourceId, areas}: Coverage,
): Promise<AreaComparison[]> {
  const {rows} = await client.query<AreaComparison>(
    `SELECT
       listing.area AS "areaName",
       count(*)::integer AS "previousCount",
       count(*) FILTER (WHERE staged.external_id IS NULL)::integer AS "droppedCount",
       min(listing.external_id) FILTER (WHERE staged.external_id IS NULL AND listing.is_last_row) AS "droppedLastRowId"
     FROM source_listings AS listing
     LEFT JOIN staged_rows AS staged ON staged.external_id = listing.external_id
     WHERE listing.source_id = $1 AND listing.area = ANY ($2)
     GROUP BY listing.area
     ORDER BY listing.area`,
    [sourceId, areas],
  );
  return rows;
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
