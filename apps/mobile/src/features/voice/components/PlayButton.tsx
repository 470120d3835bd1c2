import { LinearGradient } from 'expo-linear-gradient';

import { Icon } from '@/shared/components';
import { useTheme } from '@/theme';

import { styles } from './styles/VoiceButton.styles';
import { VoiceButton } from './VoiceButton';

export function PlayButton({ isPlaying, onPress }: { isPlaying: boolean; onPress: () => void }) {
  const { gradients } = useTheme();

  return (
    <VoiceButton label={isPlaying ? 'Pause voice note' : 'Play voice note'} onPress={onPress}>
      <LinearGradient
        colors={gradients.primary}
        style={[styles.circle, !isPlaying && styles.playIconOffset]}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={18} color="onPrimary" />
      </LinearGradient>
    </VoiceButton>
  );
}
