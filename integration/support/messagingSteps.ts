import type { Message } from '@/services';

import type { Relay } from './relay';
import type { TestClient } from './TestClient';
import { waitUntil } from './waitUntil';

/** The relay commits one sender's envelopes one at a time, which is slow on a busy machine. */
export const BACKLOG_TIMEOUT_MS = 300_000;

export function createTexts(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `message ${index}`);
}

export async function sendTexts(client: TestClient, texts: string[]): Promise<void> {
  await Promise.all(texts.map((text) => client.conversation.sender.sendText(text)));
}

/** One column of every stored message, in display order. */
export function readMessageColumn(client: TestClient, column: 'id' | 'body' | 'status'): string[] {
  return client.device
    .queryDatabase(`SELECT ${column} FROM messages ORDER BY sequence`)
    .map(([value]) => String(value));
}

export async function waitForMessageCount(client: TestClient, count: number): Promise<void> {
  const query = 'SELECT count(*) FROM messages';
  await waitUntil(
    () => Number(client.device.queryDatabase(query)[0]?.[0]) >= count,
    BACKLOG_TIMEOUT_MS,
  );
}

/** Waits until every outgoing message of `client` has one of `statuses`. */
export async function waitForOutgoingStatus(
  client: TestClient,
  ...statuses: Message['status'][]
): Promise<void> {
  const placeholders = statuses.map(() => '?').join();
  // The newest message changes last, so this order ends the scan at its first row.
  const query = `SELECT 1 FROM messages WHERE is_outgoing AND status NOT IN (${placeholders})
    ORDER BY sequence DESC LIMIT 1`;
  await waitUntil(
    () => client.device.queryDatabase(query, statuses).length === 0,
    BACKLOG_TIMEOUT_MS,
  );
}

export async function countRoomEnvelopes(relay: Relay, client: TestClient): Promise<number> {
  const { roomId } = client.conversation.pairing;
  const rows = await relay.queryDatabase('SELECT 1 FROM envelopes WHERE room_id = $1', [roomId]);
  return rows.length;
}
