import {Children, type ReactNode} from 'react';
import {View} from 'react-native';

import {useIsLargeText} from '@/hooks/useIsLargeText';

interface OptionGroupProps {
  label: string;
  children: ReactNode;
}

/** OptionButtons of equal width in a row, or stacked when text is large. */
export function OptionGroup({label, children}: OptionGroupProps) {
  const isStacked = useIsLargeText();
  return (
    <View
      accessibilityLabel={label}
      accessibilityRole="radiogroup"
      className={isStacked ? 'gap-2' : 'flex-row gap-2'}>
      {isStacked
        ? children
        : Children.map(children, button => (
            <View className="flex-1">{button}</View>
          ))}
    </View>
  );
}
