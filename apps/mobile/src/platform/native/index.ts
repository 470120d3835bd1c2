import type { PlatformAdapters } from '..';
import { createAppStateMonitor } from './appStateMonitor';
import { biometrics } from './biometrics';
import { nativeCrypto } from './nativeCrypto';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { createSqlDatabase } from './sqlDatabase';
import { systemClock } from './systemClock';

export { resolveRelayUrl } from './relayUrl';

/** Call once: the monitors stay subscribed for the lifetime of the process. */
export function createNativeAdapters(): PlatformAdapters {
  const appStateMonitor = createAppStateMonitor();
  return {
    secureStorage,
    sqlDatabase: createSqlDatabase(),
    nativeCrypto,
    biometrics,
    permissions,
    notifications: createNotifications(),
    networkMonitor: createNetworkMonitor(appStateMonitor),
    appStateMonitor,
    clock: systemClock,
  };
}
