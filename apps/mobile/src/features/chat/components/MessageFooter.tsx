import { View } from 'react-native';

import type { Message } from '@/services';
import { AppText } from '@/shared/components';
import { usePeerName } from '@/shared/hooks';

import { StatusIndicator } from './StatusIndicator';
import { styles } from './styles/MessageFooter.styles';

export interface MessageFooterProps {
  message: Message;
  timeLabel: string;
}

export function MessageFooter({
  message,
  timeLabel,
  isOverMedia = false,
}: MessageFooterProps & { isOverMedia?: boolean }) {
  const { midSentencePeerName } = usePeerName();
  const senderName = message.isOutgoing ? 'you' : midSentencePeerName;

  return (
    <View accessible={message.attachment !== null} style={styles.footer}>
      <AppText
        variant="caption"
        color={isOverMedia ? 'onPrimary' : 'textMuted'}
        aria-label={`From ${senderName} at ${timeLabel}`}
      >
        {timeLabel}
      </AppText>
      {message.isOutgoing && <StatusIndicator message={message} isOverMedia={isOverMedia} />}
    </View>
  );
}

/** An invisible view as wide as the footer in every locale and font scale. */
export function MessageFooterSpacer({ message, timeLabel }: MessageFooterProps) {
  return (
    <View aria-hidden style={[styles.spacer, message.isOutgoing && styles.spacerWithStatus]}>
      <AppText variant="caption">{timeLabel}</AppText>
    </View>
  );
}
