import type { Relay } from './relay';
import type { TestClient } from './TestClient';
import { waitUntil } from './waitUntil';

export async function readStorageKeys({ device }: TestClient): Promise<string[]> {
  return (await device.readStorage()).map(([key]) => key);
}

export async function readDeviceId(client: TestClient): Promise<string> {
  const credentials = await client.secureItems.credentials.read();
  if (!credentials) throw new Error('credentials are absent from secure storage');
  return credentials.deviceId;
}

export async function isDeviceRegistered(relay: Relay, deviceId: string): Promise<boolean> {
  const rows = await relay.queryDatabase('SELECT 1 FROM devices WHERE id = $1', [deviceId]);
  return rows.length > 0;
}

/** Waits for `erasing`, then does what the erase screen does when its animation ends. */
export async function finishErase(client: TestClient): Promise<void> {
  await waitUntil(() => client.status === 'erasing');
  await client.app.finishErase();
}

/** Waits until the relay has deleted every device that `client` erased. */
export async function waitForRelayCleanup(client: TestClient): Promise<void> {
  await waitUntil(async () => (await client.secureItems.erasedDevices.read()) === null);
}
