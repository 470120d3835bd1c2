import { base64, utf8 } from '@scure/base';
import { attempt } from 'es-toolkit';

import { decryptEnvelope, encryptEnvelope } from '@/crypto';
import type { IncomingEnvelope } from '@/relay';
import type { EncryptedPayload, Repositories } from '@/storage';

import type { SealedPairing } from '../pairing';
import { parsePayload, type ReceivedPayload } from './payload';

// Both functions advance the stored ratchet within the caller's transaction.

export async function encryptPayload(
  repositories: Repositories,
  { sessionKey, role }: SealedPairing,
  { envelopeId, payload }: { envelopeId: string; payload: string },
): Promise<EncryptedPayload> {
  const { ratchetState, ciphertext, nonce } = encryptEnvelope({
    sessionKey,
    role,
    ratchetState: await repositories.pairing.readRatchetState(),
    envelopeId,
    plaintext: utf8.decode(payload),
  });
  await repositories.pairing.writeRatchetState(ratchetState);
  return { ciphertext: base64.encode(ciphertext), nonce: base64.encode(nonce) };
}

/** Returns null, and leaves the ratchet as it was, when the envelope is forged or malformed. */
export async function decryptPayload(
  repositories: Repositories,
  { sessionKey, role }: SealedPairing,
  envelope: IncomingEnvelope,
): Promise<ReceivedPayload | null> {
  const currentRatchetState = await repositories.pairing.readRatchetState();
  const [, decrypted] = attempt(() => {
    const { ratchetState, plaintext } = decryptEnvelope({
      sessionKey,
      role,
      ratchetState: currentRatchetState,
      envelopeId: envelope.id,
      ciphertext: base64.decode(envelope.ciphertext),
      nonce: base64.decode(envelope.nonce),
    });
    return { ratchetState, payload: parsePayload(utf8.encode(plaintext)) };
  });
  if (!decrypted) return null;

  await repositories.pairing.writeRatchetState(decrypted.ratchetState);
  return decrypted.payload;
}
