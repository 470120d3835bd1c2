import type { PairingRole } from '@/crypto';

import {
  createJoinedClients,
  submitSecrets,
  waitForPairingStatus,
  waitUntil,
  type ClientPair,
  type PacketFilter,
  type Relay,
  type TestClient,
} from '../support';

export const MINUTE_MS = 60_000;
export const ROLES: PairingRole[] = ['initiator', 'joiner'];
/** Each side sends a hello, one key exchange message and two SMP messages. */
export const STEP_INDEXES = [0, 1, 2, 3];
export const ROLE_STEPS = ROLES.flatMap((role) =>
  STEP_INDEXES.map((stepIndex) => ({ role, stepIndex })),
);
export const EMPTY_STORAGE = { rowCount: 0, hasSessionKey: false };

export const COMMIT_REQUEST: PacketFilter = { kind: 'request', event: 'pair:commit' };
const COMMIT_RESPONSE: PacketFilter = { kind: 'response', event: 'pair:commit' };
export const JOIN_RESPONSE: PacketFilter = { kind: 'response', event: 'room:join' };
export const CREATE_RESPONSE: PacketFilter = { kind: 'response', event: 'room:create' };
export const INCOMING_STEP: PacketFilter = { kind: 'event', event: 'pair:msg' };

export function matchOutgoingStep(stepIndex: number): PacketFilter {
  return { kind: 'request', event: 'pair:msg', payload: { stepIndex } };
}

export function matchIncomingStep(stepIndex: number): PacketFilter {
  return { ...INCOMING_STEP, payload: { stepIndex } };
}

export function matchRoomState(state: string): PacketFilter {
  return { event: 'room:state', payload: { state } };
}

/** Resolves to the payload of the first matching packet, including one that has already passed. */
export async function waitForPacket(client: TestClient, filter: PacketFilter) {
  return (await waitUntil(() => client.proxy.findPackets(filter)[0])).payload;
}

/** Resolves to `succeeded` or the failure reason. */
export async function waitForOutcome(client: TestClient): Promise<string> {
  const state = await waitForPairingStatus(client, 'succeeded', 'sealed', 'failed');
  return state.status === 'failed' ? state.reason : 'succeeded';
}

/** Resolves to the initiator's outcome and the joiner's. */
export function waitForOutcomes({ initiator, joiner }: ClientPair): Promise<string[]> {
  return Promise.all([waitForOutcome(initiator), waitForOutcome(joiner)]);
}

export async function readPairingStorage({ device }: TestClient) {
  const entries = await device.readStorage();
  return {
    rowCount: device.queryDatabase('SELECT id FROM pairing').length,
    hasSessionKey: entries.some(([key]) => key === 'secure-storage/sessionKey'),
  };
}

/** Both sides have matched. The relay has the initiator's commit; the joiner's is held. */
export async function createHalfCommittedClients(relay: Relay) {
  const clients = await createJoinedClients(relay);
  const joinerCommit = clients.joiner.proxy.holdNext(COMMIT_REQUEST);
  submitSecrets(clients);
  await waitForPacket(clients.initiator, COMMIT_RESPONSE);
  return { ...clients, joinerCommit: await joinerCommit };
}

/** Resolves to the room id and the initiator's device id, as the relay told the joiner. */
export async function readJoinResult({ joiner }: ClientPair) {
  const { roomId, peerDeviceId } = await waitForPacket(joiner, JOIN_RESPONSE);
  return { roomId: String(roomId), initiatorDeviceId: String(peerDeviceId) };
}
