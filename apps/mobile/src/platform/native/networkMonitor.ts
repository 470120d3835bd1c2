import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { atom } from 'nanostores';

import type { AppStateMonitor, NetworkMonitor } from '../monitors';

export function createNetworkMonitor(appStateMonitor: AppStateMonitor): NetworkMonitor {
  // By default NetInfo polls a Google address on iOS, and the app must contact only its relay.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // NetInfo's own `isConnected` is false for an unknown network type, on which the relay may be
  // reachable. Only a network that is known to be absent counts as offline.
  const isConnected = atom(true);
  NetInfo.addEventListener(({ type }) => isConnected.set(type !== NetInfoStateType.none));

  // iOS sends no network event to an app in the background.
  appStateMonitor.visibility.listen((visibility) => {
    if (visibility === 'active') void NetInfo.refresh();
  });

  return { isConnected };
}
