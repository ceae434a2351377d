import type {TileCoordinate} from './apiTypes';
import type {Bounds} from './geometry';

export const MAX_REGION_COUNT = 5;
export const MAX_REGION_CELL_COUNT = 64;
export const REGIONS_DIRECTORY = 'regions';

const THUMBNAIL_ZOOM = 15;

interface RegionArea {
  name: string | null;
  bbox: Bounds;
  cells: string[];
}

/** A download that has not finished. The map never reads its files. */
export interface RegionDownload extends RegionArea {
  id: string;
  estimatedBytes: number;
  /** For a refresh, the region that stays in use until this download is complete. */
  replacedRegionId: string | null;
}

/** A region whose download is complete. */
export interface OfflineRegion extends RegionArea {
  id: string;
  /** Null when the server has no basemap for the region. */
  basemap: {maxZoom: number; thumbnailPath: string} | null;
  downloadedAt: string;
  restroomCount: number;
  sizeBytes: number;
}

export function getRegionDirectory(regionId: string): string {
  return `${REGIONS_DIRECTORY}/${regionId}`;
}

/** One JSON array of restrooms for each cell, so that a cell is read only when it is needed. */
export function getRegionCellPath(regionId: string, cell: string): string {
  return `${getRegionDirectory(regionId)}/${cell}.json`;
}

export function getRegionTilePath(
  regionId: string,
  {z, x, y}: Record<keyof TileCoordinate, number | string>,
): string {
  return `${getRegionDirectory(regionId)}/${z}-${x}-${y}.png`;
}

export function getRegionTilePathTemplate(regionId: string): string {
  return getRegionTilePath(regionId, {z: '{z}', x: '{x}', y: '{y}'});
}

function findCentralTile(
  tiles: readonly TileCoordinate[],
): TileCoordinate | undefined {
  const meanX = tiles.reduce((sum, {x}) => sum + x, 0) / tiles.length;
  const meanY = tiles.reduce((sum, {y}) => sum + y, 0) / tiles.length;
  const getOffset = ({x, y}: TileCoordinate) =>
    Math.hypot(x - meanX, y - meanY);
  return [...tiles].sort(
    (first, second) => getOffset(first) - getOffset(second),
  )[0];
}

export function describeBasemap(
  regionId: string,
  tiles: readonly TileCoordinate[],
): OfflineRegion['basemap'] {
  const maxZoom = Math.max(...tiles.map(({z}) => z));
  const thumbnailTile = findCentralTile(
    tiles.filter(({z}) => z === Math.min(maxZoom, THUMBNAIL_ZOOM)),
  );
  return thumbnailTile
    ? {maxZoom, thumbnailPath: getRegionTilePath(regionId, thumbnailTile)}
    : null;
}
