import type {Attribute, Coordinates, KeyScheme, Restroom} from '../apiTypes';
import {getAttributeState, isConfirmed} from '../attributes';
import {isReportedClosed} from '../confidence';
import {getDistanceMeters} from '../geometry';
import {getOpenStatus} from '../hours';
import {getKeyStatus} from '../keyAccess';
import {sortByDistance} from '../sorting';

export const MAX_CANDIDATE_COUNT = 20;
export const MAX_SEARCH_RADIUS_METERS = 50_000;

interface EntryContext {
  userKey: KeyScheme;
  nowMs: number;
}

function isLockedToUser(
  restroom: Restroom,
  keyScope: Restroom['keyScope'],
  {userKey, nowMs}: EntryContext,
): boolean {
  return (
    restroom.keyScope === keyScope &&
    getKeyStatus(restroom, userKey, nowMs) === 'keyRequired'
  );
}

/** Why `restroom` is closed to the holder of `userKey`, or null when it may be open. */
export function getClosedReason(
  restroom: Restroom,
  {userKey, nowMs}: EntryContext,
): 'reported' | 'hours' | null {
  if (isReportedClosed(restroom, nowMs)) {
    return 'reported';
  }
  const hasAfterHoursKey =
    userKey !== 'none' && restroom.afterHoursKeyScheme === userKey;
  return !hasAfterHoursKey && getOpenStatus(restroom, nowMs).isOpen === false
    ? 'hours'
    : null;
}

/**
 * The restrooms that Emergency routes to, nearest first. All are closed when none is open.
 * It takes no needs, because its result is sent to the server.
 */
export function selectEmergencyCandidates(
  restrooms: readonly Restroom[],
  origin: Coordinates,
  context: EntryContext,
): Restroom[] {
  const openCandidates: Restroom[] = [];
  const closedCandidates: Restroom[] = [];
  // Hours are costly to evaluate, so the loop stops as soon as it has enough.
  for (const restroom of sortByDistance(restrooms, origin)) {
    if (
      openCandidates.length === MAX_CANDIDATE_COUNT ||
      getDistanceMeters(origin, restroom) > MAX_SEARCH_RADIUS_METERS
    ) {
      break;
    }
    if (!isLockedToUser(restroom, 'facility', context)) {
      const group = getClosedReason(restroom, context)
        ? closedCandidates
        : openCandidates;
      group.push(restroom);
    }
  }
  return openCandidates.length > 0
    ? openCandidates
    : closedCandidates.slice(0, MAX_CANDIDATE_COUNT);
}

export function hasOpenRestroomWithin(
  restrooms: readonly Restroom[],
  origin: Coordinates,
  radiusMeters: number,
  context: EntryContext,
): boolean {
  return restrooms.some(
    restroom =>
      getDistanceMeters(origin, restroom) <= radiusMeters &&
      !isLockedToUser(restroom, 'facility', context) &&
      !getClosedReason(restroom, context),
  );
}

function isKnownMissing(restroom: Restroom, attribute: Attribute): boolean {
  const state = getAttributeState(restroom, attribute);
  return (
    state === 'absent' ||
    (state === 'unknown' && restroom.listedAttributes[attribute] === false)
  );
}

/** Whether `needs` include a chair that is known to be unable to enter `restroom`. */
export function isChairExcluded(
  restroom: Restroom,
  needs: readonly Attribute[],
  context: EntryContext,
): boolean {
  return needs
    .filter(need => need === 'wheelchair' || need === 'powerChair')
    .some(
      need =>
        isKnownMissing(restroom, need) ||
        // Sources rarely state power-chair access, and a power chair is the larger of the two.
        (isKnownMissing(restroom, 'wheelchair') &&
          !isConfirmed(restroom, need)) ||
        isLockedToUser(restroom, 'accessibleRoom', context),
    );
}
