import type { LayoutChangeEvent } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const LIFT_TIMING = {
  duration: 220,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};
const BLUR_INTENSITY = 36;
const PANEL_SCALE_RANGE = 0.15;

/**
 * Moves the menu's content from `startTop` to the position that layout gives it. Under Reduce
 * Motion, the content fades in at that position.
 */
export function useLiftAnimation(startTop: number) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const startOffset = useSharedValue(0);

  function startAnimation({ nativeEvent }: LayoutChangeEvent) {
    if (!isMotionReduced) startOffset.set(startTop - nativeEvent.layout.y);
    progress.set(withTiming(1, LIFT_TIMING));
  }

  const blurProps = useAnimatedProps(() => ({ intensity: BLUR_INTENSITY * progress.get() }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 0.6 * progress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : Math.ceil(progress.get()),
    transform: [{ translateY: startOffset.get() * (1 - progress.get()) }],
  }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: isMotionReduced ? 1 : 1 - PANEL_SCALE_RANGE * (1 - progress.get()) }],
  }));

  return { startAnimation, blurProps, scrimStyle, contentStyle, panelStyle };
}
