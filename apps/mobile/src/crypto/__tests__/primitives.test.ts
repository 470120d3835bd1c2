import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { AuthenticationError, MalformedDataError } from '../errors';
import { computeHash, computeHkdf } from '../primitives/kdf';
import { decryptWithKey, encryptWithKey, generateSymmetricKey } from '../primitives/secretbox';
import { computeBoxKey, computeDiffieHellman, generateKeyPair } from '../primitives/x25519';
import { flipBit, LOW_ORDER_KEYS_HEX } from './support/bytes';
import { seed } from './support/seed';

describe('encryptWithKey and decryptWithKey', () => {
  const key = generateSymmetricKey();
  const plaintext = Uint8Array.of(1, 2, 3);
  const encrypted = encryptWithKey(key, plaintext);

  it('round-trip any plaintext', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 500, size: 'max' }), (bytes) => {
      expect(decryptWithKey(key, encryptWithKey(key, bytes))).toEqual(bytes);
    });

    fc.assert(property, { seed });
  });

  it('use a new nonce on each call', () => {
    expect(encryptWithKey(key, plaintext).slice(0, 24)).not.toEqual(encrypted.slice(0, 24));
  });

  it('return a plaintext that spans its whole buffer', () => {
    expect(new Uint8Array(decryptWithKey(key, encrypted).buffer)).toEqual(plaintext);
  });

  it('reject a wrong key with AuthenticationError', () => {
    expect(() => decryptWithKey(generateSymmetricKey(), encrypted)).toThrow(AuthenticationError);
  });

  it('reject a change to any byte with AuthenticationError', () => {
    for (const offset of encrypted.keys()) {
      expect(() => decryptWithKey(key, flipBit(encrypted, offset))).toThrow(AuthenticationError);
    }
  });

  it.each([0, 23, 39])('reject an input of %i bytes with MalformedDataError', (length) => {
    expect(() => decryptWithKey(key, encrypted.slice(0, length))).toThrow(MalformedDataError);
  });

  it('reject a key of the wrong length with MalformedDataError', () => {
    expect(() => decryptWithKey(key.slice(1), encrypted)).toThrow(MalformedDataError);
  });
});

describe.each([
  ['computeDiffieHellman', computeDiffieHellman],
  ['computeBoxKey', computeBoxKey],
])('%s', (_name, computeSharedKey) => {
  const local = generateKeyPair();
  const peer = generateKeyPair();

  it('gives both sides the same key', () => {
    expect(computeSharedKey(local.privateKey, peer.publicKey)).toEqual(
      computeSharedKey(peer.privateKey, local.publicKey),
    );
  });

  it.each(LOW_ORDER_KEYS_HEX)('rejects the low-order public key %s', (keyHex) => {
    expect(() => computeSharedKey(local.privateKey, hexToBytes(keyHex))).toThrow(
      MalformedDataError,
    );
  });
});

describe.each([
  ['computeHash', computeHash],
  ['computeHkdf', computeHkdf],
])('%s', (_name, computeDigest) => {
  it('separates labels', () => {
    const inputs = [Uint8Array.of(1)];

    expect(computeDigest('first', inputs)).not.toEqual(computeDigest('second', inputs));
  });

  it('separates inputs that have the same concatenation', () => {
    expect(computeDigest('label', [Uint8Array.of(1, 2), Uint8Array.of(3)])).not.toEqual(
      computeDigest('label', [Uint8Array.of(1), Uint8Array.of(2, 3)]),
    );
  });
});
