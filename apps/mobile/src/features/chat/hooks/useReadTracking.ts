import { useStore } from '@nanostores/react';
import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { noop } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';

import { useAppService, useConversation } from '@/shared/hooks';

import type { ListItem } from '../utils/listItems';

/** Marks messages as read once they are on screen. Returns the list's viewability handler. */
export function useReadTracking() {
  const { timeline } = useConversation();
  const isAppActive = useStore(useAppService().visibility) === 'active';
  const isFocused = useIsFocused();
  const [viewedSequence, setViewedSequence] = useState(0);

  useEffect(() => {
    if (!isAppActive || !isFocused || viewedSequence === 0) return;
    // After a failed write the messages stay unread, and the next call covers them.
    timeline.markRead(viewedSequence).catch(noop);
  }, [timeline, isAppActive, isFocused, viewedSequence]);

  return useCallback(({ viewableItems }: { viewableItems: ViewToken<ListItem | undefined>[] }) => {
    // FlashList reports indices after a delay, so `item` is undefined if the data has shrunk.
    const sequences = viewableItems.map(({ item }) =>
      item && 'message' in item ? item.message.sequence : 0,
    );
    setViewedSequence((current) => Math.max(current, ...sequences));
  }, []);
}
