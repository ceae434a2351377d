import {useAtomValue, useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {isOnlineAtom} from '@/atoms/connectivity';
import {positionAtom, positionCellAtom} from '@/atoms/location';
import {useIsScreenActive} from '@/hooks/useIsScreenActive';

import type {SelectCandidates} from '../types';
import {TripController} from './TripController';

/** Connects a TripController to the position, the connection and `selectCandidates`. */
export function useTrip(selectCandidates: SelectCandidates) {
  const store = useStore();
  const isActive = useIsScreenActive();
  const [controller] = useState(() => new TripController(store));
  const trip = useAtomValue(controller.tripAtom);
  const stopCount = useAtomValue(controller.stopCountAtom);
  const hasPosition = useAtomValue(positionCellAtom) !== null;

  useEffect(() => {
    const position = store.get(positionAtom);
    if (position) {
      controller.offerCandidates(selectCandidates(position), position);
    }
  }, [controller, hasPosition, selectCandidates, stopCount, store]);

  // A covered screen must not recalculate from the fixes of the screen above it.
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const handleFix = () => controller.handleFix(store.get(positionAtom));
    handleFix();
    const unsubscribeFromPosition = store.sub(positionAtom, handleFix);
    const unsubscribeFromConnection = store.sub(isOnlineAtom, () =>
      controller.recalculateIfNeeded(),
    );
    return () => {
      unsubscribeFromPosition();
      unsubscribeFromConnection();
    };
  }, [controller, isActive, store]);

  useEffect(() => () => controller.stopTrip(), [controller]);

  return {trip, controller};
}
