import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MediaMessage } from '@/services';
import { AppText, Button, ConfirmationDialog } from '@/shared/components';
import { useAnnouncement, usePeerName, useStyles } from '@/shared/hooks';
import { formatByteSize } from '@/shared/utils';
import { spacing } from '@/theme';

import { useMediaDeletion } from '../hooks/useMediaDeletion';
import { describeDeletion, formatItemCount, sumSizeBytes } from '../utils/storageSummary';
import { buildStyles } from './styles/Selection.styles';

interface SelectionBarProps {
  messages: MediaMessage[];
  onDeleted: () => void;
}

export function SelectionBar({ messages, onDeleted }: SelectionBarProps) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { peerName } = usePeerName();
  const { isDeleting, deleteMedia } = useMediaDeletion(onDeleted);
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = messages.length === 0;
  const countLabel = `${messages.length.toLocaleString()} selected`;
  useAnnouncement(countLabel);

  // Every selected message can expire while the dialog is open.
  if (isConfirming && isEmpty) setIsConfirming(false);

  function confirmDeletion() {
    setIsConfirming(false);
    void deleteMedia(messages);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      <View accessible style={styles.summary}>
        <AppText variant="bodyStrong">{countLabel}</AppText>
        <AppText variant="secondary" color="textMuted">
          {isEmpty ? 'Tap what to delete' : formatByteSize(sumSizeBytes(messages))}
        </AppText>
      </View>
      <View style={styles.deleteButton}>
        <Button
          label="Delete"
          variant="danger"
          disabled={isEmpty}
          isLoading={isDeleting}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmationDialog
        isVisible={isConfirming}
        title={`Delete ${formatItemCount(messages.length)} from this phone?`}
        message={describeDeletion(messages, peerName)}
        confirmLabel="Delete for me"
        cancelLabel="Keep"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
