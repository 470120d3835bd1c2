import nacl from 'tweetnacl';

import { nativeCrypto } from '../nativeCrypto';

jest.mock('react-native-quick-crypto', () => jest.requireActual<object>('./fakeQuickCrypto'));

/** A view with a non-zero `byteOffset` and with other bytes on both sides. */
function createOffsetView(length: number, byteOffset: number): Uint8Array {
  const bytes = Uint8Array.from({ length: length + 2 * byteOffset }, (_, index) => index * 7);
  return bytes.subarray(byteOffset, byteOffset + length);
}

const KEY = createOffsetView(32, 3);
const NONCE = createOffsetView(24, 5);

describe.each([0, 1, 64, 5000])('a plaintext of %i bytes', (length) => {
  const plaintext = createOffsetView(length, 9);
  const ciphertext = nacl.secretbox(plaintext, NONCE, KEY);

  it("encrypts to tweetnacl's bytes", async () => {
    await expect(nativeCrypto.encryptChunk(plaintext, NONCE, KEY)).resolves.toEqual(ciphertext);
  });

  it("decrypts from tweetnacl's bytes to a plain Uint8Array", async () => {
    await expect(nativeCrypto.decryptChunk(ciphertext, NONCE, KEY)).resolves.toStrictEqual(
      plaintext,
    );
  });

  it('fails authentication with a modified tag', async () => {
    const modifiedCiphertext = ciphertext.map((byte, index) => (index === 0 ? byte ^ 1 : byte));

    await expect(nativeCrypto.decryptChunk(modifiedCiphertext, NONCE, KEY)).resolves.toBeNull();
  });
});

it.each([0, 15])('fails authentication for a ciphertext of %i bytes', async (length) => {
  await expect(nativeCrypto.decryptChunk(new Uint8Array(length), NONCE, KEY)).resolves.toBeNull();
});

it('rejects a key of the wrong length instead of reporting a corrupt chunk', async () => {
  const result = nativeCrypto.decryptChunk(new Uint8Array(64), NONCE, KEY.subarray(1));

  await expect(result).rejects.toThrow('Invalid key length 31');
});
