import { View } from 'react-native';

import { useStyles } from '@/shared/hooks';

import { buildStyles, WAVEFORM_HEIGHT } from './styles/Waveform.styles';

interface WaveformProps {
  /** One level from 0 to 1 for each bar. */
  levels: number[];
  highlightedCount: number;
}

export function Waveform({ levels, highlightedCount }: WaveformProps) {
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < highlightedCount ? styles.highlighted : styles.muted,
            { height: level * WAVEFORM_HEIGHT },
          ]}
        />
      ))}
    </View>
  );
}
