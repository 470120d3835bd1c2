import { clamp, upperFirst } from 'es-toolkit';
import { useCallback, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, View, type AccessibilityActionEvent } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { MediaMessage } from '@/services';
import { useDisplayTracking, useStyles } from '@/shared/hooks';
import { spacing, useTheme } from '@/theme';

import { useDecryptedFile } from '../hooks/useDecryptedFile';
import { usePrivateVideoPlayer } from '../hooks/usePrivateVideoPlayer';
import { usePullToClose } from '../hooks/usePullToClose';
import { buildStyles } from './styles/Viewer.styles';
import { ViewerOverlay } from './ViewerOverlay';
import { ViewerPage } from './ViewerPage';
import { VideoControls } from './VideoControls';

/** The current page and one on each side. */
const MOUNTED_PAGE_COUNT = 3;
const MAX_SCALE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ViewerPagerProps {
  messages: MediaMessage[];
  currentMessage: MediaMessage;
  /** Whether `currentMessage` starts playing by itself, if it is a video. */
  shouldAutoplay: boolean;
  onMessageChange: (messageId: string) => void;
  onShowInChat?: () => void;
  onClose: () => void;
}

/** The gallery's gesture layer covers its pages, so the video controls and their player live here. */
export function ViewerPager({
  messages,
  currentMessage,
  shouldAutoplay,
  onMessageChange,
  onShowInChat,
  onClose,
}: ViewerPagerProps) {
  const styles = useStyles(buildStyles);
  const { colors } = useTheme();
  const galleryRef = useRef<GalleryRefType>(null);
  const index = messages.indexOf(currentMessage);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const toggleOverlay = useCallback(() => setIsOverlayVisible((isVisible) => !isVisible), []);
  const handleVerticalPull = usePullToClose(onClose);
  const isVideo = currentMessage.kind === 'video';
  const video = useDecryptedFile(isVideo ? currentMessage : null);
  const player = usePrivateVideoPlayer(video.uri);
  useDisplayTracking(useMemo(() => [currentMessage], [currentMessage]));

  // Gallery keeps the callback of its first render, so `index` would be stale in it.
  function handleIndexChange(nextIndex: number) {
    const nextMessage = messages[nextIndex];
    if (nextMessage) onMessageChange(nextMessage.id);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    galleryRef.current?.setIndex(clamp(index + step, 0, messages.length - 1));
  }

  function renderPage(message: MediaMessage) {
    const isCurrent = message === currentMessage;
    return (
      <ViewerPage
        message={message}
        player={isCurrent && video.uri !== null ? player : null}
        hasVideoFailed={isCurrent && video.hasFailed}
      />
    );
  }

  return (
    <>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Photos and videos"
        aria-valuetext={`${upperFirst(currentMessage.kind)}, ${index + 1} of ${messages.length}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.gallery}
      >
        <Gallery
          // Gallery keeps its own index, which is invalid once an item is removed.
          key={messages.length}
          ref={galleryRef}
          data={messages}
          keyExtractor={(message) => message.id}
          renderItem={renderPage}
          initialIndex={index}
          windowSize={MOUNTED_PAGE_COUNT}
          gap={spacing.lg}
          maxScale={MAX_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={handleIndexChange}
          onTap={toggleOverlay}
          onVerticalPull={handleVerticalPull}
        />
      </View>
      <ViewerOverlay
        message={currentMessage}
        isVisible={isOverlayVisible}
        onShowInChat={onShowInChat}
        onClose={onClose}
      >
        {video.uri !== null && (
          <VideoControls
            key={video.uri}
            player={player}
            durationMs={currentMessage.attachment.durationMs}
            playsOnMount={shouldAutoplay}
          />
        )}
        {isVideo && video.uri === null && !video.hasFailed && (
          <ActivityIndicator aria-label="Opening" color={colors.onPrimary} style={styles.spinner} />
        )}
      </ViewerOverlay>
    </>
  );
}
