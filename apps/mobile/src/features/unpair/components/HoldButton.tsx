import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { AppText, ConfirmationDialog, Icon } from '@/shared/components';
import { useIsNarrowWindow, useStyles } from '@/shared/hooks';

import { useHoldGesture } from '../hooks/useHoldGesture';
import { buildStyles } from './styles/HoldButton.styles';

interface HoldButtonProps {
  label: string;
  /** The dialog that replaces the hold for screen readers, Voice Control and Switch Control. */
  confirmation: { title: string; message: string; confirmLabel: string };
  onComplete: () => void;
}

export function HoldButton({ label, confirmation, onComplete }: HoldButtonProps) {
  const styles = useStyles(buildStyles);
  const isNarrowWindow = useIsNarrowWindow();
  const isMotionReduced = useReducedMotion();
  const { gesture, progress, remainingSeconds } = useHoldGesture(onComplete);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const fillStyle = useAnimatedStyle(() =>
    isMotionReduced ? { opacity: progress.get() } : { transform: [{ scaleX: progress.get() }] },
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          accessibilityHint="Double tap to confirm without holding"
          // VoiceOver reports a double tap as `onAccessibilityTap`, TalkBack as `activate`.
          onAccessibilityTap={() => setIsDialogVisible(true)}
          accessibilityActions={[{ name: 'activate', label: confirmation.confirmLabel }]}
          onAccessibilityAction={() => setIsDialogVisible(true)}
          style={styles.button}
        >
          <Animated.View style={[styles.fill, fillStyle]} />
          {!isNarrowWindow && <Icon name="flame" size={18} color="onPrimary" />}
          <AppText variant="headline" color="onPrimary" align="center" style={styles.label}>
            {remainingSeconds === null ? label : `Keep holding… ${remainingSeconds}`}
          </AppText>
        </View>
      </GestureDetector>
      <ConfirmationDialog
        {...confirmation}
        isVisible={isDialogVisible}
        isDestructive
        cancelLabel="Cancel"
        onConfirm={() => {
          setIsDialogVisible(false);
          onComplete();
        }}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
