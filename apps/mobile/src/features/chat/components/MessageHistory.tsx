import type { Ref } from 'react';

import { StatusPanel } from '@/shared/components';

import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useJumpRequest } from '../hooks/useJumpRequest';
import { useNewMessageDetector } from '../hooks/useNewMessageDetector';
import { useTimeline } from '../hooks/useTimeline';
import { EmptyConversation } from './EmptyConversation';
import { MessageList, type MessageListHandle } from './MessageList';

export function MessageHistory({ listRef }: { listRef: Ref<MessageListHandle> }) {
  const { timelineState, hasOpenFailed, openTimeline } = useTimeline();
  const isNewMessage = useNewMessageDetector();
  const jumpRequest = useJumpRequest();
  const isReadOnly = useIsReadOnly();
  const isEmpty = timelineState.messages.length === 0;

  if (hasOpenFailed) {
    return (
      <StatusPanel
        title="Messages didn't load"
        description="Nothing has been erased. They are still on this phone."
        onRetry={openTimeline}
      />
    );
  }
  if (!timelineState.isLoaded) return null;
  if (isEmpty && isReadOnly) {
    return (
      <StatusPanel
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
