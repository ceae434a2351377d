import type {Restroom} from './apiTypes';
import {getClosedReason, MAX_CANDIDATE_COUNT} from './emergency';
import {isAccurateFix, isStaleFix} from './fixQuality';
import {getDistanceMeters, type PositionFix} from './geometry';
import type {Trip} from './trip';

/** A ranking made within this distance of the user still holds. */
const MAX_ORIGIN_ERROR_METERS = 50;

/** A distance or error radius must shrink to this share to justify a new destination. */
const IMPROVEMENT_RATIO = 0.5;

/** Whether `trip` started from a stale or inaccurate position that `fix` corrects. */
export function isBetterOrigin(
  {origin, startedAtMs}: Trip,
  fix: PositionFix,
  nowMs: number,
): boolean {
  const isMoreAccurate =
    !isAccurateFix(origin) &&
    (isAccurateFix(fix) ||
      fix.accuracyMeters <= origin.accuracyMeters * IMPROVEMENT_RATIO);
  return (
    !isStaleFix(fix, nowMs) &&
    (isStaleFix(origin, startedAtMs) || isMoreAccurate)
  );
}

export function isFarFromOrigin(
  {origin}: Trip,
  position: PositionFix,
): boolean {
  return getDistanceMeters(origin, position) > MAX_ORIGIN_ERROR_METERS;
}

export function selectNewCandidates(
  trip: Trip,
  candidates: readonly Restroom[],
): Restroom[] {
  return candidates.filter(
    candidate => !trip.candidates.some(({id}) => id === candidate.id),
  );
}

/**
 * Whether restrooms that loaded after `trip` started call for a new ranking. Once the
 * destination is fixed, only a much nearer restroom does, or the first open one.
 */
export function shouldReplaceCandidates(
  trip: Trip,
  newCandidates: readonly Restroom[],
  nowMs: number,
): boolean {
  const context = {userKey: trip.preferences.userKey, nowMs};
  const hasOpen = (restrooms: readonly Restroom[]) =>
    restrooms.some(restroom => !getClosedReason(restroom, context));
  const getNearestMeters = (restrooms: readonly Restroom[]) =>
    Math.min(
      ...restrooms.map(restroom => getDistanceMeters(trip.position, restroom)),
    );
  return (
    nowMs < trip.rankingDeadlineMs ||
    (hasOpen(newCandidates) && !hasOpen(trip.candidates)) ||
    getNearestMeters(newCandidates) <=
      getNearestMeters(trip.candidates) * IMPROVEMENT_RATIO
  );
}

/** Makes `newCandidates` available to Next nearest, after the existing ones. */
export function appendCandidates(
  trip: Trip,
  newCandidates: readonly Restroom[],
): Trip {
  return {
    ...trip,
    candidates: [...trip.candidates, ...newCandidates].slice(
      0,
      MAX_CANDIDATE_COUNT,
    ),
  };
}
