import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {SHADOWS} from '@/theme/tokens';

import {InlineIcon} from './InlineIcon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityRole?: 'button' | 'checkbox' | 'radio';
  icon?: LucideIcon;
  isIconOnly?: boolean;
  isSelected?: boolean;
  /** Raised instead of outlined, for use over the map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityRole = 'button',
  icon,
  isIconOnly,
  isSelected = false,
  isFloating,
}: ChipProps) {
  const color = isSelected ? 'on-brand' : 'foreground';
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityRole={accessibilityRole}
      aria-checked={accessibilityRole === 'button' ? undefined : isSelected}
      className="min-h-12 min-w-12 max-w-full items-center justify-center py-0.5"
      onPress={() => onPress()}>
      <View
        className={clsx(
          'max-w-full flex-row items-center justify-center gap-1.5 rounded-full',
          isFloating ? 'min-h-9 min-w-9' : 'min-h-11 border',
          isSelected ? 'border-brand bg-brand' : 'border-outline bg-surface',
          !isIconOnly && (isFloating ? 'px-3' : 'px-4'),
        )}
        style={isFloating && SHADOWS.floating}>
        {icon && <InlineIcon icon={icon} color={color} size={16} />}
        {!isIconOnly && (
          <Text
            className="shrink"
            color={color}
            variant="secondary"
            weight="semibold">
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
