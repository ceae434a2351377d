import {ImportError} from './ImportError.js';

const MAX_DROPPED_FRACTION = 0.05;
// Below this count the fraction says nothing about a small file's completeness.
const ALWAYS_ALLOWED_DROPPED_COUNT = 10;

/** How one area's rows in the input compare with those of the previous import. */
export type AreaComparison = {
  areaName: string;
  previousCount: number;
  droppedCount: number;
  /** The id of the row that ended the area in the previous file, if the input lacks it. */
  droppedLastRowId?: string | null;
};

/** Checks each area on its own, because a large complete area would mask a small truncated one. */
export function assertNotTruncated(comparisons: AreaComparison[]): void {
  for (const comparison of comparisons) {
    const {areaName, previousCount, droppedCount, droppedLastRowId} =
      comparison;
    const maxDroppedCount = Math.max(
      ALWAYS_ALLOWED_DROPPED_COUNT,
      previousCount * MAX_DROPPED_FRACTION,
    );
    if (droppedLastRowId || droppedCount > maxDroppedCount) {
      const detail = droppedLastRowId
        ? `, including the last (id ${droppedLastRowId})`
        : '';
      throw new ImportError(
        `The input looks truncated: it lacks ${droppedCount} of the previous import's ${previousCount} rows for ${areaName}${detail}. ` +
          'Download it again, or pass --allow-removals if those rows should be hidden.',
      );
    }
  }
}
