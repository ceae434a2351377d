import type {PoolClient} from 'pg';

import {refreshRestrooms} from '../../restrooms/sourceRecords.js';
import {
  type ImportSource,
  markSourceImported,
  saveSource,
} from '../../sources/sourceQueries.js';
import {
  createImportCounts,
  formatImportCounts,
  type ImportCounts,
} from '../importCounts.js';
import {ImportError} from '../ImportError.js';
import {reportStep} from '../progress.js';
import {insertNewRecords} from './insertNewRecords.js';
import {
  assertNotTruncated,
  findStagedAreas,
  removeMovedListings,
  replaceListings,
} from './listings.js';
import {stageRows, type StagingInput} from './stageRows.js';

const REFRESH_BATCH_SIZE = 20_000;

type LoadInput = StagingInput & {
  source: ImportSource;
  /** The areas that the rows replace. By default, those of the valid rows. */
  areas?: string[];
  /** Accepts input that would otherwise be refused as truncated. */
  allowRemovals?: boolean;
};

async function updateChangedRecords(client: PoolClient, sourceId: string) {
  const {rows} = await client.query<{
    outcome: 'unchanged' | 'updated' | 'hidden';
    rowCount: number;
  }>(
    `WITH compared AS (
       SELECT external_id, record.restroom_id,
         CASE
           WHEN (record.status, record.fields) = (staged.status, staged.fields) THEN 'unchanged'
           WHEN record.status = 'active' AND staged.status = 'closed' THEN 'hidden'
           ELSE 'updated'
         END AS outcome
       FROM staged_rows AS staged JOIN source_records AS record USING (external_id)
       WHERE record.source_id = $1 AND staged.status <> 'invalid'
     ), updated AS (
       UPDATE source_records AS record SET status = staged.status, fields = staged.fields
       FROM compared JOIN staged_rows AS staged USING (external_id)
       WHERE outcome <> 'unchanged' AND record.source_id = $1 AND record.external_id = staged.external_id
     ), queued AS (
       INSERT INTO changed_restrooms (id) SELECT restroom_id FROM compared WHERE outcome <> 'unchanged'
     )
     SELECT outcome, count(*)::integer AS "rowCount" FROM compared GROUP BY outcome`,
    [sourceId],
  );
  return rows;
}

/** Each restroom stores the names of its sources. */
async function queueRenamedSource(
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

/** Works in geohash order, which puts the new restrooms of one cell on adjacent pages. */
async function refreshChangedRestrooms(client: PoolClient): Promise<void> {
  await client.query(
    'DECLARE changed_ids CURSOR FOR SELECT id FROM changed_restrooms ORDER BY geohash',
  );
  const fetchIds = async () => {
    const {rows} = await client.query<{id: string}>(
      `FETCH ${REFRESH_BATCH_SIZE} FROM changed_ids`,
    );
    return rows.map(row => row.id);
  };
  for (let ids = await fetchIds(); ids.length > 0; ids = await fetchIds()) {
    await refreshRestrooms(client, ids);
  }
  await client.query('CLOSE changed_ids');
}

/**
 * Makes one source's records match the rows, and updates the affected restrooms.
 * Call it inside a transaction, and roll back when it throws.
 */
export async function loadSourceRows(input: LoadInput): Promise<ImportCounts> {
  const {client, source} = input;
  const counts = createImportCounts();
  // Concurrent imports could not see, and so could not link to, each other's restrooms.
  await client.query('LOCK TABLE source_listings IN EXCLUSIVE MODE');
  await stageRows(input, counts);

  const areas = input.areas ?? (await findStagedAreas(client));
  if (areas.length === 0) {
    throw new ImportError(
      `The input has no usable row: ${formatImportCounts(counts)}`,
    );
  }
  const coverage = {sourceId: source.id, areas};
  if (!input.allowRemovals) {
    await assertNotTruncated(client, coverage);
  }

  reportStep('Merging restrooms');
  await client.query(
    'CREATE TEMPORARY TABLE changed_restrooms (id uuid NOT NULL, geohash text COLLATE "C")',
  );
  await queueRenamedSource(client, source);
  await saveSource(client, source);
  if (input.areas === undefined) {
    await removeMovedListings(client, source.id);
  }
  counts.hidden = await replaceListings(client, coverage);
  const outcomes = [
    ...(await updateChangedRecords(client, source.id)),
    ...(await insertNewRecords(client, source.id)),
  ];
  for (const {outcome, rowCount} of outcomes) {
    counts[outcome] += rowCount;
  }

  await refreshChangedRestrooms(client);
  if (counts.added + counts.updated + counts.merged + counts.hidden > 0) {
    await markSourceImported(client, source.id);
    // Stale statistics would give the next region in this transaction quadratic join plans.
    await client.query(
      'ANALYZE source_listings, source_records (source_id, external_id, restroom_id, status), restrooms (id, location, merged_into_id)',
    );
  }
  await client.query('DROP TABLE staged_rows, changed_restrooms');
  return counts;
}
