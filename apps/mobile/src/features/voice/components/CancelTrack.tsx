import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { SLIDE_THRESHOLD, type RecordGesture } from '../hooks/useRecordGesture';
import { LevelMeter } from './LevelMeter';
import { buildStyles, MAX_FONT_SCALE } from './styles/RecordingPanel.styles';

interface CancelTrackProps {
  levels: readonly number[];
  gesture: RecordGesture;
}

/** The meter and the hint fade out in the first half of the slide, and "Cancel" fades in. */
export function CancelTrack({ levels, gesture }: CancelTrackProps) {
  const styles = useStyles(buildStyles);
  const { cancelProgress } = gesture;

  const fadeOutStyle = useAnimatedStyle(() => ({
    opacity: interpolate(cancelProgress.get(), [0, 0.5], [1, 0], 'clamp'),
  }));
  const fadeInStyle = useAnimatedStyle(() => ({
    opacity: interpolate(cancelProgress.get(), [0.4, 0.7], [0, 1], 'clamp'),
  }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -cancelProgress.get() * SLIDE_THRESHOLD }],
  }));

  return (
    <View style={styles.cancelTrack}>
      <Animated.View style={[styles.row, fadeOutStyle]}>
        <LevelMeter levels={levels} />
      </Animated.View>
      <Animated.View style={[styles.cancelLabel, labelStyle, fadeOutStyle]}>
        <Icon name="chevron-back" size={16} color="textMuted" />
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Slide to cancel
        </AppText>
      </Animated.View>
      <Animated.View aria-hidden style={[styles.cancelTarget, fadeInStyle]}>
        <Icon name="trash" size={20} color="danger" />
        <AppText variant="secondaryStrong" color="danger" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Cancel
        </AppText>
      </Animated.View>
    </View>
  );
}
