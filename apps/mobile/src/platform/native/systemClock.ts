import { requireNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';

import type { CancelTimer, Clock } from '../clock';

/** Implemented in modules/sotto-privacy/android. */
interface BackgroundTimerModule {
  waitForDelay(delayMs: number): Promise<void>;
}

/**
 * On Android, `setTimeout` does not fire until the app returns to the foreground. The timeout after
 * which a locked app closes its database starts in the background, and has to expire there.
 */
function startAndroidBackgroundTimer(callback: () => void, delayMs: number): CancelTimer {
  let isCancelled = false;
  const backgroundTimer = requireNativeModule<BackgroundTimerModule>('BackgroundTimer');
  void backgroundTimer.waitForDelay(delayMs).then(() => {
    if (!isCancelled) callback();
  });
  return () => {
    isCancelled = true;
  };
}

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    if (Platform.OS === 'android' && AppState.currentState === 'background') {
      return startAndroidBackgroundTimer(callback, delayMs);
    }
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
