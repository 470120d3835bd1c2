import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Message } from '@/services';
import { useStyles } from '@/shared/hooks';

import { isEmojiOnlyMessage } from '../utils/emojiOnly';
import { buildStyles } from './styles/MessageFrame.styles';

interface MessageFrameProps {
  message: Message;
  hasTail: boolean;
  children: ReactNode;
}

/** The bubble's shape and colour. Each kind of content sets its own padding. */
export function MessageFrame({ message, hasTail, children }: MessageFrameProps) {
  const styles = useStyles(buildStyles);
  const frameStyles = message.isOutgoing
    ? [styles.frame, styles.outgoing, hasTail && styles.outgoingTail]
    : [styles.frame, styles.incoming, hasTail && styles.incomingTail];

  return <View style={!isEmojiOnlyMessage(message) && frameStyles}>{children}</View>;
}
