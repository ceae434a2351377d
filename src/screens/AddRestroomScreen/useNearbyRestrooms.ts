import {useMemo} from 'react';

import {useRestroomsInCells} from '@/hooks/useRestroomsInCells';
import type {Coordinates, Restroom} from '@/models/apiTypes';
import {getCell, getSurroundingCells} from '@/models/cells';
import {sortByDistance} from '@/models/sorting';

const MAX_NEARBY_COUNT = 12;

/** The known restrooms nearest `position`, apart from the one being added. */
export function useNearbyRestrooms(
  position: Coordinates | null,
  newRestroomId: string,
): Restroom[] {
  const cell = position && getCell(position);
  const {restrooms} = useRestroomsInCells(
    useMemo(() => (cell ? getSurroundingCells(cell) : []), [cell]),
  );
  return useMemo(() => {
    const others = restrooms.filter(({id}) => id !== newRestroomId);
    return position
      ? sortByDistance(others, position).slice(0, MAX_NEARBY_COUNT)
      : [];
  }, [newRestroomId, position, restrooms]);
}
