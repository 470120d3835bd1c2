/** The pairing handshake: a key exchange, authenticated by SMP on the shared secret. */
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

import { computeHkdf } from '../primitives/kdf';
import { createInitiatorRatchet, createJoinerRatchet } from '../ratchet/doubleRatchet';
import { hashToScalar } from '../smp/group';
import {
  createSmpMessage1,
  processSmpMessage1,
  processSmpMessage2,
  processSmpMessage3,
  processSmpMessage4,
  type SmpInput,
} from '../smp/smp';
import { exchangeKeysAsInitiator, exchangeKeysAsJoiner, type KeyExchange } from './keyExchange';
import { createSmpFrameCodecs } from './messages';
import { normalizeSharedSecret } from './sharedSecret';
import type { Argon2idParameters, HandshakeOptions, HandshakeResult } from './types';

const ARGON2ID_PARAMETERS: Argon2idParameters = {
  memoryKib: 19 * 1024,
  iterations: 2,
  parallelism: 1,
};
const ARGON2ID_SALT_LENGTH = 16;
const FINGERPRINT_BYTE_LENGTH = 5;

/**
 * Runs one side of one pairing attempt. Resolves to `{ isMatch: false }` if the secrets differ.
 * Rejects with AuthenticationError or MalformedDataError if a message fails a check, and passes on
 * any error from `channel` or `deriveArgon2id`.
 */
export function runHandshake(options: HandshakeOptions): Promise<HandshakeResult> {
  return options.role === 'initiator'
    ? runInitiatorHandshake(options)
    : runJoinerHandshake(options);
}

async function runInitiatorHandshake(options: HandshakeOptions): Promise<HandshakeResult> {
  const { channel } = options;
  const exchange = await exchangeKeysAsInitiator(options);
  const secretHash = await hashSharedSecret(options, exchange);

  const input = createSmpInput(exchange, secretHash);
  const { smp1, smp2, smp3, smp4 } = createSmpFrameCodecs(exchange.deriveKey);
  const round1 = createSmpMessage1(input);
  channel.send(smp1.encode(round1.message));
  const round3 = processSmpMessage2(input, round1.state, smp2.decode(await channel.receive()));
  channel.send(smp3.encode(round3.message));
  const { isMatch } = processSmpMessage4(input, round3.state, smp4.decode(await channel.receive()));
  if (!isMatch) {
    return { isMatch: false };
  }

  const { rootKey, ...session } = deriveSession(exchange, secretHash);
  const ratchetState = createInitiatorRatchet(rootKey, exchange.peerRatchetPublicKey);
  return { isMatch: true, ...session, ratchetState };
}

async function runJoinerHandshake(options: HandshakeOptions): Promise<HandshakeResult> {
  const { channel } = options;
  const exchange = await exchangeKeysAsJoiner(options);
  const secretHash = await hashSharedSecret(options, exchange);

  const input = createSmpInput(exchange, secretHash);
  const { smp1, smp2, smp3, smp4 } = createSmpFrameCodecs(exchange.deriveKey);
  const round2 = processSmpMessage1(input, smp1.decode(await channel.receive()));
  channel.send(smp2.encode(round2.message));
  const round4 = processSmpMessage3(input, round2.state, smp3.decode(await channel.receive()));
  // Sent on a mismatch too, so that the initiator verifies the result for itself.
  channel.send(smp4.encode(round4.message));
  if (!round4.isMatch) {
    return { isMatch: false };
  }

  const { rootKey, ...session } = deriveSession(exchange, secretHash);
  const ratchetState = createJoinerRatchet(rootKey, exchange.ratchetKeyPair);
  return { isMatch: true, ...session, ratchetState };
}

function hashSharedSecret(
  { sharedSecret, deriveArgon2id }: HandshakeOptions,
  { deriveKey }: KeyExchange,
): Promise<Uint8Array> {
  const password = utf8ToBytes(normalizeSharedSecret(sharedSecret));
  const salt = deriveKey('salt').slice(0, ARGON2ID_SALT_LENGTH);
  return deriveArgon2id(password, salt, ARGON2ID_PARAMETERS);
}

/** The compared value depends on the key exchange, so it differs across a man in the middle. */
function createSmpInput(
  { transcriptHash, deriveKey }: KeyExchange,
  secretHash: Uint8Array,
): SmpInput {
  return { transcriptHash, secret: hashToScalar('smp-secret', [deriveKey('smp'), secretHash]) };
}

function deriveSession({ peerPublicKey, deriveKey }: KeyExchange, secretHash: Uint8Array) {
  return {
    peerPublicKey,
    sessionKey: computeHkdf('session-key', [deriveKey('session'), secretHash]),
    rootKey: computeHkdf('root-key', [deriveKey('root'), secretHash]),
    fingerprint: base32crockford.encode(deriveKey('fingerprint').slice(0, FINGERPRINT_BYTE_LENGTH)),
  };
}
