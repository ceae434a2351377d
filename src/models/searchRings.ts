import {lengthToDegrees} from '@turf/helpers';
import ngeohash from 'ngeohash';

import type {Coordinates} from './apiTypes';
import {
  CELL_SIZE_DEGREES,
  getCellsInBounds,
  getSurroundingCells,
} from './cells';
import {MAX_SEARCH_RADIUS_METERS} from './emergency';
import {type Bounds, getDistanceMeters} from './geometry';

const OUTER_RING_RADII_METERS = [10_000, 25_000, MAX_SEARCH_RADIUS_METERS];

/** Reached only near the poles, where cells become arbitrarily narrow. */
const MAX_RING_CELL_COUNT = 4096;

export const LAST_RING_INDEX = OUTER_RING_RADII_METERS.length;

export interface SearchRing {
  /** Sorted, and including the cells of every inner ring. */
  cells: string[];
  /** `cells` cover this distance from every point of the center cell. */
  radiusMeters: number;
}

function getCellCenter(cell: string): Coordinates {
  const {latitude, longitude} = ngeohash.decode(cell);
  return {lat: latitude, lng: longitude};
}

/** It takes a cell and not a position, so the cells requested reveal nothing finer than `centerCell`. */
export function getSearchRing(
  centerCell: string,
  ringIndex: number,
): SearchRing {
  const center = getCellCenter(centerCell);
  const {lat, lng} = center;
  const cellWidthMeters = getDistanceMeters(center, {
    lat,
    lng: lng + CELL_SIZE_DEGREES,
  });
  const innerRing = {
    cells: getSurroundingCells(centerCell),
    radiusMeters: cellWidthMeters,
  };
  const radiusMeters = OUTER_RING_RADII_METERS[ringIndex - 1];
  if (radiusMeters === undefined) {
    return innerRing;
  }

  const cellDiagonalMeters = getDistanceMeters(center, {
    lat: lat + CELL_SIZE_DEGREES,
    lng: lng + CELL_SIZE_DEGREES,
  });
  const maxCenterMeters = radiusMeters + cellDiagonalMeters;
  const latDegrees = lengthToDegrees(maxCenterMeters, 'meters');
  const lngDegrees = (maxCenterMeters / cellWidthMeters) * CELL_SIZE_DEGREES;
  const bounds: Bounds = [
    lng - lngDegrees,
    lat - latDegrees,
    lng + lngDegrees,
    lat + latDegrees,
  ];
  const cells = getCellsInBounds(bounds, MAX_RING_CELL_COUNT)?.filter(
    cell => getDistanceMeters(center, getCellCenter(cell)) <= maxCenterMeters,
  );
  return cells ? {cells, radiusMeters} : innerRing;
}

/** The cells of the last ring that the ring at `ringIndex` lacks. */
export function getCellsBeyondRing(
  centerCell: string,
  ringIndex: number,
): string[] {
  const innerCells = new Set(getSearchRing(centerCell, ringIndex).cells);
  return getSearchRing(centerCell, LAST_RING_INDEX).cells.filter(
    cell => !innerCells.has(cell),
  );
}
