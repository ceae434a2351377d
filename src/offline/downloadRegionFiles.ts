import {backOff} from 'exponential-backoff';

import type {Restroom, TileCoordinate} from '@/models/apiTypes';
import {getRestroomCell} from '@/models/cells';
import {
  describeBasemap,
  getRegionCellPath,
  getRegionDirectory,
  getRegionTilePath,
  type OfflineRegion,
  type RegionDownload,
} from '@/models/offlineRegion';
import {DiskFullError, type FileEntry} from '@/services/FileSystemService';
import type {Services} from '@/services/Services';

const CONCURRENT_TILE_COUNT = 4;
const TILE_RETRY_OPTIONS = {numOfAttempts: 4, startingDelay: 400};

interface DownloadContext {
  services: Services;
  download: RegionDownload;
  signal: AbortSignal;
  /** Reports the share of tiles on disk, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

function sumFileSizes(files: readonly FileEntry[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

async function writeCellFiles(
  {services, download}: DownloadContext,
  restrooms: readonly Restroom[],
): Promise<void> {
  for (const cell of download.cells) {
    const cellRestrooms = restrooms.filter(
      restroom => getRestroomCell(restroom) === cell,
    );
    await services.fileSystem.writeText(
      getRegionCellPath(download.id, cell),
      JSON.stringify(cellRestrooms),
    );
  }
}

function downloadTile(
  {services: {apiClient, fileSystem}, download, signal}: DownloadContext,
  tile: TileCoordinate,
): Promise<unknown> {
  return backOff(
    () =>
      fileSystem.downloadImage(
        apiClient.getTileUrl('light', tile),
        getRegionTilePath(download.id, tile),
        signal,
      ),
    {
      ...TILE_RETRY_OPTIONS,
      retry: (error: unknown) =>
        !signal.aborted && !(error instanceof DiskFullError),
    },
  );
}

async function downloadTiles(
  context: DownloadContext,
  missingTiles: readonly TileCoordinate[],
  totalTileCount: number,
): Promise<void> {
  for (
    let index = 0;
    index < missingTiles.length;
    index += CONCURRENT_TILE_COUNT
  ) {
    if (context.signal.aborted) {
      throw new Error(`download of region ${context.download.id} was aborted`);
    }
    context.onProgress(1 - (missingTiles.length - index) / totalTileCount);
    const requests = missingTiles
      .slice(index, index + CONCURRENT_TILE_COUNT)
      .map(tile => downloadTile(context, tile));
    // Every write ends before a failure is thrown, so that the caller can remove the directory.
    await Promise.allSettled(requests);
    await Promise.all(requests);
  }
}

/** Writes a region's restrooms and tiles, skipping the tiles that an earlier attempt saved. */
export async function downloadRegionFiles(
  context: DownloadContext,
): Promise<OfflineRegion> {
  const {apiClient, fileSystem} = context.services;
  const {id, name, bbox, cells} = context.download;
  const directory = getRegionDirectory(id);
  const {restrooms, tiles, estimatedBytes} = await apiClient.getRegion(
    cells,
    context.signal,
  );
  const downloadedAt = new Date().toISOString();

  const savedFiles = await fileSystem.listFiles(directory);
  if (
    estimatedBytes - sumFileSizes(savedFiles) >
    (await fileSystem.getFreeBytes())
  ) {
    throw new DiskFullError(directory);
  }
  const savedPaths = new Set(
    savedFiles.map(file => `${directory}/${file.name}`),
  );
  await writeCellFiles(context, restrooms);
  await downloadTiles(
    context,
    tiles.filter(tile => !savedPaths.has(getRegionTilePath(id, tile))),
    tiles.length,
  );

  const sizeBytes = sumFileSizes(await fileSystem.listFiles(directory));
  return {
    id,
    name,
    bbox,
    cells,
    basemap: describeBasemap(id, tiles),
    downloadedAt,
    restroomCount: restrooms.length,
    sizeBytes,
  };
}
