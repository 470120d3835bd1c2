import type { Relay } from './relay';
import type { TestClient } from './TestClient';
import { waitUntil } from './waitUntil';

/** How long the relay waits for a connected recipient before it sends a push. */
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;

export async function findDevicesByPushToken(relay: Relay, value: string): Promise<string[]> {
  const sql = "SELECT id FROM devices WHERE push_token->>'value' = $1";
  return (await relay.queryDatabase<{ id: string }>(sql, [value])).map(({ id }) => id);
}

/** Resolves to the id of the device that uploaded the push token `value`. */
export function waitForPushToken(relay: Relay, value: string): Promise<string> {
  return waitUntil(async () => (await findDevicesByPushToken(relay, value))[0]);
}

export function readPushToken({ device }: TestClient): string {
  return device.notifications.pushToken.get().value;
}

export function readNotifications({ device }: TestClient): string[] {
  return device.notifications.tray.get().map(({ body }) => body);
}

/** Waits until one more notification is in the tray. */
export async function waitForNotification(relay: Relay, client: TestClient): Promise<void> {
  const initialCount = readNotifications(client).length;
  await waitUntil(async () => {
    await client.device.notifications.fetchPushes(relay.url);
    return readNotifications(client).length > initialCount;
  });
}

/** Sends one text to the backgrounded `recipient`, and waits for its notification. */
export async function sendNotification(
  relay: Relay,
  sender: TestClient,
  recipient: TestClient,
): Promise<void> {
  await waitForPushToken(relay, readPushToken(recipient));
  await sender.conversation.sender.sendText('are you there?');
  await waitForNotification(relay, recipient);
}
