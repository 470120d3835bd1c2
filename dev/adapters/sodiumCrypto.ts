import { concatBytes } from '@noble/hashes/utils.js';
import sodium from 'libsodium-wrappers-sumo';

import type { Argon2idFunction } from '@/crypto';
import type { NativeCrypto } from '@/platform';

const ARGON2ID_OUTPUT_LENGTH = 32;

export const deriveArgon2id: Argon2idFunction = async (password, salt, parameters) => {
  if (parameters.parallelism !== 1) {
    throw new Error(`libsodium requires parallelism 1, received ${parameters.parallelism}`);
  }
  await sodium.ready;
  return sodium.crypto_pwhash(
    ARGON2ID_OUTPUT_LENGTH,
    password,
    salt,
    parameters.iterations,
    parameters.memoryKib * 1024,
    sodium.crypto_pwhash_ALG_ARGON2ID13,
  );
};

/** For tests: uses 1/1024 of `memoryKib`, so the result still depends on every parameter. */
export const deriveLowCostArgon2id: Argon2idFunction = (password, salt, parameters) =>
  deriveArgon2id(password, salt, { ...parameters, memoryKib: parameters.memoryKib / 1024 });

export const encryptChunk: NativeCrypto['encryptChunk'] = async (plaintext, nonce, key) => {
  await sodium.ready;
  return sodium.crypto_secretbox_easy(plaintext, nonce, key);
};

export const decryptChunk: NativeCrypto['decryptChunk'] = async (ciphertext, nonce, key) => {
  await sodium.ready;
  try {
    return sodium.crypto_secretbox_open_easy(ciphertext, nonce, key);
  } catch {
    return null;
  }
};

/** Returns the nonce followed by the secretbox. Requires `sodium.ready`. */
export function encryptFile(plaintext: Uint8Array, key: Uint8Array): Uint8Array {
  const nonce = sodium.randombytes_buf(sodium.crypto_secretbox_NONCEBYTES);
  return concatBytes(nonce, sodium.crypto_secretbox_easy(plaintext, nonce, key));
}

/** Throws when `key` is wrong. Requires `sodium.ready`. */
export function decryptFile(file: Uint8Array, key: Uint8Array): Uint8Array {
  const nonce = file.subarray(0, sodium.crypto_secretbox_NONCEBYTES);
  return sodium.crypto_secretbox_open_easy(file.subarray(nonce.length), nonce, key);
}
