import type { Argon2idFunction } from '@/crypto';

/** Primitives that are too slow in JavaScript on Hermes. */
export interface NativeCrypto {
  /** Runs off the JavaScript thread. */
  deriveArgon2id: Argon2idFunction;
  /** The same bytes as tweetnacl's `secretbox`: a 16-byte tag, then the ciphertext. */
  encryptChunk(plaintext: Uint8Array, nonce: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
  /** Resolves to null when authentication fails, which includes input shorter than a tag. */
  decryptChunk(
    ciphertext: Uint8Array,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Promise<Uint8Array | null>;
}
