import { range } from 'es-toolkit';
import { useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Polygon, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/theme';

import { styles } from './styles/SealLogo.styles';

const OUTLINE_POINT_COUNT = 240;
const OUTLINE_RADIUS = 46;
const LOBE_COUNT = 12;
const LOBE_AMPLITUDE = 2.2;

/** A circle in the 100 × 100 view box whose radius follows a cosine wave. */
const OUTLINE_POINTS = range(OUTLINE_POINT_COUNT)
  .map((index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    const radius = OUTLINE_RADIUS + LOBE_AMPLITUDE * Math.cos(LOBE_COUNT * angle);
    const x = 50 + radius * Math.cos(angle);
    const y = 50 + radius * Math.sin(angle);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  })
  .join(' ');

export function SealLogo({ size }: { size: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const boxShadow = `0 ${size / 10}px ${size / 4}px ${colors.accentShadow}`;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.shadow, { boxShadow }]} />
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.image}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={colors.accentLight} />
            <Stop offset={0.45} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accentDarkest} />
          </LinearGradient>
        </Defs>
        <Polygon points={OUTLINE_POINTS} fill={`url(#${gradientId})`} />
        <G fill="none" stroke={colors.onPrimary}>
          <Circle cx={50} cy={50} r={36} strokeOpacity={0.35} strokeWidth={1.2} />
          <Circle cx={41} cy={50} r={15} strokeWidth={4.2} />
          <Circle cx={59} cy={50} r={15} strokeWidth={4.2} />
        </G>
      </Svg>
    </View>
  );
}
