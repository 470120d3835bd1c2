import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { PrivateFiles, TemporaryFiles } from './fileStorage';
import type { AudioRecorder, MediaPicker, MediaProcessor } from './media';
import type { AppStateMonitor, AudioOutputMonitor, NetworkMonitor } from './monitors';
import type { NativeCrypto } from './nativeCrypto';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { SecureStorage } from './secureStorage';
import type { SqlDatabase } from './sqlDatabase';

export type * from './biometrics';
export type * from './clock';
export type * from './fileStorage';
export type * from './media';
export type * from './monitors';
export type * from './nativeCrypto';
export type * from './notifications';
export type * from './permissions';
export type * from './secureStorage';
export type * from './sqlDatabase';

/** Everything that the app needs from the phone. Each entry point passes its own set. */
export interface PlatformAdapters {
  secureStorage: SecureStorage;
  sqlDatabase: SqlDatabase;
  privateFiles: PrivateFiles;
  temporaryFiles: TemporaryFiles;
  nativeCrypto: NativeCrypto;
  biometrics: Biometrics;
  permissions: Permissions;
  notifications: Notifications;
  mediaPicker: MediaPicker;
  mediaProcessor: MediaProcessor;
  audioRecorder: AudioRecorder;
  audioOutputMonitor: AudioOutputMonitor;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  clock: Clock;
}
