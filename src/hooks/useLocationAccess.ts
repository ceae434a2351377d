import {useAtom} from 'jotai';
import {useCallback} from 'react';

import {locationAccessAtom} from '@/atoms/location';
import {useServices} from '@/services/ServicesContext';

export function useLocationAccess() {
  const {location} = useServices();
  const [access, setAccess] = useAtom(locationAccessAtom);
  const needsSystemSettings = access === 'blocked' || access === 'servicesOff';

  const refreshAccess = useCallback(
    () => void location.getAccess().then(setAccess),
    [location, setAccess],
  );
  const requestAccess = useCallback(
    async () => setAccess(await location.requestAccess()),
    [location, setAccess],
  );

  return {
    access,
    needsSystemSettings,
    /** Never prompts. */
    refreshAccess,
    requestAccess,
    /** Shows the system prompt, or the system settings where no prompt is possible. */
    enableLocation: () =>
      needsSystemSettings ? location.openSettings(access) : requestAccess(),
  };
}
