import { View } from 'react-native';

import { useWaveformLayout } from '../hooks/useWaveformLayout';
import { takeNewestLevels } from '../utils/waveform';
import { styles } from './styles/WaveformTrack.styles';
import { Waveform } from './Waveform';

export function LevelMeter({ levels }: { levels: readonly number[] }) {
  const { barCount, onLayout } = useWaveformLayout();

  return (
    <View onLayout={onLayout} style={styles.track}>
      <Waveform levels={takeNewestLevels(levels, barCount)} highlightedCount={barCount} />
    </View>
  );
}
