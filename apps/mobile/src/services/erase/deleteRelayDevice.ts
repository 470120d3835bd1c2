import type { PlatformAdapters } from '@/platform';
import { DeviceApi, isFinalRefusal, RelayConnection } from '@/relay';
import type { ErasedDevice, FinalEnvelope } from '@/storage';

/**
 * After a refusal, the deletion of the device tells the peer that the pairing has ended. Only a
 * confirmation waits for quota, because nothing else makes the peer erase its copy.
 */
async function sendFinalEnvelope(
  relay: RelayConnection,
  { eventName, envelope }: FinalEnvelope,
  signal: AbortSignal,
): Promise<void> {
  relay.start();
  try {
    const result = await relay.requestWithRetry(eventName, envelope, signal);
    if (eventName === 'unpair:confirm' && !result.ok && result.error === 'quota_exceeded') {
      throw new Error(`${eventName} ${envelope.id} was refused with ${result.error}`);
    }
  } finally {
    relay.stop();
  }
}

/**
 * Sends an erased device's final envelope, if it has one, then deletes the device at the relay.
 * Rejects when a retry can succeed.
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
    await sendFinalEnvelope(relay, finalEnvelope, signal);
  }

  try {
    await deviceApi.deleteDevice();
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
  }
}
