import {
  createPairedClients,
  runCleanups,
  waitUntil,
  type RelayProcess,
  type TestClient,
} from '../../integration/support';

export interface HistoryMessage {
  sender: 'initiator' | 'joiner';
  text: string;
}

/**
 * Pairs two devices and exchanges `history` through the real services in Node, which is faster
 * than through the screens. Returns each device's storage, with the first `readCount` messages read.
 */
export async function createPairedStorage(
  relay: RelayProcess,
  history: HistoryMessage[],
  readCount = history.length,
) {
  try {
    const clients = await createPairedClients(relay);
    for (const [index, { sender, text }] of history.entries()) {
      await clients[sender].conversation.sender.sendText(text);
      // Messages are ordered by arrival, so each side waits for its turn.
      if (history[index + 1]?.sender !== sender) await waitForDelivery(clients[sender]);
    }
    await clients.initiator.conversation.timeline.markRead(readCount);
    await clients.joiner.conversation.timeline.markRead(readCount);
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
