import { ActivityIndicator, View } from 'react-native';

import type { PairingState } from '@/services';
import { AppText, IconTile } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { CountdownRing } from './CountdownRing';
import { styles } from './styles/CodeStatus.styles';

interface CodeStatusProps {
  state: PairingState;
  isConnected: boolean;
}

export function CodeStatus({ state, isConnected }: CodeStatusProps) {
  const { isShort } = useLayoutSize();
  const statusText = getStatusText(state, isConnected);
  useAnnouncement(statusText);

  return (
    <View style={[styles.container, isShort && styles.compactContainer]}>
      <StatusIndicator state={state} />
      <AppText color="textMuted" style={styles.text}>
        {statusText}
      </AppText>
    </View>
  );
}

function StatusIndicator({ state }: { state: PairingState }) {
  const { colors } = useTheme();

  if (state.status === 'waiting') return <CountdownRing expiresAt={state.expiresAt} />;
  if (state.status === 'codeExpired') return <IconTile icon="hourglass-outline" tone="primary" />;
  return <ActivityIndicator aria-hidden size="large" color={colors.accent} />;
}

function getStatusText(state: PairingState, isConnected: boolean): string {
  if (state.status === 'waiting') return isConnected ? 'Waiting for your person…' : 'Reconnecting…';
  if (state.status === 'codeExpired') return 'Nobody joined in time.';
  return 'Creating your code…';
}
