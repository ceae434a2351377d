import type {Coordinates} from './apiTypes';
import {getDistanceMeters, type PositionFix} from './geometry';
import {MS_PER_MINUTE} from './localTime';

export const ON_SITE_RADIUS_METERS = 150;

/** Indoors, a phone's Wi-Fi position is good to about 65 m. */
const MAX_FIX_ERROR_METERS = 100;

/** About the time it takes to walk ON_SITE_RADIUS_METERS. */
const MAX_FIX_AGE_MS = 2 * MS_PER_MINUTE;

export type Proximity = 'onSite' | 'tooFar' | 'inaccurate' | 'noFix';

function isRecentFix(fix: PositionFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}

/** Whether `fix` can stand for where the user is now. */
export function isReliableFix(fix: PositionFix, nowMs: number): boolean {
  return isRecentFix(fix, nowMs) && fix.accuracyMeters <= MAX_FIX_ERROR_METERS;
}

export function getProximity(
  fix: PositionFix | null,
  target: Coordinates,
  nowMs: number,
): Proximity {
  if (!fix || !isRecentFix(fix, nowMs)) {
    return 'noFix';
  }
  const distanceMeters = getDistanceMeters(fix, target);
  if (isReliableFix(fix, nowMs)) {
    return distanceMeters <= ON_SITE_RADIUS_METERS ? 'onSite' : 'tooFar';
  }
  return distanceMeters - fix.accuracyMeters > ON_SITE_RADIUS_METERS
    ? 'tooFar'
    : 'inaccurate';
}
