import type { Argon2idFunction } from '@/crypto';

/** Primitives that are too slow in JavaScript on Hermes. */
export interface NativeCrypto {
  /** Runs off the JavaScript thread. */
  deriveArgon2id: Argon2idFunction;
}
