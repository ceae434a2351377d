import {atom} from 'jotai';
import {atomWithLazy} from 'jotai/utils';
import {AppState} from 'react-native';

import {MS_PER_MINUTE} from '@/models/localTime';

/** Stays true while `inactive`, which iOS also reports during a permission prompt. */
export const isForegroundAtom = atom(true);
isForegroundAtom.onMount = setIsForeground => {
  setIsForeground(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', state =>
    setIsForeground(state !== 'background'),
  );
  return () => subscription.remove();
};

/** The time for rendering, updated each minute and on each return to the foreground. */
export const nowMsAtom = atomWithLazy(() => Date.now());
nowMsAtom.onMount = setNowMs => {
  const updateTime = () => setNowMs(Date.now());
  updateTime();
  const interval = setInterval(updateTime, MS_PER_MINUTE);
  const subscription = AppState.addEventListener('change', updateTime);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
};
