import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {getOuterCells} from '@/models/guidance/searchRings';
import type {CellSnapshot} from '@/offline/restroomCache';
import {cellLoaderAtom, getServerCellQuery} from '@/offline/restroomQueries';

const NO_SNAPSHOTS: CellSnapshot[] = [];

/**
 * The server's cells from the first outer ring out to `ringIndex`. One query waits for
 * them all, because observing several hundred queries separately takes quadratic time.
 */
export function useOuterRings(centerCell: string | null, ringIndex: number) {
  const loader = useAtomValue(cellLoaderAtom);
  const {data, isError, isPlaceholderData} = useQuery({
    queryKey: ['outerRings', centerCell, ringIndex],
    queryFn:
      centerCell === null || ringIndex === 0
        ? skipToken
        : ({client}) =>
            Promise.all(
              getOuterCells(centerCell, ringIndex).map(cell =>
                client.fetchQuery(getServerCellQuery(loader, cell)),
              ),
            ),
    placeholderData: keepPreviousData,
  });
  return {
    snapshots: data ?? NO_SNAPSHOTS,
    isLoaded: ringIndex === 0 || (data !== undefined && !isPlaceholderData),
    isError,
  };
}
