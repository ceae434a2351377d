import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {isSheetOpenAtom} from '@/atoms/sheets';
import {IsScreenCoveredContext} from '@/hooks/useAnnouncement';

/** Hides a screen from screen readers while a sheet covers it, which `aria-modal` does not do on a phone. */
export function ScreenLayout({children}: {children: ReactNode}) {
  const isFocused = useIsFocused();
  const isSheetOpen = useAtomValue(isSheetOpenAtom);
  return (
    <IsScreenCoveredContext value={isSheetOpen || !isFocused}>
      <View aria-hidden={isSheetOpen} className="flex-1" collapsable={false}>
        {children}
      </View>
    </IsScreenCoveredContext>
  );
}
