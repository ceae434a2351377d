import {ActivityIndicator, View} from 'react-native';

import type {ColorToken} from '@/theme/tokens';
import {useTheme} from '@/theme/useTheme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

/** Decorative: the text or busy control beside it carries the status. */
export function Spinner({color = 'brand', size}: SpinnerProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} size={size} />
    </View>
  );
}
