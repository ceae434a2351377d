import type {Restroom} from '../apiTypes';
import {isAccurateFix, isStaleFix} from '../fixQuality';
import {getDistanceMeters, type PositionFix} from '../geometry';
import {MS_PER_MINUTE} from '../localTime';
import {getClosedReason, MAX_CANDIDATE_COUNT} from './emergency';
import {selectDestinationsToRequest, type Trip} from './trip';

/** A ranking made within this distance of the user still holds. */
const MAX_ORIGIN_ERROR_METERS = 50;

/** A distance or error radius must shrink to this share to justify a new destination. */
const IMPROVEMENT_RATIO = 0.5;

/** A shorter gap between fixes is a locked screen or a tunnel on the same trip. */
const MAX_FIX_GAP_MS = 10 * MS_PER_MINUTE;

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

/** Whether the user moved while the app was suspended with `trip` open, so that its ranking is obsolete. */
export function hasResumedElsewhere(
  {position}: Trip,
  fix: PositionFix,
): boolean {
  return (
    fix.timestampMs - position.timestampMs >= MAX_FIX_GAP_MS &&
    getDistanceMeters(position, fix) >
      MAX_ORIGIN_ERROR_METERS + fix.accuracyMeters
  );
}

/** Whether newer data has closed, locked or removed `restroom`: `candidates` omit it and include a farther one. */
function isWithdrawn(
  trip: Trip,
  restroom: Restroom,
  candidates: readonly Restroom[],
): boolean {
  const distanceMeters = getDistanceMeters(trip.position, restroom);
  return (
    restroom.id !== trip.arrivedDestinationId &&
    candidates.every(({id}) => id !== restroom.id) &&
    candidates.some(
      candidate => getDistanceMeters(trip.position, candidate) > distanceMeters,
    )
  );
}

function selectNewCandidates(
  trip: Trip,
  candidates: readonly Restroom[],
): Restroom[] {
  return candidates.filter(
    candidate => !trip.candidates.some(({id}) => id === candidate.id),
  );
}

/**
 * Whether `candidates` that loaded after `trip` started call for a new ranking. Once the destination
 * is fixed, only its withdrawal does, a much nearer restroom, or the first open one.
 */
export function shouldReplaceCandidates(
  trip: Trip,
  candidates: readonly Restroom[],
  nowMs: number,
): boolean {
  // A new ranking sends a request, so the destination of every possible profile counts.
  const destinations = selectDestinationsToRequest(trip, 'all');
  if (destinations.some(restroom => isWithdrawn(trip, restroom, candidates))) {
    return true;
  }
  const newCandidates = selectNewCandidates(trip, candidates);
  if (newCandidates.length === 0) {
    return false;
  }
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

/** Takes the newer data of `candidates` without a new ranking. New ones follow the existing ones. */
export function mergeCandidates(
  trip: Trip,
  candidates: readonly Restroom[],
): Trip {
  const existingCandidates = trip.candidates
    .filter(restroom => !isWithdrawn(trip, restroom, candidates))
    .map(restroom => candidates.find(({id}) => id === restroom.id) ?? restroom);
  return {
    ...trip,
    candidates: [
      ...existingCandidates,
      ...selectNewCandidates(trip, candidates),
    ].slice(0, MAX_CANDIDATE_COUNT),
  };
}
