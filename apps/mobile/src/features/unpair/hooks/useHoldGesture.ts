import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { triggerSelectionHaptic, triggerSuccessHaptic } from '@/shared/utils';
import { sizes } from '@/theme';

const HOLD_SECONDS = 3;
const HOLD_DURATION_MS = HOLD_SECONDS * millisecondsInSecond;
// `progress` reports elapsed time, so Reduce Motion must not skip it to the end.
const HOLD_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const RELEASE_TIMING = { duration: 250, reduceMotion: ReduceMotion.Never };

/** The gesture recogniser measures the hold. `progress` and `remainingSeconds` only display it. */
export function useHoldGesture(onComplete: () => void) {
  const progress = useSharedValue(0);
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);

  useEffect(() => {
    if (remainingSeconds === null) return;
    triggerSelectionHaptic();
    if (remainingSeconds === 1) return;
    const timeoutId = setTimeout(
      () => setRemainingSeconds((seconds) => (seconds === null ? null : seconds - 1)),
      millisecondsInSecond,
    );
    return () => clearTimeout(timeoutId);
  }, [remainingSeconds]);

  const gesture = Gesture.LongPress()
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(sizes.touchTarget)
    .runOnJS(true)
    .onBegin(() => {
      setRemainingSeconds(HOLD_SECONDS);
      progress.set(withTiming(1, HOLD_TIMING));
    })
    .onStart(() => {
      setRemainingSeconds(null);
      triggerSuccessHaptic();
      onComplete();
    })
    .onFinalize(() => {
      setRemainingSeconds(null);
      progress.set(withTiming(0, RELEASE_TIMING));
    });

  return { gesture, progress, remainingSeconds };
}
