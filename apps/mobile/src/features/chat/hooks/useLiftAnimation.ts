import type { LayoutChangeEvent } from 'react-native';
import {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const LIFT_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const BLUR_INTENSITY = 36;

/** Moves the menu's content from `startTop` to the position that layout gives it. */
export function useLiftAnimation(startTop: number) {
  const progress = useSharedValue(0);
  const startOffset = useSharedValue(0);

  function startAnimation({ nativeEvent }: LayoutChangeEvent) {
    startOffset.set(startTop - nativeEvent.layout.y);
    progress.set(withTiming(1, LIFT_TIMING));
  }

  const blurProps = useAnimatedProps(() => ({ intensity: BLUR_INTENSITY * progress.get() }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 0.6 * progress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
    transform: [{ translateY: startOffset.get() * (1 - progress.get()) }],
  }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.85 + 0.15 * progress.get() }],
  }));

  return { startAnimation, blurProps, scrimStyle, contentStyle, panelStyle };
}
