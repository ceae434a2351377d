import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useTheme} from '@/theme/useTheme';

export function AppLogo({size}: {size: number}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={17} fill={colors.navy} />
        <Path d="M18.5 49V28.5a13.5 13.5 0 0 1 27 0V49z" fill={colors.amber} />
        <Circle cx={38.6} cy={36} r={2.4} fill={colors.navy} />
      </Svg>
    </View>
  );
}
