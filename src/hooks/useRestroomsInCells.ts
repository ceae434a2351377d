import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {offlineRegionsAtom} from '@/atoms/offlineRegions';
import {getRestroomCell} from '@/models/cells';
import {queuedRestroomsAtom} from '@/offline/contributionQueue';
import {
  type CellSnapshot,
  getSavedRestrooms,
  mergeRestrooms,
  restroomCacheAtom,
} from '@/offline/restroomCache';
import {
  cellLoaderAtom,
  getRegionCellQuery,
  getServerCellQuery,
} from '@/offline/restroomQueries';
import {useServices} from '@/services/ServicesContext';

function combineCellResults(results: UseQueryResult<CellSnapshot>[]) {
  return {
    snapshots: new Map(
      results.flatMap(({data}) => (data ? [[data.cell, data]] : [])),
    ),
    // A retry puts a failed query back to pending, and must not hide the error meanwhile.
    isLoading: results.some(
      result => result.isLoading && result.errorUpdateCount === 0,
    ),
    isError: results.some(
      result => !result.data && result.errorUpdateCount > 0,
    ),
  };
}

/** What the phone has saved for `cells`, or null when `cells` is empty. */
export function useSavedRestrooms(cells: readonly string[]) {
  const {fileSystem} = useServices();
  const regions = useAtomValue(offlineRegionsAtom);
  const cache = useAtomValue(restroomCacheAtom);
  const {snapshots, isLoading} = useQueries({
    queries: cells.flatMap(cell => {
      const region = regions.find(candidate => candidate.cells.includes(cell));
      return region ? [getRegionCellQuery(fileSystem, region, cell)] : [];
    }),
    combine: combineCellResults,
  });
  const restrooms = useMemo(
    () =>
      cells.length > 0 ? getSavedRestrooms(cells, cache, snapshots) : null,
    [cache, cells, snapshots],
  );
  return {restrooms, isLoading};
}

/**
 * The restrooms in `cells`, which must keep its identity between renders. A cell
 * shows what the phone has saved until the server answers for it.
 */
export function useRestroomsInCells(cells: readonly string[]) {
  const loader = useAtomValue(cellLoaderAtom);
  const queuedRestrooms = useAtomValue(queuedRestroomsAtom);
  const server = useQueries({
    queries: cells.map(cell => getServerCellQuery(loader, cell)),
    combine: combineCellResults,
  });
  const missingCells = useMemo(
    () => cells.filter(cell => !server.snapshots.has(cell)),
    [cells, server.snapshots],
  );
  const saved = useSavedRestrooms(missingCells);

  const restrooms = useMemo(
    () =>
      mergeRestrooms([
        queuedRestrooms.filter(restroom =>
          cells.includes(getRestroomCell(restroom)),
        ),
        saved.restrooms ?? [],
        ...cells.map(cell => server.snapshots.get(cell)?.restrooms ?? []),
      ]),
    [cells, queuedRestrooms, saved.restrooms, server.snapshots],
  );

  return {
    restrooms,
    serverSnapshots: server.snapshots,
    /** A cell's first request or file read is in progress. */
    isLoading: server.isLoading || saved.isLoading,
    isReadingFiles: saved.isLoading,
    /** A cell's requests have all failed. */
    isError: server.isError,
  };
}
