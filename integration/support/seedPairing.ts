import { randomUUID } from 'node:crypto';

import {
  generateKeyPair,
  generateSymmetricKey,
  getPeerRole,
  type PairingRole,
  type RatchetState,
} from '@/crypto';
import { createInitiatorRatchet, createJoinerRatchet } from '@/crypto/ratchet/doubleRatchet';
import { DeviceApi } from '@/relay';
import { generateIdentity } from '@/services/app/identity';
import { PairingStore } from '@/services/pairing/PairingStore';
import { KeyStore, LocalDatabase } from '@/storage';

import type { Relay } from './relay';
import type { TestClient } from './TestClient';

const FINGERPRINT = '7K2M9QXD';

/** Writes the result of a pairing, with new keys, to the relay and to two empty devices. */
export async function seedPairing(
  relay: Relay,
  clients: Record<PairingRole, TestClient>,
): Promise<void> {
  const identities = {
    initiator: await registerIdentity(relay, clients.initiator),
    joiner: await registerIdentity(relay, clients.joiner),
  };
  const roomId = await insertRoom(relay, identities.initiator.deviceId, identities.joiner.deviceId);
  const sessionKey = generateSymmetricKey();
  const ratchetStates = generateRatchetStates();

  for (const role of ['initiator', 'joiner'] as const) {
    const { storeKey, keyStore } = identities[role];
    const peer = identities[getPeerRole(role)];
    const { sqlDatabase, clock } = clients[role].device.createAdapters();
    const database = await LocalDatabase.open(sqlDatabase, storeKey);
    const pairingStore = new PairingStore(database, keyStore);
    await pairingStore.saveProvisionalPairing({
      roomId,
      role,
      peerDeviceId: peer.deviceId,
      peerPublicKey: peer.publicKey,
      fingerprint: FINGERPRINT,
      sessionKey,
      ratchetState: ratchetStates[role],
    });
    await pairingStore.markSealed(clock.now());
    await database.close();
  }
}

async function registerIdentity(relay: Relay, { secureItems }: TestClient) {
  const { credentials, storeKey } = await generateIdentity(secureItems);
  await new DeviceApi(relay.url, credentials).registerDevice(null, new AbortController().signal);
  const keyStore = new KeyStore(secureItems, storeKey);
  const { publicKey } = await keyStore.readDeviceKeyPair();
  return { deviceId: credentials.deviceId, publicKey, storeKey, keyStore };
}

/** Resolves to the id of a new room in the `paired` state. */
async function insertRoom(relay: Relay, initiatorId: string, joinerId: string) {
  const roomId = randomUUID();
  await relay.queryDatabase(
    "INSERT INTO rooms (id, state, created_at, expires_at) VALUES ($1, 'paired', now(), now())",
    [roomId],
  );
  await relay.queryDatabase(
    `INSERT INTO room_members (room_id, device_id, role, has_committed)
     VALUES ($1, $2, 'initiator', true), ($1, $3, 'joiner', true)`,
    [roomId, initiatorId, joinerId],
  );
  return roomId;
}

function generateRatchetStates(): Record<PairingRole, RatchetState> {
  const rootKey = generateSymmetricKey();
  const joinerKeyPair = generateKeyPair();
  return {
    initiator: createInitiatorRatchet(rootKey, joinerKeyPair.publicKey),
    joiner: createJoinerRatchet(rootKey, joinerKeyPair),
  };
}
