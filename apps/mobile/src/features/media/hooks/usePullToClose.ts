import { useCallback } from 'react';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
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
  // With `released`, the gallery reports the frames of its return animation, not the drag.
  const dragDistance = useSharedValue(0);
  // Reduce Motion skips that animation, so no release is reported and the drag itself must close.
  const closesDuringDrag = useReducedMotion();
  const hasClosed = useSharedValue(false);

  return useCallback(
    ({ translateY, velocityY, released }: VerticalPull) => {
      'worklet';
      const shouldClose = closesDuringDrag
        ? Math.abs(translateY) > CLOSE_DISTANCE
        : released && dragDistance.get() > CLOSE_DISTANCE;
      if (shouldClose && !hasClosed.get()) {
        hasClosed.set(true);
        scheduleOnRN(onClose);
      }
      dragDistance.set(released ? 0 : Math.abs(translateY + velocityY * PROJECTION_SECONDS));
    },
    [closesDuringDrag, dragDistance, hasClosed, onClose],
  );
}
