import { useStore } from '@nanostores/react';
import { Pressable, View } from 'react-native';

import { AppText, InlineIcon } from '@/shared/components';
import { useConversation, useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/Banner.styles';

export function PendingUnpairBanner({ onPress }: { onPress: () => void }) {
  const styles = useStyles(buildStyles);
  const { status } = useStore(useConversation().unpair.state);
  if (status !== 'pending') return null;

  return (
    <Pressable
      role="button"
      accessibilityHint="Opens your request"
      onPress={onPress}
      style={({ pressed }) => [styles.banner, styles.unpairBanner, pressed && styles.pressed]}
    >
      <InlineIcon name="hourglass-outline" size={18} color="danger" />
      <AppText color="danger" maxFontSizeMultiplier={1.6} style={styles.message}>
        You asked to end the pairing
      </AppText>
      <View style={styles.trailing}>
        <InlineIcon name="chevron-forward" size={18} color="danger" />
      </View>
    </Pressable>
  );
}
