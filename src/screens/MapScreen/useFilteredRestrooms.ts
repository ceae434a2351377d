import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {nowMsAtom} from '@/atoms/appState';
import {activeCategoryFilterAtom, isNeedsFilterOnAtom} from '@/atoms/map';
import {needsAtom} from '@/atoms/profile';
import type {Restroom} from '@/models/apiTypes';
import {matchesCategoryFilter, matchesNeeds} from '@/models/filters';
import {createBoundsPredicate, type Viewport} from '@/models/geometry';

// Only "open now" depends on the time. Without it, the clock must not rebuild the clusters each minute.
const filterTimeMsAtom = atom(get =>
  get(activeCategoryFilterAtom).isOpenNowOnly ? get(nowMsAtom) : 0,
);

export function useFilteredRestrooms(
  restrooms: Restroom[],
  viewport: Viewport | null,
) {
  const needs = useAtomValue(needsAtom);
  const isNeedsFilterOn = useAtomValue(isNeedsFilterOnAtom);
  const categoryFilter = useAtomValue(activeCategoryFilterAtom);
  const filterTimeMs = useAtomValue(filterTimeMsAtom);

  const inCategory = useMemo(
    () =>
      restrooms.filter(restroom =>
        matchesCategoryFilter(restroom, categoryFilter, filterTimeMs),
      ),
    [categoryFilter, filterTimeMs, restrooms],
  );
  const matching = useMemo(
    () =>
      isNeedsFilterOn
        ? inCategory.filter(restroom => matchesNeeds(restroom, needs))
        : inCategory,
    [inCategory, isNeedsFilterOn, needs],
  );

  return useMemo(() => {
    const isVisible = viewport
      ? createBoundsPredicate(viewport.bounds)
      : () => false;
    const visibleRestrooms = matching.filter(isVisible);
    const visibleInCategoryCount = inCategory.filter(isVisible).length;
    return {
      matchingRestrooms: matching,
      visibleRestrooms,
      hiddenByNeedsCount: visibleInCategoryCount - visibleRestrooms.length,
      hiddenByFilterCount:
        restrooms.filter(isVisible).length - visibleInCategoryCount,
    };
  }, [inCategory, matching, restrooms, viewport]);
}
