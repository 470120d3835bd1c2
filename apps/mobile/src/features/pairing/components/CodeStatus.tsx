import { ActivityIndicator, View } from 'react-native';

import type { PairingState } from '@/services';
import { AppText } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { CountdownBadge } from './CountdownBadge';
import { CountdownRing } from './CountdownRing';
import { styles } from './styles/CodeStatus.styles';

interface CodeStatusProps {
  state: PairingState;
  isConnected: boolean;
}

export function CodeStatus({ state, isConnected }: CodeStatusProps) {
  const { colors } = useTheme();
  const { isShort } = useLayoutSize();
  const statusText = getStatusText(state, isConnected);
  useAnnouncement(statusText);
  // The screen has no space for both the ring and the connection notice.
  const Countdown = isConnected ? CountdownRing : CountdownBadge;

  return (
    <View
      style={[styles.container, isShort && styles.compactContainer, !isConnected && styles.row]}
    >
      {state.status === 'waiting' ? (
        <Countdown expiresAt={state.expiresAt} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      )}
      <AppText variant={isShort ? 'secondary' : 'body'} color="textMuted" style={styles.text}>
        {statusText}
      </AppText>
    </View>
  );
}

function getStatusText(state: PairingState, isConnected: boolean): string {
  if (state.status === 'waiting') return isConnected ? 'Waiting for your person…' : 'Reconnecting…';
  return isConnected ? 'Creating your code…' : 'Waiting for a connection…';
}
