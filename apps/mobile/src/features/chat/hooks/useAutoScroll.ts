import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { findUnreadMarkerIndex, type ListItem } from '../utils/listItems';

/** Within this distance of the end, the list counts as scrolled to the end. */
const END_THRESHOLD = 32;
const ROUNDING_TOLERANCE = 1;

interface AutoScrollOptions {
  items: ListItem[];
  hasNewer: boolean;
  isSuspended: boolean;
}

function getEndOffset(list: FlashListRef<ListItem>): number {
  return list.getChildContainerDimensions().height - list.getWindowSize().height;
}

/** Several unread messages are read from their start. The timeline's count lags behind `items`. */
function hasBacklog(items: ListItem[]): boolean {
  return items.filter((item) => item.type === 'message' && item.message.readAt === null).length > 1;
}

/** The unread marker's offset, if scrolling to the end would move the marker out of view. */
function findMarkerStopOffset(list: FlashListRef<ListItem>, items: ListItem[]): number | null {
  const markerLayout = list.getLayout(findUnreadMarkerIndex(items) ?? -1);
  if (!markerLayout) return null;
  const isAhead = markerLayout.y + markerLayout.height > list.getAbsoluteLastScrollOffset();
  return isAhead && markerLayout.y < getEndOffset(list) ? markerLayout.y : null;
}

/**
 * Keeps the newest message in view until the reader scrolls up. FlashList's own
 * `autoscrollToBottomThreshold` loses the end during a burst and cannot stop at the unread marker.
 */
export function useAutoScroll({ items, hasNewer, isSuspended }: AutoScrollOptions) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const previousOffsetRef = useRef(0);
  const [isEnabled, setIsEnabled] = useState(() => findUnreadMarkerIndex(items) === undefined);

  function scrollToEnd() {
    setIsEnabled(true);
    listRef.current?.scrollToEnd({ animated: true });
  }

  function applyAutoScroll() {
    const list = listRef.current;
    if (!list || !isEnabled || hasNewer || isSuspended) return;
    const stopOffset = hasBacklog(items) ? findMarkerStopOffset(list, items) : null;
    if (stopOffset === null) {
      // FlashList defers its own scrollToEnd, which could then undo a later stop at the marker.
      list.getNativeScrollRef()?.scrollToEnd({ animated: true });
    } else {
      setIsEnabled(false);
      list.scrollToOffset({ offset: stopOffset, animated: false });
    }
  }

  function handleScroll() {
    const list = listRef.current;
    if (!list) return;
    const offset = list.getAbsoluteLastScrollOffset();
    const distanceToEnd = getEndOffset(list) - offset;
    const isAtEnd = !hasNewer && distanceToEnd <= END_THRESHOLD;
    const isScrollingUp = offset < previousOffsetRef.current;
    previousOffsetRef.current = offset;
    if (isAtEnd || isScrollingUp || isSuspended) setIsEnabled(isAtEnd);
  }

  /** Removing the last row lowers the offset, which must not count as the reader scrolling up. */
  function clampPreviousOffset() {
    const list = listRef.current;
    if (!list) return;
    const maxOffset = getEndOffset(list) - ROUNDING_TOLERANCE;
    previousOffsetRef.current = Math.min(previousOffsetRef.current, maxOffset);
  }

  const handleItemsChange = useEffectEvent(applyAutoScroll);
  useEffect(() => {
    // FlashList has measured the new rows by the next frame.
    const frameId = requestAnimationFrame(() => handleItemsChange());
    return () => cancelAnimationFrame(frameId);
  }, [items]);

  return {
    listRef,
    isAtLatest: isEnabled && !hasNewer,
    handleScroll,
    clampPreviousOffset,
    applyAutoScroll,
    scrollToEnd,
  };
}
