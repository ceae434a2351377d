import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {QuickHideButton} from '@/components/ui/QuickHideButton';

interface MapControlsProps {
  className?: string;
  /** Floating IconButtons. */
  children: ReactNode;
}

/** A column in the map's bottom right corner, which wraps leftwards when little height is left. */
export function MapControls({className, children}: MapControlsProps) {
  return (
    <View
      className={clsx(
        'flex-1 flex-wrap-reverse content-start justify-end gap-3 overflow-hidden px-4 pb-3 pt-1',
        className,
      )}
      pointerEvents="box-none">
      <QuickHideButton isFloating />
      {children}
    </View>
  );
}
