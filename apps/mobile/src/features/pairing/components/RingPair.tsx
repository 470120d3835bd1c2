import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Ring } from './Ring';
import { styles } from './styles/RingPair.styles';

/** Distances between the two centres, in ring diameters. */
const CENTER_DISTANCES = { initial: 1.35, apart: 1.22, touching: 0.92, interlocked: 0.6 };
const DRIFT_DISTANCE = 0.14;
const DRIFT_TIMING = { duration: 1200, easing: Easing.inOut(Easing.sin) };

interface RingPairProps {
  ringSize: number;
  position: 'apart' | 'touching' | 'interlocked';
  transitionDurationMs?: number;
  isPeerPending?: boolean;
  /** Oscillates around `position`, as an activity indicator. */
  isDrifting?: boolean;
}

export function RingPair({
  ringSize,
  position,
  transitionDurationMs = 900,
  isPeerPending = false,
  isDrifting = false,
}: RingPairProps) {
  const isMotionReduced = useReducedMotion();
  const distance = useSharedValue(CENTER_DISTANCES[isMotionReduced ? position : 'initial']);
  const drift = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: transitionDurationMs, easing: Easing.out(Easing.cubic) };
    distance.set(withTiming(CENTER_DISTANCES[position], timing));
  }, [distance, position, transitionDurationMs]);

  useEffect(() => {
    drift.set(isDrifting ? withRepeat(withTiming(DRIFT_DISTANCE, DRIFT_TIMING), -1, true) : 0);
  }, [drift, isDrifting]);

  const offset = useDerivedValue(() => (ringSize * (distance.get() - drift.get())) / 2);
  const ownRingStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));
  const peerRingStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View aria-hidden style={[styles.container, { width: ringSize, height: ringSize }]}>
      <Animated.View style={[styles.ring, ownRingStyle]}>
        <Ring size={ringSize} color="accent" />
      </Animated.View>
      <Animated.View style={[styles.ring, peerRingStyle]}>
        <Ring size={ringSize} color="secondary" isDotted={isPeerPending} />
      </Animated.View>
    </View>
  );
}
