import type { PlatformAdapters } from '@/platform';
import { DeviceApi, isFinalRefusal, RelayConnection } from '@/relay';
import type { ErasedDevice } from '@/storage';

/**
 * Sends an erased device's final envelope, if it has one, then deletes the device at the relay.
 * Rejects when it is worth repeating. A refusal that is not retryable counts as done.
 */
export async function deleteRelayDevice(
  { adapters, relayUrl }: { adapters: PlatformAdapters; relayUrl: string },
  { finalEnvelope, ...credentials }: ErasedDevice,
  signal: AbortSignal,
): Promise<void> {
  const deviceApi = new DeviceApi(relayUrl, credentials);

  if (finalEnvelope) {
    const relay = new RelayConnection({
      relayUrl,
      accessToken: credentials.accessToken,
      registerDevice: () => deviceApi.registerDevice(null, signal),
      networkMonitor: adapters.networkMonitor,
      clock: adapters.clock,
    });
    relay.start();
    try {
      await relay.requestWithRetry(finalEnvelope.eventName, finalEnvelope.envelope, signal);
    } finally {
      relay.stop();
    }
  }

  try {
    await deviceApi.deleteDevice();
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
  }
}
