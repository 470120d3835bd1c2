import { useId } from 'react';
import { View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useStyles } from '@/shared/hooks';
import { useTheme } from '@/theme';

import {
  getEdgeY,
  layOutBubbles,
  layOutParticles,
  WIPE_END,
  WIPE_START,
  type Size,
} from '../utils/eraseScene';
import { EraseBubble } from './EraseBubble';
import { EraseParticle } from './EraseParticle';
import { buildStyles } from './styles/EraseScene.styles';

const GLOW_HEIGHT = 380;
const GLOW_KEYFRAMES = [WIPE_START, WIPE_START + 0.12, WIPE_END - 0.14, WIPE_END + 0.06];

interface EraseSceneProps extends Size {
  progress: SharedValue<number>;
}

/** Placeholder bubbles that a glowing edge wipes from the bottom up, emitting particles. */
export function EraseScene({ width, height, progress }: EraseSceneProps) {
  const { colors } = useTheme();
  const styles = useStyles(buildStyles);
  const gradientId = useId();
  const bubbles = layOutBubbles({ width, height });
  const particles = bubbles.flatMap((bubble) => layOutParticles(bubble, height));

  const glowStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), GLOW_KEYFRAMES, [0, 1, 1, 0], Extrapolation.CLAMP),
    transform: [{ translateY: getEdgeY(progress.get(), height) - GLOW_HEIGHT / 2 }],
  }));

  return (
    <View aria-hidden style={{ width, height }}>
      {bubbles.map((bubble) => (
        <EraseBubble key={bubble.top} bubble={bubble} sceneHeight={height} progress={progress} />
      ))}
      <Animated.View style={[styles.glow, glowStyle]}>
        <Svg width={2 * width} height={GLOW_HEIGHT}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.22} />
              <Stop offset={0.5} stopColor={colors.accentDark} stopOpacity={0.08} />
              <Stop offset={1} stopColor={colors.accentDarkest} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={2 * width} height={GLOW_HEIGHT} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
      {particles.map((particle, index) => (
        <EraseParticle key={index} particle={particle} progress={progress} />
      ))}
    </View>
  );
}
