import {clsx} from 'clsx';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {QuickHideButton} from '@/components/ui/QuickHideButton';

/** One button and its padding. */
const MIN_HEIGHT_PT = 60;

interface MapControlsProps {
  className?: string;
  /** Floating IconButtons. */
  children: ReactNode;
}

/** A column in the map's bottom right corner. It wraps leftwards when little height is left, and is hidden instead of clipped. */
export function MapControls({className, children}: MapControlsProps) {
  const [hasSpace, setHasSpace] = useState(true);
  return (
    <View
      className={clsx(
        'flex-1 flex-wrap-reverse content-start justify-end gap-3 overflow-hidden px-4 pb-3 pt-1',
        className,
      )}
      pointerEvents="box-none"
      onLayout={({nativeEvent}) =>
        setHasSpace(nativeEvent.layout.height >= MIN_HEIGHT_PT)
      }>
      {hasSpace && <QuickHideButton isFloating />}
      {hasSpace && children}
    </View>
  );
}
