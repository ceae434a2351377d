import {useRef} from 'react';
import type {GestureResponderEvent, NativeTouchEvent} from 'react-native';

import {MAX_TAP_DURATION_MS, MAX_TAP_MOVEMENT_PT} from '@/models/tap';

/** Returns view props that recognize the tap from React Native's own touch events. */
export function useTwoFingerTap(onTap: (() => void) | undefined) {
  const tapStartRef = useRef<NativeTouchEvent | null>(null);

  function hasMoved({identifier, pageX, pageY}: NativeTouchEvent): boolean {
    const start = tapStartRef.current?.touches.find(
      touch => touch.identifier === identifier,
    );
    return (
      !start ||
      Math.hypot(pageX - start.pageX, pageY - start.pageY) > MAX_TAP_MOVEMENT_PT
    );
  }

  return {
    onTouchStart({nativeEvent}: GestureResponderEvent) {
      tapStartRef.current =
        nativeEvent.touches.length === 2 ? nativeEvent : null;
    },
    onTouchMove({nativeEvent}: GestureResponderEvent) {
      if (nativeEvent.touches.some(hasMoved)) {
        tapStartRef.current = null;
      }
    },
    onTouchEnd({nativeEvent: {touches, timestamp}}: GestureResponderEvent) {
      const tapStart = tapStartRef.current;
      if (tapStart && touches.length === 0) {
        tapStartRef.current = null;
        if (timestamp - tapStart.timestamp <= MAX_TAP_DURATION_MS) {
          onTap?.();
        }
      }
    },
  };
}
