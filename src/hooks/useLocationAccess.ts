import {useAtom} from 'jotai';
import {useCallback, useState} from 'react';

import {locationAccessAtom} from '@/atoms/location';
import {useServices} from '@/services/ServicesContext';

export function useLocationAccess() {
  const {location} = useServices();
  const [access, setAccess] = useAtom(locationAccessAtom);
  const [hasPrompted, setHasPrompted] = useState(false);
  // With approximate access, the system can skip its prompt and not report that it did.
  const needsSystemSettings =
    access === 'blocked' ||
    access === 'servicesOff' ||
    (access === 'approximate' && hasPrompted);

  const refreshAccess = useCallback(
    () => void location.getAccess().then(setAccess),
    [location, setAccess],
  );
  const requestAccess = useCallback(async () => {
    setAccess(await location.requestAccess());
    setHasPrompted(true);
  }, [location, setAccess]);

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
