import { useStore } from '@nanostores/react';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useMemo, useState, type Ref } from 'react';

import type { TimelineState } from '@/services';
import { useConversation, useTimeFormat } from '@/shared/hooks';

import { useAutoScroll } from '../hooks/useAutoScroll';
import type { JumpRequest } from '../hooks/useJumpRequest';
import { useJumpScroll } from '../hooks/useJumpScroll';
import type { NewMessagePredicate } from '../hooks/useNewMessageDetector';
import { usePaging } from '../hooks/usePaging';
import { useReadTracking } from '../hooks/useReadTracking';
import { useVisibleMessages } from '../hooks/useVisibleMessages';
import { buildListItems, findUnreadMarkerIndex, type ListItem } from '../utils/listItems';
import { DayLabel } from './DayLabel';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { NoticeRow } from './NoticeRow';
import { RowHighlight } from './RowHighlight';
import { TypingIndicator } from './TypingIndicator';
import { UnreadMarker } from './UnreadMarker';

const CONTENT_POSITION = { startRenderingFromBottom: true };
const DRAW_DISTANCE = 500;

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  timelineState: TimelineState;
  jumpRequest: JumpRequest;
  isNewMessage: NewMessagePredicate;
}

export function MessageList({ ref, timelineState, jumpRequest, isNewMessage }: MessageListProps) {
  const { messages, hasOlder, hasNewer, firstUnreadId, unreadCount } = timelineState;
  const { isJumping, target, finishJump } = jumpRequest;
  const hasTypingIndicator = useStore(useConversation().typing.isPeerTyping) && !hasNewer;
  const items = useMemo(
    () => buildListItems({ messages, hasOlder, firstUnreadId, hasTypingIndicator }),
    [messages, hasOlder, firstUnreadId, hasTypingIndicator],
  );
  const timeFormat = useTimeFormat();
  const { loadOlder, loadNewer, loadLatest } = usePaging();
  const { listRef, isAtLatest, handleScroll, clampPreviousOffset, applyAutoScroll, scrollToEnd } =
    useAutoScroll({
      items,
      hasNewer,
      isSuspended: isJumping,
    });
  const { highlightedId, highlightOpacity } = useJumpScroll(listRef, target, () => {
    // A jump that does not change the offset causes no scroll event.
    handleScroll();
    finishJump();
  });
  const { visibleMessages, handleViewableItemsChanged } = useVisibleMessages(listRef, items);
  // The rows that a jump leaves or passes have not been read.
  useReadTracking(isJumping ? [] : visibleMessages);
  const [remountCount, setRemountCount] = useState(0);

  function scrollToLatest() {
    finishJump();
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
        case 'typingIndicator':
          return <TypingIndicator />;
        case 'notice':
          return <NoticeRow message={item.message} isNewMessage={isNewMessage} />;
        case 'message':
          return (
            <>
              <MessageRow
                message={item.message}
                isLastInGroup={item.isLastInGroup}
                timeFormat={timeFormat}
                isNewMessage={isNewMessage}
              />
              {item.key === highlightedId && (
                <RowHighlight opacity={highlightOpacity} isLastInGroup={item.isLastInGroup} />
              )}
            </>
          );
      }
    },
    [timeFormat, isNewMessage, highlightedId, highlightOpacity],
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
        // During scrollToIndex, FlashList does not keep its position when rows are prepended.
        onStartReached={hasOlder && !isJumping ? loadOlder : undefined}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? loadNewer : undefined}
        onEndReachedThreshold={1}
        onLoad={handleScroll}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        onLayout={applyAutoScroll}
        onCommitLayoutEffect={clampPreviousOffset}
        onViewableItemsChanged={handleViewableItemsChanged}
      />
      {!isAtLatest && <JumpToLatestButton unreadCount={unreadCount} onPress={scrollToLatest} />}
    </>
  );
}
