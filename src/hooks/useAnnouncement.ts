import {useStore} from 'jotai';
import {createContext, useContext, useEffect, useRef} from 'react';

import {isQuickHiddenAtom} from '@/atoms/discretion';
import {useServices} from '@/services/ServicesContext';

/** True inside a screen that is under another screen or a sheet. */
export const IsScreenCoveredContext = createContext(false);

/**
 * Has the screen reader say `message` each time it changes. A covered screen
 * says its latest message once it is uncovered. Quick-hide drops the message.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const {screenReader} = useServices();
  const store = useStore();
  const isCovered = useContext(IsScreenCoveredContext);
  const lastMessageRef = useRef<typeof message>(null);

  useEffect(() => {
    if (isCovered || message === lastMessageRef.current) {
      return;
    }
    lastMessageRef.current = message;
    if (message && !store.get(isQuickHiddenAtom)) {
      screenReader.announce(message);
    }
  }, [isCovered, message, screenReader, store]);
}
