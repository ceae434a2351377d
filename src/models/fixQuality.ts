import type {PositionFix} from './geometry';
import {MS_PER_MINUTE} from './localTime';

export const MAX_FIX_AGE_MS = MS_PER_MINUTE;
const MAX_FIX_ERROR_METERS = 50;

export function isStaleFix({timestampMs}: PositionFix, nowMs: number): boolean {
  return nowMs - timestampMs >= MAX_FIX_AGE_MS;
}

export function isAccurateFix({accuracyMeters}: PositionFix): boolean {
  return accuracyMeters <= MAX_FIX_ERROR_METERS;
}

export function isReliableFix(fix: PositionFix, nowMs: number): boolean {
  return isAccurateFix(fix) && !isStaleFix(fix, nowMs);
}
