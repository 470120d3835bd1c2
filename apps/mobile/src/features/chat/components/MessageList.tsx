import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useMemo, useState, type Ref } from 'react';

import type { TimelineState } from '@/services';
import { useTimeFormat } from '@/shared/hooks';

import { useAutoScroll } from '../hooks/useAutoScroll';
import type { NewMessagePredicate } from '../hooks/useNewMessageDetector';
import { usePaging } from '../hooks/usePaging';
import { useReadTracking } from '../hooks/useReadTracking';
import { buildListItems, findUnreadMarkerIndex, type ListItem } from '../utils/listItems';
import { DayLabel } from './DayLabel';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { NoticeRow } from './NoticeRow';
import { UnreadMarker } from './UnreadMarker';

const CONTENT_POSITION = { startRenderingFromBottom: true };
const DRAW_DISTANCE = 500;

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  timelineState: TimelineState;
  isNewMessage: NewMessagePredicate;
}

export function MessageList({ ref, timelineState, isNewMessage }: MessageListProps) {
  const { messages, hasOlder, hasNewer, firstUnreadId, unreadCount } = timelineState;
  const items = useMemo(
    () => buildListItems({ messages, hasOlder, firstUnreadId }),
    [messages, hasOlder, firstUnreadId],
  );
  const timeFormat = useTimeFormat();
  const handleViewableItemsChanged = useReadTracking();
  const { loadOlder, loadNewer, loadLatest } = usePaging();
  const { listRef, isAtLatest, handleScroll, applyAutoScroll, scrollToEnd } = useAutoScroll({
    items,
    hasNewer,
    unreadCount,
  });
  const [remountCount, setRemountCount] = useState(0);

  function scrollToLatest() {
    if (hasNewer) {
      // The newest page replaces every row, so a new list starts at its end.
      void loadLatest().then(() => setRemountCount((count) => count + 1));
    } else {
      scrollToEnd();
    }
  }

  useImperativeHandle(ref, () => ({ scrollToLatest }));

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => {
      switch (item.type) {
        case 'dayLabel':
          return <DayLabel timestamp={item.timestamp} />;
        case 'unreadMarker':
          return <UnreadMarker />;
        case 'notice':
          return <NoticeRow message={item.message} isNewMessage={isNewMessage} />;
        case 'message':
          return (
            <MessageRow
              message={item.message}
              isLastInGroup={item.isLastInGroup}
              timeFormat={timeFormat}
              isNewMessage={isNewMessage}
            />
          );
      }
    },
    [timeFormat, isNewMessage],
  );

  return (
    <>
      <FlashList
        key={remountCount}
        ref={listRef}
        testID="message-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'message' ? item.message.kind : item.type)}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={remountCount === 0 ? findUnreadMarkerIndex(items) : undefined}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onStartReached={hasOlder ? loadOlder : undefined}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? loadNewer : undefined}
        onEndReachedThreshold={1}
        onLoad={handleScroll}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        onLayout={applyAutoScroll}
        onViewableItemsChanged={handleViewableItemsChanged}
      />
      {!isAtLatest && <JumpToLatestButton unreadCount={unreadCount} onPress={scrollToLatest} />}
    </>
  );
}
