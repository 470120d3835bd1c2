import { useStore } from '@nanostores/react';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { useVoicePlayer } from '../hooks/useVoicePlayer';
import { buildStyles } from './styles/RateButton.styles';
import { VoiceButton } from './VoiceButton';

export function RateButton() {
  const styles = useStyles(buildStyles);
  const voicePlayer = useVoicePlayer();
  const rateLabel = `${useStore(voicePlayer.rate)}×`;

  return (
    <VoiceButton label={`Playback speed, ${rateLabel}`} onPress={() => voicePlayer.cycleRate()}>
      <View style={styles.pill}>
        <View style={styles.tint} />
        <AppText variant="caption" maxFontSizeMultiplier={1.5} style={styles.label}>
          {rateLabel}
        </AppText>
      </View>
    </VoiceButton>
  );
}
