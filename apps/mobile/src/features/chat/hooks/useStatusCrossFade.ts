import { useLayoutEffect, useState } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';

import type { Message } from '@/services';

import { useTransitionProgress } from './useTransitionProgress';

interface StatusChange extends Pick<Message, 'id' | 'status'> {
  previousStatus: Message['status'] | null;
}

/** Cross-fades when one message changes status, but not when a recycled row changes message. */
export function useStatusCrossFade({ id, status }: Message) {
  const { progress, startTransition, skipTransition } = useTransitionProgress();
  const [change, setChange] = useState<StatusChange>({ id, status, previousStatus: null });

  if (change.id !== id || change.status !== status) {
    setChange({ id, status, previousStatus: change.id === id ? change.status : null });
  }

  useLayoutEffect(() => {
    if (!change.previousStatus) return;
    startTransition();
    return skipTransition;
  }, [change, startTransition, skipTransition]);

  const fadeInStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const fadeOutStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));

  return { previousStatus: change.previousStatus, fadeInStyle, fadeOutStyle };
}
