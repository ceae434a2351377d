import {distance} from '@turf/distance';

import type {Coordinates} from './apiTypes';

export type Bounds = [west: number, south: number, east: number, north: number];

export interface Camera {
  center: Coordinates;
  /** Web Mercator zoom, in which the world is 256 pt wide at 0. */
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

export interface PositionFix extends Coordinates {
  accuracyMeters: number;
  timestampMs: number;
}

export function toLngLat({lat, lng}: Coordinates): [number, number] {
  return [lng, lat];
}

/** Drops every other property, so that a fix or restroom can go into a request. */
export function toCoordinates({lat, lng}: Coordinates): Coordinates {
  return {lat, lng};
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distance(toLngLat(from), toLngLat(to), {units: 'meters'});
}

/** A test of whether a point is in the bounds, made once for thousands of points. */
export function createBoundsPredicate([west, south, east, north]: Bounds) {
  return ({lat, lng}: Coordinates): boolean =>
    lat >= south && lat <= north && lng >= west && lng <= east;
}

export function isInBounds(point: Coordinates, bounds: Bounds): boolean {
  return createBoundsPredicate(bounds)(point);
}
