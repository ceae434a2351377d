import {ImportError} from './ImportError.js';

const MAX_LOCATIONS_PER_REASON = 20;
const ROW_OUTCOMES = [
  'added',
  'updated',
  'unchanged',
  'merged',
  'hidden',
] as const;

type SkippedRows = {rowCount: number; locations: string[]};

type RowOutcome = (typeof ROW_OUTCOMES)[number];

export type OutcomeCount = {outcome: RowOutcome; rowCount: number};

export type ImportCounts = Record<RowOutcome, number> & {
  skippedByReason: Map<string, SkippedRows>;
};

export function createImportCounts(): ImportCounts {
  return {
    added: 0,
    updated: 0,
    unchanged: 0,
    merged: 0,
    hidden: 0,
    skippedByReason: new Map(),
  };
}

export function addOutcomeCounts(
  counts: ImportCounts,
  outcomeCounts: OutcomeCount[],
): void {
  for (const {outcome, rowCount} of outcomeCounts) {
    counts[outcome] += rowCount;
  }
}

/**
 * Rows are grouped by `reason`, so it must not contain a row's own values.
 * `location` identifies the row, such as `line 12` or `n123`.
 */
export function recordSkippedRow(
  counts: ImportCounts,
  reason: string,
  location: string,
): void {
  const skippedRows = counts.skippedByReason.get(reason) ?? {
    rowCount: 0,
    locations: [],
  };
  skippedRows.rowCount += 1;
  if (skippedRows.locations.length < MAX_LOCATIONS_PER_REASON) {
    skippedRows.locations.push(location);
  }
  counts.skippedByReason.set(reason, skippedRows);
}

function formatSkippedRows(reason: string, skippedRows: SkippedRows): string {
  const {rowCount, locations} = skippedRows;
  const omittedCount = rowCount - locations.length;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return `  ${rowCount} skipped, ${reason}: ${locations.join(', ')}${suffix}`;
}

export function formatImportCounts(counts: ImportCounts): string {
  const skippedEntries = [...counts.skippedByReason];
  const skippedCount = skippedEntries.reduce(
    (total, [, {rowCount}]) => total + rowCount,
    0,
  );
  const totals = ROW_OUTCOMES.map(outcome => `${counts[outcome]} ${outcome}`);
  return [
    `${totals.join(', ')}, ${skippedCount} skipped`,
    ...skippedEntries.map(entry => formatSkippedRows(...entry)),
  ].join('\n');
}

export function createNoUsableRowError(counts: ImportCounts): ImportError {
  return new ImportError(
    `The input has no usable row: ${formatImportCounts(counts)}`,
  );
}
