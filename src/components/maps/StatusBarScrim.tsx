import {useId} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '@/theme/useTheme';

const FADE_HEIGHT_PT = 32;

/** Fades a full-screen map under the status bar, so that pins and labels never obscure it. */
export function StatusBarScrim() {
  const {colors} = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + FADE_HEIGHT_PT;
  return (
    <View aria-hidden className="absolute inset-x-0 top-0" pointerEvents="none">
      <Svg height={height} width="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={0} y2={1}>
            <Stop offset={0.45} stopColor={colors.surface} stopOpacity={0.88} />
            <Stop offset={1} stopColor={colors.surface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect fill={`url(#${gradientId})`} height={height} width="100%" />
      </Svg>
    </View>
  );
}
