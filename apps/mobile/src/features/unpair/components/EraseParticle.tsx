import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { useStyles } from '@/shared/hooks';

import type { ParticleLayout } from '../utils/eraseScene';
import { buildStyles } from './styles/EraseScene.styles';

const MIN_LARGE_PARTICLE_SIZE = 4;

interface EraseParticleProps {
  particle: ParticleLayout;
  progress: SharedValue<number>;
}

export function EraseParticle({ particle, progress }: EraseParticleProps) {
  const styles = useStyles(buildStyles);
  const { left, top, size, startProgress, endProgress, distanceX, distanceY, phase } = particle;

  // Constant outside the particle's lifetime, so its style is not recomputed then.
  const lifetimeRatio = useDerivedValue(() =>
    interpolate(progress.get(), [startProgress, endProgress], [0, 1], Extrapolation.CLAMP),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const ratio = lifetimeRatio.get();
    return {
      opacity: interpolate(ratio, [0, 0.04, 0.55, 1], [0, 1, 0.9, 0]),
      transform: [
        { translateX: ratio * (distanceX + 14 * Math.sin(phase + 7 * ratio)) },
        { translateY: ratio * distanceY },
        { rotate: `${(phase + 4 * ratio).toFixed(2)}rad` },
        { scale: interpolate(ratio, [0, 1], [1.3, 0.4]) },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.particle,
        size >= MIN_LARGE_PARTICLE_SIZE && styles.largeParticle,
        { left, top, width: size, height: size },
        animatedStyle,
      ]}
    />
  );
}
