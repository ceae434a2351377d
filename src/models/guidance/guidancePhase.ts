import type {Coordinates, TravelMode} from '../apiTypes';
import type {PathStep} from './routePath';
import {findJoinPoint, findNextStep, type RouteProgress} from './routeProgress';
import {
  getDestination,
  getRouteFailure,
  hasArrived,
  type RouteFailure,
  type Trip,
} from './trip';
import {hasLeftRoute} from './tripTracking';

/** About ten seconds of travel. */
const IMMINENT_TURN_METERS: Record<TravelMode, number> = {
  walking: 20,
  driving: 150,
};

export type CompassReason = RouteFailure | 'offline' | 'noStepFreeRoute';

/** The phases that are shown over the map. */
export type MapPhase =
  | {kind: 'awaitingRoute'}
  /** Between the origin and the start of the mapped way. */
  | {kind: 'joiningRoute'; joinPoint: Coordinates}
  | {
      kind: 'turn';
      progress: RouteProgress;
      step: PathStep;
      distanceMeters: number;
      isImminent: boolean;
    }
  | {kind: 'offRoute'; canRecalculate: boolean}
  /** Between the end of the mapped way and the destination. */
  | {kind: 'finalApproach'}
  | {kind: 'arrived'};

/** What guidance shows and says at one moment. */
export type GuidancePhase = MapPhase | {kind: 'compass'; reason: CompassReason};

export function isStepFreeRouteMissing({
  mode,
  preferences,
  progress,
}: Trip): boolean {
  return (
    mode === 'walking' &&
    preferences.variant === 'stepFree' &&
    progress?.path.variant === 'fastest'
  );
}

export function getGuidancePhase(trip: Trip, isOnline: boolean): GuidancePhase {
  const {mode, progress} = trip;
  const failure = isOnline ? getRouteFailure(trip) : 'offline';
  if (hasArrived(trip)) {
    return {kind: 'arrived'};
  }
  if (!progress) {
    return failure
      ? {kind: 'compass', reason: failure}
      : {kind: 'awaitingRoute'};
  }
  if (
    isStepFreeRouteMissing(trip) &&
    trip.stepsAcceptedDestinationId !== getDestination(trip).id
  ) {
    return {kind: 'compass', reason: 'noStepFreeRoute'};
  }
  if (hasLeftRoute(trip)) {
    return {kind: 'offRoute', canRecalculate: failure === null};
  }
  const joinPoint = findJoinPoint(progress);
  if (joinPoint) {
    return {kind: 'joiningRoute', joinPoint};
  }
  const step = findNextStep(progress);
  if (!step) {
    return {kind: 'finalApproach'};
  }
  const distanceMeters = step.offsetMeters - progress.traveledMeters;
  return {
    kind: 'turn',
    progress,
    step,
    distanceMeters,
    isImminent: distanceMeters <= IMMINENT_TURN_METERS[mode],
  };
}
