import { memo } from 'react';
import { Text } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Message, NoticeCode } from '@/services';
import { AppText, InlineIcon } from '@/shared/components';
import { usePeerName } from '@/shared/hooks';

import { useEntranceStyle } from '../hooks/useEntranceStyle';
import type { NewMessagePredicate } from '../hooks/useNewMessageDetector';
import { styles } from './styles/NoticeRow.styles';

/** Keeps a right-to-left nickname from setting the direction of the whole sentence. */
const LEFT_TO_RIGHT_MARK = '\u200e';

const NOTICE_TEXTS: Record<NoticeCode, string> = {
  unpairDeclined: 'declined to end the pairing',
  unpairWithdrawn: 'withdrew the request to end the pairing',
  disappearingOff: 'turned off disappearing messages',
  disappearingHour: 'set new messages to disappear after 1\u00a0hour',
  disappearingDay: 'set new messages to disappear after 1\u00a0day',
  disappearingWeek: 'set new messages to disappear after 1\u00a0week',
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
  const code = message.body as NoticeCode;

  return (
    <Animated.View style={[styles.row, entranceStyle]}>
      <AppText variant="caption" color="textMuted" align="center" style={styles.text}>
        {LEFT_TO_RIGHT_MARK}
        {code.startsWith('disappearing') && (
          <>
            <InlineIcon name="timer-outline" size={12} color="textMuted" />{' '}
          </>
        )}
        <Text>
          {actorName} {NOTICE_TEXTS[code]}
        </Text>
      </AppText>
    </Animated.View>
  );
});
