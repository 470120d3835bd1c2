import type { Ref } from 'react';

import { HistoryPlaceholder } from '@/features/history';

import { useIsReadOnly } from '../hooks/useIsReadOnly';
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
  const isReadOnly = useIsReadOnly();
  const isEmpty = timelineState.messages.length === 0;

  if (hasOpenFailed) return <HistoryLoadError onRetry={openTimeline} />;
  if (!timelineState.isLoaded) return null;
  if (isEmpty && isReadOnly) {
    return (
      <HistoryPlaceholder
        icon="chatbubbles-outline"
        title="No messages"
        description="Nothing from this conversation is stored on this phone."
      />
    );
  }
  if (isEmpty) return <EmptyConversation />;
  return (
    <MessageList
      ref={listRef}
      timelineState={timelineState}
      jumpRequest={jumpRequest}
      isNewMessage={isNewMessage}
    />
  );
}
