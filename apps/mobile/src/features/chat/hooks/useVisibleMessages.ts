import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type RefObject } from 'react';

import type { ListItem } from '../utils/listItems';

/** Returns the messages on screen, oldest first, and the list's viewability handler. */
export function useVisibleMessages(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: ListItem[],
) {
  const [visibleKeys, setVisibleKeys] = useState(new Set<string>());

  useEffect(() => {
    // FlashList compares indices, so it does not report a row that takes the index of another, as
    // a message does after the typing indicator. Its indices match `items` by the next frame.
    const frameId = requestAnimationFrame(() => listRef.current?.recomputeViewableItems());
    return () => cancelAnimationFrame(frameId);
  }, [listRef, items]);

  const visibleMessages = useMemo(
    () =>
      items.flatMap((item) => ('message' in item && visibleKeys.has(item.key) ? item.message : [])),
    [items, visibleKeys],
  );

  function handleViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<ListItem>[] }) {
    setVisibleKeys(new Set(viewableItems.map(({ key }) => key)));
  }

  return { visibleMessages, handleViewableItemsChanged };
}
