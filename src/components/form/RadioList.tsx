import {View} from 'react-native';

import type {ListRowContent} from '@/components/ui/ListRow';

import {RadioRow} from './RadioRow';

interface RadioListProps<Value> {
  accessibilityLabel: string;
  options: readonly (ListRowContent & {value: Value})[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function RadioList<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: RadioListProps<Value>) {
  return (
    <View
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="radiogroup">
      {options.map(({value, ...content}) => (
        <RadioRow
          key={String(value)}
          {...content}
          isSelected={value === selectedValue}
          onSelect={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
