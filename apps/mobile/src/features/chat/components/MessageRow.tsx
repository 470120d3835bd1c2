import { memo } from 'react';
import Animated from 'react-native-reanimated';

import type { Message } from '@/services';

import { useEntranceStyle } from '../hooks/useEntranceStyle';
import type { NewMessagePredicate } from '../hooks/useNewMessageDetector';
import { InteractiveBubble } from './InteractiveBubble';
import { RetryButton } from './RetryButton';
import { styles } from './styles/MessageRow.styles';

interface MessageRowProps {
  message: Message;
  isLastInGroup: boolean;
  timeFormat: Intl.DateTimeFormat;
  isNewMessage: NewMessagePredicate;
}

/** Every prop keeps its identity until this message changes, so other updates skip the row. */
export const MessageRow = memo(function MessageRow({
  message,
  isLastInGroup,
  timeFormat,
  isNewMessage,
}: MessageRowProps) {
  const entranceStyle = useEntranceStyle(message.sequence, isNewMessage);

  return (
    <Animated.View
      testID="message-row"
      style={[styles.row, isLastInGroup && styles.lastInGroup, entranceStyle]}
    >
      <InteractiveBubble
        message={message}
        timeLabel={timeFormat.format(message.createdAt)}
        isLastInGroup={isLastInGroup}
      />
      {message.isOutgoing && message.status === 'failed' && <RetryButton message={message} />}
    </Animated.View>
  );
});
