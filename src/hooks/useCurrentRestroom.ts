import {useMemo} from 'react';

import type {Restroom} from '@/models/apiTypes';
import {getRestroomCell} from '@/models/cells';

import {useRestroomsInCells} from './useRestroomsInCells';

/** The latest known state of a restroom that a screen received as a parameter. */
export function useCurrentRestroom(restroom: Restroom): Restroom {
  const cell = getRestroomCell(restroom);
  const {restrooms} = useRestroomsInCells(useMemo(() => [cell], [cell]));
  return useMemo(
    () => restrooms.find(({id}) => id === restroom.id) ?? restroom,
    [restroom, restrooms],
  );
}
