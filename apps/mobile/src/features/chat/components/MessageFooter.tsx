import { compact } from 'es-toolkit';
import { View } from 'react-native';

import type { Message } from '@/services';
import { AppText, Icon } from '@/shared/components';
import { useIconScale, usePeerName } from '@/shared/hooks';

import { StatusIndicator } from './StatusIndicator';
import { MARK_ICON_SIZE, styles } from './styles/MessageFooter.styles';
import { STATUS_ICON_SIZE } from './styles/StatusIndicator.styles';

const STAR_MARK = { icon: 'star', label: 'Starred' } as const;
const TIMER_MARK = { icon: 'timer-outline', label: 'Disappearing message' } as const;

export interface MessageFooterProps {
  message: Message;
  timeLabel: string;
}

function getFooterContent(message: Message, timeLabel: string) {
  const isEdited = message.kind === 'text' && message.textRevision > 0;
  return {
    isEdited,
    label: isEdited ? `Edited ${timeLabel}` : timeLabel,
    marks: compact([message.isStarred && STAR_MARK, message.lifetimeMs !== null && TIMER_MARK]),
  };
}

export function MessageFooter({
  message,
  timeLabel,
  isOverMedia = false,
}: MessageFooterProps & { isOverMedia?: boolean }) {
  const { midSentencePeerName } = usePeerName();
  const { isEdited, label, marks } = getFooterContent(message, timeLabel);
  const iconScale = useIconScale();
  const senderName = message.isOutgoing ? 'you' : midSentencePeerName;
  const color = isOverMedia ? 'onPrimary' : 'textMuted';

  return (
    <View testID="message-footer" accessible={message.attachment !== null} style={styles.footer}>
      {marks.map((mark) => (
        <View key={mark.icon} role="img" aria-label={mark.label}>
          <Icon name={mark.icon} size={MARK_ICON_SIZE * iconScale} color={color} />
        </View>
      ))}
      <AppText
        variant="caption"
        color={color}
        aria-label={`From ${senderName} at ${timeLabel}${isEdited ? ', edited' : ''}`}
        style={styles.label}
      >
        {label}
      </AppText>
      {message.isOutgoing && message.kind !== 'deleted' && (
        <StatusIndicator message={message} isOverMedia={isOverMedia} />
      )}
    </View>
  );
}

/** An invisible view as wide as the footer in every locale and font scale. */
export function MessageFooterSpacer({ message, timeLabel }: MessageFooterProps) {
  const { label, marks } = getFooterContent(message, timeLabel);
  const iconScale = useIconScale();

  return (
    <View aria-hidden style={styles.spacer}>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      {marks.map((mark) => (
        <View key={mark.icon} style={{ width: MARK_ICON_SIZE * iconScale }} />
      ))}
      {message.isOutgoing && <View style={{ width: STATUS_ICON_SIZE * iconScale }} />}
    </View>
  );
}
