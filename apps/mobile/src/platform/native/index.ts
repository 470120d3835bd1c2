import type { PlatformAdapters } from '..';
import { createAppStateMonitor } from './appStateMonitor';
import { audioOutputMonitor } from './audioOutputMonitor';
import { createAudioRecorder } from './audioRecorder';
import { biometrics } from './biometrics';
import { encodeJpeg } from './imageEncoding';
import { mediaPicker } from './mediaPicker';
import { nativeCrypto } from './nativeCrypto';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { privateFiles } from './privateFiles';
import { secureStorage } from './secureStorage';
import { createSqlDatabase } from './sqlDatabase';
import { systemClock } from './systemClock';
import { temporaryFiles } from './temporaryFiles';
import { compressVideo, extractVideoFrame, readVideoDurationMs } from './videoProcessing';

export { resolveRelayUrl } from './relayUrl';

/** Call once: the monitors stay subscribed for the lifetime of the process. */
export function createNativeAdapters(): PlatformAdapters {
  const appStateMonitor = createAppStateMonitor();
  return {
    secureStorage,
    sqlDatabase: createSqlDatabase(),
    privateFiles,
    temporaryFiles,
    nativeCrypto,
    biometrics,
    permissions,
    notifications: createNotifications(),
    mediaPicker,
    mediaProcessor: { encodeJpeg, readVideoDurationMs, extractVideoFrame, compressVideo },
    audioRecorder: createAudioRecorder(),
    audioOutputMonitor,
    networkMonitor: createNetworkMonitor(appStateMonitor),
    appStateMonitor,
    clock: systemClock,
  };
}
