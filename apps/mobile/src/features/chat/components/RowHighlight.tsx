import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/RowHighlight.styles';

interface RowHighlightProps {
  /** Owned by the list, so recycling the row does not restart the animation. */
  opacity: SharedValue<number>;
  isLastInGroup: boolean;
}

export function RowHighlight({ opacity, isLastInGroup }: RowHighlightProps) {
  const styles = useStyles(buildStyles);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      testID="row-highlight"
      style={[styles.highlight, isLastInGroup && styles.lastInGroup, animatedStyle]}
    />
  );
}
