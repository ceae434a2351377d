import {createRequire} from 'node:module';
import {extname} from 'node:path';
import {fileURLToPath} from 'node:url';

import {LRUCache} from 'lru-cache';
import type {Pool} from 'pg';
import workerpool from 'workerpool';

import type {TileCoordinate, TileStyle} from '../apiTypes.js';
import {createBoundedQueue} from '../boundedQueue.js';
import {ApiError} from '../http/ApiError.js';
import type {Label} from './labels/label.js';
import {
  BLOCK_SIZE_POINTS,
  getBlockOrigin,
  POINT_LABEL_MARGIN_POINTS,
  selectTileLabels,
} from './labels/labelBlock.js';
import {
  getLabelledLayers,
  LINE_LABEL_STYLES,
  POINT_LABEL_STYLES,
} from './labels/labelStyles.js';
import type {RenderWorker} from './rendering/renderWorker.js';
import {
  findNamedLines,
  findNamedPoints,
  findTileShapes,
} from './tileQueries.js';

/** The number of worker processes, and of database connections that drawing can hold. */
const RENDER_CONCURRENCY = 2;
export const MAX_QUEUED_TILES = 96;
const MAX_CACHED_LABEL_BLOCKS = 128;

/** Workers are processes, not threads, so that they have their own scheduling priority. */
function createWorkerPool() {
  // This module runs as TypeScript in development and tests, and as JavaScript once built.
  const extension = extname(import.meta.url);
  const execArgv =
    extension === '.ts'
      ? ['--import', createRequire(import.meta.url).resolve('tsx')]
      : [];
  return workerpool.pool(
    fileURLToPath(
      new URL(`rendering/renderWorker${extension}`, import.meta.url),
    ),
    {
      workerType: 'process',
      maxWorkers: RENDER_CONCURRENCY,
      forkOpts: {execArgv, serialization: 'advanced'},
    },
  );
}

/** The pool replaces a process that exited, so the request can be retried. */
function rethrowWorkerError(error: unknown): never {
  throw error instanceof workerpool.TerminateError
    ? new ApiError('service_unavailable', 'tile worker process exited')
    : error;
}

export function createTileRenderer(pool: Pool) {
  const workers = createWorkerPool();
  const queue = createBoundedQueue({
    name: 'tile',
    concurrency: RENDER_CONCURRENCY,
    maxWaitingCount: MAX_QUEUED_TILES,
  });
  const labelBlocks = new LRUCache<string, Label[], TileCoordinate>({
    max: MAX_CACHED_LABEL_BLOCKS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleLabels, {context}) => placeBlockLabels(context),
  });

  async function placeBlockLabels(origin: TileCoordinate): Promise<Label[]> {
    const block = {origin, sizePoints: BLOCK_SIZE_POINTS};
    const points = await findNamedPoints(
      pool,
      {...block, marginPoints: POINT_LABEL_MARGIN_POINTS},
      getLabelledLayers(POINT_LABEL_STYLES, origin.z),
    );
    const lines = await findNamedLines(
      pool,
      {...block, marginPoints: 0},
      getLabelledLayers(LINE_LABEL_STYLES, origin.z),
    );
    if (points.length === 0 && lines.length === 0) {
      return [];
    }
    return workers.exec<RenderWorker['placeLabels']>('placeLabels', [
      points,
      lines,
    ]);
  }

  async function renderPng(
    version: string,
    style: TileStyle,
    tile: TileCoordinate,
  ): Promise<Uint8Array | null> {
    const origin = getBlockOrigin(tile);
    const shapes = await findTileShapes(pool, tile);
    const blockLabels = await labelBlocks.forceFetch(
      `${version}/${origin.z}/${origin.x}/${origin.y}`,
      {context: origin},
    );
    const labels = selectTileLabels(blockLabels, tile);
    if (shapes.length === 0 && labels.length === 0) {
      return null;
    }
    return workers.exec<RenderWorker['renderPng']>('renderPng', [
      {style, zoom: tile.z, shapes, labels},
    ]);
  }

  return {
    /** Resolves to a PNG, or to null when the tile has nothing to draw. */
    renderTile(
      version: string,
      style: TileStyle,
      tile: TileCoordinate,
    ): Promise<Uint8Array | null> {
      return queue.runTask(() =>
        renderPng(version, style, tile).catch(rethrowWorkerError),
      );
    },

    async close(): Promise<void> {
      await queue.waitUntilIdle();
      await workers.terminate();
    },
  };
}
