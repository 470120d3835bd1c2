import type { PlatformAdapters } from '..';
import { createAppStateMonitor } from './appStateMonitor';
import { nativeCrypto } from './nativeCrypto';
import { createNetworkMonitor } from './networkMonitor';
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
    networkMonitor: createNetworkMonitor(appStateMonitor),
    appStateMonitor,
    clock: systemClock,
  };
}
