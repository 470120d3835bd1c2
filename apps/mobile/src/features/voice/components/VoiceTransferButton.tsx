import { View } from 'react-native';

import type { Transfer } from '@/features/media';
import { Icon, ProgressRing } from '@/shared/components';
import { useTheme } from '@/theme';

import { CIRCLE_SIZE, styles } from './styles/VoiceButton.styles';
import { VoiceButton } from './VoiceButton';

const MIN_VISIBLE_FRACTION = 0.06;

interface VoiceTransferButtonProps {
  transfer: Transfer;
  fraction: number;
}

export function VoiceTransferButton({ transfer, fraction }: VoiceTransferButtonProps) {
  const { colors } = useTheme();

  if (transfer.status === 'downloadFailed') {
    return (
      <View style={styles.touchTarget}>
        <View style={[styles.circle, { backgroundColor: colors.dangerContainer }]}>
          <Icon name="alert" size={20} color="danger" />
        </View>
      </View>
    );
  }

  if (transfer.status === 'paused') {
    return (
      <VoiceButton label="Download" onPress={transfer.resumeDownload}>
        <View style={[styles.circle, { backgroundColor: colors.primaryContainer }]}>
          <Icon name="arrow-down" size={20} color="primary" />
        </View>
      </VoiceButton>
    );
  }

  return (
    <VoiceButton
      label={transfer.status === 'uploading' ? 'Cancel sending' : 'Stop download'}
      onPress={transfer.cancelTransfer}
    >
      <ProgressRing
        size={CIRCLE_SIZE}
        fraction={Math.max(MIN_VISIBLE_FRACTION, fraction)}
        color="primary"
        trackColor="focusRing"
      >
        <Icon name="close" size={20} color="primary" />
      </ProgressRing>
    </VoiceButton>
  );
}
