import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {formattersAtom} from '@/atoms/localization';
import {positionAtom} from '@/atoms/location';
import type {Coordinates} from '@/models/apiTypes';
import {getDistanceMeters} from '@/models/geometry';

/** The straight-line distance from the user, or null without a position. The caller re-renders only when the text changes. */
export function useDistanceText({lat, lng}: Coordinates): string | null {
  const distanceTextAtom = useMemo(
    () =>
      atom(get => {
        const position = get(positionAtom);
        return (
          position &&
          get(formattersAtom).formatDistance(
            getDistanceMeters(position, {lat, lng}),
          )
        );
      }),
    [lat, lng],
  );
  return useAtomValue(distanceTextAtom);
}
