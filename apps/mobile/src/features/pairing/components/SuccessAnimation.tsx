import { useEffect } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { Halo, SealLogo } from '@/shared/components';
import { useFadeProgress } from '@/shared/hooks';
import { triggerSuccessHaptic } from '@/shared/utils';

import { RingPair } from './RingPair';
import { styles } from './styles/SuccessAnimation.styles';

const RING_SIZE_RATIO = 0.34;
const LOGO_SIZE_RATIO = 0.51;
const INTERLOCK_DURATION_MS = 450;
/** When the spring first reaches its final value. */
const IMPACT_DELAY_MS = INTERLOCK_DURATION_MS + 150;
const LOGO_SPRING = { mass: 1, stiffness: 280, damping: 18 };

/** The rings interlock, the logo stamps down over them, and the halo ripples out on impact. */
export function SuccessAnimation({ size }: { size: number }) {
  const isMotionReduced = useReducedMotion();
  const fadeProgress = useFadeProgress(INTERLOCK_DURATION_MS);
  const springProgress = useSharedValue(0);

  useEffect(() => {
    springProgress.set(withDelay(INTERLOCK_DURATION_MS, withSpring(1, LOGO_SPRING)));
    const hapticTimer = setTimeout(triggerSuccessHaptic, IMPACT_DELAY_MS);
    return () => clearTimeout(hapticTimer);
  }, [springProgress]);

  const ringsStyle = useAnimatedStyle(() => ({ opacity: 1 - fadeProgress.get() }));
  const logoStyle = useAnimatedStyle(() => ({
    // Opaque by the midpoint of the spring, so that the scaling is visible.
    opacity: isMotionReduced ? fadeProgress.get() : Math.min(springProgress.get() * 2, 1),
    transform: [
      { scale: interpolate(springProgress.get(), [0, 1], [1.8, 1]) },
      { rotate: `${interpolate(springProgress.get(), [0, 1], [-20, 0]).toFixed(2)}deg` },
    ],
  }));

  return (
    <Halo size={size} hasRipple={!isMotionReduced} rippleDelayMs={IMPACT_DELAY_MS}>
      <Animated.View style={[styles.rings, ringsStyle]}>
        <RingPair
          ringSize={size * RING_SIZE_RATIO}
          position="interlocked"
          transitionDurationMs={INTERLOCK_DURATION_MS}
        />
      </Animated.View>
      <Animated.View style={logoStyle}>
        <SealLogo size={size * LOGO_SIZE_RATIO} />
      </Animated.View>
    </Halo>
  );
}
