import {lineString} from '@turf/helpers';
import {nearestPointOnLine} from '@turf/nearest-point-on-line';

import type {Coordinates} from '../apiTypes';
import {toCoordinates, toLngLat} from '../geometry';
import type {PathStep, RoutePath} from './routePath';

const OFF_ROUTE_METERS = 50;

/** A smaller backward move is GPS noise, which must not bring back a turn already taken. */
const JITTER_METERS = 25;

/** A fix is first matched this far ahead, so a later part of the route that passes close by is not chosen. */
const LOOKAHEAD_METERS = 100;

/** A maneuver this near counts as done. */
const STEP_TOLERANCE_METERS = 1;

export interface RouteProgress {
  path: RoutePath;
  /** The user's position projected onto `path`. */
  point: Coordinates;
  /** `point` lies between `path.points[segmentIndex]` and the next point. */
  segmentIndex: number;
  traveledMeters: number;
  /** Distance from the user's position to `path`. */
  deviationMeters: number;
}

/** Projects `position` onto the segments of `path` that overlap `fromMeters` to `toMeters`. */
function projectOntoPath(
  path: RoutePath,
  position: Coordinates,
  fromMeters: number,
  toMeters: number,
): RouteProgress {
  const {points} = path;
  const firstIndex = Math.max(
    0,
    points.findIndex(({offsetMeters}) => offsetMeters >= fromMeters) - 1,
  );
  const lastIndex = points.findIndex(
    ({offsetMeters}) => offsetMeters > toMeters,
  );
  const section = points.slice(
    firstIndex,
    lastIndex === -1 ? undefined : lastIndex + 1,
  );
  const {geometry, properties} = nearestPointOnLine(
    lineString(section.map(toLngLat)),
    toLngLat(position),
    {units: 'meters'},
  );
  const [lng = position.lng, lat = position.lat] = geometry.coordinates;
  return {
    path,
    point: {lat, lng},
    segmentIndex: firstIndex + properties.segmentIndex,
    traveledMeters: (section[0]?.offsetMeters ?? 0) + properties.totalDistance,
    deviationMeters: properties.pointDistance,
  };
}

export function isOffRoute({deviationMeters}: RouteProgress): boolean {
  return deviationMeters > OFF_ROUTE_METERS;
}

/** `previous` is the latest progress on the same `path`, or null on a new one. */
export function getRouteProgress(
  path: RoutePath,
  position: Coordinates,
  previous: RouteProgress | null,
): RouteProgress {
  const previousMeters = previous?.traveledMeters ?? 0;
  const nearbyMatch = projectOntoPath(
    path,
    position,
    previousMeters - JITTER_METERS,
    previousMeters + LOOKAHEAD_METERS,
  );
  const match =
    nearbyMatch.deviationMeters <= JITTER_METERS
      ? nearbyMatch
      : projectOntoPath(path, position, 0, path.lengthMeters);
  const backwardMeters = previousMeters - match.traveledMeters;
  const isJitter = backwardMeters > 0 && backwardMeters < JITTER_METERS;
  return previous && (isJitter || isOffRoute(match))
    ? {...previous, deviationMeters: match.deviationMeters}
    : match;
}

export function getRemainingMeters({
  path,
  traveledMeters,
}: RouteProgress): number {
  return Math.max(0, path.lengthMeters - traveledMeters);
}

export function getRemainingSeconds(progress: RouteProgress): number {
  const {durationSeconds, lengthMeters} = progress.path;
  return lengthMeters > 0
    ? (durationSeconds * getRemainingMeters(progress)) / lengthMeters
    : 0;
}

/** The start of the mapped way, while the user is still far from it, as in a park or a station. */
export function findJoinPoint({
  path,
  traveledMeters,
}: RouteProgress): Coordinates | undefined {
  const [, joinPoint] = path.points;
  return joinPoint && joinPoint.offsetMeters - traveledMeters > JITTER_METERS
    ? joinPoint
    : undefined;
}

/** The next maneuver after the departure, or undefined past the end of the mapped way. */
export function findNextStep({
  path,
  traveledMeters,
}: RouteProgress): PathStep | undefined {
  const reachedMeters = traveledMeters + STEP_TOLERANCE_METERS;
  const mappedMeters = path.points.at(-2)?.offsetMeters ?? 0;
  return reachedMeters < mappedMeters
    ? path.steps.slice(1).find(({offsetMeters}) => offsetMeters > reachedMeters)
    : undefined;
}

/** The step being followed, then every later one. */
export function getRemainingSteps(progress: RouteProgress): PathStep[] {
  const {steps} = progress.path;
  const nextStep = findNextStep(progress);
  return steps.slice(nextStep ? Math.max(0, steps.indexOf(nextStep) - 1) : -1);
}

/** The part of the mapped way that is still ahead. */
export function getRemainingCoordinates({
  path,
  point,
  segmentIndex,
}: RouteProgress): Coordinates[] {
  const pointsAhead = path.points
    .slice(segmentIndex + 1, -1)
    .map(toCoordinates);
  return segmentIndex === 0 ? pointsAhead : [point, ...pointsAhead];
}

/** The step that says which way to set off, until the user has done so. */
export function findDepartureStep({
  path,
  traveledMeters,
}: RouteProgress): PathStep | undefined {
  const [departureStep, secondStep] = path.steps;
  const isAtStart =
    traveledMeters + STEP_TOLERANCE_METERS <
    Math.min(
      (departureStep?.offsetMeters ?? 0) + JITTER_METERS,
      secondStep?.offsetMeters ?? 0,
    );
  return isAtStart ? departureStep : undefined;
}
