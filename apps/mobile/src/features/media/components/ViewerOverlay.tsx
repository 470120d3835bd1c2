import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MediaMessage } from '@/services';
import { FADE_TIMING } from '@/shared/animations';
import { AppText, IconButton } from '@/shared/components';
import { useDayLabel, usePeerName, useStyles, useTimeFormat } from '@/shared/hooks';
import { spacing } from '@/theme';

import { MediaTopBar } from './MediaTopBar';
import { buildStyles } from './styles/Viewer.styles';

interface ViewerOverlayProps {
  message: MediaMessage;
  isVisible: boolean;
  onShowInChat?: () => void;
  onClose: () => void;
  /** The video controls. They stay mounted while the overlay is hidden. */
  children: ReactNode;
}

export function ViewerOverlay({
  message,
  isVisible,
  onShowInChat,
  onClose,
  children,
}: ViewerOverlayProps) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { peerName } = usePeerName();
  const dayLabel = useDayLabel(message.createdAt);
  const timeLabel = useTimeFormat().format(message.createdAt);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));
  const barStyle = [styles.bar, fadeStyle, !isVisible && styles.inert];

  return (
    <>
      <Animated.View style={[barStyle, styles.topBar]}>
        <MediaTopBar
          title={message.isOutgoing ? 'You' : peerName}
          subtitle={`${dayLabel}, ${timeLabel}`}
          trailing={
            onShowInChat && (
              <IconButton
                icon="chatbubble-outline"
                label="Show in chat"
                color="onPrimary"
                onPress={onShowInChat}
              />
            )
          }
          onClose={onClose}
        />
      </Animated.View>
      {(message.body !== null || message.kind === 'video') && (
        <Animated.View
          style={[barStyle, styles.bottomBar, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          {message.body !== null && (
            <ScrollView key={message.id} alwaysBounceVertical={false} style={styles.caption}>
              <AppText color="onPrimary" align="center">
                {message.body}
              </AppText>
            </ScrollView>
          )}
          {children}
        </Animated.View>
      )}
    </>
  );
}
