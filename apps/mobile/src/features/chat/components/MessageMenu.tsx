import { BlurView } from 'expo-blur';
import type { RefObject } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Message } from '@/services';
import { useAndroidBackButton, useStyles, useTimeFormat } from '@/shared/hooks';
import { spacing } from '@/theme';

import { useActionRunner } from '../hooks/useActionRunner';
import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useLiftAnimation } from '../hooks/useLiftAnimation';
import { useMessageMutations } from '../hooks/useMessageMutations';
import { canRespondTo, listAvailableActions, type ActionName } from '../utils/availableActions';
import { isEmojiOnlyMessage } from '../utils/emojiOnly';
import { ActionList } from './ActionList';
import { MessageContent } from './MessageContent';
import { MessageFrame } from './MessageFrame';
import { ReactionBar } from './ReactionBar';
import { buildStyles, REACTION_BAR_OFFSET } from './styles/MessageMenu.styles';

const AnimatedBlurView = Animated.createAnimatedComponent(BlurView);

interface MessageMenuProps {
  message: Message;
  /** The bubble's position in the window, which its copy keeps if the menu fits there. */
  bubbleTop: number;
  blurTargetRef: RefObject<View | null>;
  onOpenPicker: () => void;
  onClose: () => void;
}

/** Drawn inside the screen: while a Modal closes, Reply and Edit could not focus the composer. */
export function MessageMenu({
  message,
  bubbleTop,
  blurTargetRef,
  onOpenPicker,
  onClose,
}: MessageMenuProps) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const timeLabel = useTimeFormat().format(message.createdAt);
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner(message);
  const { setReaction } = useMessageMutations(message);
  const canReact = canRespondTo(message, isReadOnly);
  const bounds = { top: insets.top + spacing.sm, bottom: insets.bottom + spacing.sm };
  const preferredTop = bubbleTop - bounds.top - (canReact ? REACTION_BAR_OFFSET : 0);
  const lift = useLiftAnimation(preferredTop);
  useAndroidBackButton(onClose);

  function changeReaction(emoji: string | null) {
    onClose();
    setReaction(emoji);
  }

  function selectAction(name: ActionName) {
    onClose();
    runAction(name);
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Message menu"
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <AnimatedBlurView
        tint="dark"
        blurMethod="dimezisBlurViewSdk31Plus"
        blurTarget={blurTargetRef}
        animatedProps={lift.blurProps}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[styles.scrim, lift.scrimStyle]} />
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={onClose}
        onAccessibilityTap={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.bounds, bounds]}>
        <View style={[styles.spacer, { height: Math.max(0, preferredTop) }]} />
        <Animated.View
          onLayout={lift.startAnimation}
          style={[styles.content, message.isOutgoing && styles.outgoing, lift.contentStyle]}
        >
          {canReact && (
            <Animated.View style={lift.panelStyle}>
              <ReactionBar
                currentReaction={message.ownReaction}
                onChange={changeReaction}
                onOpenPicker={onOpenPicker}
              />
            </Animated.View>
          )}
          <ScrollView bounces={false} style={styles.bubbleViewport}>
            <View
              aria-hidden
              style={[styles.bubble, isEmojiOnlyMessage(message) && styles.emojiBubble]}
            >
              <MessageFrame message={message} hasTail={false}>
                <MessageContent message={message} timeLabel={timeLabel} />
              </MessageFrame>
            </View>
          </ScrollView>
          <Animated.View style={lift.panelStyle}>
            <ActionList
              actionNames={listAvailableActions(message, isReadOnly)}
              onSelect={selectAction}
            />
          </Animated.View>
        </Animated.View>
      </View>
    </View>
  );
}
