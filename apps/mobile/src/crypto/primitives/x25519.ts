import { equalBytes } from '@noble/curves/utils.js';
import { hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import { box, scalarMult } from 'tweetnacl';

import { MalformedDataError } from '../errors';

export interface KeyPair {
  publicKey: Uint8Array;
  privateKey: Uint8Array;
}

export const X25519_KEY_LENGTH = 32;

// tweetnacl accepts low-order public keys. For any private key, scalarMult then returns zeros, and
// box.before returns HSalsa20 of those zeros.
const LOW_ORDER_SHARED_SECRET = new Uint8Array(X25519_KEY_LENGTH);
const LOW_ORDER_BOX_KEY = hexToBytes(
  '351f86faa3b988468a850122b65b0acece9c4826806aeee63de9c0da2bd7f91e',
);

export function generateKeyPair(): KeyPair {
  const privateKey = randomBytes(X25519_KEY_LENGTH);
  return { publicKey: scalarMult.base(privateKey), privateKey };
}

/** X25519. Throws MalformedDataError if `peerPublicKey` has low order. */
export function computeDiffieHellman(
  privateKey: Uint8Array,
  peerPublicKey: Uint8Array,
): Uint8Array {
  const sharedSecret = scalarMult(privateKey, peerPublicKey);
  assertContributory(sharedSecret, LOW_ORDER_SHARED_SECRET);
  return sharedSecret;
}

/** NaCl's `box.before`. Throws MalformedDataError if `peerPublicKey` has low order. */
export function computeBoxKey(privateKey: Uint8Array, peerPublicKey: Uint8Array): Uint8Array {
  const boxKey = box.before(peerPublicKey, privateKey);
  assertContributory(boxKey, LOW_ORDER_BOX_KEY);
  return boxKey;
}

function assertContributory(output: Uint8Array, lowOrderOutput: Uint8Array): void {
  if (equalBytes(output, lowOrderOutput)) {
    throw new MalformedDataError('peerPublicKey is a low-order X25519 point');
  }
}
