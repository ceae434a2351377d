import {useQueryClient} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isOnlineAtom} from '@/atoms/connectivity';
import {clearFiltersAtom} from '@/atoms/map';
import {CITY_ZOOM} from '@/models/camera';
import {retryFailedCells} from '@/offline/restroomQueries';
import {joinForDisplay} from '@/utils/joinText';

import {useFilteredRestrooms} from './useFilteredRestrooms';
import type {MapCamera} from './useMapCamera';
import {useMapRestrooms} from './useMapRestrooms';

/** Why the visible area is incomplete or empty, and what the user can do about it. */
interface AreaStatus {
  kind: 'zoomedOut' | 'error' | 'filtered' | 'empty' | 'notSaved';
  onAction: () => void;
}

/** What the map and the list both show. */
export function useMapResults({
  viewport,
  zoomTo,
  isLocationUnavailable,
}: MapCamera) {
  const {t} = useTranslation('map');
  const queryClient = useQueryClient();
  const isOnline = useAtomValue(isOnlineAtom);
  const clearFilters = useSetAtom(clearFiltersAtom);
  const {restrooms, isLoading, isError, isZoomedOut} =
    useMapRestrooms(viewport);
  const {
    matchingRestrooms,
    visibleRestrooms,
    hiddenByNeedsCount,
    hiddenByFilterCount,
  } = useFilteredRestrooms(restrooms, viewport);

  const widenArea = () => viewport && zoomTo(viewport.zoom - 1);
  const hiddenSummary = joinForDisplay([
    hiddenByNeedsCount > 0 &&
      t('hiddenByNeeds', {hiddenCount: hiddenByNeedsCount}),
    hiddenByFilterCount > 0 &&
      t('hiddenByFilter', {hiddenCount: hiddenByFilterCount}),
  ]);

  function getStatus(): AreaStatus | null {
    if (isZoomedOut) {
      return {kind: 'zoomedOut', onAction: () => zoomTo(CITY_ZOOM)};
    }
    if (isError && isOnline) {
      return {kind: 'error', onAction: () => retryFailedCells(queryClient)};
    }
    if (isLoading || visibleRestrooms.length > 0) {
      return null;
    }
    if (hiddenSummary) {
      return {kind: 'filtered', onAction: clearFilters};
    }
    return {kind: isOnline ? 'empty' : 'notSaved', onAction: widenArea};
  }

  return {
    matchingRestrooms,
    visibleRestrooms,
    hiddenSummary,
    isLoading: isLoading && visibleRestrooms.length === 0,
    needsStartingPlace:
      isLocationUnavailable && isZoomedOut && restrooms.length === 0,
    status: getStatus(),
    widenArea,
  };
}

export type MapResults = ReturnType<typeof useMapResults>;
