import {SphericalMercator} from '@mapbox/sphericalmercator';

import type {TileCoordinate} from '../apiTypes.js';

export const TILE_SIZE_POINTS = 256;
export const PIXELS_PER_POINT = 2;
export const TILE_SIZE_PIXELS = TILE_SIZE_POINTS * PIXELS_PER_POINT;

/**
 * The x and y of a tile's top left corner in its paths. Skia's 32-bit floats are evenly spaced from 4096 to 8192,
 * so in that range a shape is rounded identically in every tile that draws it.
 */
export const PATH_OFFSET_POINTS = 6144;

/** The side of the Web Mercator (EPSG:3857) square. */
const WORLD_SIZE_METERS = 2 * Math.PI * 6_378_137;

export const mercator = new SphericalMercator();

export function getMetersPerPoint(zoom: number): number {
  return WORLD_SIZE_METERS / (TILE_SIZE_POINTS * 2 ** zoom);
}

/** The top left corner of a tile in EPSG:3857 meters. */
export function getTileOrigin({z, x, y}: TileCoordinate) {
  const tileSizeMeters = WORLD_SIZE_METERS / 2 ** z;
  return {
    left: x * tileSizeMeters - WORLD_SIZE_METERS / 2,
    top: WORLD_SIZE_METERS / 2 - y * tileSizeMeters,
  };
}
