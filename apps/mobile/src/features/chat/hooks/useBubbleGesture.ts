import { Gesture } from 'react-native-gesture-handler';
import { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { triggerImpactHaptic } from '@/shared/utils';

const LONG_PRESS_DURATION_MS = 350;
/** Above the voice seek bar's threshold, so a drag that starts on a waveform seeks. */
const ACTIVATION_DISTANCE = 20;
/** A larger vertical movement before activation fails the swipe, and the list scrolls. */
const VERTICAL_TOLERANCE = 10;
/** The strip at the left edge that belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 28;
const REPLY_DISTANCE = 56;
const RETURN_TIMING = { duration: 180 };

interface BubbleGestureOptions {
  isSwipeEnabled: boolean;
  onSwipe: () => void;
  /** `bubbleTop` is in window coordinates. */
  onLongPress: (bubbleTop: number) => void;
}

export function useBubbleGesture({ isSwipeEnabled, onSwipe, onLongPress }: BubbleGestureOptions) {
  const dragDistance = useSharedValue(0);

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .onStart(({ absoluteY, y }) => scheduleOnRN(onLongPress, absoluteY - y));

  const swipe = Gesture.Pan()
    .enabled(isSwipeEnabled)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onUpdate(({ translationX }) => {
      if (translationX >= REPLY_DISTANCE && dragDistance.get() < REPLY_DISTANCE) {
        scheduleOnRN(triggerImpactHaptic);
      }
      dragDistance.set(Math.max(0, translationX));
    })
    .onEnd((_event, isSuccess) => {
      if (isSuccess && dragDistance.get() >= REPLY_DISTANCE) scheduleOnRN(onSwipe);
      dragDistance.set(withTiming(0, RETURN_TIMING));
    });

  const bubbleStyle = useAnimatedStyle(() => {
    // Past REPLY_DISTANCE the bubble moves at a quarter of the finger's speed.
    const overshoot = Math.max(0, dragDistance.get() - REPLY_DISTANCE);
    return { transform: [{ translateX: dragDistance.get() - overshoot * 0.75 }] };
  });

  const indicatorStyle = useAnimatedStyle(() => {
    const range = [REPLY_DISTANCE / 3, REPLY_DISTANCE];
    const progress = interpolate(dragDistance.get(), range, [0, 1], 'clamp');
    return { opacity: progress, transform: [{ scale: progress }] };
  });

  return { gesture: Gesture.Race(swipe, longPress), bubbleStyle, indicatorStyle };
}
