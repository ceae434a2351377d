import {clsx} from 'clsx';
import {Children, type ReactNode} from 'react';
import {View} from 'react-native';

import {useIsCompactLayout} from '@/hooks/useIsCompactLayout';

/** Two buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}) {
  const hasEqualWidths = !useIsCompactLayout();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        button =>
          button && (
            <View
              className={clsx(
                'max-w-full grow',
                hasEqualWidths && 'min-w-[48%]',
              )}>
              {button}
            </View>
          ),
      )}
    </View>
  );
}
