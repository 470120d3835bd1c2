import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type RefObject } from 'react';

import type { ListItem } from '../utils/listItems';

/**
 * A list that cannot scroll has no scroll event to correct FlashList's estimated initial offset,
 * so FlashList reports too few of its rows as viewable.
 */
function isEveryRowVisible(list: FlashListRef<ListItem> | null): boolean {
  return list !== null && list.getChildContainerDimensions().height <= list.getWindowSize().height;
}

function collectKeys(entries: { key: string }[]): Set<string> {
  return new Set(entries.map(({ key }) => key));
}

/** Returns the messages on screen, oldest first, and the list's viewability handler. */
export function useVisibleMessages(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: ListItem[],
) {
  const [visibleKeys, setVisibleKeys] = useState(new Set<string>());

  useEffect(() => {
    // FlashList compares indices, so it does not report a row that takes the index of another, as
    // a message does after the typing indicator. Its indices match `items` by the next frame.
    const frameId = requestAnimationFrame(() => {
      if (isEveryRowVisible(listRef.current)) setVisibleKeys(collectKeys(items));
      else listRef.current?.recomputeViewableItems();
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, items]);

  const visibleMessages = useMemo(
    () =>
      items.flatMap((item) => ('message' in item && visibleKeys.has(item.key) ? item.message : [])),
    [items, visibleKeys],
  );

  function handleViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<ListItem>[] }) {
    if (!isEveryRowVisible(listRef.current)) setVisibleKeys(collectKeys(viewableItems));
  }

  return { visibleMessages, handleViewableItemsChanged };
}
