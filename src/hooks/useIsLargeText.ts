import {useWindowDimensions} from 'react-native';

import {useServices} from '@/services/ServicesContext';

const LARGE_FONT_SCALE = 1.35;

/** Whether side-by-side text should stack. */
export function useIsLargeText(): boolean {
  // Re-renders the caller when the system text size changes.
  useWindowDimensions();
  return useServices().device.getFontScale() >= LARGE_FONT_SCALE;
}
