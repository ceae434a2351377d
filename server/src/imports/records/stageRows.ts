import type {PoolClient} from 'pg';

import {getPositionFields} from '../../geography/position.js';
import type {SourceRecordFields} from '../../restrooms/sourceRecords.js';
import {readBatches} from '../batches.js';
import {getInvalidPositionReason} from '../coordinates.js';
import {type ImportCounts, recordSkippedRow} from '../importCounts.js';
import type {RowContent, SourceRow} from './sourceRow.js';

const MAX_EXTERNAL_ID_LENGTH = 500;
// Small enough for a batch to be garbage-collected from V8's young generation.
const STAGING_BATCH_SIZE = 500;

type ValidatedContent =
  | {status: 'active' | 'closed'; fields: SourceRecordFields}
  | Extract<RowContent, {reason: string}>;

export type StagingInput = {
  client: PoolClient;
  /** One stream per file. */
  rowStreams: AsyncIterable<SourceRow>[];
  supportedCountries: string[];
  /** Whether a refresh that lacks a file's last row counts as truncated. */
  tracksLastRows: boolean;
};

function validateRow(
  row: SourceRow,
  supportedCountries: string[],
): ValidatedContent {
  if ('reason' in row) {
    return row;
  }
  if (row.externalId === '' || row.externalId.length > MAX_EXTERNAL_ID_LENGTH) {
    const reason = `id must have 1 to ${MAX_EXTERNAL_ID_LENGTH} characters`;
    return {status: 'invalid', reason};
  }
  const positionReason = getInvalidPositionReason(row.point);
  if (positionReason) {
    return {status: 'invalid', reason: positionReason};
  }
  const position = getPositionFields(row.point, supportedCountries);
  if (position === null) {
    const reason = `outside SUPPORTED_COUNTRIES (${supportedCountries.join()})`;
    return {status: 'excluded', reason};
  }
  return {status: row.status, fields: Object.assign(position, row.fields)};
}

/** A JSON replacer for what PostgreSQL cannot store: U+0000 and unpaired surrogates. */
function sanitizeText(_key: string, value: unknown): unknown {
  return typeof value === 'string'
    ? value.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\ufffd')
    : value;
}

async function stageFile(
  {client, supportedCountries, tracksLastRows}: StagingInput,
  rows: AsyncIterable<SourceRow>,
  counts: ImportCounts,
): Promise<void> {
  const lastIdByArea = new Map<string, string>();
  for await (const batch of readBatches(rows, STAGING_BATCH_SIZE)) {
    const stagedRows = batch.flatMap(row => {
      const {area, location} = row;
      const externalId = row.externalId.slice(0, MAX_EXTERNAL_ID_LENGTH);
      const content = validateRow(row, supportedCountries);
      if ('reason' in content) {
        recordSkippedRow(counts, content.reason, location);
      } else {
        lastIdByArea.set(area, externalId);
      }
      return content.status === 'excluded'
        ? []
        : [{externalId, area, location, ...content}];
    });
    await client.query(
      `INSERT INTO staged_rows (external_id, area, location, status, fields)
       SELECT * FROM jsonb_to_recordset($1)
         AS batch("externalId" text, area text, location text, status text, fields jsonb)`,
      [JSON.stringify(stagedRows, sanitizeText)],
    );
  }
  if (tracksLastRows) {
    await client.query(
      `UPDATE staged_rows SET is_last_row = true WHERE $1::jsonb ? external_id`,
      [JSON.stringify([...lastIdByArea.values()], sanitizeText)],
    );
  }
}

/** Keeps one row per id: the first active one, or else the first closed one. */
async function removeDuplicateRows(
  client: PoolClient,
  counts: ImportCounts,
): Promise<void> {
  const {rows} = await client.query<{location: string}>(`
    WITH ranked AS (
      SELECT row_index,
        row_number() OVER (PARTITION BY external_id ORDER BY status = 'invalid', status = 'closed', row_index) AS rank
      FROM staged_rows
    ), duplicates AS (
      DELETE FROM staged_rows
      WHERE row_index IN (SELECT row_index FROM ranked WHERE rank > 1)
      RETURNING row_index, location, status
    )
    SELECT location FROM duplicates WHERE status <> 'invalid' ORDER BY row_index`);
  for (const {location} of rows) {
    recordSkippedRow(counts, 'same id as another row', location);
  }
}

/** Validates the rows into the temporary table staged_rows, one per external id. */
export async function stageRows(
  input: StagingInput,
  counts: ImportCounts,
): Promise<void> {
  const {client} = input;
  await client.query(`
    CREATE TEMPORARY TABLE staged_rows (
      row_index integer GENERATED ALWAYS AS IDENTITY,
      external_id text NOT NULL,
      area text NOT NULL,
      location text NOT NULL,
      status text NOT NULL,
      is_last_row boolean NOT NULL DEFAULT false,
      fields jsonb
    )`);
  for (const rows of input.rowStreams) {
    await stageFile(input, rows, counts);
  }
  await client.query(
    'ANALYZE staged_rows (row_index, external_id, area, status)',
  );
  await removeDuplicateRows(client, counts);
  await client.query('ALTER TABLE staged_rows ADD PRIMARY KEY (external_id)');
}
