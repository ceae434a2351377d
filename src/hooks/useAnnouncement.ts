import {useStore} from 'jotai';
import {useEffect} from 'react';

import {isQuickHiddenAtom} from '@/atoms/discretion';
import {useServices} from '@/services/ServicesContext';

/** Has the screen reader say `message` each time it changes, unless the screen is hidden. */
export function useAnnouncement(message: string | null | undefined): void {
  const {screenReader} = useServices();
  const store = useStore();
  useEffect(() => {
    if (message && !store.get(isQuickHiddenAtom)) {
      screenReader.announce(message);
    }
  }, [message, screenReader, store]);
}
