import {View} from 'react-native';

import {SHADOWS} from '@/theme/tokens';

/** Replaces the library's background, which screen readers announce in English. */
export function SheetBackground() {
  return (
    <View
      className="pointer-events-none absolute inset-0 rounded-t-sheet bg-surface"
      style={SHADOWS.floating}
    />
  );
}
