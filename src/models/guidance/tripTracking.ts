import type {Coordinates} from '../apiTypes';
import {isReliableFix} from '../fixQuality';
import {getDistanceMeters, type PositionFix} from '../geometry';
import {
  getRemainingMeters,
  getRouteProgress,
  isOffRoute,
} from './routeProgress';
import {
  findTripPath,
  getDestination,
  getRouteFailure,
  hasArrived,
  type Trip,
} from './trip';

const OFF_ROUTE_FIX_COUNT = 2;
const MIN_RECALCULATION_INTERVAL_MS = 10_000;

/** From nearer than this to the previous request's origin, the server would repeat its answer. */
const MIN_RECALCULATION_MOVE_METERS = 25;

const ARRIVAL_RADIUS_METERS = 20;

/** With more of the route left, a restroom within the arrival radius is behind a wall or under a bridge. */
const MAX_ARRIVAL_REMAINING_METERS = 50;

interface RequestHistory {
  lastOrigin: Coordinates;
  lastRecalculatedAtMs: number;
}

function isAtDestination(trip: Trip, nowMs: number): boolean {
  const {position, progress} = trip;
  if (
    !isReliableFix(position, nowMs) ||
    getDistanceMeters(position, getDestination(trip)) > ARRIVAL_RADIUS_METERS
  ) {
    return false;
  }
  if (progress) {
    return getRemainingMeters(progress) <= MAX_ARRIVAL_REMAINING_METERS;
  }
  const isRouteExpected =
    getRouteFailure(trip) === null && nowMs < trip.rankingDeadlineMs;
  return !isRouteExpected;
}

/** Brings progress and arrival in line with a changed destination, route or position. */
export function synchronizeProgress(trip: Trip, nowMs: number): Trip {
  const path = findTripPath(trip);
  const updatedTrip =
    path === trip.progress?.path
      ? trip
      : {
          ...trip,
          progress: path ? getRouteProgress(path, trip.position, null) : null,
          offRouteFixCount: 0,
        };
  return isAtDestination(updatedTrip, nowMs)
    ? {...updatedTrip, arrivedDestinationId: getDestination(trip).id}
    : updatedTrip;
}

/** A stale or inaccurate `fix` moves the position only. */
export function applyFix(trip: Trip, fix: PositionFix, nowMs: number): Trip {
  if (!trip.progress || !isReliableFix(fix, nowMs)) {
    return {...trip, position: fix};
  }
  const progress = getRouteProgress(trip.progress.path, fix, trip.progress);
  return {
    ...trip,
    position: fix,
    progress,
    offRouteFixCount: isOffRoute(progress) ? trip.offRouteFixCount + 1 : 0,
  };
}

export function hasLeftRoute({offRouteFixCount}: Trip): boolean {
  return offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
}

export function shouldRecalculate(
  trip: Trip,
  {lastOrigin, lastRecalculatedAtMs}: RequestHistory,
  nowMs: number,
): boolean {
  const isKnownOffRoute =
    hasLeftRoute(trip) && isReliableFix(trip.position, nowMs);
  const needsRoute = !hasArrived(trip) && (!trip.progress || isKnownOffRoute);
  const canAnswerDiffer =
    getRouteFailure(trip) === 'unavailable' ||
    getDistanceMeters(lastOrigin, trip.position) >=
      MIN_RECALCULATION_MOVE_METERS;
  return (
    needsRoute &&
    canAnswerDiffer &&
    nowMs - lastRecalculatedAtMs >= MIN_RECALCULATION_INTERVAL_MS
  );
}
