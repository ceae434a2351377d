import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's height in points, and the `onLayout` handler that measures it. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  const measureHeight = useCallback(
    (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height),
    [],
  );
  return [height, measureHeight] as const;
}
