import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';

import {isForegroundAtom} from '@/atoms/appState';

/** Whether the calling screen is focused and the app is in the foreground. Sensors run only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useAtomValue(isForegroundAtom) && isFocused;
}
