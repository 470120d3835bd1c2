import { Pressable } from 'react-native';

import { Icon, ProgressRing } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import type { Transfer } from '../hooks/useTransfer';
import { buildStyles, CIRCLE_SIZE } from './styles/VisualMediaContent.styles';

const LABELS = {
  uploading: 'Cancel sending',
  downloading: 'Stop download',
  storageFull: 'Download',
  paused: 'Download',
};

export function TransferButton({ transfer, sizeBytes }: { transfer: Transfer; sizeBytes: number }) {
  const styles = useStyles(buildStyles);
  const { status, transferredBytes } = transfer;
  if (status === 'idle' || status === 'downloadFailed') return null;
  const isPaused = status === 'paused' || status === 'storageFull';

  return (
    <Pressable
      role="button"
      aria-label={LABELS[status]}
      onPress={isPaused ? transfer.resumeDownload : transfer.cancelTransfer}
      style={({ pressed }) => [styles.circle, pressed && styles.pressed]}
    >
      {isPaused ? (
        <Icon name="arrow-down" size={24} color="onPrimary" />
      ) : (
        <ProgressRing
          size={CIRCLE_SIZE - 6}
          fraction={transferredBytes / sizeBytes}
          color="onPrimary"
          trackColor="mediaTrack"
        >
          <Icon name="close" color="onPrimary" />
        </ProgressRing>
      )}
    </Pressable>
  );
}
