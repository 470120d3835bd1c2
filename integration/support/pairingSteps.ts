import type { PairingState } from '@/services';

import { readPushToken, waitForPushToken } from './notificationSteps';
import type { Relay } from './relay';
import { seedPairing } from './seedPairing';
import { createClient, createStoppedClient, type TestClient } from './TestClient';
import { waitUntil } from './waitUntil';

export const SHARED_SECRET = 'river stone 42';

export interface ClientPair {
  initiator: TestClient;
  joiner: TestClient;
}

/** Resolves to the pairing state once it has one of `statuses`, also across a device reset. */
export async function waitForPairingStatus<Status extends PairingState['status']>(
  client: TestClient,
  ...statuses: Status[]
): Promise<Extract<PairingState, { status: Status }>> {
  const isExpected = (state: PairingState): state is Extract<PairingState, { status: Status }> =>
    statuses.some((status) => status === state.status);
  try {
    return await waitUntil(() => {
      if (client.app.state.get().status !== 'ready') return null;
      const state = client.pairing.state.get();
      return isExpected(state) && state;
    });
  } catch (cause) {
    const { status } = client.pairing.state.get();
    throw new Error(`pairing status is ${status}, expected ${statuses.join(' or ')}`, { cause });
  }
}

export async function createCode(client: TestClient): Promise<string[]> {
  client.pairing.createCode();
  return (await waitForPairingStatus(client, 'waiting')).words;
}

/** Takes two idle clients to `enteringSecret`, and returns the code. */
export async function joinClients({ initiator, joiner }: ClientPair): Promise<string[]> {
  const words = await createCode(initiator);
  const joinError = await joiner.pairing.joinWithCode(words);
  if (joinError) throw new Error(`joinWithCode returned ${joinError}`);
  await waitForPairingStatus(initiator, 'enteringSecret');
  return words;
}

export function submitSecrets(
  { initiator, joiner }: ClientPair,
  joinerSecret = SHARED_SECRET,
): void {
  initiator.pairing.submitSecret(SHARED_SECRET);
  joiner.pairing.submitSecret(joinerSecret);
}

export async function createIdleClients(relay: Relay): Promise<ClientPair> {
  const [initiator, joiner] = await Promise.all([createClient(relay), createClient(relay)]);
  return { initiator, joiner };
}

/** Returns two clients in `enteringSecret`, with their code. */
export async function createJoinedClients(relay: Relay): Promise<ClientPair & { words: string[] }> {
  const clients = await createIdleClients(relay);
  return { ...clients, words: await joinClients(clients) };
}

/** Returns two clients in `sealed`, with the code that paired them. */
export async function pairClientsByHandshake(
  relay: Relay,
): Promise<ClientPair & { words: string[] }> {
  const clients = await createJoinedClients(relay);
  submitSecrets(clients);
  for (const client of [clients.initiator, clients.joiner]) {
    await waitForPairingStatus(client, 'succeeded');
    client.pairing.dismissResult();
  }
  return clients;
}

/** Returns two connected clients in `sealed`. Skips the handshake, which costs more than most tests. */
export async function createPairedClients(relay: Relay): Promise<ClientPair> {
  const initiator = await createStoppedClient(relay);
  const joiner = await createStoppedClient(relay);
  await seedPairing(relay, { initiator, joiner });
  for (const client of [initiator, joiner]) {
    client.device.permissions.statuses.setKey('notifications', 'granted');
    await client.launch();
    await client.waitForConnection();
    // The traffic of the launch must not reach the test's interceptors.
    await waitUntil(() => client.proxy.findPackets({ event: 'room:state' })[0]);
    await waitForPushToken(relay, readPushToken(client));
  }
  return { initiator, joiner };
}
