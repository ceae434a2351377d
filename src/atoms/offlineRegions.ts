import {atom} from 'jotai';
import * as v from 'valibot';

import {
  type OfflineRegion,
  getRegionTilePathTemplate,
} from '@/models/offlineRegion';
import type {SavedTileSet} from '@/services/nativeViews';

import {createPersistedAtom} from './createPersistedAtom';

const offlineRegionSchema = v.object({
  id: v.string(),
  name: v.string(),
  bbox: v.tuple([v.number(), v.number(), v.number(), v.number()]),
  cells: v.array(v.string()),
  maxTileZoom: v.nullable(v.number()),
  downloadedAt: v.string(),
  restroomCount: v.number(),
  sizeBytes: v.number(),
});

/** The most recently downloaded comes first. */
export const offlineRegionsAtom = createPersistedAtom<OfflineRegion[]>(
  'offlineRegions',
  v.array(offlineRegionSchema),
  [],
);

export const savedTileSetsAtom = atom((get): SavedTileSet[] =>
  get(offlineRegionsAtom).flatMap(({id, bbox, maxTileZoom}) =>
    maxTileZoom === null
      ? []
      : {
          pathTemplate: getRegionTilePathTemplate(id),
          bounds: bbox,
          maxZoom: maxTileZoom,
        },
  ),
);
