import type { NavigationState } from '@react-navigation/native';
import { useState } from 'react';

import type { AppState } from '@/services';

/** Keeps the session's screen stack in memory while locked. Any other status discards it. */
export function useRetainedNavigationState(status: AppState['status']) {
  const [navigationState, setNavigationState] = useState<NavigationState>();

  if (navigationState && status !== 'ready' && status !== 'locked') setNavigationState(undefined);

  return status === 'ready'
    ? { initialState: navigationState, onStateChange: setNavigationState }
    : {};
}
