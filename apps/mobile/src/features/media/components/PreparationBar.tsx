import { useStore } from '@nanostores/react';
import { View } from 'react-native';

import { AppText, Button, ProgressRing } from '@/shared/components';
import { useAnnouncement, useConversation, useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/Preview.styles';

export function PreparationBar({ onCancel }: { onCancel: () => void }) {
  const styles = useStyles(buildStyles);
  const fraction = useStore(useConversation().mediaSender.preparation)?.fraction ?? 0;
  useAnnouncement('Preparing');

  return (
    <View style={[styles.row, styles.preparationBar]}>
      <ProgressRing size={24} fraction={fraction} trackColor="mediaTrack" />
      <AppText style={styles.preparationText}>Preparing… {Math.round(fraction * 100)}%</AppText>
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </View>
  );
}
