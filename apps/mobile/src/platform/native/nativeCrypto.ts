import { argon2 } from 'react-native-quick-crypto';

import type { NativeCrypto } from '../nativeCrypto';

const ARGON2ID_OUTPUT_LENGTH = 32;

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
};
