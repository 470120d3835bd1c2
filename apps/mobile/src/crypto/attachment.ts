import { secretbox } from 'tweetnacl';

import { uint32Codec } from './primitives/codec';
import { computeHkdf } from './primitives/kdf';

export function deriveFileKey(sessionKey: Uint8Array, fileSecret: Uint8Array): Uint8Array {
  return computeHkdf('attachment', [sessionKey, fileSecret]);
}

/**
 * `chunkIndex ‖ isFinalChunk ‖ zeros`. A file key encrypts one file, so the nonce need not be
 * random, and a reordered or truncated sequence of chunks fails authentication.
 */
export function buildChunkNonce(chunkIndex: number, isFinalChunk: boolean): Uint8Array {
  const nonce = new Uint8Array(secretbox.nonceLength);
  nonce.set([...uint32Codec.encode(chunkIndex), isFinalChunk ? 1 : 0]);
  return nonce;
}
