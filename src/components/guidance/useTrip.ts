import {useAtomValue, useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {isOnlineAtom} from '@/atoms/connectivity';
import {positionAtom, positionCellAtom} from '@/atoms/location';

import {TripController} from './TripController';
import type {SelectCandidates} from './types';

/** Connects a TripController to the position, the connection and `selectCandidates`. */
export function useTrip(selectCandidates: SelectCandidates) {
  const store = useStore();
  const [controller] = useState(() => new TripController(store));
  const trip = useAtomValue(controller.tripAtom);
  const isAwaitingCandidates =
    useAtomValue(positionCellAtom) !== null && trip === null;

  useEffect(() => {
    const position = store.get(positionAtom);
    if (position) {
      controller.offerCandidates(selectCandidates(position), position);
    }
  }, [controller, isAwaitingCandidates, selectCandidates, store]);

  useEffect(
    () =>
      store.sub(positionAtom, () =>
        controller.handleFix(store.get(positionAtom)),
      ),
    [controller, store],
  );
  useEffect(
    () => store.sub(isOnlineAtom, () => controller.recalculateIfNeeded()),
    [controller, store],
  );
  useEffect(() => () => controller.stopTrip(), [controller]);

  return {trip, controller};
}
