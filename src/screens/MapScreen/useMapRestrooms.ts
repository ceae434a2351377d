import {useIsFocused} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useMemo, useState} from 'react';

import {positionCellAtom} from '@/atoms/location';
import {useRestroomsInCells} from '@/hooks/useRestroomsInCells';
import {getCellsInBounds, getSurroundingCells} from '@/models/cells';
import type {Viewport} from '@/models/geometry';
import {cacheViewedRestroomsAtom} from '@/offline/restroomCache';

const MAX_VISIBLE_CELL_COUNT = 24;

/** Keeps the write of the cache out of a series of quick pans. */
const CACHE_WRITE_DELAY_MS = 400;

/** Loads the visible cells, and those around the user so that Emergency need not wait for them. */
export function useMapRestrooms(viewport: Viewport | null) {
  const isFocused = useIsFocused();
  const cacheViewedRestrooms = useSetAtom(cacheViewedRestroomsAtom);
  const positionCell = useAtomValue(positionCellAtom);
  const visibleCells = viewport
    ? getCellsInBounds(viewport.bounds, MAX_VISIBLE_CELL_COUNT)
    : [];
  // Zoomed out too far to load, the map keeps the cells that it last showed.
  const [shownCells, setShownCells] = useState<string[]>([]);
  if (visibleCells && visibleCells.join() !== shownCells.join()) {
    setShownCells(visibleCells);
  }
  const nearbyCells = positionCell ? getSurroundingCells(positionCell) : [];

  // A pan within the same cells keeps `cells`, and so the cached clusters.
  const cellsKey = [...new Set([...shownCells, ...nearbyCells])].sort().join();
  const cells = useMemo(() => cellsKey.split(',').filter(Boolean), [cellsKey]);
  const {restrooms, serverSnapshots, isLoading, isError} =
    useRestroomsInCells(cells);

  useEffect(() => {
    if (!isFocused || !viewport || serverSnapshots.size === 0) {
      return;
    }
    const timeout = setTimeout(
      () =>
        cacheViewedRestrooms([...serverSnapshots.values()], viewport.center),
      CACHE_WRITE_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [cacheViewedRestrooms, isFocused, serverSnapshots, viewport]);

  return {
    restrooms,
    isLoading: isLoading || viewport === null,
    isError,
    isZoomedOut: visibleCells === null,
  };
}
