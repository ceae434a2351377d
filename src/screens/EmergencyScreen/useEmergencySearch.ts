import {useAtomValue} from 'jotai';
import {useCallback, useMemo, useState} from 'react';

import {nowMsAtom} from '@/atoms/appState';
import {isOnlineAtom} from '@/atoms/connectivity';
import {coarsePositionAtom, positionCellAtom} from '@/atoms/location';
import {userKeyAtom} from '@/atoms/profile';
import type {SelectCandidates} from '@/components/guidance/types';
import {
  useRestroomsInCells,
  useSavedRestrooms,
} from '@/hooks/useRestroomsInCells';
import {
  hasOpenRestroomWithin,
  selectEmergencyCandidates,
} from '@/models/emergency';
import {
  getCellsBeyondRing,
  getSearchRing,
  LAST_RING_INDEX,
  type SearchRing,
} from '@/models/searchRings';

export type SearchStatus = 'searching' | 'empty' | 'offline' | 'failed';

const EMPTY_RING: SearchRing = {cells: [], radiusMeters: 0};

/** Loads wider rings of cells until one holds an open restroom. `status` applies while there is no candidate. */
export function useEmergencySearch() {
  const position = useAtomValue(coarsePositionAtom);
  const cell = useAtomValue(positionCellAtom);
  const userKey = useAtomValue(userKeyAtom);
  const nowMs = useAtomValue(nowMsAtom);
  const isOnline = useAtomValue(isOnlineAtom);

  const [widestSearch, setWidestSearch] = useState({cell, ringIndex: 0});
  const ringIndex = widestSearch.cell === cell ? widestSearch.ringIndex : 0;
  const {cells, radiusMeters} = useMemo(
    () => (cell ? getSearchRing(cell, ringIndex) : EMPTY_RING),
    [cell, ringIndex],
  );
  const ring = useRestroomsInCells(cells);

  const isRingSufficient = useMemo(
    () =>
      !position ||
      hasOpenRestroomWithin(ring.restrooms, position, radiusMeters, {
        userKey,
        nowMs,
      }),
    [nowMs, position, radiusMeters, ring.restrooms, userKey],
  );
  const isRingLoaded = ring.serverSnapshots.size === cells.length;
  if (isRingLoaded && !isRingSufficient && ringIndex < LAST_RING_INDEX) {
    setWidestSearch({cell, ringIndex: ringIndex + 1});
  }

  // What the phone has saved farther out is offered at once, without waiting for its ring.
  const needsSavedCells = !isRingSufficient && !ring.isReadingFiles;
  const saved = useSavedRestrooms(
    useMemo(
      () =>
        cell && needsSavedCells ? getCellsBeyondRing(cell, ringIndex) : [],
      [cell, needsSavedCells, ringIndex],
    ),
  );

  const selectCandidates = useCallback<SelectCandidates>(
    origin =>
      selectEmergencyCandidates(
        [...ring.restrooms, ...(saved.restrooms ?? [])],
        origin,
        {userKey, nowMs: Date.now()},
      ),
    [ring.restrooms, saved.restrooms, userKey],
  );

  function getStatus(): SearchStatus {
    if (ring.isReadingFiles || saved.isLoading) {
      return 'searching';
    }
    if (isRingLoaded) {
      return isRingSufficient ? 'searching' : 'empty';
    }
    if (!isOnline) {
      return 'offline';
    }
    return ring.isError ? 'failed' : 'searching';
  }

  return {selectCandidates, radiusMeters, status: getStatus()};
}
