import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomPadding} from '@/hooks/useBottomPadding';

/** The surface inside the safe area. It usually holds a ScreenHeader, ScreenBody and ScreenFooter. */
export function Screen({children}: {children: ReactNode}) {
  const {top, left, right} = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <View
      className="flex-1 bg-surface"
      style={{
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom,
      }}>
      {children}
    </View>
  );
}
