import type {Bounds} from './geometry';

/** A region whose download is complete. */
export interface OfflineRegion {
  id: string;
  name: string;
  bbox: Bounds;
  cells: string[];
  /** Null when the server has no basemap for the region. */
  maxTileZoom: number | null;
  downloadedAt: string;
  restroomCount: number;
  sizeBytes: number;
}

export function getRegionDirectory(regionId: string): string {
  return `regions/${regionId}`;
}

/** One JSON array of restrooms for each cell, so that a cell is read only when it is needed. */
export function getRegionCellPath(regionId: string, cell: string): string {
  return `${getRegionDirectory(regionId)}/${cell}.json`;
}

export function getRegionTilePathTemplate(regionId: string): string {
  return `${getRegionDirectory(regionId)}/{z}-{x}-{y}.png`;
}
