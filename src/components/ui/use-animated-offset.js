import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const TIMING_CONFIG = { duration: 200, easing: Easing.out(Easing.cubic), useNativeDriver: true };

/**
 * Returns an Animated.Value, in points, that moves from `initialOffset` to each new `offset`.
 * With the system's Reduce Motion setting it returns `offset` itself.
 */
export function useAnimatedOffset(offset, initialOffset = offset) {
  const isMotionReduced = useReducedMotion();
  const [animatedOffset] = useState(() => new Animated.Value(initialOffset));
  useEffect(() => {
    Animated.timing(animatedOffset, { ...TIMING_CONFIG, toValue: offset }).start();
  }, [animatedOffset, offset]);
  return isMotionReduced ? offset : animatedOffset;
}
