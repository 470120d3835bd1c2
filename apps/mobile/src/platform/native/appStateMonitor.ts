import { atom } from 'nanostores';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateMonitor, AppVisibility } from '../monitors';

/** iOS reports `unknown` during launch, before the app is on screen. */
function toVisibility(status: AppStateStatus): AppVisibility {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppStateMonitor(): AppStateMonitor {
  const visibility = atom(toVisibility(AppState.currentState));
  AppState.addEventListener('change', (status) => visibility.set(toVisibility(status)));
  return { visibility };
}
