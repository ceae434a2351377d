import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING_PT = 16;

/** Clears the home bar, and leaves a margin on phones without one. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING_PT);
}
