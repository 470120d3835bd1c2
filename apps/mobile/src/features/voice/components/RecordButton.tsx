import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FADE_IN } from '@/shared/animations';
import { AppText, Icon, PermissionDialog } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { PRESSED_OPACITY, useTheme } from '@/theme';

import { SLIDE_THRESHOLD } from '../hooks/useRecordGesture';
import type { RecordingControls } from '../hooks/useRecordingControls';
import { LockIndicator } from './LockIndicator';
import { buildStyles } from './styles/RecordButton.styles';

const HALO_SCALE = 1.45;

export function RecordButton({ controls }: { controls: RecordingControls }) {
  const styles = useStyles(buildStyles);
  const { gradients } = useTheme();
  const { isHeld, hint, startLockedRecording } = controls;
  const { pan, phase, cancelProgress, lockProgress } = controls.gesture;

  const dragStyle = useAnimatedStyle(() => ({
    opacity: phase.get() === 'pressed' ? PRESSED_OPACITY : 1,
    transform: [
      { translateX: isHeld ? -cancelProgress.get() * SLIDE_THRESHOLD : 0 },
      { translateY: isHeld ? -lockProgress.get() * SLIDE_THRESHOLD : 0 },
    ],
  }));
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isHeld ? HALO_SCALE : 1) }],
  }));

  return (
    <View>
      {isHeld && <LockIndicator gesture={controls.gesture} />}
      {hint !== undefined && (
        <Animated.View entering={FADE_IN} style={styles.hintContainer}>
          <AppText variant="secondary" color="background" style={styles.hint}>
            {hint}
          </AppText>
        </Animated.View>
      )}
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="button"
          aria-label="Record voice note"
          // VoiceOver reports a double tap as `onAccessibilityTap`, TalkBack as `activate`.
          onAccessibilityTap={startLockedRecording}
          accessibilityActions={[{ name: 'activate', label: 'Start recording' }]}
          onAccessibilityAction={startLockedRecording}
        >
          <Animated.View style={dragStyle}>
            <Animated.View style={[styles.circle, styles.halo, haloStyle]} />
            <LinearGradient colors={gradients.primary} style={styles.circle}>
              <Icon name="mic" color="onPrimary" />
            </LinearGradient>
          </Animated.View>
        </View>
      </GestureDetector>
      <PermissionDialog
        permission={controls.isPermissionDenied ? 'microphone' : null}
        onClose={controls.dismissPermissionDialog}
      />
    </View>
  );
}
