import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import {
  AuthenticationError,
  generateSymmetricKey,
  MalformedDataError,
  serializeRatchetState,
} from '..';
import { flipBit } from './support/bytes';
import { createParties, Party } from './support/parties';
import { seed } from './support/seed';

describe('envelope encryption', () => {
  it('round-trips any text', () => {
    const { initiator, joiner } = createParties();
    const property = fc.property(fc.string({ unit: 'grapheme', size: 'large' }), (text) => {
      expect(joiner.decryptText(initiator.encryptText(text))).toBe(text);
    });

    fc.assert(property, { seed, numRuns: 30 });
  });

  it.each([0, 1, 252])('encrypts a plaintext of %i bytes to 328 bytes', (length) => {
    const { initiator } = createParties();

    expect(initiator.encryptText('x'.repeat(length)).ciphertext).toHaveLength(328);
  });

  it('uses a new nonce even if a ratchet state is reused', () => {
    const { initiator } = createParties();
    const restored = initiator.copyKeys();

    expect(restored.encryptText('hi').nonce).not.toEqual(initiator.encryptText('hi').nonce);
  });

  it.each(['ciphertext', 'nonce'] as const)('rejects a change to any byte of the %s', (field) => {
    const { initiator, joiner } = createParties();
    const envelope = initiator.encryptText('hi');

    for (const offset of envelope[field].keys()) {
      const altered = { ...envelope, [field]: flipBit(envelope[field], offset) };
      expect(() => joiner.decryptText(altered)).toThrow(AuthenticationError);
    }
  });

  it.each(['ciphertext', 'nonce'] as const)('rejects a %s of 15 bytes as malformed', (field) => {
    const { initiator, joiner } = createParties();
    const truncated = { ...initiator.encryptText('hi'), [field]: new Uint8Array(15) };

    expect(() => joiner.decryptText(truncated)).toThrow(MalformedDataError);
  });

  it('rejects a different envelope id', () => {
    const { initiator, joiner } = createParties();
    const altered = { ...initiator.encryptText('hi'), envelopeId: randomUUID() };

    expect(() => joiner.decryptText(altered)).toThrow(AuthenticationError);
  });

  it('rejects an envelope reflected to its sender', () => {
    const { initiator } = createParties();

    expect(() => initiator.decryptText(initiator.encryptText('hi'))).toThrow(AuthenticationError);
  });

  it('cannot be decrypted with the ratchet state alone', () => {
    const { initiator, joiner } = createParties();
    const attacker = new Party('joiner', generateSymmetricKey(), joiner.ratchetState);

    expect(() => attacker.decryptText(initiator.encryptText('hi'))).toThrow(AuthenticationError);
  });

  it('cannot be decrypted with the session key alone', () => {
    const { initiator, joiner } = createParties();
    const attacker = new Party('joiner', joiner.sessionKey, createParties().joiner.ratchetState);

    expect(() => attacker.decryptText(initiator.encryptText('hi'))).toThrow(AuthenticationError);
  });

  it('decrypts an envelope after rejecting a copy with a different id', () => {
    const { initiator, joiner } = createParties();
    const envelope = initiator.encryptText('hi');
    expect(() => joiner.decryptText({ ...envelope, envelopeId: randomUUID() })).toThrow();

    expect(joiner.decryptText(envelope)).toBe('hi');
  });

  it('does not mutate the input state when it encrypts', () => {
    const { initiator } = createParties();
    const expectedState = serializeRatchetState(initiator.ratchetState);

    initiator.copyKeys().encryptText('hi');

    expect(serializeRatchetState(initiator.ratchetState)).toBe(expectedState);
  });

  it.each(['uses', 'adds'] as const)(
    'does not mutate the input state when it %s a skipped key',
    (action) => {
      const { initiator, joiner } = createParties();
      const delayed = initiator.encryptText('delayed');
      joiner.decryptText(initiator.encryptText('received'));
      initiator.discardEnvelopes(1);
      const envelopes = { uses: delayed, adds: initiator.encryptText('after a gap') };
      const expectedState = serializeRatchetState(joiner.ratchetState);

      joiner.copyKeys().decryptText(envelopes[action]);

      expect(serializeRatchetState(joiner.ratchetState)).toBe(expectedState);
    },
  );
});
