import type { UnpairState } from '@/services';

import {
  createPairedClients,
  sendTexts,
  waitForOutgoingStatus,
  waitUntil,
  type ClientPair,
  type Relay,
  type TestClient,
} from '../support';

export const ANSWER_TIMEOUT_MS = 7 * 24 * 60 * 60_000;
export const HISTORY_TEXT = 'see you at the ferry';

type UnpairStatus = UnpairState['status'];

export function getUnpairStatus(client: TestClient): UnpairStatus {
  return client.conversation.unpair.state.get().status;
}

export async function waitForUnpairStatus(client: TestClient, status: UnpairStatus): Promise<void> {
  await waitUntil(() => getUnpairStatus(client) === status);
}

/** Envelopes are ordered, so the peer has by then processed all that `sender` sent before. */
export async function deliverText(sender: TestClient, text = HISTORY_TEXT): Promise<void> {
  await sendTexts(sender, [text]);
  await waitForOutgoingStatus(sender, 'delivered');
}

/** Returns a pair with HISTORY_TEXT delivered, the initiator `pending` and the joiner `incoming`. */
export async function createClientsWithRequest(relay: Relay): Promise<ClientPair> {
  const clients = await createPairedClients(relay);
  await deliverText(clients.initiator);
  await clients.initiator.conversation.unpair.requestUnpair();
  await waitForUnpairStatus(clients.joiner, 'incoming');
  return clients;
}
