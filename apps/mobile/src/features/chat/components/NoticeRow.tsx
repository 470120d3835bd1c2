import { memo } from 'react';
import Animated from 'react-native-reanimated';

import type { Message, NoticeCode } from '@/services';
import { AppText } from '@/shared/components';
import { usePeerName } from '@/shared/hooks';

import { useEntranceStyle } from '../hooks/useEntranceStyle';
import type { NewMessagePredicate } from '../hooks/useNewMessageDetector';
import { styles } from './styles/NoticeRow.styles';

const NOTICE_TEXTS: Record<NoticeCode, string> = {
  unpairDeclined: 'declined to end the pairing',
  unpairWithdrawn: 'withdrew the request to end the pairing',
};

interface NoticeRowProps {
  /** A message of kind `notice`, whose body is a NoticeCode. */
  message: Message;
  isNewMessage: NewMessagePredicate;
}

export const NoticeRow = memo(function NoticeRow({ message, isNewMessage }: NoticeRowProps) {
  const { peerName } = usePeerName();
  const entranceStyle = useEntranceStyle(message.sequence, isNewMessage);
  const actorName = message.isOutgoing ? 'You' : peerName;

  return (
    <Animated.View style={[styles.row, entranceStyle]}>
      <AppText variant="caption" color="textMuted" align="center" style={styles.text}>
        {actorName} {NOTICE_TEXTS[message.body as NoticeCode]}
      </AppText>
    </Animated.View>
  );
});
