import {type QueryClient, queryOptions} from '@tanstack/react-query';
import DataLoader from 'dataloader';
import {atom} from 'jotai';
import * as v from 'valibot';

import {servicesAtom} from '@/atoms/appStore';
import {queryClientAtom} from '@/atoms/queryClient';
import {restroomSchema} from '@/atoms/schemas';
import type {Restroom} from '@/models/apiTypes';
import {getRestroomCell} from '@/models/cells';
import {MS_PER_MINUTE} from '@/models/localTime';
import {getRegionCellPath, type OfflineRegion} from '@/models/offlineRegion';
import type {FileSystemService} from '@/services/FileSystemService';

import {
  cacheRestroomAtom,
  type CellSnapshot,
  mergeRestrooms,
} from './restroomCache';

const SERVER_CELL_KEY = 'serverCell';
const MAX_CELLS_PER_REQUEST = 64;
const CELL_STALE_TIME_MS = 5 * MS_PER_MINUTE;

type CellLoader = DataLoader<string, CellSnapshot>;

const cellFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(restroomSchema),
);

/** Sends the cells that one render asks for as one request. */
export const cellLoaderAtom = atom((get): CellLoader => {
  const {apiClient} = get(servicesAtom);
  return new DataLoader(
    async cells => {
      const restrooms = await apiClient.getRestrooms(
        [...new Set(cells)].sort(),
      );
      const restroomsByCell = new Map<string, Restroom[]>(
        cells.map(cell => [cell, []]),
      );
      restrooms.forEach(restroom =>
        restroomsByCell.get(getRestroomCell(restroom))?.push(restroom),
      );
      return cells.map(cell => ({
        cell,
        restrooms: restroomsByCell.get(cell) ?? [],
        loadedAtMs: Date.now(),
      }));
    },
    {cache: false, maxBatchSize: MAX_CELLS_PER_REQUEST},
  );
});

export function getServerCellQuery(loader: CellLoader, cell: string) {
  return queryOptions({
    queryKey: [SERVER_CELL_KEY, cell],
    queryFn: () => loader.load(cell),
    staleTime: CELL_STALE_TIME_MS,
  });
}

export function retryFailedCells(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    queryKey: [SERVER_CELL_KEY],
    type: 'active',
    stale: true,
  });
}

export function getRegionCellQuery(
  fileSystem: FileSystemService,
  {id, downloadedAt}: OfflineRegion,
  cell: string,
) {
  return queryOptions({
    queryKey: ['regionCell', id, downloadedAt, cell],
    queryFn: async (): Promise<CellSnapshot> => ({
      cell,
      restrooms: v.parse(
        cellFileSchema,
        await fileSystem.readText(getRegionCellPath(id, cell)),
      ),
      loadedAtMs: Date.parse(downloadedAt),
    }),
    networkMode: 'always',
    staleTime: Infinity,
  });
}

/** Shows the server's answer to a contribution everywhere, without another read. */
export const applyRestroomUpdateAtom = atom(
  null,
  (get, set, restroom: Restroom) => {
    const {queryKey} = getServerCellQuery(
      get(cellLoaderAtom),
      getRestroomCell(restroom),
    );
    const queryClient = get(queryClientAtom);
    queryClient.setQueryData(
      queryKey,
      snapshot =>
        snapshot && {
          ...snapshot,
          restrooms: mergeRestrooms([snapshot.restrooms, [restroom]]),
        },
    );
    set(cacheRestroomAtom, restroom);

    // A read that began before the contribution would undo it on screen.
    if (queryClient.isFetching({queryKey}) > 0) {
      queryClient
        .cancelQueries({queryKey})
        .then(() => queryClient.refetchQueries({queryKey}));
    }
  },
);
