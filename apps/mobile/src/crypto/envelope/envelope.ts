/**
 * An envelope has two layers of secretbox. The inner layer uses a single-use ratchet key. The outer
 * layer uses a key derived from sessionKey, and hides and authenticates the ratchet header. The two
 * keys are independent, so the layers can share one random nonce.
 */
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { createBytesCodec, createStructCodec, uint32Codec } from '../primitives/codec';
import { computeHkdf, computeHmac } from '../primitives/kdf';
import { decryptSecretbox, encryptSecretbox, generateNonce } from '../primitives/secretbox';
import { X25519_KEY_LENGTH } from '../primitives/x25519';
import { deriveReceivingKey, deriveSendingKey } from '../ratchet/doubleRatchet';
import type { RatchetHeader, RatchetState } from '../ratchet/types';
import { getPeerRole, type PairingRole } from '../role';
import { addPadding, removePadding } from './padding';

interface EnvelopeContext {
  sessionKey: Uint8Array;
  /** This device's role, for both encryption and decryption. */
  role: PairingRole;
  ratchetState: RatchetState;
  envelopeId: string;
}

interface EncryptedContent {
  ciphertext: Uint8Array;
  nonce: Uint8Array;
}

const headerCodec = createStructCodec<RatchetHeader>({
  publicKey: createBytesCodec(X25519_KEY_LENGTH),
  previousChainLength: uint32Codec,
  messageIndex: uint32Codec,
});

/** Pads and encrypts `plaintext`. Persist the returned `ratchetState` before sending the envelope. */
export function encryptEnvelope(
  input: EnvelopeContext & { plaintext: Uint8Array },
): EncryptedContent & { ratchetState: RatchetState } {
  const { sessionKey, role, ratchetState, envelopeId, plaintext } = input;
  const { state, header, messageKey } = deriveSendingKey(ratchetState);
  const headerBytes = headerCodec.encode(header);
  const nonce = generateNonce();

  const innerKey = deriveInnerKey(messageKey, headerBytes, envelopeId);
  const body = encryptSecretbox(innerKey, nonce, addPadding(plaintext));
  const outerKey = deriveOuterKey(sessionKey, role);
  const ciphertext = encryptSecretbox(outerKey, nonce, concatBytes(headerBytes, body));
  return { ratchetState: state, ciphertext, nonce };
}

/**
 * Throws AuthenticationError or MalformedDataError for an altered, reflected or replayed envelope.
 * The input `ratchetState` is never mutated, so it remains valid after a failure.
 */
export function decryptEnvelope(input: EnvelopeContext & EncryptedContent): {
  ratchetState: RatchetState;
  plaintext: Uint8Array;
} {
  const { sessionKey, role, ratchetState, envelopeId, ciphertext, nonce } = input;
  const outerKey = deriveOuterKey(sessionKey, getPeerRole(role));
  const headerAndBody = decryptSecretbox(outerKey, nonce, ciphertext);
  const headerBytes = headerAndBody.subarray(0, headerCodec.length);
  const body = headerAndBody.subarray(headerCodec.length);

  const { state, messageKey } = deriveReceivingKey(ratchetState, headerCodec.decode(headerBytes));
  const innerKey = deriveInnerKey(messageKey, headerBytes, envelopeId);
  return { ratchetState: state, plaintext: removePadding(decryptSecretbox(innerKey, nonce, body)) };
}

/** secretbox takes no associated data, so the header and `envelopeId` are bound through the key. */
function deriveInnerKey(
  messageKey: Uint8Array,
  header: Uint8Array,
  envelopeId: string,
): Uint8Array {
  return computeHmac(messageKey, concatBytes(header, utf8ToBytes(envelopeId)));
}

/** One key per direction, so that an envelope reflected to its sender fails authentication. */
function deriveOuterKey(sessionKey: Uint8Array, senderRole: PairingRole): Uint8Array {
  return computeHkdf(`envelope/${senderRole}`, [sessionKey]);
}
