import { useCallback, useEffect, useState } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { useToast } from '@/shared/hooks';

import { MediaScreen } from '../components/MediaScreen';
import { MediaTopBar } from '../components/MediaTopBar';
import { StatusPanel } from '../components/StatusPanel';
import { ViewerPager } from '../components/ViewerPager';
import { useVisualMedia } from '../hooks/useVisualMedia';

export function MediaViewerScreen({ navigation, route }: RootScreenProps<'MediaViewer'>) {
  const { messages, hasFailed } = useVisualMedia();
  const { showErrorToast } = useToast();
  const [currentId, setCurrentId] = useState(route.params.messageId);
  const currentMessage = messages?.find(({ id }) => id === currentId);
  const isRemoved = messages !== null && !currentMessage;
  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);
  const showInChat = () => navigation.popTo('Chat', { focusMessageId: currentId });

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
          onMessageChange={setCurrentId}
          onShowInChat={route.params.canShowInChat ? showInChat : undefined}
          onClose={closeViewer}
        />
      ) : (
        <MediaTopBar onClose={closeViewer} />
      )}
      {hasFailed && <StatusPanel title="This won't open" description="Go back and try again." />}
    </MediaScreen>
  );
}
