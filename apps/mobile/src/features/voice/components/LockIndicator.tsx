import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { SLIDE_THRESHOLD, type RecordGesture } from '../hooks/useRecordGesture';
import { buildStyles } from './styles/LockIndicator.styles';

/** Rises at half the speed of the record button, which reaches it at the lock threshold. */
export function LockIndicator({ gesture }: { gesture: RecordGesture }) {
  const styles = useStyles(buildStyles);
  const { cancelProgress, lockProgress } = gesture;

  const dragStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - 2 * cancelProgress.get()),
    transform: [{ translateY: (-lockProgress.get() * SLIDE_THRESHOLD) / 2 }],
  }));

  return (
    <Animated.View style={[styles.indicator, dragStyle]}>
      <Icon name="lock-closed" size={18} color="primary" />
      <Icon name="chevron-up" size={18} color="textMuted" />
    </Animated.View>
  );
}
