import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Message } from '@/services';
import { Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { useBubbleActions } from '../hooks/useBubbleActions';
import { useBubbleGesture } from '../hooks/useBubbleGesture';
import { hasLinks } from '../utils/textSegments';
import { MessageContent } from './MessageContent';
import { MessageFrame } from './MessageFrame';
import { ReactionChips } from './ReactionChips';
import { buildStyles } from './styles/InteractiveBubble.styles';

interface InteractiveBubbleProps {
  message: Message;
  timeLabel: string;
  isLastInGroup: boolean;
}

/** A bubble with its reactions. A long press opens the menu, and a swipe to the right replies. */
export function InteractiveBubble({ message, timeLabel, isLastInGroup }: InteractiveBubbleProps) {
  const styles = useStyles(buildStyles);
  const { canRespond, accessibilityProps, showMessageMenu, startReply } = useBubbleActions(message);
  const { gesture, bubbleStyle, indicatorStyle } = useBubbleGesture({
    isSwipeEnabled: canRespond,
    onSwipe: startReply,
    onLongPress: showMessageMenu,
  });
  // A screen reader cannot reach controls inside one accessible element, so a bubble that has any
  // stays ungrouped and offers its actions on an invisible button.
  const hasControls =
    message.attachment !== null || message.quoted !== null || hasLinks(message.body ?? '');

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.track, message.isOutgoing && styles.outgoing]}>
        <View style={styles.bubble}>
          <Animated.View style={[styles.indicator, indicatorStyle]}>
            <Icon name="arrow-undo" size={18} color="primary" />
          </Animated.View>
          <Animated.View style={bubbleStyle}>
            {hasControls && (
              <Pressable
                role="button"
                aria-label="Message actions"
                onPress={() => showMessageMenu()}
                onAccessibilityTap={() => showMessageMenu()}
                style={styles.screenReaderButton}
                {...accessibilityProps}
              />
            )}
            <View
              testID="message-bubble"
              accessible={!hasControls}
              {...(!hasControls && accessibilityProps)}
            >
              <MessageFrame message={message} hasTail={isLastInGroup}>
                <MessageContent message={message} timeLabel={timeLabel} />
              </MessageFrame>
            </View>
            {(message.ownReaction !== null || message.peerReaction !== null) && (
              <ReactionChips message={message} />
            )}
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}
