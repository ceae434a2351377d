import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useMeasuredHeight} from '@/hooks/useMeasuredHeight';

/** Leaves room under the caret for the field's border and error message. */
const CARET_MARGIN_PT = 56;
const KEYBOARD_GAP_PT = 12;

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  footer: {paddingBottom: KEYBOARD_GAP_PT, marginBottom: -KEYBOARD_GAP_PT},
});

interface KeyboardAwareFormProps {
  footer: ReactNode;
  children: ReactNode;
}

/** A screen body and footer that keep the focused field and the footer above the keyboard. */
export function KeyboardAwareForm({footer, children}: KeyboardAwareFormProps) {
  const bottomPadding = useBottomPadding();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN_PT}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}>
        <View className="px-5 pb-5">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: bottomPadding - KEYBOARD_GAP_PT}}>
        <View
          className="bg-surface"
          style={styles.footer}
          onLayout={measureFooter}>
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}
