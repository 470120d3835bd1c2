import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { SLIDE_THRESHOLD, type RecordGesture } from '../hooks/useRecordGesture';
import { LevelMeter } from './LevelMeter';
import { buildStyles, MAX_FONT_SCALE } from './styles/RecordingPanel.styles';

interface CancelTrackProps {
  levels: readonly number[];
  gesture: RecordGesture;
}

/** The level meter fades out in the first half of the slide, and a bin fades in during the second. */
export function CancelTrack({ levels, gesture }: CancelTrackProps) {
  const styles = useStyles(buildStyles);
  const { cancelProgress } = gesture;

  const meterStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - 2 * cancelProgress.get()),
  }));
  const iconStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 2 * cancelProgress.get() - 1),
  }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -cancelProgress.get() * SLIDE_THRESHOLD }],
  }));

  return (
    <View style={styles.cancelTrack}>
      <Animated.View style={[styles.row, meterStyle]}>
        <LevelMeter levels={levels} />
      </Animated.View>
      <Animated.View style={[styles.cancelLabel, labelStyle]}>
        <Icon name="chevron-back" size={16} color="textMuted" />
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Slide to cancel
        </AppText>
      </Animated.View>
      <Animated.View style={[styles.cancelIcon, iconStyle]}>
        <Icon name="trash" size={20} color="danger" />
      </Animated.View>
    </View>
  );
}
