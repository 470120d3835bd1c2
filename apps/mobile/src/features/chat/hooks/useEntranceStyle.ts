import { useLayoutEffect } from 'react';
import { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { NewMessagePredicate } from './useNewMessageDetector';
import { useTransitionProgress } from './useTransitionProgress';

const ENTRANCE_OFFSET = 14;

/**
 * Slides and fades a new message in. The list recycles rows, so this depends on `sequence`:
 * an `entering` animation would run on mount, whichever message the row shows.
 */
export function useEntranceStyle(sequence: number, isNewMessage: NewMessagePredicate) {
  const { progress, startTransition, skipTransition } = useTransitionProgress();
  const offset = useReducedMotion() ? 0 : ENTRANCE_OFFSET;

  useLayoutEffect(() => {
    if (!isNewMessage(sequence)) return;
    startTransition();
    return skipTransition;
  }, [sequence, isNewMessage, startTransition, skipTransition]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));
}
