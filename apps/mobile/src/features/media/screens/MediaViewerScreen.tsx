import { useCallback, useEffect, useState } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { StatusPanel } from '@/shared/components';
import { useToast } from '@/shared/hooks';

import { MediaScreen } from '../components/MediaScreen';
import { MediaTopBar } from '../components/MediaTopBar';
import { ViewerPager } from '../components/ViewerPager';
import { useVisualMedia } from '../hooks/useVisualMedia';

export function MediaViewerScreen({ navigation, route }: RootScreenProps<'MediaViewer'>) {
  const { messages, hasFailed } = useVisualMedia();
  const { showErrorToast } = useToast();
  // An unlock mounts the screen again from its route parameters, so they hold the current item.
  const { messageId, shouldAutoplay, canShowInChat } = route.params;
  const [restoredMessageId] = useState(shouldAutoplay ? null : messageId);
  const currentMessage = messages?.find(({ id }) => id === messageId);
  const isRemoved = messages !== null && !currentMessage;
  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);
  const showInChat = () => navigation.popTo('Chat', { focusMessageId: messageId });

  useEffect(() => navigation.setParams({ shouldAutoplay: false }), [navigation]);

  // Advancing instead would start the disappearing timer of an item that the user did not open.
  useEffect(() => {
    if (!isRemoved) return;
    closeViewer();
    showErrorToast('That message was deleted or has disappeared.');
  }, [isRemoved, closeViewer, showErrorToast]);

  return (
    <MediaScreen onClose={closeViewer}>
      {messages && currentMessage ? (
        <ViewerPager
          messages={messages}
          currentMessage={currentMessage}
          shouldAutoplay={messageId !== restoredMessageId}
          onMessageChange={(nextId) => navigation.setParams({ messageId: nextId })}
          onShowInChat={canShowInChat ? showInChat : undefined}
          onClose={closeViewer}
        />
      ) : (
        <MediaTopBar onClose={closeViewer} />
      )}
      {hasFailed && <StatusPanel title="This won't open" description="Go back and try again." />}
    </MediaScreen>
  );
}
