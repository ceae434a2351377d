import {clsx} from 'clsx';
import {Pressable, Text} from 'react-native';

interface PickerButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

export function PickerButton({label, isPrimary, onPress}: PickerButtonProps) {
  return (
    <Pressable
      accessibilityRole="button"
      className={clsx(
        'min-h-14 flex-1 justify-center rounded-button p-2 active:opacity-60',
        isPrimary ? 'bg-brand' : 'bg-brand-tint',
      )}
      onPress={() => onPress()}>
      <Text
        className={clsx(
          'text-center font-semibold text-body',
          isPrimary ? 'text-on-brand' : 'text-brand',
        )}>
        {label}
      </Text>
    </Pressable>
  );
}
