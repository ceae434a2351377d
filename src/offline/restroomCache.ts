import {atom} from 'jotai';
import * as v from 'valibot';

import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {positionAtom} from '@/atoms/location';
import {restroomSchema} from '@/atoms/schemas';
import type {Coordinates, Restroom} from '@/models/apiTypes';
import {getRestroomCell} from '@/models/cells';
import {sortByDistance} from '@/models/sorting';

const MAX_CACHED_COUNT = 500;

/** So many of the restrooms nearest the user outlast any amount of browsing elsewhere. */
const PROTECTED_NEAREST_COUNT = 150;

/** All the restrooms of one cell, as the server had them at `loadedAtMs`. */
export interface CellSnapshot {
  cell: string;
  restrooms: Restroom[];
  loadedAtMs: number;
}

const restroomCacheSchema = v.object({
  /** The most recently viewed comes first. */
  restrooms: v.array(restroomSchema),
  loadedAtMsByCell: v.record(v.string(), v.number()),
});

type RestroomCache = v.InferOutput<typeof restroomCacheSchema>;

export const restroomCacheAtom = createPersistedAtom(
  'restroomCache',
  restroomCacheSchema,
  {restrooms: [], loadedAtMsByCell: {}},
);

function evictRestrooms(
  restrooms: Restroom[],
  userPosition: Coordinates | null,
): Restroom[] {
  const nearest = userPosition
    ? sortByDistance(restrooms, userPosition).slice(0, PROTECTED_NEAREST_COUNT)
    : [];
  return [...new Set([...nearest, ...restrooms])].slice(0, MAX_CACHED_COUNT);
}

/** Records the restrooms around `mapCenter` as the most recently viewed. */
export const cacheViewedRestroomsAtom = atom(
  null,
  (get, set, snapshots: readonly CellSnapshot[], mapCenter: Coordinates) => {
    const cache = get(restroomCacheAtom);
    const loadedAtMsByViewedCell = new Map(
      snapshots.map(({cell, loadedAtMs}) => [cell, loadedAtMs]),
    );
    const viewed = sortByDistance(
      snapshots.flatMap(snapshot => snapshot.restrooms),
      mapCenter,
    );
    const older = cache.restrooms.filter(
      restroom => !loadedAtMsByViewedCell.has(getRestroomCell(restroom)),
    );
    const restrooms = evictRestrooms([...viewed, ...older], get(positionAtom));
    const loadedAtMsByCell = Object.fromEntries(
      restrooms
        .map(getRestroomCell)
        .map(cell => [
          cell,
          loadedAtMsByViewedCell.get(cell) ?? cache.loadedAtMsByCell[cell] ?? 0,
        ]),
    );
    set(restroomCacheAtom, {restrooms, loadedAtMsByCell});
  },
);

/** Records `restroom` as the most recently viewed. */
export const cacheRestroomAtom = atom(null, (get, set, restroom: Restroom) => {
  const cache = get(restroomCacheAtom);
  const others = cache.restrooms.filter(({id}) => id !== restroom.id);
  set(restroomCacheAtom, {
    ...cache,
    restrooms: evictRestrooms([restroom, ...others], get(positionAtom)),
  });
});

/** Combines `lists` by id. A later restroom replaces an earlier one. */
export function mergeRestrooms(
  lists: ReadonlyArray<readonly Restroom[]>,
): Restroom[] {
  const restroomsById = new Map<string, Restroom>();
  for (const restrooms of lists) {
    restrooms.forEach(restroom => restroomsById.set(restroom.id, restroom));
  }
  return [...restroomsById.values()];
}

/** What the phone has saved for `cells`, using the newer of the cache and an offline region. */
export function getSavedRestrooms(
  cells: readonly string[],
  cache: RestroomCache,
  regionSnapshots: ReadonlyMap<string, CellSnapshot>,
): Restroom[] {
  const newerCachedCells = new Set(
    cells.filter(
      cell =>
        (cache.loadedAtMsByCell[cell] ?? 0) >=
        (regionSnapshots.get(cell)?.loadedAtMs ?? 0),
    ),
  );
  return mergeRestrooms([
    ...cells.map(cell => regionSnapshots.get(cell)?.restrooms ?? []),
    cache.restrooms.filter(restroom =>
      newerCachedCells.has(getRestroomCell(restroom)),
    ),
  ]);
}
