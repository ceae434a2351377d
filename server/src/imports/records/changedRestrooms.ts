import type {PoolClient} from 'pg';

import {refreshRestrooms} from '../../restrooms/sourceRecords.js';
import type {ImportSource} from '../../sources/sourceQueries.js';

const REFRESH_BATCH_SIZE = 20_000;

// Without these locks, a refresh could read a restroom's records, wait for a moderator's
// correction to commit, and then overwrite it.
const LOCK_RESTROOMS_SQL = `
  SELECT count(*) FROM (
    SELECT FROM restrooms WHERE id IN (SELECT id FROM changed_restrooms) FOR NO KEY UPDATE
  ) AS locked`;

// A publisher may resolve a duplicate by deleting the row that the moderator kept,
// which would leave neither restroom on the map. merged_into_id has no index, so it is scanned once.
const UNDO_ORPHANED_MERGES_SQL = `
  WITH duplicates AS MATERIALIZED (
    SELECT id, merged_into_id FROM restrooms WHERE merged_into_id IS NOT NULL AND has_active_source
  )
  UPDATE restrooms SET merged_into_id = NULL
  FROM duplicates JOIN restrooms AS remaining ON remaining.id = duplicates.merged_into_id
  WHERE restrooms.id = duplicates.id
    AND remaining.id IN (SELECT id FROM changed_restrooms)
    AND remaining.merged_into_id IS NULL AND NOT remaining.is_hidden_by_moderator
    AND NOT EXISTS (
      SELECT FROM source_records
      WHERE restroom_id = remaining.id AND source_id <> 'moderator' AND status <> 'dropped'
    )`;

/** Creates the temporary table changed_restrooms, in which an import queues the restrooms to refresh. */
export async function createChangedRestroomsTable(
  client: PoolClient,
): Promise<void> {
  await client.query(
    'CREATE TEMPORARY TABLE changed_restrooms (id uuid NOT NULL, geohash text COLLATE "C")',
  );
}

/** Each restroom stores the names of its sources. */
export async function queueRenamedSource(
  client: PoolClient,
  source: ImportSource,
): Promise<void> {
  await client.query(
    `INSERT INTO changed_restrooms (id)
     SELECT restroom_id FROM source_records
     WHERE source_id = $1 AND EXISTS (SELECT FROM sources WHERE id = $1 AND name <> $2)`,
    [source.id, source.name],
  );
}

async function fetchChangedIds(client: PoolClient): Promise<string[]> {
  const {rows} = await client.query<{id: string}>(
    `FETCH ${REFRESH_BATCH_SIZE} FROM changed_ids`,
  );
  return rows.map(row => row.id);
}

/** Resolves each queued restroom from its records, and drops the queue. */
export async function refreshChangedRestrooms(
  client: PoolClient,
): Promise<void> {
  await client.query('ANALYZE changed_restrooms (id)');
  await client.query(LOCK_RESTROOMS_SQL);
  // Geohash order puts the new restrooms of one cell on adjacent pages.
  await client.query(
    'DECLARE changed_ids CURSOR FOR SELECT id FROM changed_restrooms ORDER BY geohash',
  );
  let restroomIds = await fetchChangedIds(client);
  while (restroomIds.length > 0) {
    await refreshRestrooms(client, restroomIds);
    restroomIds = await fetchChangedIds(client);
  }
  await client.query('CLOSE changed_ids');
  await client.query(UNDO_ORPHANED_MERGES_SQL);
  await client.query('DROP TABLE changed_restrooms');
}
