import {resolve} from 'node:path';

import {LRUCache} from 'lru-cache';
import type {Pool} from 'pg';

import type {TileCoordinate, TileStyle} from '../apiTypes.js';
import {getOsmDataset} from '../imports/osm/osmDataset.js';
import {encodeEmptyTile} from './rendering/indexedPng.js';
import {MAP_COLORS} from './rendering/mapColors.js';
import {openTileCache, type TileCache} from './tileCache.js';
import {createTileRenderer} from './tileRenderer.js';

/** Increase this when the drawing changes, to replace the cached tiles. */
const RENDERER_VERSION = 1;
const VERSION_CHECK_INTERVAL_MS = 1000;

const EMPTY_TILES: Record<TileStyle, Buffer> = {
  light: Buffer.from(encodeEmptyTile(MAP_COLORS.light)),
  dark: Buffer.from(encodeEmptyTile(MAP_COLORS.dark)),
  neutral: Buffer.from(encodeEmptyTile(MAP_COLORS.neutral)),
};

type TileSet = {version: string; cache: TileCache};

export type TileService = ReturnType<typeof createTileService>;

export function createTileService({
  pool,
  dataDirectory,
}: {
  pool: Pool;
  dataDirectory: string;
}) {
  const renderer = createTileRenderer(pool);
  const pendingTiles = new Map<string, Promise<Buffer>>();
  const activeTileSet = new LRUCache<'active', TileSet>({
    max: 1,
    ttl: VERSION_CHECK_INTERVAL_MS,
    // Cached tiles are still served while the database is unreachable.
    allowStaleOnFetchRejection: true,
    async fetchMethod(_key, previous) {
      const dataset = await getOsmDataset(pool);
      const version = `${dataset.activeVersion}-${RENDERER_VERSION}`;
      if (previous?.version === version) {
        return previous;
      }
      return {
        version,
        cache: await openTileCache(
          resolve(dataDirectory, 'tiles', dataset.id),
          version,
        ),
      };
    },
  });

  async function loadTile(
    {version, cache}: TileSet,
    style: TileStyle,
    tile: TileCoordinate,
  ): Promise<Buffer> {
    const fileName = getFileName(style, tile);
    const cachedPng = await cache.read(fileName);
    if (cachedPng) {
      return cachedPng;
    }
    const renderedPng = await renderer.renderTile(version, style, tile);
    if (!renderedPng) {
      return EMPTY_TILES[style];
    }
    const png = Buffer.from(renderedPng);
    await cache.write(fileName, png);
    return png;
  }

  return {
    /** Resolves to a PNG. Concurrent requests for one tile share its drawing. */
    async getTile(style: TileStyle, tile: TileCoordinate): Promise<Buffer> {
      const tileSet = await activeTileSet.forceFetch('active');
      const key = `${tileSet.version}/${getFileName(style, tile)}`;
      const png =
        pendingTiles.get(key) ??
        loadTile(tileSet, style, tile).finally(() => pendingTiles.delete(key));
      pendingTiles.set(key, png);
      return png;
    },

    close: renderer.close,
  };
}

function getFileName(style: TileStyle, {z, x, y}: TileCoordinate): string {
  return `${style}-${z}-${x}-${y}.png`;
}
