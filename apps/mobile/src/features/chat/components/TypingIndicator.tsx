import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useLoopProgress, usePeerName, useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/TypingIndicator.styles';

const LOOP_DURATION_MS = 1200;
/** The loop progress at which each dot is highest. */
const DOT_PEAKS = [0.2, 0.35, 0.5];
const RISE_PROGRESS = 0.2;
const RISE_DISTANCE = 3;

function TypingDot({ progress, peak }: { progress: SharedValue<number>; peak: number }) {
  const styles = useStyles(buildStyles);
  const animatedStyle = useAnimatedStyle(() => {
    const inputRange = [peak - RISE_PROGRESS, peak, peak + RISE_PROGRESS];
    const level = interpolate(progress.get(), inputRange, [0, 1, 0], 'clamp');
    return { opacity: (1 + level) / 2, transform: [{ translateY: -level * RISE_DISTANCE }] };
  });

  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator() {
  const styles = useStyles(buildStyles);
  const { peerName } = usePeerName();
  const progress = useLoopProgress(LOOP_DURATION_MS);

  return (
    <View accessible role="img" aria-label={`${peerName} is typing`} style={styles.bubble}>
      {DOT_PEAKS.map((peak) => (
        <TypingDot key={peak} progress={progress} peak={peak} />
      ))}
    </View>
  );
}
