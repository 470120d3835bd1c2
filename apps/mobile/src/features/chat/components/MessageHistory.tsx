import type { Ref } from 'react';

import { useJumpRequest } from '../hooks/useJumpRequest';
import { useNewMessageDetector } from '../hooks/useNewMessageDetector';
import { useTimeline } from '../hooks/useTimeline';
import { EmptyConversation } from './EmptyConversation';
import { HistoryLoadError } from './HistoryLoadError';
import { MessageList, type MessageListHandle } from './MessageList';

export function MessageHistory({ listRef }: { listRef: Ref<MessageListHandle> }) {
  const { timelineState, hasOpenFailed, openTimeline } = useTimeline();
  const isNewMessage = useNewMessageDetector();
  const jumpRequest = useJumpRequest();

  if (hasOpenFailed) return <HistoryLoadError onRetry={openTimeline} />;
  if (!timelineState.isLoaded) return null;
  if (timelineState.messages.length === 0) return <EmptyConversation />;
  return (
    <MessageList
      ref={listRef}
      timelineState={timelineState}
      jumpRequest={jumpRequest}
      isNewMessage={isNewMessage}
    />
  );
}
