import {lengthToDegrees} from '@turf/helpers';

import type {Coordinates} from '../apiTypes';
import {
  CELL_SIZE_DEGREES,
  getCellCenter,
  getCellsInBounds,
  getSurroundingCells,
} from '../cells';
import {type Bounds, getDistanceMeters} from '../geometry';
import {MAX_SEARCH_RADIUS_METERS} from './emergency';

/** Ring 0 is the user's cell and its eight neighbors. These are rings 1 and up. */
const OUTER_RING_RADII_METERS = [10_000, 25_000, MAX_SEARCH_RADIUS_METERS];

/** Reached only near the poles, where cells become arbitrarily narrow. */
const MAX_RING_CELL_COUNT = 4096;

export const LAST_RING_INDEX = OUTER_RING_RADII_METERS.length;

function getCellWidthMeters({lat, lng}: Coordinates): number {
  return getDistanceMeters({lat, lng}, {lat, lng: lng + CELL_SIZE_DEGREES});
}

/** The rings up to `ringIndex` cover this distance from every point of `centerCell`. */
export function getRingRadiusMeters(
  centerCell: string,
  ringIndex: number,
): number {
  return (
    OUTER_RING_RADII_METERS[ringIndex - 1] ??
    getCellWidthMeters(getCellCenter(centerCell))
  );
}

/**
 * The cells of rings 1 to `ringIndex`. It takes a cell and not a position, so that
 * requesting them reveals nothing finer than `centerCell`.
 */
export function getOuterCells(centerCell: string, ringIndex: number): string[] {
  const center = getCellCenter(centerCell);
  const {lat, lng} = center;
  const cellDiagonalMeters = getDistanceMeters(center, {
    lat: lat + CELL_SIZE_DEGREES,
    lng: lng + CELL_SIZE_DEGREES,
  });
  const maxCenterMeters =
    getRingRadiusMeters(centerCell, ringIndex) + cellDiagonalMeters;
  const latDegrees = lengthToDegrees(maxCenterMeters, 'meters');
  const lngDegrees =
    (maxCenterMeters / getCellWidthMeters(center)) * CELL_SIZE_DEGREES;
  const bounds: Bounds = [
    lng - lngDegrees,
    lat - latDegrees,
    lng + lngDegrees,
    lat + latDegrees,
  ];
  const innerCells = getSurroundingCells(centerCell);
  return (getCellsInBounds(bounds, MAX_RING_CELL_COUNT) ?? []).filter(
    cell =>
      !innerCells.includes(cell) &&
      getDistanceMeters(center, getCellCenter(cell)) <= maxCenterMeters,
  );
}
