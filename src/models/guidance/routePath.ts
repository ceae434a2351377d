import polyline from '@mapbox/polyline';

import type {Coordinates, Route, RouteStep} from '../apiTypes';
import {getDistanceMeters, toCoordinates} from '../geometry';

const POLYLINE_PRECISION = 6;

interface PathPoint extends Coordinates {
  /** Distance along the path from its start. */
  offsetMeters: number;
}

export interface PathStep extends RouteStep {
  offsetMeters: number;
}

/** A route decoded for guidance. */
export interface RoutePath extends Route {
  /** The origin, the mapped way, then the destination. Either end can lie far from any mapped way. */
  points: PathPoint[];
  steps: PathStep[];
  lengthMeters: number;
}

export function createRoutePath(
  route: Route,
  origin: Coordinates,
  destination: Coordinates,
): RoutePath {
  const mappedCoordinates = polyline
    .decode(route.polyline, POLYLINE_PRECISION)
    .map(([lat, lng]) => ({lat, lng}));
  const points: PathPoint[] = [];
  let lengthMeters = 0;
  for (const coordinates of [
    toCoordinates(origin),
    ...mappedCoordinates,
    toCoordinates(destination),
  ]) {
    lengthMeters += getDistanceMeters(
      points.at(-1) ?? coordinates,
      coordinates,
    );
    points.push({...coordinates, offsetMeters: lengthMeters});
  }
  const steps = route.steps.map(step => ({
    ...step,
    instruction: step.instruction.replace(/\.$/, ''),
    offsetMeters:
      step.maneuver === 'arrive'
        ? lengthMeters
        : (points[step.polylineIndex + 1]?.offsetMeters ?? lengthMeters),
  }));
  return {...route, points, steps, lengthMeters};
}
