import { useStore } from '@nanostores/react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button } from '@/shared/components';
import { useAnnouncement, useConversation, usePeerName, useStyles } from '@/shared/hooks';
import { spacing } from '@/theme';

import { buildStyles } from './styles/ReadOnlyBar.styles';

/** Replaces the composer in the unpair statuses `endedByPeer` and `peerDeleted`. */
export function ReadOnlyBar({ onOpenUnpair }: { onOpenUnpair: () => void }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { peerName } = usePeerName();
  const hasEnded = useStore(useConversation().unpair.state).status === 'endedByPeer';
  const title = hasEnded ? 'This pairing has ended' : `${peerName}'s phone is no longer paired`;
  useAnnouncement(title);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}>
      <AppText variant="secondaryStrong" align="center" maxFontSizeMultiplier={1.6}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted" align="center" maxFontSizeMultiplier={1.6}>
        Messages can no longer be sent.
      </AppText>
      <Button
        label={hasEnded ? 'Erase and start over' : 'End pairing'}
        variant="text"
        onPress={onOpenUnpair}
      />
    </View>
  );
}
