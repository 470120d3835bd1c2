import { useCallback } from 'react';

import type { RootScreenProps } from '@/navigation/routes';

import { MediaScreen } from '../components/MediaScreen';
import { MediaTopBar } from '../components/MediaTopBar';
import { StatusPanel } from '../components/StatusPanel';
import { ViewerPager } from '../components/ViewerPager';
import { useVisualMedia } from '../hooks/useVisualMedia';

export function MediaViewerScreen({ navigation, route }: RootScreenProps<'MediaViewer'>) {
  const messages = useVisualMedia();
  const initialMessage = messages?.find(({ id }) => id === route.params.messageId);
  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);

  return (
    <MediaScreen onClose={closeViewer}>
      {messages && initialMessage ? (
        <ViewerPager messages={messages} initialMessage={initialMessage} onClose={closeViewer} />
      ) : (
        <MediaTopBar onClose={closeViewer} />
      )}
      {messages && !initialMessage && (
        <StatusPanel title="This won't open" description="Go back to the chat and try again." />
      )}
    </MediaScreen>
  );
}
