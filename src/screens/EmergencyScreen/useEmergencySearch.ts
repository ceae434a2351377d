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
import {getSurroundingCells} from '@/models/cells';
import {
  hasOpenRestroomWithin,
  selectEmergencyCandidates,
} from '@/models/guidance/emergency';
import {
  getOuterCells,
  getRingRadiusMeters,
  LAST_RING_INDEX,
} from '@/models/guidance/searchRings';
import {mergeRestrooms} from '@/offline/restroomCache';

import {useOuterRings} from './useOuterRings';

export type SearchStatus = 'searching' | 'empty' | 'offline' | 'failed';

/** Loads wider rings of cells until one holds an open restroom. `status` is null from then on. */
export function useEmergencySearch() {
  const position = useAtomValue(coarsePositionAtom);
  const cell = useAtomValue(positionCellAtom);
  const userKey = useAtomValue(userKeyAtom);
  const nowMs = useAtomValue(nowMsAtom);
  const isOnline = useAtomValue(isOnlineAtom);

  const [widestSearch, setWidestSearch] = useState({cell, ringIndex: 0});
  const ringIndex = widestSearch.cell === cell ? widestSearch.ringIndex : 0;
  const radiusMeters = cell ? getRingRadiusMeters(cell, ringIndex) : 0;
  const innerCells = useMemo(
    () => (cell ? getSurroundingCells(cell) : []),
    [cell],
  );
  const inner = useRestroomsInCells(innerCells);
  const outer = useOuterRings(cell, ringIndex);
  const restrooms = useMemo(
    () => [
      ...outer.snapshots.flatMap(snapshot => snapshot.restrooms),
      ...inner.restrooms,
    ],
    [inner.restrooms, outer.snapshots],
  );

  const needsWiderRing = useMemo(
    () =>
      position !== null &&
      !hasOpenRestroomWithin(restrooms, position, radiusMeters, {
        userKey,
        nowMs,
      }),
    [nowMs, position, radiusMeters, restrooms, userKey],
  );
  const isLoaded =
    inner.serverSnapshots.size === innerCells.length && outer.isLoaded;
  if (isLoaded && needsWiderRing && ringIndex < LAST_RING_INDEX) {
    setWidestSearch({cell, ringIndex: ringIndex + 1});
  }

  // What the phone has saved farther out is offered at once, without waiting for its ring.
  const needsSavedCells = needsWiderRing && !inner.isReadingFiles;
  const unloadedCells = useMemo(() => {
    const loadedCells = new Set(outer.snapshots.map(snapshot => snapshot.cell));
    return cell && needsSavedCells
      ? getOuterCells(cell, LAST_RING_INDEX).filter(
          other => !loadedCells.has(other),
        )
      : [];
  }, [cell, needsSavedCells, outer.snapshots]);
  const saved = useSavedRestrooms(unloadedCells);

  const selectCandidates = useCallback<SelectCandidates>(
    origin =>
      selectEmergencyCandidates(
        mergeRestrooms([saved.restrooms ?? [], restrooms]),
        origin,
        {userKey, nowMs: Date.now()},
      ),
    [restrooms, saved.restrooms, userKey],
  );

  function getStatus(): SearchStatus {
    if (inner.isReadingFiles || saved.isLoading) {
      return 'searching';
    }
    if (isLoaded) {
      return 'empty';
    }
    if (!isOnline) {
      return 'offline';
    }
    return inner.isError || outer.isError ? 'failed' : 'searching';
  }

  return {
    selectCandidates,
    radiusMeters,
    status: needsWiderRing ? getStatus() : null,
  };
}
