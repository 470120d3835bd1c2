import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useAppService } from '@/shared/hooks';

// Under Reduce Motion the same progress drives a cross-fade, and the text needs the same time.
const ERASE_TIMING = { duration: 2700, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Runs from 0 to 1, then finishes the erase, which replaces the screen. */
export function useEraseProgress(): SharedValue<number> {
  const appService = useAppService();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, ERASE_TIMING));
    return appService.clock.startTimer(() => void appService.finishErase(), ERASE_TIMING.duration);
  }, [appService, progress]);

  return progress;
}
