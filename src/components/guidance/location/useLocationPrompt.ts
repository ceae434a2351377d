import {useEffect, useEffectEvent} from 'react';

import {useLocationAccess} from '@/hooks/useLocationAccess';

/** Shows the system's location prompt once, as soon as the access is known to need it. */
export function useLocationPrompt(): void {
  const {access, requestAccess} = useLocationAccess();
  const isAccessKnown = access !== null;
  const promptIfNeeded = useEffectEvent(() => {
    if (access === 'notAsked' || access === 'denied') {
      void requestAccess();
    }
  });
  useEffect(() => promptIfNeeded(), [isAccessKnown]);
}
