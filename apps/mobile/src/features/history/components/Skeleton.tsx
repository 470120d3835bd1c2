import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useFadeProgress, useLoopProgress, useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/Skeleton.styles';

/** Most queries finish sooner, and then no placeholder flashes. */
const FADE_DELAY_MS = 150;
const PULSE_DURATION_MS = 1600;

/** Pulses `children`, which have the shape of the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const styles = useStyles(buildStyles);
  const fadeProgress = useFadeProgress(FADE_DELAY_MS);
  const pulseProgress = useLoopProgress(PULSE_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: fadeProgress.get() * interpolate(pulseProgress.get(), [0, 0.5, 1], [1, 0.6, 1]),
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The placeholder of a line of text or, with a `height`, of a control. */
export function SkeletonBar({ width, height = 12 }: { width: DimensionValue; height?: number }) {
  const styles = useStyles(buildStyles);

  return <View style={[styles.bar, { width, height }]} />;
}
