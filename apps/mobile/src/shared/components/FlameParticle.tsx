import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme, type ColorToken } from '@/theme';

import { useLoopProgress } from '../hooks/useLoopProgress';
import { styles } from './styles/Flame.styles';

const RISE_DURATION_MS = 2000;

/** `x`, `y` and `diameter` are fractions of `flameSize`. */
interface FlameParticleProps {
  flameSize: number;
  x: number;
  y: number;
  diameter: number;
  /** Initial position in the loop, from 0 to 1. */
  phase: number;
  color: ColorToken;
}

export function FlameParticle({ flameSize, x, y, diameter, phase, color }: FlameParticleProps) {
  const { colors } = useTheme();
  const loopProgress = useLoopProgress(RISE_DURATION_MS);

  const animatedStyle = useAnimatedStyle(() => {
    const progress = (loopProgress.get() + phase) % 1;
    return {
      opacity: interpolate(progress, [0, 0.2, 0.7, 1], [0, 1, 1, 0]),
      transform: [{ translateY: flameSize * interpolate(progress, [0, 1], [0.14, -0.14]) }],
    };
  });

  const staticStyle = {
    left: x * flameSize,
    top: y * flameSize,
    width: diameter * flameSize,
    height: diameter * flameSize,
    backgroundColor: colors[color],
  };

  return <Animated.View style={[styles.particle, staticStyle, animatedStyle]} />;
}
