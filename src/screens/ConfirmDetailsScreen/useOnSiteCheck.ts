import {useAtomValue, useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {locationAccessAtom, positionAtom} from '@/atoms/location';
import {useHasTimedOut} from '@/hooks/useHasTimedOut';
import {usePositionWatch} from '@/hooks/usePositionWatch';
import type {Coordinates} from '@/models/apiTypes';
import {getProximity, type Proximity} from '@/models/proximity';
import {isLocationGranted} from '@/services/LocationService';

const LOCATING_TIMEOUT_MS = 8_000;

export type OnSiteStatus = Proximity | 'locating' | 'noAccess' | 'approximate';

/** Follows the position until it is on site. The result then stands, so a lost signal does not close the form. */
export function useOnSiteCheck(target: Coordinates): OnSiteStatus {
  usePositionWatch();
  const store = useStore();
  const access = useAtomValue(locationAccessAtom);
  const [proximity, setProximity] = useState(() =>
    getProximity(store.get(positionAtom), target, Date.now()),
  );
  const hasTimedOut = useHasTimedOut(
    proximity === 'noFix' && access === 'precise',
    LOCATING_TIMEOUT_MS,
  );

  useEffect(() => {
    const checkProximity = () => {
      const current = getProximity(store.get(positionAtom), target, Date.now());
      setProximity(previous => (previous === 'onSite' ? previous : current));
    };
    checkProximity();
    return store.sub(positionAtom, checkProximity);
  }, [store, target]);

  if (proximity === 'onSite') {
    return proximity;
  }
  if (access !== null && access !== 'precise') {
    return isLocationGranted(access) ? 'approximate' : 'noAccess';
  }
  return proximity === 'noFix' && !hasTimedOut ? 'locating' : proximity;
}
