import type {Coordinates} from './apiTypes';
import {isStaleFix} from './fixQuality';
import {getDistanceMeters, type PositionFix} from './geometry';

export const ON_SITE_RADIUS_METERS = 150;

/** Wider than the limit for guidance, because indoors a phone's Wi-Fi position is good to about 65 m. */
const MAX_INDOOR_FIX_ERROR_METERS = 100;

export type Proximity = 'onSite' | 'tooFar' | 'inaccurate' | 'noFix';

export function canLocateUser(fix: PositionFix, nowMs: number): boolean {
  return (
    !isStaleFix(fix, nowMs) && fix.accuracyMeters <= MAX_INDOOR_FIX_ERROR_METERS
  );
}

export function getProximity(
  fix: PositionFix | null,
  target: Coordinates,
  nowMs: number,
): Proximity {
  if (!fix || isStaleFix(fix, nowMs)) {
    return 'noFix';
  }
  const distanceMeters = getDistanceMeters(fix, target);
  if (canLocateUser(fix, nowMs)) {
    return distanceMeters <= ON_SITE_RADIUS_METERS ? 'onSite' : 'tooFar';
  }
  return distanceMeters - fix.accuracyMeters > ON_SITE_RADIUS_METERS
    ? 'tooFar'
    : 'inaccurate';
}
