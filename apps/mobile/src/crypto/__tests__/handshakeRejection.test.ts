import { AuthenticationError, generateKeyPair, MalformedDataError } from '..';
import { getPeerRole } from '../role';
import { flipBit, LOW_ORDER_KEY, replaceBytes } from './support/bytes';
import { MESSAGE_NAMES, type MessageName, runHandshakePair } from './support/handshake';

const OTHER_UUID = '99999999-9999-4999-8999-999999999999';
const DECRYPTION_ERROR = new AuthenticationError(
  'secretbox authentication failed: wrong key or altered data',
);

function runWithReplacedBytes(name: MessageName, offset: number, replacement: ArrayLike<number>) {
  const replaceField = (message: Uint8Array) => replaceBytes(message, offset, replacement);
  return runHandshakePair({ interceptors: { [name]: replaceField } });
}

describe('handshake framing', () => {
  it('rejects an unknown version', async () => {
    const { joiner } = await runWithReplacedBytes('initiatorHello', 0, [2]);

    expect(joiner).toStrictEqual(new MalformedDataError('handshake version is 2, expected 1'));
  });

  it('rejects a step that arrives before its predecessor', async () => {
    const { initiator } = await runHandshakePair({ interceptors: { joinerHello: () => null } });

    expect(initiator).toStrictEqual(new MalformedDataError('handshake step is 2, expected 1'));
  });

  it('rejects a repeated step', async () => {
    const { joiner } = await runHandshakePair({
      interceptors: { smp3: (_message, getSentMessage) => getSentMessage('smp1') },
    });

    expect(joiner).toStrictEqual(new MalformedDataError('handshake step is 4, expected 6'));
  });

  it('rejects a reflected hello by its role', async () => {
    const { initiator } = await runHandshakePair({
      interceptors: { joinerHello: (_message, getSentMessage) => getSentMessage('initiatorHello') },
    });

    expect(initiator).toStrictEqual(new MalformedDataError('handshake role is 0, expected 1'));
  });

  it('rejects a reflected SMP message by its step', async () => {
    const { initiator } = await runHandshakePair({
      interceptors: { smp2: (_message, getSentMessage) => getSentMessage('smp1') },
    });

    expect(initiator).toStrictEqual(new MalformedDataError('handshake step is 4, expected 5'));
  });

  it.each([
    [0, 'handshake version is missing, expected 1'],
    [70, 'hello message length is 70, expected 71'],
    [72, 'hello message length is 72, expected 71'],
  ])('rejects a hello of %i bytes', async (length, errorMessage) => {
    const { initiator } = await runHandshakePair({
      interceptors: { joinerHello: (message) => Uint8Array.of(...message, 0).slice(0, length) },
    });

    expect(initiator).toStrictEqual(new MalformedDataError(errorMessage));
  });
});

describe('the key exchange', () => {
  it.each(['initiator', 'joiner'] as const)(
    'makes the %s reject an unexpected device id',
    async (role) => {
      const outcomes = await runHandshakePair({ [role]: { peerDeviceId: OTHER_UUID } });

      expect(outcomes[role]).toStrictEqual(
        new AuthenticationError('deviceId in the hello message does not match peerDeviceId'),
      );
    },
  );

  it('rejects a nonce that does not match its commitment', async () => {
    const { joiner } = await runWithReplacedBytes('nonceReveal', 3, new Uint8Array(24));

    expect(joiner).toStrictEqual(
      new AuthenticationError('revealed nonce does not match nonceCommitment'),
    );
  });

  it.each([
    ['initiatorHello', 'joiner'],
    ['joinerHello', 'initiator'],
  ] as const)('rejects a low-order device key in %s', async (name, receiverRole) => {
    const outcomes = await runWithReplacedBytes(name, 39, LOW_ORDER_KEY);

    expect(outcomes[receiverRole]).toStrictEqual(
      new MalformedDataError('peerPublicKey is a low-order X25519 point'),
    );
  });

  it.each([
    ['an unreduced ML-KEM coefficient', 71, [0xff, 0xff]],
    ['a low-order X25519 key', 1255, LOW_ORDER_KEY],
  ])('rejects a KEM public key with %s', async (_description, offset, replacement) => {
    const { joiner } = await runWithReplacedBytes('initiatorHello', offset, replacement);

    expect(joiner).toStrictEqual(new MalformedDataError('kemPublicKey is invalid'));
  });

  it('rejects a KEM ciphertext with a low-order X25519 key', async () => {
    const { initiator } = await runWithReplacedBytes('encapsulation', 1091, LOW_ORDER_KEY);

    expect(initiator).toStrictEqual(new MalformedDataError('kemCiphertext is invalid'));
  });

  it.each([
    ['has a different room id', { roomId: OTHER_UUID }],
    ['has a different code', { codeWords: ['able', 'able', 'able', 'able', 'able', 'able'] }],
    [
      'lacks the private key for its device public key',
      { deviceKeyPair: { ...generateKeyPair(), publicKey: generateKeyPair().publicKey } },
    ],
  ])('derives no common key with a peer that %s', async (_description, overrides) => {
    const { joiner } = await runHandshakePair({ initiator: overrides });

    expect(joiner).toStrictEqual(DECRYPTION_ERROR);
  });
});

describe('a message altered in transit', () => {
  it.each([
    ['initiatorHello', 'devicePublicKey', 39],
    ['initiatorHello', 'kemPublicKey', 1255],
    ['joinerHello', 'devicePublicKey', 39],
    ['encapsulation', 'kemCiphertext', 3],
    ['encapsulation', 'ratchetPublicKey', 1123],
    ['encapsulation', 'nonce', 1155],
  ] as const)('fails SMP message 1 after a change to %s.%s', async (name, _field, offset) => {
    const alterField = (message: Uint8Array) => flipBit(message, offset);

    const { joiner } = await runHandshakePair({ interceptors: { [name]: alterField } });

    expect(joiner).toStrictEqual(DECRYPTION_ERROR);
  });

  it.each([
    ['smp1', 'joiner'],
    ['smp2', 'initiator'],
    ['smp3', 'joiner'],
    ['smp4', 'initiator'],
  ] as const)('fails decryption of %s at the %s', async (name, receiverRole) => {
    const alterLastByte = (message: Uint8Array) => flipBit(message, message.length - 1);

    const outcomes = await runHandshakePair({ interceptors: { [name]: alterLastByte } });

    expect(outcomes[receiverRole]).toStrictEqual(DECRYPTION_ERROR);
  });
});

describe.each(['initiator', 'joiner'] as const)("a replay of the %s's earlier attempt", (role) => {
  let getEarlierMessage: (name: MessageName) => Uint8Array;

  beforeAll(async () => {
    getEarlierMessage = (await runHandshakePair()).getSentMessage;
  });

  it.each<MessageName>(MESSAGE_NAMES[role])('is rejected in place of %s', async (name) => {
    const interceptors = { [name]: () => getEarlierMessage(name) };

    const outcomes = await runHandshakePair({ interceptors });

    expect(outcomes[getPeerRole(role)]).toBeInstanceOf(Error);
    expect([outcomes.initiator, outcomes.joiner]).toContainEqual(expect.any(AuthenticationError));
  });
});
