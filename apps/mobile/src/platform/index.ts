import type { Clock } from './clock';
import type { AppStateMonitor, NetworkMonitor } from './monitors';
import type { NativeCrypto } from './nativeCrypto';
import type { SecureStorage } from './secureStorage';
import type { SqlDatabase } from './sqlDatabase';

export type * from './clock';
export type * from './monitors';
export type * from './nativeCrypto';
export type * from './secureStorage';
export type * from './sqlDatabase';

/** Everything that the app needs from the phone. Each entry point passes its own set. */
export interface PlatformAdapters {
  secureStorage: SecureStorage;
  sqlDatabase: SqlDatabase;
  nativeCrypto: NativeCrypto;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  clock: Clock;
}
