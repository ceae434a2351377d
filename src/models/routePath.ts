import polyline from '@mapbox/polyline';

import type {Coordinates, Route, RouteStep} from './apiTypes';
import {getDistanceMeters, toCoordinates} from './geometry';

const POLYLINE_PRECISION = 6;

export interface PathPoint extends Coordinates {
  /** Distance along the path from its start. */
  offsetMeters: number;
}

export interface PathStep extends RouteStep {
  offsetMeters: number;
}

/** A route decoded for guidance. */
export interface RoutePath extends Route {
  /** The mapped way, followed by the destination, which can lie off any mapped way. */
  points: PathPoint[];
  steps: PathStep[];
  lengthMeters: number;
}

export function createRoutePath(
  route: Route,
  destination: Coordinates,
): RoutePath {
  const mappedCoordinates = polyline
    .decode(route.polyline, POLYLINE_PRECISION)
    .map(([lat, lng]) => ({lat, lng}));
  const points: PathPoint[] = [];
  let lengthMeters = 0;
  for (const coordinates of [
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
        : (points[step.polylineIndex]?.offsetMeters ?? lengthMeters),
  }));
  return {...route, points, steps, lengthMeters};
}
