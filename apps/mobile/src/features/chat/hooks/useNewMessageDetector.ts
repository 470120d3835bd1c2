import { useCallback, useEffect, useRef } from 'react';

import { useAppService, useConversation } from '@/shared/hooks';

const NEW_MESSAGE_MAX_AGE_MS = 500;

export type NewMessagePredicate = (sequence: number) => boolean;

/**
 * Returns a stable predicate that is true only for a message that was appended just now, and false
 * for one that was loaded with a page or is scrolled into view later.
 */
export function useNewMessageDetector(): NewMessagePredicate {
  const { clock } = useAppService();
  const { timeline } = useConversation();
  const lastAppendRef = useRef({ afterSequence: Infinity, appendedAt: 0 });

  useEffect(
    () =>
      timeline.state.listen((state, previousState) => {
        if (!previousState?.isLoaded || previousState.hasNewer) return;
        const previousSequence = previousState.messages.at(-1)?.sequence ?? -1;
        const newestSequence = state.messages.at(-1)?.sequence ?? -1;
        if (newestSequence > previousSequence) {
          lastAppendRef.current = { afterSequence: previousSequence, appendedAt: clock.now() };
        }
      }),
    [clock, timeline],
  );

  return useCallback(
    (sequence) => {
      const { afterSequence, appendedAt } = lastAppendRef.current;
      return sequence > afterSequence && clock.now() - appendedAt < NEW_MESSAGE_MAX_AGE_MS;
    },
    [clock],
  );
}
