import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';

import {InlineIcon} from '@/components/ui/InlineIcon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {useServices} from '@/services/ServicesContext';

interface OptionButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** When given, the control is a radio button. */
  isSelected?: boolean;
  /** Defaults to a check mark while `isSelected`. */
  icon?: LucideIcon;
  isDisabled?: boolean;
}

/** One of a row of large outlined buttons. */
export function OptionButton({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  icon = isSelected ? Check : undefined,
  isDisabled,
}: OptionButtonProps) {
  const {haptics} = useServices();
  const color = isSelected ? 'on-brand' : 'foreground';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className={clsx(
        'min-h-12 min-w-[30%] max-w-full grow flex-row items-center justify-center gap-1.5 rounded-control border px-1.5',
        isSelected ? 'border-brand bg-brand' : 'border-outline bg-surface',
      )}
      disabled={isDisabled}
      onPress={() => {
        haptics.playCue('selection');
        onPress();
      }}>
      {icon && (
        <InlineIcon icon={icon} color={color} size={17} strokeWidth={2.3} />
      )}
      <Text className="shrink text-center" color={color} weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}
