import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Suspends the screen timeout, which would move the app to the background, while `isEnabled`. */
export function useWakeLock(isEnabled: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return;
    // Both calls reject on Android when the app has no activity, and then no screen is kept on.
    activateKeepAwakeAsync(tag).catch(noop);
    return () => void deactivateKeepAwake(tag).catch(noop);
  }, [isEnabled, tag]);
}
