import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/MessageFrame.styles';

interface MessageFrameProps {
  isOutgoing: boolean;
  isLastInGroup: boolean;
  children: ReactNode;
}

/** The bubble's shape and colour. Each kind of content sets its own padding. */
export function MessageFrame({ isOutgoing, isLastInGroup, children }: MessageFrameProps) {
  const styles = useStyles(buildStyles);
  const directionStyles = isOutgoing
    ? [styles.outgoing, isLastInGroup && styles.outgoingTail]
    : [styles.incoming, isLastInGroup && styles.incomingTail];

  return (
    <View accessible style={[styles.frame, directionStyles]}>
      {children}
    </View>
  );
}
