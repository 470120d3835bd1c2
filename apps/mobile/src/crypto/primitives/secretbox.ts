import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { secretbox } from 'tweetnacl';

import { AuthenticationError, MalformedDataError } from '../errors';
import { assertLength, type Codec } from './codec';

const { keyLength, nonceLength, overheadLength: tagLength } = secretbox;

export function generateSymmetricKey(): Uint8Array {
  return randomBytes(keyLength);
}

export function generateNonce(): Uint8Array {
  return randomBytes(nonceLength);
}

/** XSalsa20-Poly1305. Returns `tag ‖ ciphertext`. */
export function encryptSecretbox(
  key: Uint8Array,
  nonce: Uint8Array,
  plaintext: Uint8Array,
): Uint8Array {
  assertLength('key', key, keyLength);
  // tweetnacl returns a view with a non-zero byteOffset, which code that reads `.buffer` misreads.
  return secretbox(plaintext, nonce, key).slice();
}

export function decryptSecretbox(
  key: Uint8Array,
  nonce: Uint8Array,
  ciphertext: Uint8Array,
): Uint8Array {
  assertLength('key', key, keyLength);
  assertLength('nonce', nonce, nonceLength);
  if (ciphertext.length < tagLength) {
    throw new MalformedDataError(
      `ciphertext length is ${ciphertext.length}, expected at least ${tagLength}`,
    );
  }
  const plaintext = secretbox.open(ciphertext, nonce, key);
  if (plaintext === null) {
    throw new AuthenticationError('secretbox authentication failed: wrong key or altered data');
  }
  return plaintext.slice();
}

/** Encrypts under a random nonce. Returns `nonce ‖ secretbox`. */
export function encryptWithKey(key: Uint8Array, plaintext: Uint8Array): Uint8Array {
  const nonce = generateNonce();
  return concatBytes(nonce, encryptSecretbox(key, nonce, plaintext));
}

/** Throws AuthenticationError for a wrong `key`, and MalformedDataError if `bytes` is too short. */
export function decryptWithKey(key: Uint8Array, bytes: Uint8Array): Uint8Array {
  return decryptSecretbox(key, bytes.subarray(0, nonceLength), bytes.subarray(nonceLength));
}

/** Encodes a value with `codec`, then encrypts it as `nonce ‖ secretbox` under `key`. */
export function createEncryptedCodec<T>(key: Uint8Array, codec: Codec<T>): Codec<T> {
  return {
    length: nonceLength + tagLength + codec.length,
    encode: (value) => encryptWithKey(key, codec.encode(value)),
    decode: (bytes) => codec.decode(decryptWithKey(key, bytes)),
  };
}
