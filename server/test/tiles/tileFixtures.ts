import {readdir} from 'node:fs/promises';

import {convertIndexedToRgb, decode} from 'fast-png';
import type {Pool} from 'pg';
import {onTestFinished} from 'vitest';

import type {TileCoordinate, TileStyle} from '../../src/apiTypes.js';
import {createRegionsRouter} from '../../src/regions/regionsRouter.js';
import {PIXELS_PER_POINT, TILE_SIZE_PIXELS} from '../../src/tiles/tileGrid.js';
import {createTileService} from '../../src/tiles/tileService.js';
import {createTilesRouter} from '../../src/tiles/tilesRouter.js';
import type {Point} from '../basemap/basemapFixtures.js';
import {createTemporaryDirectory} from '../support/temporaryFiles.js';
import {createTestApp} from '../support/testApp.js';

/** Serves tiles and regions from an empty cache until the current test ends. */
export function startTileApp(pool: Pool) {
  const dataDirectory = createTemporaryDirectory();
  const tileService = createTileService({pool, dataDirectory});
  onTestFinished(tileService.close);
  const api = createTestApp({
    routers: [
      createTilesRouter(tileService),
      createRegionsRouter(pool, tileService),
    ],
  });
  return {api, tileService, dataDirectory};
}

export function getTileUrl(
  {z, x, y}: TileCoordinate,
  style: TileStyle = 'light',
): string {
  return `/tiles/${style}/${z}/${x}/${y}.png`;
}

export async function listPngFiles(directory: string): Promise<string[]> {
  const paths = await readdir(directory, {recursive: true});
  return paths.filter(path => path.endsWith('.png')).sort();
}

export function decodeRgb(png: Uint8Array): Buffer {
  return Buffer.from(convertIndexedToRgb(decode(png)));
}

export function getPixelColor(png: Uint8Array, [x, y]: Point): string {
  const offset = (y * TILE_SIZE_PIXELS + x) * PIXELS_PER_POINT * 3;
  return `#${decodeRgb(png)
    .toString('hex', offset, offset + 3)
    .toUpperCase()}`;
}
