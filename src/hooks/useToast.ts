import {useStore} from 'jotai';
import {useCallback} from 'react';
import Toast from 'react-native-root-toast';

import {isQuickHiddenAtom} from '@/atoms/discretion';
import {useServices} from '@/services/ServicesContext';
import {useTheme} from '@/theme/useTheme';

import {useIsLargeText} from './useIsLargeText';

/** Negative is measured from the bottom. This clears a screen's main actions, which stack when text is large. */
const TOAST_POSITIONS_PT = {default: -120, largeText: -155};

/** Returns a function that shows and announces a short message. */
export function useToast(): (message: string) => void {
  const {colors} = useTheme();
  const {screenReader} = useServices();
  const store = useStore();
  const position =
    TOAST_POSITIONS_PT[useIsLargeText() ? 'largeText' : 'default'];
  return useCallback(
    message => {
      if (store.get(isQuickHiddenAtom)) {
        return;
      }
      screenReader.announce(message);
      Toast.show(message, {
        backgroundColor: colors.foreground,
        containerStyle: {
          borderRadius: 16,
          paddingHorizontal: 16,
          paddingVertical: 12,
        },
        duration: Toast.durations.LONG,
        opacity: 1,
        position,
        shadow: false,
        textColor: colors.surface,
        textStyle: {fontFamily: 'PretendardStd-Medium', fontSize: 15},
      });
    },
    [colors, position, screenReader, store],
  );
}
