import { argon2id } from '@noble/hashes/argon2.js';
import { hex, utf8 } from '@scure/base';
import { argon2, type Buffer as QuickCryptoBuffer } from 'react-native-quick-crypto';

import { nativeCrypto } from '../nativeCrypto';

jest.mock('react-native-quick-crypto', () => ({ argon2: jest.fn() }));

const PASSWORD = utf8.decode('river stone 42');
const SALT = new Uint8Array(16).fill(1);
const PARAMETERS = { memoryKib: 64, iterations: 2, parallelism: 1 };
// The output of libsodium's crypto_pwhash (ARGON2ID13) for the inputs above.
const LIBSODIUM_OUTPUT = '711fcd07b4c164670b343ab036131a5c7b93db8a8192aaa24382154265d7f61d';

function toLibraryBuffer(bytes: Uint8Array): QuickCryptoBuffer {
  return Buffer.from(bytes) as unknown as QuickCryptoBuffer;
}

// The library's options are the RFC 9106 inputs, so another implementation can stand in for it.
beforeEach(() => {
  jest.mocked(argon2).mockImplementation((algorithm, options, callback) => {
    if (algorithm !== 'argon2id') throw new TypeError(`unexpected algorithm ${algorithm}`);
    const output = argon2id(options.message as Uint8Array, options.nonce as Uint8Array, {
      m: options.memory,
      t: options.passes,
      p: options.parallelism,
      dkLen: options.tagLength,
    });
    callback(null, toLibraryBuffer(output));
  });
});

it('derives the same bytes as libsodium', async () => {
  const output = await nativeCrypto.deriveArgon2id(PASSWORD, SALT, PARAMETERS);

  expect(hex.encode(output)).toBe(LIBSODIUM_OUTPUT);
});

it('returns a plain Uint8Array', async () => {
  const output = await nativeCrypto.deriveArgon2id(PASSWORD, SALT, PARAMETERS);

  expect(output.constructor).toBe(Uint8Array);
});

it('rejects when the native derivation fails', async () => {
  const error = new Error('Argon2 operation failed');
  jest.mocked(argon2).mockImplementation((_algorithm, _options, callback) => {
    callback(error, toLibraryBuffer(new Uint8Array(0)));
  });

  await expect(nativeCrypto.deriveArgon2id(PASSWORD, SALT, PARAMETERS)).rejects.toBe(error);
});
