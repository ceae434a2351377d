import type {Pool, PoolClient} from 'pg';

import {refreshTallies} from '../confirmations/tallies.js';
import {withTransaction} from '../database/pool.js';
import {refreshEditedHours} from '../hours/editHours.js';
import {refreshClosedReports} from '../reports/addClosedReport.js';
import {lockRestroom} from '../restrooms/restroomQueries.js';
import {
  refreshRestrooms,
  type SourceRecordFields,
} from '../restrooms/sourceRecords.js';

export const CONTRIBUTION_TYPES = ['votes', 'reports', 'hours'] as const;
export type ContributionType = (typeof CONTRIBUTION_TYPES)[number];

const STORAGE_BY_CONTRIBUTION_TYPE = {
  votes: {table: 'confirmations', refreshSummary: refreshTallies},
  reports: {table: 'closed_reports', refreshSummary: refreshClosedReports},
  hours: {table: 'hours_edits', refreshSummary: refreshEditedHours},
};

/** A change to a merged restroom would not reach the map, so it is refused. */
async function lockUnmergedRestroom(
  client: PoolClient,
  restroomId: string,
): Promise<void> {
  const {mergedIntoId} = await lockRestroom(client, restroomId);
  if (mergedIntoId !== null) {
    throw new Error(
      `restroom ${restroomId} is merged into ${mergedIntoId}; use that id, or restore it first`,
    );
  }
}

export function hideRestroom(pool: Pool, restroomId: string): Promise<void> {
  return withTransaction(pool, async client => {
    await lockUnmergedRestroom(client, restroomId);
    await client.query(
      'UPDATE restrooms SET is_hidden_by_moderator = true WHERE id = $1',
      [restroomId],
    );
  });
}

/** Undoes a hide or a merge. Returns whether the restroom is now visible, which also needs an active source. */
export function restoreRestroom(
  pool: Pool,
  restroomId: string,
): Promise<boolean> {
  return withTransaction(pool, async client => {
    await client.query(
      'UPDATE restrooms SET is_hidden_by_moderator = false, merged_into_id = NULL WHERE id = $1',
      [restroomId],
    );
    const {isVisible} = await lockRestroom(client, restroomId);
    return isVisible;
  });
}

/** Adds fields to the restroom's moderator record, which outranks every other source. */
export function correctRestroom(
  pool: Pool,
  restroomId: string,
  fields: Partial<SourceRecordFields>,
): Promise<void> {
  return withTransaction(pool, async client => {
    await lockUnmergedRestroom(client, restroomId);
    await client.query(
      `INSERT INTO source_records AS previous (source_id, external_id, restroom_id, fields)
       VALUES ('moderator', $1::uuid, $1, $2)
       ON CONFLICT (source_id, external_id) DO UPDATE
       SET fields = previous.fields || excluded.fields || jsonb_build_object(
         'listedAttributes',
         (previous.fields->'listedAttributes') || (excluded.fields->'listedAttributes')
       )`,
      [
        restroomId,
        {...fields, listedAttributes: fields.listedAttributes ?? {}},
      ],
    );
    await refreshRestrooms(client, [restroomId]);
  });
}

/** Hides the duplicate and sends its later contributions to the remaining restroom. */
export function mergeRestrooms(
  pool: Pool,
  duplicateId: string,
  remainingId: string,
): Promise<void> {
  return withTransaction(pool, async client => {
    const duplicate = await lockRestroom(client, duplicateId);
    const remaining = await lockRestroom(client, remainingId);
    if (duplicate.id === remaining.id) {
      throw new Error(`cannot merge restroom ${duplicateId} into itself`);
    }
    // This also rules out a cycle, because a merged restroom is not visible.
    if (!remaining.isVisible) {
      throw new Error(
        `cannot merge into restroom ${remainingId}, which is hidden or merged`,
      );
    }
    await client.query(
      'UPDATE restrooms SET merged_into_id = $2 WHERE id = $1',
      [duplicateId, remainingId],
    );
  });
}

/** Stops counting the contributions made at or after `since`, and returns how many there were. */
export function revertContributions(
  pool: Pool,
  restroomId: string,
  contributionType: ContributionType,
  since: Date,
): Promise<number> {
  const {table, refreshSummary} =
    STORAGE_BY_CONTRIBUTION_TYPE[contributionType];
  return withTransaction(pool, async client => {
    await lockUnmergedRestroom(client, restroomId);
    const {rowCount} = await client.query(
      `UPDATE ${table} SET is_reverted = true
       WHERE restroom_id = $1 AND created_at >= $2 AND NOT is_reverted`,
      [restroomId, since],
    );
    await refreshSummary(client, restroomId);
    return rowCount ?? 0;
  });
}
