import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';

import {type ColorToken, SHADOWS} from '@/theme/tokens';

import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  /** Draws a raised disc, for use over the map. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isFloating,
}: IconButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full',
        isFloating && 'bg-surface',
      )}
      style={isFloating && SHADOWS.floating}
      onPress={() => onPress()}>
      <Icon icon={icon} color={color} size={isFloating ? 22 : 24} />
    </Touchable>
  );
}
