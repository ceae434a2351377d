import type {PoolClient} from 'pg';

import {
  type ImportSource,
  markSourceImported,
  saveSource,
} from '../../sources/sourceQueries.js';
import {
  addOutcomeCounts,
  createImportCounts,
  createNoUsableRowError,
  type ImportCounts,
  type OutcomeCount,
} from '../importCounts.js';
import {reportStep} from '../progress.js';
import {assertNotTruncated} from '../truncation.js';
import {
  createChangedRestroomsTable,
  queueRenamedSource,
  refreshChangedRestrooms,
} from './changedRestrooms.js';
import {insertNewRecords} from './insertNewRecords.js';
import {
  compareListings,
  findStagedAreas,
  removeMovedListings,
  replaceListings,
} from './listings.js';
import {stageRows, type StagingInput} from './stageRows.js';

type LoadInput = StagingInput & {
  source: ImportSource;
  /** The one area that the rows replace, even if there are none. By default, they replace the areas of the valid rows. */
  area?: {key: string; name: string};
  /** Accepts input that would otherwise be refused as truncated. */
  allowRemovals?: boolean;
};

async function updateChangedRecords(
  client: PoolClient,
  sourceId: string,
): Promise<OutcomeCount[]> {
  const {rows} = await client.query<OutcomeCount>(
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

/**
 * Makes one source's records match the rows, and updates the affected restrooms.
 * Call it inside a transaction, and roll back when it throws.
 */
export async function loadSourceRows(input: LoadInput): Promise<ImportCounts> {
  const {client, source, area} = input;
  const counts = createImportCounts();
  // Concurrent imports could not see, and so could not link to, each other's restrooms.
  await client.query('LOCK TABLE source_listings IN EXCLUSIVE MODE');
  await stageRows(input, counts);

  const areas = area ? [area.key] : await findStagedAreas(client);
  if (areas.length === 0) {
    throw createNoUsableRowError(counts);
  }
  const coverage = {sourceId: source.id, areas};
  if (!input.allowRemovals) {
    const comparisons = await compareListings(client, coverage);
    assertNotTruncated(
      comparisons.map(comparison => ({
        ...comparison,
        areaName: area?.name ?? comparison.areaName,
      })),
    );
  }

  reportStep('Merging restrooms');
  await createChangedRestroomsTable(client);
  await queueRenamedSource(client, source);
  await saveSource(client, source);
  if (!area) {
    await removeMovedListings(client, source.id);
  }
  counts.hidden = await replaceListings(client, coverage);
  addOutcomeCounts(counts, await updateChangedRecords(client, source.id));
  addOutcomeCounts(counts, await insertNewRecords(client, source.id));

  await refreshChangedRestrooms(client);
  if (counts.added + counts.updated + counts.merged + counts.hidden > 0) {
    await markSourceImported(client, source.id);
    // Stale statistics would give the next region in this transaction quadratic join plans.
    await client.query(
      'ANALYZE source_listings, source_records (source_id, external_id, restroom_id, status), restrooms (id, location, merged_into_id)',
    );
  }
  await client.query('DROP TABLE staged_rows');
  return counts;
}
