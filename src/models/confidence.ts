import type {Attribute, Restroom} from './apiTypes';
import {getAttributeState, isConfirmed} from './attributes';

export type ConfidenceLevel = 'green' | 'purple' | 'purpleOutlined' | 'blue';

/** `slate` marks only the Emergency result. */
export type PinLevel = ConfidenceLevel | 'slate';

export function getConfidenceLevel(
  restroom: Restroom,
  needs: readonly Attribute[],
): ConfidenceLevel {
  if (restroom.singleOccConfirmed) {
    return needs.every(need => isConfirmed(restroom, need))
      ? 'green'
      : 'purple';
  }
  const isListedAsPrivate =
    restroom.sourceType === 'publicTyped' &&
    getAttributeState(restroom, 'singleOccupancy') !== 'absent';
  return isListedAsPrivate ? 'purpleOutlined' : 'blue';
}

export function countGreenRestrooms(
  restrooms: readonly Restroom[],
  needs: readonly Attribute[],
): number {
  return restrooms.filter(
    restroom => getConfidenceLevel(restroom, needs) === 'green',
  ).length;
}

export function getLastConfirmedAtMs(restroom: Restroom): number | null {
  const timestamps = restroom.tallies.map(tally =>
    Date.parse(tally.lastConfirmedAt),
  );
  return timestamps.length > 0 ? Math.max(...timestamps) : null;
}

export function isReportedClosed(
  {reportedClosedUntil}: Restroom,
  nowMs: number,
): boolean {
  return (
    reportedClosedUntil !== null && Date.parse(reportedClosedUntil) > nowMs
  );
}
