import { useEffect } from 'react';
import { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { FADE_TIMING } from '../animations';

/** Runs from 0 to 1 after `delayMs`. Under Reduce Motion, it is the only animation that remains. */
export function useFadeProgress(delayMs: number) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, FADE_TIMING), ReduceMotion.Never));
  }, [delayMs, progress]);

  return progress;
}
