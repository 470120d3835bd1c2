import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTransfer } from '@/features/media';
import type { MediaMessage } from '@/services';
import { AppText } from '@/shared/components';

import { usePlaybackControls } from '../hooks/usePlaybackControls';
import { describeTransfer } from '../utils/describeTransfer';
import { PlayButton } from './PlayButton';
import { RateButton } from './RateButton';
import { SeekBar } from './SeekBar';
import { styles } from './styles/VoiceContent.styles';
import { VoiceTransferButton } from './VoiceTransferButton';

interface VoiceContentProps {
  message: MediaMessage;
  quote: ReactNode;
  footer: ReactNode;
}

export function VoiceContent({ message, quote, footer }: VoiceContentProps) {
  const playback = usePlaybackControls(message);
  const transfer = useTransfer(message);
  const fraction = Math.min(1, transfer.transferredBytes / message.attachment.sizeBytes);
  const isPlayable = transfer.status === 'idle';
  const hasError = transfer.status === 'storageFull' || transfer.status === 'downloadFailed';

  return (
    <View style={styles.container}>
      {quote}
      <View style={styles.controls}>
        {isPlayable ? (
          <PlayButton isPlaying={playback.isPlaying} onPress={playback.togglePlayback} />
        ) : (
          <VoiceTransferButton transfer={transfer} fraction={fraction} />
        )}
        <SeekBar playback={playback} disabled={!isPlayable} />
        {isPlayable && <RateButton />}
      </View>
      <View style={styles.details}>
        <AppText variant="caption" color={hasError ? 'danger' : 'textMuted'} style={styles.label}>
          {describeTransfer(transfer.status, fraction) ?? playback.timeLabel}
        </AppText>
        {footer}
      </View>
    </View>
  );
}
