import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import type {ColorToken} from '@/theme/tokens';
import {useTheme} from '@/theme/useTheme';

export interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 22,
  strokeWidth = 2,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
