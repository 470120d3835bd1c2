import fc from 'fast-check';

import {
  AuthenticationError,
  generateKeyPair,
  generateSymmetricKey,
  MalformedDataError,
  type PairingRole,
  parseRatchetState,
  serializeRatchetState,
} from '..';
import { createInitiatorRatchet, deriveReceivingKey } from '../ratchet/doubleRatchet';
import { getPeerRole } from '../role';
import { LOW_ORDER_KEY } from './support/bytes';
import { completeRoundTrip, createParties, Party, type TestEnvelope } from './support/parties';
import { seed } from './support/seed';

/**
 * In `actions`, a role sends one message, and a number selects a pending envelope to deliver. The
 * remaining envelopes are delivered last. The receiver reloads its state before every delivery.
 */
function simulateConversation(actions: (PairingRole | number)[]) {
  const parties = createParties();
  const pending: { receiver: Party; text: string; envelope: TestEnvelope }[] = [];
  const expectedTexts: string[] = [];
  const decryptedTexts: string[] = [];
  const deliverEnvelopes = (entries: typeof pending) => {
    for (const { receiver, text, envelope } of entries) {
      receiver.ratchetState = parseRatchetState(serializeRatchetState(receiver.ratchetState));
      expectedTexts.push(text);
      decryptedTexts.push(receiver.decryptText(envelope));
    }
  };

  for (const [index, action] of actions.entries()) {
    if (typeof action === 'string') {
      const text = `message ${index}`;
      const envelope = parties[action].encryptText(text);
      pending.push({ receiver: parties[getPeerRole(action)], text, envelope });
    } else if (pending.length > 0) {
      deliverEnvelopes(pending.splice(action % pending.length, 1));
    }
  }
  deliverEnvelopes(pending);
  return { expectedTexts, decryptedTexts };
}

describe('the Double Ratchet', () => {
  it('decrypts every message under any interleaving and delivery order', () => {
    const action = fc.oneof(fc.constantFrom<PairingRole>('initiator', 'joiner'), fc.nat());
    const property = fc.property(fc.array(action, { minLength: 20, maxLength: 40 }), (actions) => {
      const { expectedTexts, decryptedTexts } = simulateConversation(actions);

      expect(decryptedTexts).toEqual(expectedTexts);
    });

    fc.assert(property, { seed, numRuns: 12 });
  });

  it('lets both sides send before either receives', () => {
    const { initiator, joiner } = createParties();
    const toJoiner = initiator.encryptText('first');
    const toInitiator = joiner.encryptText('second');

    const texts = [joiner.decryptText(toJoiner), initiator.decryptText(toInitiator)];

    expect(texts).toEqual(['first', 'second']);
  });

  it('decrypts a delayed message from an earlier chain', () => {
    const { initiator, joiner } = createParties();
    const delayed = joiner.encryptText('delayed');
    completeRoundTrip(initiator, joiner);
    completeRoundTrip(initiator, joiner);

    expect(initiator.decryptText(delayed)).toBe('delayed');
  });

  it.each([0, 1, 2])('cannot decrypt a message again after %i round trips', (roundTripCount) => {
    const { initiator, joiner } = createParties();
    const envelope = initiator.encryptText('hi');
    joiner.decryptText(envelope);
    for (let index = 0; index < roundTripCount; index += 1) completeRoundTrip(initiator, joiner);

    expect(() => joiner.decryptText(envelope)).toThrow(AuthenticationError);
  });

  it('rejects a second new ratchet key before it has sent its own', () => {
    const { initiator, joiner } = createParties();
    joiner.decryptText(initiator.encryptText('hi'));
    const { publicKey } = generateKeyPair();
    const header = { publicKey, previousChainLength: 1, messageIndex: 0 };

    expect(() => deriveReceivingKey(joiner.ratchetState, header)).toThrow(AuthenticationError);
  });

  it("does not let a stolen root key recompute the joiner's first chain", () => {
    const { joiner } = createParties();
    const envelope = joiner.encryptText('hi');
    const { rootKey, sendingChain } = joiner.ratchetState;
    if (sendingChain === null) throw new Error('the joiner has no sending chain');

    const recomputedState = createInitiatorRatchet(rootKey, sendingChain.keyPair.publicKey);
    const attacker = new Party('initiator', joiner.sessionKey, recomputedState);

    expect(() => attacker.decryptText(envelope)).toThrow(AuthenticationError);
  });

  it('deletes a skipped key after using it', () => {
    const { initiator, joiner } = createParties();
    const delayed = initiator.encryptText('delayed');
    joiner.decryptText(initiator.encryptText('next'));
    joiner.decryptText(delayed);

    expect(() => joiner.decryptText(delayed)).toThrow(AuthenticationError);
  });

  it('makes a copy of the keys useless once the device has sent a new ratchet key', () => {
    const { initiator, joiner } = createParties();
    joiner.decryptText(initiator.encryptText('before'));
    const attacker = joiner.copyKeys();
    initiator.decryptText(joiner.encryptText('new ratchet key'));
    attacker.encryptText('a different ratchet key');

    expect(() => attacker.decryptText(initiator.encryptText('after'))).toThrow(AuthenticationError);
  });

  it('rejects a low-order initial ratchet key', () => {
    expect(() => createInitiatorRatchet(generateSymmetricKey(), LOW_ORDER_KEY)).toThrow(
      MalformedDataError,
    );
  });

  it('rejects a low-order ratchet key in a header', () => {
    const { joiner } = createParties();
    const header = { publicKey: LOW_ORDER_KEY, previousChainLength: 0, messageIndex: 0 };

    expect(() => deriveReceivingKey(joiner.ratchetState, header)).toThrow(MalformedDataError);
  });
});

describe('the Double Ratchet after a gap of 5,000 envelopes', () => {
  const { initiator, joiner } = createParties();
  initiator.discardEnvelopes(2999);
  const newestEvicted = initiator.encryptText('index 2999');
  const oldestRetained = initiator.encryptText('index 3000');
  initiator.discardEnvelopes(1999);
  const textAfterGap = joiner.decryptText(initiator.encryptText('index 5000'));

  it('decrypts the next envelope', () => {
    expect(textAfterGap).toBe('index 5000');
  });

  it('retains the newest 2,000 skipped keys', () => {
    expect(joiner.copyKeys().decryptText(oldestRetained)).toBe('index 3000');
  });

  it('retains no older skipped key', () => {
    expect(() => joiner.copyKeys().decryptText(newestEvicted)).toThrow(AuthenticationError);
  });

  it('evicts the oldest skipped key when another is added', () => {
    const sender = initiator.copyKeys();
    const receiver = joiner.copyKeys();
    sender.discardEnvelopes(1);

    receiver.decryptText(sender.encryptText('index 5002'));

    expect(() => receiver.decryptText(oldestRetained)).toThrow(AuthenticationError);
  });
});
