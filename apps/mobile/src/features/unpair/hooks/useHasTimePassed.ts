import { useCallback, useSyncExternalStore } from 'react';

import { useAppService } from '@/shared/hooks';

/** A timer can fire slightly before `clock.now()` reaches its due time. */
const TIMER_MARGIN_MS = 100;

export function useHasTimePassed(timestamp: number): boolean {
  const { clock, visibility } = useAppService();

  const subscribeToTime = useCallback(
    (onChange: () => void) => {
      const startTimer = () =>
        clock.startTimer(onChange, Math.max(0, timestamp - clock.now()) + TIMER_MARGIN_MS);
      let cancelTimer = startTimer();
      // Timers do not run while the app is suspended.
      const removeListener = visibility.listen(() => {
        cancelTimer();
        cancelTimer = startTimer();
      });
      return () => {
        cancelTimer();
        removeListener();
      };
    },
    [clock, visibility, timestamp],
  );

  return useSyncExternalStore(subscribeToTime, () => clock.now() >= timestamp);
}
