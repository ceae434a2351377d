import {type ReactNode, useEffect} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {unwrapAngle} from '@/models/guidance/compass';

const ROTATION_DURATION_MS = 200;

interface RotatingViewProps {
  /** Clockwise. */
  degrees: number;
  children: ReactNode;
}

/** Turns the short way round. Reanimated skips the animation under reduce-motion. */
export function RotatingView({degrees, children}: RotatingViewProps) {
  const rotation = useSharedValue(degrees);
  useEffect(() => {
    rotation.set(
      withTiming(unwrapAngle(rotation.get(), degrees), {
        duration: ROTATION_DURATION_MS,
        easing: Easing.linear,
      }),
    );
  }, [degrees, rotation]);
  const style = useAnimatedStyle(() => ({
    transform: [{rotate: `${rotation.get()}deg`}],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
