import { requireNativeModule } from 'expo';
import { atom } from 'nanostores';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import type { AppStateMonitor, AppVisibility } from '../monitors';
import { isPermissionRequestPending } from './permissions';

/** Implemented in modules/sotto-privacy/android. */
interface ActivityStopModule {
  addListener(eventName: 'onActivityStopped', listener: () => void): void;
}

/** iOS reports `unknown` during launch, before the app is on screen. */
function toVisibility(status: AppStateStatus): AppVisibility {
  // Android reports `background` for a paused activity, which is still on screen behind a prompt.
  const isBehindPrompt = Platform.OS === 'android' && isPermissionRequestPending();
  if (status === 'background' && !isBehindPrompt) return 'background';
  return status === 'active' ? 'active' : 'inactive';
}

export function createAppStateMonitor(): AppStateMonitor {
  const visibility = atom(toVisibility(AppState.currentState));
  AppState.addEventListener('change', (status) => visibility.set(toVisibility(status)));
  if (Platform.OS === 'android') {
    // `AppState` reports no change when the user leaves the app during a prompt.
    const activityStop = requireNativeModule<ActivityStopModule>('ActivityStop');
    activityStop.addListener('onActivityStopped', () => visibility.set('background'));
  }
  return { visibility };
}
