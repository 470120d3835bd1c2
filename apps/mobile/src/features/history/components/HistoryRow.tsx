import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { isMediaMessage, type Message } from '@/services';
import { AppText } from '@/shared/components';
import { useDayLabel, usePeerName, useStyles } from '@/shared/hooks';

import { describeAttachment } from '../utils/describeAttachment';
import { MessageSnippet } from './MessageSnippet';
import { MessageTile } from './MessageTile';
import { buildStyles } from './styles/HistoryRow.styles';

interface HistoryRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'onLongPress'> {
  message: Message;
  onPress: () => void;
  /** Replaces the sender's name. */
  title?: string;
  query?: string;
  maxLineCount?: number;
  variant?: 'row' | 'card';
  leading?: ReactNode;
  /** A separate control at the end of the row. */
  action?: ReactNode;
}

/** A message outside the conversation. Its content is its accessible name. */
export function HistoryRow({
  message,
  title,
  query = '',
  maxLineCount = 2,
  variant = 'row',
  leading,
  action,
  ...pressableProps
}: HistoryRowProps) {
  const styles = useStyles(buildStyles);
  const { peerName } = usePeerName();
  const dayLabel = useDayLabel(message.createdAt);

  return (
    <View testID="history-row" style={styles[variant]}>
      <Pressable
        role="button"
        {...pressableProps}
        style={({ pressed }) => [
          styles.button,
          variant === 'card' && styles.cardButton,
          pressed && styles.pressed,
        ]}
      >
        {leading}
        <MessageTile message={message} />
        <View style={[styles.text, action ? styles.textBesideAction : null]}>
          <View style={styles.heading}>
            <AppText variant="secondaryStrong" numberOfLines={1} style={styles.title}>
              {title ?? (message.isOutgoing ? 'You' : peerName)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {dayLabel}
            </AppText>
          </View>
          {message.body ? (
            <MessageSnippet text={message.body} query={query} maxLineCount={maxLineCount} />
          ) : null}
          {isMediaMessage(message) && (
            <AppText variant="secondary" color="textMuted">
              {describeAttachment(message)}
            </AppText>
          )}
        </View>
      </Pressable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}
