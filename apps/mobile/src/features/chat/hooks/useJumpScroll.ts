import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { ListItem } from '../utils/listItems';
import type { JumpTarget } from './useJumpRequest';

/** Fades in, holds and fades out. It has no movement, so it also runs under Reduce Motion. */
function createHighlightAnimation() {
  const reduceMotion = ReduceMotion.Never;
  return withSequence(
    reduceMotion,
    withTiming(1, { duration: 150, reduceMotion }),
    withTiming(1, { duration: 1100, reduceMotion }),
    withTiming(0, { duration: 600, reduceMotion }),
  );
}

/** Centres the row of `target`, then calls `onFinish`. Returns the state of that row's highlight. */
export function useJumpScroll(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  target: JumpTarget | null,
  onFinish: () => void,
) {
  const isMotionReduced = useReducedMotion();
  const highlightOpacity = useSharedValue(0);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);

  async function centerRow(messageId: string, isAnimated: boolean) {
    const list = listRef.current;
    await list?.scrollToIndex({
      index: list.props.data?.findIndex((item) => item.key === messageId) ?? -1,
      viewPosition: 0.5,
      animated: isAnimated && !isMotionReduced,
    });
  }

  const reportFinish = useEffectEvent(onFinish);

  const runJump = useEffectEvent(
    async ({ messageId, isAnimated }: JumpTarget, signal: AbortSignal) => {
      await centerRow(messageId, isAnimated);
      if (signal.aborted) return;
      setHighlightedId(messageId);
      highlightOpacity.set(createHighlightAnimation());
      // The first scroll can miss: FlashList does not correct its offset for rows that it measures
      // during scrollToIndex, and a later correction interrupts an animation that is still running.
      await centerRow(messageId, false);
      if (!signal.aborted) reportFinish();
    },
  );

  useEffect(() => {
    if (!target) return;
    const controller = new AbortController();
    // FlashList has laid out a replaced window by the next frame.
    const frameId = requestAnimationFrame(() => void runJump(target, controller.signal));
    return () => {
      cancelAnimationFrame(frameId);
      controller.abort();
    };
  }, [target]);

  return { highlightedId, highlightOpacity };
}
