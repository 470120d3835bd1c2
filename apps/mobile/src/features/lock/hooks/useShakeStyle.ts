import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const OFFSETS = [-10, 10, -7, 7, -3, 0];
const STEP_TIMING = { duration: 55 };

/** Shakes horizontally each time `triggerCount` increases. Reanimated skips it under Reduce Motion. */
export function useShakeStyle(triggerCount: number) {
  const translateX = useSharedValue(0);

  useEffect(() => {
    if (triggerCount === 0) return;
    translateX.set(withSequence(...OFFSETS.map((offset) => withTiming(offset, STEP_TIMING))));
  }, [translateX, triggerCount]);

  return useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
}
