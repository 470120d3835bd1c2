import fc from 'fast-check';

import { type Argon2idFunction, generateKeyPair, normalizeSharedSecret } from '..';
import { getPeerRole } from '../role';
import {
  createChannelPair,
  getMatchResult,
  runHandshakePair,
  runHandshakeSide,
} from './support/handshake';
import { Party } from './support/parties';
import { seed } from './support/seed';

const sharedSecrets = fc.string({ unit: 'grapheme', minLength: 8 });

function compareSecrets(initiatorSecret: string, joinerSecret: string) {
  return runHandshakePair({
    initiator: { sharedSecret: initiatorSecret },
    joiner: { sharedSecret: joinerSecret },
  });
}

describe('a matching handshake', () => {
  const devices = {
    initiator: { deviceKeyPair: generateKeyPair() },
    joiner: { deviceKeyPair: generateKeyPair() },
  };
  let attempt: Awaited<ReturnType<typeof runHandshakePair>>;

  beforeAll(async () => {
    attempt = await runHandshakePair(devices);
  });

  it.each(['sessionKey', 'fingerprint'] as const)('gives both sides the same %s', (field) => {
    expect(getMatchResult(attempt.initiator)[field]).toEqual(getMatchResult(attempt.joiner)[field]);
  });

  it.each(['sessionKey', 'fingerprint'] as const)(
    'derives a new %s from the same inputs',
    async (field) => {
      const { initiator } = await runHandshakePair(devices);

      expect(getMatchResult(initiator)[field]).not.toEqual(
        getMatchResult(attempt.initiator)[field],
      );
    },
  );

  it('formats the fingerprint as eight Crockford base32 characters', () => {
    expect(getMatchResult(attempt.initiator).fingerprint).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
  });

  it.each(['initiator', 'joiner'] as const)("gives the %s its peer's device public key", (role) => {
    const { publicKey } = devices[getPeerRole(role)].deviceKeyPair;

    expect(getMatchResult(attempt[role]).peerPublicKey).toEqual(publicKey);
  });

  it.each(['initiator', 'joiner'] as const)('lets the %s send the first envelope', (role) => {
    const senderKeys = getMatchResult(attempt[role]);
    const receiverKeys = getMatchResult(attempt[getPeerRole(role)]);
    const sender = new Party(role, senderKeys.sessionKey, senderKeys.ratchetState);
    const receiver = new Party(
      getPeerRole(role),
      receiverKeys.sessionKey,
      receiverKeys.ratchetState,
    );

    expect(receiver.decryptText(sender.encryptText('hi'))).toBe('hi');
  });

  it.each([
    ['initiatorHello', [1, 1, 0], 1319],
    ['joinerHello', [1, 1, 1], 71],
    ['encapsulation', [1, 2, 1], 1179],
    ['nonceReveal', [1, 3, 0], 27],
    ['smp1', [1, 4, 0], 235],
    ['smp2', [1, 5, 1], 395],
    ['smp3', [1, 6, 0], 299],
    ['smp4', [1, 7, 1], 139],
  ] as const)('sends %s with header %j and length %i', (name, header, length) => {
    const message = attempt.getSentMessage(name);

    expect({ header: [...message.slice(0, 3)], length: message.length }).toEqual({
      header,
      length,
    });
  });
});

describe('runHandshake', () => {
  it('matches any secret with itself', async () => {
    const property = fc.asyncProperty(sharedSecrets, async (secret) => {
      const outcomes = await compareSecrets(secret, secret);

      expect(outcomes).toMatchObject({ initiator: { isMatch: true }, joiner: { isMatch: true } });
    });

    await fc.assert(property, { seed, numRuns: 3 });
  });

  it('reports a mismatch to both sides, with no keys, for different secrets', async () => {
    const property = fc.asyncProperty(sharedSecrets, sharedSecrets, async (first, second) => {
      fc.pre(normalizeSharedSecret(first) !== normalizeSharedSecret(second));

      const { initiator, joiner } = await compareSecrets(first, second);

      expect([initiator, joiner]).toEqual([{ isMatch: false }, { isMatch: false }]);
    });

    await fc.assert(property, {
      seed,
      numRuns: 3,
      examples: [['river stone 42', 'river stone 43']],
    });
  });

  it('matches secrets that differ only in case and spacing', async () => {
    const outcomes = await compareSecrets('River  stone 42 ', 'river stone 42');

    expect(outcomes).toMatchObject({ initiator: { isMatch: true }, joiner: { isMatch: true } });
  });

  it('runs Argon2id once with a 16-byte salt, 19 MiB, two iterations and one lane', async () => {
    const deriveArgon2id: Argon2idFunction = jest.fn(async () => new Uint8Array(32));

    await runHandshakePair({ initiator: { deriveArgon2id } });

    expect(jest.mocked(deriveArgon2id).mock.calls).toEqual([
      [
        new TextEncoder().encode('river stone 42'),
        expect.objectContaining({ length: 16 }),
        { memoryKib: 19_456, iterations: 2, parallelism: 1 },
      ],
    ]);
  });

  it('passes on an error from deriveArgon2id', async () => {
    const error = new Error('out of memory');

    const { joiner } = await runHandshakePair({
      joiner: { deriveArgon2id: () => Promise.reject(error) },
    });

    expect(joiner).toBe(error);
  });

  it('passes on an error from the channel', async () => {
    const channels = createChannelPair();
    channels.joiner.close();

    const outcome = await runHandshakeSide('initiator', channels.initiator);

    expect(outcome).toStrictEqual(new Error('channel closed'));
  });
});
