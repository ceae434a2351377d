import {Children, type ReactNode} from 'react';
import {View} from 'react-native';

/** Two buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        button =>
          button && (
            <View className="min-w-[48%] max-w-full grow">{button}</View>
          ),
      )}
    </View>
  );
}
