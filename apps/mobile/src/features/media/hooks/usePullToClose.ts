import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSE_DISTANCE = 120;
/** A flick counts for the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

interface VerticalPull {
  translateY: number;
  velocityY: number;
  released: boolean;
}

/** Returns the gallery's `onVerticalPull` worklet. */
export function usePullToClose(onClose: () => void) {
  // The gallery reports `released` on every frame of its return animation.
  const hasClosed = useSharedValue(false);

  return useCallback(
    ({ translateY, velocityY, released }: VerticalPull) => {
      'worklet';
      const distance = Math.abs(translateY + velocityY * PROJECTION_SECONDS);
      if (!released || distance < CLOSE_DISTANCE || hasClosed.get()) return;
      hasClosed.set(true);
      scheduleOnRN(onClose);
    },
    [hasClosed, onClose],
  );
}
