import { AuthenticationError } from '..';
import { exchangeKeysAsInitiator, exchangeKeysAsJoiner } from '../pairing/keyExchange';
import { createSmpFrameCodecs } from '../pairing/messages';
import {
  createChannelPair,
  createHandshakeOptions,
  getMatchResult,
  runHandshakeSide,
} from './support/handshake';

/** Starts two honest sides, each connected to the attacker instead of to the other. */
function startInterceptedHandshake() {
  const initiatorLink = createChannelPair();
  const joinerLink = createChannelPair();
  return {
    toInitiator: initiatorLink.joiner,
    toJoiner: joinerLink.initiator,
    honestOutcomes: Promise.all([
      runHandshakeSide('initiator', initiatorLink.initiator),
      runHandshakeSide('joiner', joinerLink.joiner),
    ]),
  };
}

/** The attacker completes a key exchange with each side, then re-encrypts SMP message 1. */
async function runForwardingAttack() {
  const { toInitiator, toJoiner, honestOutcomes } = startInterceptedHandshake();
  const initiatorExchange = await exchangeKeysAsJoiner(
    createHandshakeOptions('joiner', toInitiator),
  );
  const joinerExchange = await exchangeKeysAsInitiator(
    createHandshakeOptions('initiator', toJoiner),
  );
  const initiatorCodecs = createSmpFrameCodecs(initiatorExchange.deriveKey);
  const joinerCodecs = createSmpFrameCodecs(joinerExchange.deriveKey);

  const message1 = initiatorCodecs.smp1.decode(await toInitiator.receive());
  toJoiner.send(joinerCodecs.smp1.encode(message1));
  toJoiner.close();
  toInitiator.close();
  return honestOutcomes;
}

/** The attacker runs a whole handshake with each side, using `sharedSecret`. */
async function runImpersonationAttack(sharedSecret: string) {
  const { toInitiator, toJoiner, honestOutcomes } = startInterceptedHandshake();
  await runHandshakeSide('joiner', toInitiator, { sharedSecret });
  await runHandshakeSide('initiator', toJoiner, { sharedSecret });
  return honestOutcomes;
}

describe('a man in the middle who knows the pairing code', () => {
  it('cannot forward SMP between two key exchanges', async () => {
    const outcomes = await runForwardingAttack();

    expect(outcomes).toStrictEqual([
      new Error('channel closed'),
      new AuthenticationError('SMP proof 1 is invalid'),
    ]);
  });

  it('causes a mismatch on both sides with a wrong secret', async () => {
    const outcomes = await runImpersonationAttack('river stone 41');

    expect(outcomes).toEqual([{ isMatch: false }, { isMatch: false }]);
  });

  it('causes different fingerprints even with the correct secret', async () => {
    const [initiator, joiner] = await runImpersonationAttack('river stone 42');

    expect(getMatchResult(initiator).fingerprint).not.toBe(getMatchResult(joiner).fingerprint);
  });
});
