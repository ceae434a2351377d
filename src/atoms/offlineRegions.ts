import {atom} from 'jotai';
import * as v from 'valibot';

import {
  getRegionTilePathTemplate,
  type OfflineRegion,
  type RegionDownload,
} from '@/models/offlineRegion';
import type {SavedTileSet} from '@/services/nativeViews';

import {isOnlineAtom} from './connectivity';
import {createPersistedAtom} from './createPersistedAtom';

const areaEntries = {
  id: v.string(),
  name: v.nullable(v.string()),
  bbox: v.tuple([v.number(), v.number(), v.number(), v.number()]),
  cells: v.array(v.string()),
};

/** The most recently downloaded comes first. */
export const offlineRegionsAtom = createPersistedAtom<OfflineRegion[]>(
  'offlineRegions',
  v.array(
    v.object({
      ...areaEntries,
      basemap: v.nullable(
        v.object({maxZoom: v.number(), thumbnailPath: v.string()}),
      ),
      downloadedAt: v.string(),
      restroomCount: v.number(),
      sizeBytes: v.number(),
    }),
  ),
  [],
);

export const regionDownloadsAtom = createPersistedAtom<RegionDownload[]>(
  'regionDownloads',
  v.array(
    v.object({
      ...areaEntries,
      estimatedBytes: v.number(),
      replacedRegionId: v.nullable(v.string()),
    }),
  ),
  [],
);

/** A refresh shares the slot of the region that it replaces. */
export const usedRegionSlotCountAtom = atom(
  get =>
    get(offlineRegionsAtom).length +
    get(regionDownloadsAtom).filter(
      download => download.replacedRegionId === null,
    ).length,
);

const savedTileSetsAtom = atom((get): SavedTileSet[] =>
  get(offlineRegionsAtom).flatMap(({id, bbox, basemap}) =>
    basemap
      ? {
          pathTemplate: getRegionTilePathTemplate(id),
          bounds: bbox,
          maxZoom: basemap.maxZoom,
        }
      : [],
  ),
);

/** The saved tiles while they replace the online basemap, and otherwise undefined. */
export const activeTileSetsAtom = atom(get => {
  const tileSets = get(savedTileSetsAtom);
  return !get(isOnlineAtom) && tileSets.length > 0 ? tileSets : undefined;
});
