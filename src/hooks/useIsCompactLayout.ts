import {useWindowDimensions} from 'react-native';

import {useIsLargeText} from './useIsLargeText';

const MIN_REGULAR_WIDTH_PT = 360;

/** Whether a small screen or large text leaves little space. */
export function useIsCompactLayout(): boolean {
  const {width} = useWindowDimensions();
  return useIsLargeText() || width < MIN_REGULAR_WIDTH_PT;
}
