import {View} from 'react-native';

import {Chip} from '@/components/ui/Chip';

import {FieldLabel} from './FieldLabel';

interface ChipFieldProps<Option> {
  label: string;
  description?: string;
  chipRole: 'radio' | 'checkbox';
  options: readonly Option[];
  selectedOptions: readonly Option[];
  getOptionLabel: (option: Option) => string;
  onPressOption: (option: Option) => void;
}

export function ChipField<Option extends string | number>({
  label,
  description,
  chipRole,
  options,
  selectedOptions,
  getOptionLabel,
  onPressOption,
}: ChipFieldProps<Option>) {
  return (
    <View>
      <FieldLabel description={description} label={label} />
      <View
        aria-label={label}
        role={chipRole === 'radio' ? 'radiogroup' : 'group'}
        className="flex-row flex-wrap gap-x-2 gap-y-1">
        {options.map(option => (
          <Chip
            key={option}
            accessibilityRole={chipRole}
            isSelected={selectedOptions.includes(option)}
            label={getOptionLabel(option)}
            onPress={() => onPressOption(option)}
          />
        ))}
      </View>
    </View>
  );
}
