import {
  argon2,
  Buffer as QuickCryptoBuffer,
  createCipheriv,
  createDecipheriv,
} from 'react-native-quick-crypto';
import nacl from 'tweetnacl';

import type { NativeCrypto } from '../nativeCrypto';

const ARGON2ID_OUTPUT_LENGTH = 32;
// libsodium's secretbox with a detached tag. `update` only buffers, and `final` returns all output.
const CHUNK_CIPHER = 'xsalsa20-poly1305';
const TAG_LENGTH = nacl.secretbox.overheadLength;

export const nativeCrypto: NativeCrypto = {
  deriveArgon2id(password, salt, { memoryKib, iterations, parallelism }) {
    const options = {
      message: password,
      nonce: salt,
      memory: memoryKib,
      passes: iterations,
      parallelism,
      tagLength: ARGON2ID_OUTPUT_LENGTH,
    };
    return new Promise((resolve, reject) => {
      argon2('argon2id', options, (error, output) => {
        if (error) return reject(error);
        // `output` is a Buffer, whose `slice` shares memory where a Uint8Array's copies it.
        resolve(new Uint8Array(output));
      });
    });
  },

  async encryptChunk(plaintext, nonce, key) {
    const cipher = createCipheriv(CHUNK_CIPHER, key, nonce);
    cipher.update(plaintext);
    const ciphertext = new Uint8Array(TAG_LENGTH + plaintext.length);
    ciphertext.set(cipher.final(), TAG_LENGTH);
    ciphertext.set(cipher.getAuthTag());
    return ciphertext;
  },

  async decryptChunk(ciphertext, nonce, key) {
    // The library accepts any tag for an empty message, so tweetnacl verifies that case.
    if (ciphertext.length <= TAG_LENGTH) return nacl.secretbox.open(ciphertext, nonce, key);

    const decipher = createDecipheriv(CHUNK_CIPHER, key, nonce);
    decipher.setAuthTag(QuickCryptoBuffer.from(ciphertext.subarray(0, TAG_LENGTH)));
    decipher.update(ciphertext.subarray(TAG_LENGTH));
    try {
      const plaintext = decipher.final();
      return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.byteLength);
    } catch {
      // `final` throws on a tag mismatch. A bad key length or a missing libsodium throws earlier.
      return null;
    }
  },
};
