import { AuthenticationError, MalformedDataError, runHandshake } from '@/crypto';
import type { NativeCrypto } from '@/platform';
import type { RelayConnection } from '@/relay';
import type { KeyStore } from '@/storage';

import type { HandshakeInbox } from './HandshakeInbox';
import type { PairingAttempt } from './PairingAttempt';
import type { NewPairing } from './PairingStore';
import { RelayHandshakeChannel } from './RelayHandshakeChannel';

export interface HandshakeDependencies {
  relay: RelayConnection;
  keyStore: KeyStore;
  deviceId: string;
  nativeCrypto: NativeCrypto;
}

/**
 * Runs the handshake of `attempt` over the relay. Resolves to null on a mismatch, which includes a
 * message that fails a check: both mean that the other side did not prove knowledge of the secret.
 */
export async function compareSecrets(
  { relay, keyStore, deviceId, nativeCrypto }: HandshakeDependencies,
  inbox: HandshakeInbox,
  attempt: PairingAttempt,
  sharedSecret: string,
): Promise<NewPairing | null> {
  const { role, codeWords, roomId, peerDeviceId, signal } = attempt;
  if (!roomId || !peerDeviceId) throw new Error('attempt has no roomId or peerDeviceId');

  const deviceKeyPair = await keyStore.readDeviceKeyPair();
  const channel = new RelayHandshakeChannel(relay, inbox, roomId, signal);
  try {
    const result = await runHandshake({
      role,
      roomId,
      codeWords,
      sharedSecret,
      deviceId,
      peerDeviceId,
      deviceKeyPair,
      deriveArgon2id: nativeCrypto.deriveArgon2id,
      channel,
    });
    // The initiator needs the joiner's last message, which the relay refuses after `room:leave`.
    await channel.flush();
    if (!result.isMatch) return null;

    const { fingerprint, sessionKey, peerPublicKey, ratchetState } = result;
    return { roomId, peerDeviceId, role, fingerprint, sessionKey, peerPublicKey, ratchetState };
  } catch (error) {
    if (error instanceof AuthenticationError || error instanceof MalformedDataError) return null;
    throw error;
  }
}
