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
}

/** A large radio button for an OptionGroup. */
export function OptionButton({
  label,
  accessibilityLabel = label,
  isSelected,
  onSelect,
}: OptionButtonProps) {
  const {haptics} = useServices();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="radio"
      aria-checked={isSelected}
      className={clsx(
        'min-h-12 grow flex-row items-center justify-center gap-1 rounded-control border px-1',
        isSelected ? 'border-brand bg-brand' : 'border-outline bg-surface',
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
