import { useEffect, useId } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/theme';

import { useLoopProgress } from '../hooks/useLoopProgress';
import { FlameParticle } from './FlameParticle';
import { styles } from './styles/Flame.styles';

const OUTER_PATH =
  'M52 8c3 18 27 28 27 54a29 29 0 0 1-58 0c0-11 5-18 11-24 1 7 4 11 8 12-3-16 2-32 12-42z';
const INNER_PATH = 'M51 50c2 9 13 13 13 25a14 14 0 0 1-28 0c0-10 11-14 15-25z';
const INITIAL_SCALE = 0.3;
const ENTRANCE_TIMING = { duration: 700, easing: Easing.out(Easing.back(1.4)) };
const FLICKER_DURATION_MS = 2400;
const PARTICLES = [
  { x: 0.74, y: 0.2, diameter: 0.04, phase: 0.5, color: 'accentLight' },
  { x: 0.25, y: 0.22, diameter: 0.03, phase: 0.2, color: 'accent' },
  { x: 0.66, y: 0.1, diameter: 0.024, phase: 0.75, color: 'accentLightest' },
] as const;

export function Flame({ size }: { size: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const scale = useSharedValue(INITIAL_SCALE);
  const flickerProgress = useLoopProgress(FLICKER_DURATION_MS);

  useEffect(() => {
    scale.set(withTiming(1, ENTRANCE_TIMING));
  }, [scale]);

  // Coprime integer frequencies look irregular and still loop without a jump.
  const animatedStyle = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * flickerProgress.get();
    return {
      transform: [
        { scaleX: scale.get() * (1 - 0.02 * Math.sin(5 * angle)) },
        { scaleY: scale.get() * (1 + 0.04 * Math.sin(3 * angle)) },
        { rotate: `${(1.5 * Math.sin(2 * angle)).toFixed(2)}deg` },
      ],
    };
  });

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[styles.image, animatedStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={colors.accentLight} />
              <Stop offset={1} stopColor={colors.accentDark} />
            </LinearGradient>
          </Defs>
          <Path d={OUTER_PATH} fill={`url(#${gradientId})`} />
          <Path d={INNER_PATH} fill={colors.accentLightest} />
        </Svg>
      </Animated.View>
      {PARTICLES.map((particle) => (
        <FlameParticle key={particle.color} flameSize={size} {...particle} />
      ))}
    </View>
  );
}
