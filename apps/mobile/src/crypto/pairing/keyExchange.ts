/** Handshake steps 1 to 3: a hybrid key exchange. Its result is unauthenticated until SMP matches. */
import { equalBytes } from '@noble/curves/utils.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { ml_kem768_x25519 as hybridKem } from '@noble/post-quantum/hybrid.js';

import { AuthenticationError, rethrowAsMalformed } from '../errors';
import { computeHash, computeHkdf } from '../primitives/kdf';
import { generateNonce } from '../primitives/secretbox';
import { computeBoxKey, generateKeyPair, type KeyPair } from '../primitives/x25519';
import {
  encapsulationCodec,
  initiatorHelloCodec,
  joinerHelloCodec,
  nonceRevealCodec,
} from './messages';
import { encodePairingCode } from './pairingCode';
import type { HandshakeOptions } from './types';

export interface KeyExchange {
  peerPublicKey: Uint8Array;
  transcriptHash: Uint8Array;
  deriveKey: (label: string) => Uint8Array;
}

export async function exchangeKeysAsInitiator(
  options: HandshakeOptions,
): Promise<KeyExchange & { peerRatchetPublicKey: Uint8Array }> {
  const { channel } = options;
  const kemKeyPair = hybridKem.keygen();
  const nonce = generateNonce();
  const initiatorHello = initiatorHelloCodec.encode({
    deviceId: utf8ToBytes(options.deviceId),
    devicePublicKey: options.deviceKeyPair.publicKey,
    kemPublicKey: kemKeyPair.publicKey,
    nonceCommitment: commitToNonce(nonce),
  });
  channel.send(initiatorHello);

  const joinerHello = await channel.receive();
  const peer = joinerHelloCodec.decode(joinerHello);
  verifyDeviceId(peer.deviceId, options.peerDeviceId);

  const encapsulation = await channel.receive();
  const { kemCiphertext, ratchetPublicKey } = encapsulationCodec.decode(encapsulation);
  const kemSecret = rethrowAsMalformed('kemCiphertext is invalid', () =>
    hybridKem.decapsulate(kemCiphertext, kemKeyPair.secretKey),
  );

  const nonceReveal = nonceRevealCodec.encode(nonce);
  channel.send(nonceReveal);

  const transcript = [initiatorHello, joinerHello, encapsulation, nonceReveal];
  return {
    ...completeKeyExchange(options, peer.devicePublicKey, kemSecret, transcript),
    peerRatchetPublicKey: ratchetPublicKey,
  };
}

export async function exchangeKeysAsJoiner(
  options: HandshakeOptions,
): Promise<KeyExchange & { ratchetKeyPair: KeyPair }> {
  const { channel } = options;
  const joinerHello = joinerHelloCodec.encode({
    deviceId: utf8ToBytes(options.deviceId),
    devicePublicKey: options.deviceKeyPair.publicKey,
  });
  channel.send(joinerHello);

  const initiatorHello = await channel.receive();
  const peer = initiatorHelloCodec.decode(initiatorHello);
  verifyDeviceId(peer.deviceId, options.peerDeviceId);

  const { cipherText: kemCiphertext, sharedSecret: kemSecret } = rethrowAsMalformed(
    'kemPublicKey is invalid',
    () => hybridKem.encapsulate(peer.kemPublicKey),
  );
  const ratchetKeyPair = generateKeyPair();
  const encapsulation = encapsulationCodec.encode({
    kemCiphertext,
    ratchetPublicKey: ratchetKeyPair.publicKey,
    nonce: generateNonce(),
  });
  channel.send(encapsulation);

  const nonceReveal = await channel.receive();
  if (!equalBytes(commitToNonce(nonceRevealCodec.decode(nonceReveal)), peer.nonceCommitment)) {
    throw new AuthenticationError('revealed nonce does not match nonceCommitment');
  }

  const transcript = [initiatorHello, joinerHello, encapsulation, nonceReveal];
  return {
    ...completeKeyExchange(options, peer.devicePublicKey, kemSecret, transcript),
    ratchetKeyPair,
  };
}

/**
 * Each side fixes its input before it sees the other's nonce, so a man in the middle cannot search
 * for two transcripts with the same 40-bit fingerprint.
 */
function commitToNonce(nonce: Uint8Array): Uint8Array {
  return computeHash('nonce-commitment', [nonce]);
}

function verifyDeviceId(receivedDeviceId: Uint8Array, peerDeviceId: string): void {
  if (!equalBytes(receivedDeviceId, utf8ToBytes(peerDeviceId))) {
    throw new AuthenticationError('deviceId in the hello message does not match peerDeviceId');
  }
}

function completeKeyExchange(
  { roomId, codeWords, deviceKeyPair }: HandshakeOptions,
  peerPublicKey: Uint8Array,
  kemSecret: Uint8Array,
  transcript: Uint8Array[],
): KeyExchange {
  const transcriptHash = computeHash('transcript', [utf8ToBytes(roomId), ...transcript]);
  const boxKey = computeBoxKey(deviceKeyPair.privateKey, peerPublicKey);
  const secrets = [kemSecret, boxKey, encodePairingCode(codeWords)];
  return {
    peerPublicKey,
    transcriptHash,
    deriveKey: (label) => computeHkdf(label, secrets, { salt: transcriptHash }),
  };
}
