import type { Message } from '@/services';

import { loadTimelineMessages, sendFiles } from '../media/helpers';
import { createPhoto } from '../media/sampleFiles';
import { waitForOutgoingStatus, waitUntil, type TestClient } from '../support';

export const HOUR_MS = 60 * 60_000;
export const DAY_MS = 24 * HOUR_MS;
/** Longer than the relay keeps an envelope. */
export const ENVELOPE_EXPIRY_MS = 31 * DAY_MS;
/** In lower case, so that a search for it also finds its folded copy. */
export const PRIVATE_TEXT = 'the spare key is in the shed';

const SMALL_PHOTO_BYTES = 2_000;

function readLatestOutgoingId({ device }: TestClient): string {
  const query = 'SELECT id FROM messages WHERE is_outgoing ORDER BY sequence DESC LIMIT 1';
  return String(device.queryDatabase(query)[0]?.[0]);
}

/** Resolves to the message id once the text is queued. */
export async function queueText(client: TestClient, text: string): Promise<string> {
  await client.conversation.sender.sendText(text);
  return readLatestOutgoingId(client);
}

/** Resolves to the message id once the photo is queued. */
export async function queuePhoto(client: TestClient, caption = ''): Promise<string> {
  await sendFiles(client, [createPhoto(SMALL_PHOTO_BYTES)], caption);
  return readLatestOutgoingId(client);
}

/** Waits until no client has a transfer, or a payload without a receipt. */
export async function waitForEmptyQueues(...clients: TestClient[]): Promise<void> {
  const query = 'SELECT 1 FROM outbox UNION ALL SELECT 1 FROM transfers';
  await waitUntil(() => clients.every(({ device }) => device.queryDatabase(query).length === 0));
}

export async function deliverText(client: TestClient, text: string): Promise<string> {
  const messageId = await queueText(client, text);
  await waitForEmptyQueues(client);
  return messageId;
}

export async function deliverPhoto(client: TestClient, caption = ''): Promise<string> {
  const messageId = await queuePhoto(client, caption);
  await waitForEmptyQueues(client);
  return messageId;
}

export function corruptNextEnvelope(recipient: TestClient): void {
  recipient.proxy.alterNext({ event: 'envelope:new' }, (payload) => ({
    ...payload,
    ciphertext: Buffer.alloc(400).toString('base64'),
  }));
}

/** Sends a text that `recipient` rejects, and resolves to its id once it has failed. */
export async function sendFailedText(
  sender: TestClient,
  recipient: TestClient,
  text: string,
): Promise<string> {
  corruptNextEnvelope(recipient);
  const messageId = await queueText(sender, text);
  await waitForOutgoingStatus(sender, 'failed');
  return messageId;
}

export async function findMessage(client: TestClient, id: string): Promise<Message | undefined> {
  return (await loadTimelineMessages(client)).find((message) => message.id === id);
}

export function listTablesContaining({ device }: TestClient, text: string): string[] {
  return device
    .queryDatabase("SELECT name FROM sqlite_master WHERE type = 'table'")
    .map(([name]) => String(name))
    .filter((name) => device.queryDatabase(`SELECT * FROM ${name}`).join().includes(text));
}

export function countSentEnvelopes({ proxy }: TestClient): number {
  return proxy.findPackets({ kind: 'request', event: 'envelope:send' }).length;
}
