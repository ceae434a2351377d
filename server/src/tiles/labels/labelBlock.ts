import type {TileCoordinate} from '../../apiTypes.js';
import {TILE_SIZE_POINTS} from '../tileGrid.js';
import {getHalfExtent, type Label} from './label.js';

/** Labels are placed once for a square block of tiles, so all its tiles agree on them. */
const BLOCK_SIZE_TILES = 4;
export const BLOCK_SIZE_POINTS = BLOCK_SIZE_TILES * TILE_SIZE_POINTS;
/** Covers each point label that reaches into a block, and every candidate that can displace it. */
export const POINT_LABEL_MARGIN_POINTS = 280;
/** How far halos and accents can reach outside a label's rectangle. */
export const LABEL_OVERFLOW_POINTS = 4;

/** The top left tile of the block that holds `tile`. */
export function getBlockOrigin({z, x, y}: TileCoordinate): TileCoordinate {
  return {z, x: x - (x % BLOCK_SIZE_TILES), y: y - (y % BLOCK_SIZE_TILES)};
}

/** Selects the labels of a block that reach into `tile`, in the tile's coordinates. */
export function selectTileLabels(
  blockLabels: Label[],
  tile: TileCoordinate,
): Label[] {
  const origin = getBlockOrigin(tile);
  const center = TILE_SIZE_POINTS / 2;
  const reach = center + LABEL_OVERFLOW_POINTS;
  return blockLabels
    .map(label => ({
      ...label,
      x: label.x - (tile.x - origin.x) * TILE_SIZE_POINTS,
      y: label.y - (tile.y - origin.y) * TILE_SIZE_POINTS,
    }))
    .filter(
      label =>
        Math.abs(label.x - center) < reach + getHalfExtent(label, 0) &&
        Math.abs(label.y - center) < reach + getHalfExtent(label, Math.PI / 2),
    );
}
