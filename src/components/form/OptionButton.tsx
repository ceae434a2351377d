import {clsx} from 'clsx';
import Check from 'lucide-react-native/icons/check';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {useServices} from '@/services/ServicesContext';

interface OptionButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isSelected: boolean;
  onSelect: () => void;
  /** A minimum width that makes the options of one row equal, until a label needs more. */
  className: string;
}

/** A large radio button for a wrapping row. */
export function OptionButton({
  label,
  accessibilityLabel = label,
  isSelected,
  onSelect,
  className,
}: OptionButtonProps) {
  const {haptics} = useServices();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="radio"
      aria-checked={isSelected}
      className={clsx(
        'min-h-12 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-control border px-2 py-1',
        isSelected ? 'border-brand bg-brand' : 'border-outline bg-surface',
        className,
      )}
      onPress={() => {
        haptics.playCue('selection');
        onSelect();
      }}>
      {isSelected && (
        <Icon icon={Check} color="on-brand" size={16} strokeWidth={2.8} />
      )}
      <Text
        className="shrink text-center"
        color={isSelected ? 'on-brand' : 'foreground'}
        weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}
