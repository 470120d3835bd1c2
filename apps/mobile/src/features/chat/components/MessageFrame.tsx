import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/MessageFrame.styles';

interface MessageFrameProps {
  isOutgoing: boolean;
  isLastInGroup: boolean;
  /** A screen reader cannot reach controls inside a frame that is one element. */
  hasControls: boolean;
  children: ReactNode;
}

/** The bubble's shape and colour. Each kind of content sets its own padding. */
export function MessageFrame({
  isOutgoing,
  isLastInGroup,
  hasControls,
  children,
}: MessageFrameProps) {
  const styles = useStyles(buildStyles);
  const directionStyles = isOutgoing
    ? [styles.outgoing, isLastInGroup && styles.outgoingTail]
    : [styles.incoming, isLastInGroup && styles.incomingTail];

  return (
    <View accessible={!hasControls} style={[styles.frame, directionStyles]}>
      {children}
    </View>
  );
}
