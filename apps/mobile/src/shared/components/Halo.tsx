import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from '../hooks/useStyles';
import { buildStyles } from './styles/Halo.styles';

const INNER_CIRCLE_RATIO = 0.76;
const RIPPLE_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
const RIPPLE_STAGGER_MS = 120;

interface HaloProps {
  /** Diameter of the outer circle. */
  size: number;
  /** Expands the circles from the centre on mount, after `rippleDelayMs`. */
  hasRipple?: boolean;
  rippleDelayMs?: number;
  children: ReactNode;
}

export function Halo({ size, hasRipple = false, rippleDelayMs = 0, children }: HaloProps) {
  const styles = useStyles(buildStyles);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <HaloCircle size={size} hasRipple={hasRipple} delayMs={rippleDelayMs} />
      <HaloCircle
        size={size * INNER_CIRCLE_RATIO}
        hasRipple={hasRipple}
        delayMs={rippleDelayMs + RIPPLE_STAGGER_MS}
      />
      {children}
    </View>
  );
}

interface HaloCircleProps {
  size: number;
  hasRipple: boolean;
  delayMs: number;
}

function HaloCircle({ size, hasRipple, delayMs }: HaloCircleProps) {
  const styles = useStyles(buildStyles);
  const progress = useSharedValue(hasRipple ? 0 : 1);

  // Under Reduce Motion, Reanimated skips to the final value.
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, RIPPLE_TIMING)));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));

  return <Animated.View style={[styles.circle, { width: size, height: size }, animatedStyle]} />;
}
