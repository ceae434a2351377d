import {AccessibilityInfo} from 'react-native';

import type {ScreenReaderService} from '../deviceServices';
import {logFailure} from './logFailure';

export const screenReader: ScreenReaderService = {
  watchEnabled(listener) {
    let needsInitialState = true;
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      isEnabled => {
        needsInitialState = false;
        listener(isEnabled);
      },
    );
    AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => {
      if (needsInitialState) {
        listener(isEnabled);
      }
    }, logFailure('isScreenReaderEnabled'));
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
  // Without `queue`, VoiceOver cuts off the previous announcement.
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),
  moveFocus: element =>
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
