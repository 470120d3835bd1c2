import { createScriptedCodec, type MediaCodec } from '../../dev/adapters';
import { sendContent, type ScriptedContent } from '../../dev/demo/sendContent';
import {
  createPairedClients,
  runCleanups,
  waitUntil,
  type ClientPair,
  type RelayProcess,
  type TestClient,
} from '../../integration/support';
import { readSample } from './samples';

export type HistoryMessage = ScriptedContent & { sender: 'initiator' | 'joiner' };

export interface StorageOptions {
  /** The number of leading messages that are read. The default is all of them. */
  readCount?: number;
  /** A photo or a video can be displayed only if this is a real codec. */
  codec?: MediaCodec;
  /** Runs after the history is exchanged, to set up any other state. */
  arrange?: (clients: ClientPair) => Promise<void>;
}

/**
 * Pairs two devices and exchanges `history` through the real services in Node, which is faster
 * than through the screens. Returns each device's storage.
 */
export async function createPairedStorage(
  relay: RelayProcess,
  history: HistoryMessage[],
  { readCount = history.length, codec = createScriptedCodec(), arrange }: StorageOptions = {},
) {
  try {
    const clients = await createPairedClients(relay);
    for (const { device } of [clients.initiator, clients.joiner]) {
      device.permissions.statuses.setKey('microphone', 'granted');
      device.mediaProcessor.codec = codec;
    }
    for (const [index, message] of history.entries()) {
      const client = clients[message.sender];
      await sendContent(client, message, readSample);
      // Messages are ordered by arrival, and the next one could overtake an upload or the peer's text.
      const isSenderChanging = history[index + 1]?.sender !== message.sender;
      if (isSenderChanging || 'media' in message) await waitForDelivery(client);
    }
    await clients.initiator.conversation.timeline.markRead(readCount);
    await clients.joiner.conversation.timeline.markRead(readCount);
    await arrange?.(clients);
    return {
      initiator: await clients.initiator.device.readStorage(),
      joiner: await clients.joiner.device.readStorage(),
    };
  } finally {
    await runCleanups();
  }
}

async function waitForDelivery({ device }: TestClient): Promise<void> {
  const sql = "SELECT id FROM messages WHERE status != 'delivered' LIMIT 1";
  await waitUntil(() => device.queryDatabase(sql).length === 0);
}
