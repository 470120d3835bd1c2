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

const MAX_CORRECTION_COUNT = 3;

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

  /** Resolves to the row's distance from the top of the list. */
  async function centerRow(messageId: string, isAnimated: boolean): Promise<number | null> {
    const list = listRef.current;
    if (!list) return null;
    const index = list.props.data?.findIndex((item) => item.key === messageId) ?? -1;
    await list.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated });
    const layout = list.getLayout(index);
    return layout ? Math.round(layout.y - list.getAbsoluteLastScrollOffset()) : null;
  }

  const reportFinish = useEffectEvent(onFinish);

  const runJump = useEffectEvent(
    async ({ messageId, isAnimated }: JumpTarget, signal: AbortSignal) => {
      let rowTop = await centerRow(messageId, isAnimated && !isMotionReduced);
      if (signal.aborted) return;
      setHighlightedId(messageId);
      highlightOpacity.set(createHighlightAnimation());
      // A scroll can miss: FlashList does not correct its offset for rows that it measures
      // during scrollToIndex, and a later correction interrupts an animation that is still running.
      for (let count = 0; count < MAX_CORRECTION_COUNT; count++) {
        const previousRowTop = rowTop;
        rowTop = await centerRow(messageId, false);
        if (signal.aborted) return;
        if (rowTop === previousRowTop) break;
      }
      reportFinish();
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
