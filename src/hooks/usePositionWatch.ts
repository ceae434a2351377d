import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {positionAtom} from '@/atoms/location';
import {isLocationGranted} from '@/services/LocationService';
import {useServices} from '@/services/ServicesContext';

import {useIsScreenActive} from './useIsScreenActive';
import {useLocationAccess} from './useLocationAccess';

/**
 * Keeps `locationAccessAtom` and `positionAtom` current while the calling screen
 * is focused and the app is in the foreground. It never prompts.
 */
export function usePositionWatch(): void {
  const {location} = useServices();
  const isActive = useIsScreenActive();
  const {access, refreshAccess} = useLocationAccess();
  const setPosition = useSetAtom(positionAtom);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    refreshAccess();
    if (!isLocationGranted(access)) {
      setPosition(null);
      return;
    }
    return location.watchPosition(setPosition, refreshAccess);
  }, [access, isActive, location, refreshAccess, setPosition]);
}
