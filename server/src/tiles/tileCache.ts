import {mkdir, readdir, readFile, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';

import {LRUCache} from 'lru-cache';
import writeFileAtomic from 'write-file-atomic';

import {getErrorCode} from '../database/databaseErrors.js';

const MAX_CACHE_BYTES = 1024 ** 3;
const MAX_CACHED_TILES = 100_000;
const DISK_BLOCK_BYTES = 4096;

export type TileCache = Awaited<ReturnType<typeof openTileCache>>;

/** Tiles are served without the cache when the disk fails. The path is omitted because it is a location. */
function reportDiskError(error: Error): void {
  process.emitWarning(
    `tile cache operation failed with code ${getErrorCode(error)}`,
  );
}

/** Opens the least-recently-used file cache of `version`, and deletes those of other versions. */
export async function openTileCache(
  rootDirectory: string,
  version: string,
  maxBytes = MAX_CACHE_BYTES,
) {
  const directory = join(rootDirectory, version);
  const fileSizes = new LRUCache<string, number>({
    max: MAX_CACHED_TILES,
    maxSize: maxBytes,
    sizeCalculation: byteCount => byteCount + DISK_BLOCK_BYTES,
    noDisposeOnSet: true,
    dispose: (_byteCount, fileName) =>
      rm(join(directory, fileName), {force: true}).catch(reportDiskError),
  });

  async function scanRootDirectory(): Promise<void> {
    await mkdir(directory, {recursive: true});
    for (const otherVersion of await readdir(rootDirectory)) {
      if (otherVersion !== version) {
        await rm(join(rootDirectory, otherVersion), {
          recursive: true,
          force: true,
          maxRetries: 3,
        });
      }
    }
    for (const fileName of await readdir(directory)) {
      await stat(join(directory, fileName)).then(
        ({size}) => fileSizes.set(fileName, size),
        reportDiskError,
      );
    }
  }

  await scanRootDirectory().catch(reportDiskError);

  return {
    /** Also finds the files written by other server processes. */
    async read(fileName: string): Promise<Buffer | null> {
      const png = await readFile(join(directory, fileName)).catch(() => null);
      if (png) {
        fileSizes.set(fileName, png.length);
      }
      return png;
    },

    async write(fileName: string, png: Buffer): Promise<void> {
      // An operator may delete the directory while the server runs.
      await mkdir(directory, {recursive: true})
        .then(() => writeFileAtomic(join(directory, fileName), png))
        .then(() => fileSizes.set(fileName, png.length), reportDiskError);
    },
  };
}
