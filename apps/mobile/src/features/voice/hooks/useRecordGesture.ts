import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SLIDE_THRESHOLD = 80;
const HOLD_DELAY_MS = 150;

/** `interrupted` means that the system cancelled the touch. */
export type HoldResult = 'released' | 'cancelled' | 'locked' | 'interrupted';

export type RecordGesture = ReturnType<typeof useRecordGesture>;

interface RecordGestureCallbacks {
  onTap: () => void;
  onHoldStart: () => void;
  onHoldEnd: (result: HoldResult) => void;
}

/** Runs on the UI thread. Each `onHoldStart` is followed by at most one `onHoldEnd`. */
export function useRecordGesture({ onTap, onHoldStart, onHoldEnd }: RecordGestureCallbacks) {
  const phase = useSharedValue<'idle' | 'pressed' | 'held'>('idle');
  const cancelProgress = useSharedValue(0);
  const lockProgress = useSharedValue(0);

  const endHold = (result: HoldResult) => {
    'worklet';
    phase.set('idle');
    cancelProgress.set(withTiming(0));
    lockProgress.set(withTiming(0));
    scheduleOnRN(onHoldEnd, result);
  };

  const pan = Gesture.Pan()
    .withTestId('record-gesture')
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onBegin(() => phase.set('pressed'))
    .onStart(() => {
      phase.set('held');
      scheduleOnRN(onHoldStart);
    })
    .onUpdate(({ translationX, translationY }) => {
      if (phase.get() !== 'held') return;
      // Only the dominant axis counts, so a thumb that arcs upwards does not cancel.
      const isHorizontal = translationX < translationY;
      const progress = Math.max(0, -translationX, -translationY) / SLIDE_THRESHOLD;
      if (progress >= 1) {
        endHold(isHorizontal ? 'cancelled' : 'locked');
        return;
      }
      cancelProgress.set(isHorizontal ? progress : 0);
      lockProgress.set(isHorizontal ? 0 : progress);
    })
    .onFinalize((_event, isSuccess) => {
      if (phase.get() === 'held') endHold(isSuccess ? 'released' : 'interrupted');
      else if (phase.get() === 'pressed') scheduleOnRN(onTap);
      phase.set('idle');
    });

  return { pan, phase, cancelProgress, lockProgress };
}
