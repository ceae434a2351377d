import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';

interface OptionButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** When given, the control is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function OptionButton({
  icon,
  label,
  onPress,
  isSelected,
  isDisabled,
}: OptionButtonProps) {
  const color = isSelected ? 'on-brand' : 'foreground';
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className={clsx(
        'min-h-12 min-w-[30%] grow flex-row items-center justify-center gap-1.5 rounded-control border px-2',
        isSelected ? 'border-brand bg-brand' : 'border-outline bg-surface',
      )}
      disabled={isDisabled}
      onPress={() => onPress()}>
      <Icon icon={icon} color={color} size={18} />
      <Text color={color} weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}
