import ngeohash from 'ngeohash';

import type {Coordinates, Restroom} from './apiTypes';
import type {Bounds} from './geometry';

/** A cell is a geohash of this length, about 5 km wide: the most that a read reveals of a position. */
const CELL_GEOHASH_LENGTH = 5;

/** Five characters hold 13 longitude bits and 12 latitude bits, so a cell is square in degrees. */
export const CELL_SIZE_DEGREES = 360 / 2 ** 13;

export function getCell({lat, lng}: Coordinates): string {
  return ngeohash.encode(lat, lng, CELL_GEOHASH_LENGTH);
}

export function getRestroomCell({geohash}: Restroom): string {
  return geohash.slice(0, CELL_GEOHASH_LENGTH);
}

export function getCellCenter(cell: string): Coordinates {
  const {latitude, longitude} = ngeohash.decode(cell);
  return {lat: latitude, lng: longitude};
}

function getCenterDegrees(minDegrees: number, maxDegrees: number): number[] {
  const firstIndex = Math.floor(minDegrees / CELL_SIZE_DEGREES);
  const lastIndex = Math.floor(maxDegrees / CELL_SIZE_DEGREES);
  return Array.from(
    {length: lastIndex - firstIndex + 1},
    (_, offset) => (firstIndex + offset + 0.5) * CELL_SIZE_DEGREES,
  );
}

/** The sorted cells that `bounds` touches, or null when there are more than `maxCellCount`. */
export function getCellsInBounds(
  [west, south, east, north]: Bounds,
  maxCellCount: number,
): string[] | null {
  const crossesAntimeridian = east < west;
  const lats = getCenterDegrees(south, north);
  const lngs = getCenterDegrees(west, crossesAntimeridian ? east + 360 : east);
  if (lats.length * lngs.length > maxCellCount) {
    return null;
  }
  return lats
    .flatMap(lat =>
      lngs.map(lng => getCell({lat, lng: ((lng + 540) % 360) - 180})),
    )
    .sort();
}

/** `bounds`, extended to multiples of `stepDegrees`. */
export function expandToGrid(
  [west, south, east, north]: Bounds,
  stepDegrees: number,
): Bounds {
  const roundDown = (degrees: number) =>
    Math.floor(degrees / stepDegrees) * stepDegrees;
  return [
    roundDown(west),
    roundDown(south),
    roundDown(east) + stepDegrees,
    roundDown(north) + stepDegrees,
  ];
}

/** `bounds`, extended to the edges of the cells that it touches. */
export function expandToCells(bounds: Bounds): Bounds {
  return expandToGrid(bounds, CELL_SIZE_DEGREES);
}

/** `cell` and its eight neighbors, sorted. */
export function getSurroundingCells(cell: string): string[] {
  return [cell, ...ngeohash.neighbors(cell)].sort();
}
