import { useCallback } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { FADE_TIMING } from '@/shared/animations';

/** A progress value that is 1 at rest, and that `startTransition` animates from 0 to 1. */
export function useTransitionProgress() {
  const progress = useSharedValue(1);

  const startTransition = useCallback(() => {
    progress.set(0);
    progress.set(withTiming(1, FADE_TIMING));
  }, [progress]);

  const skipTransition = useCallback(() => progress.set(1), [progress]);

  return { progress, startTransition, skipTransition };
}
