import fc from 'fast-check';

import { AuthenticationError, MalformedDataError } from '..';
import { getPeerRole } from '../role';
import { flipBit } from './support/bytes';
import { type HandshakeOutcome, MESSAGE_NAMES, runHandshakePair } from './support/handshake';
import { seed } from './support/seed';

const HEADER_LENGTH = 3;
// Each run computes a handshake up to the altered step.
const PROPERTY_OPTIONS = { seed, numRuns: 3 };

type Mutation = (message: Uint8Array) => Uint8Array;

const framingMutation = fc.oneof(
  fc.nat().map(
    (length): Mutation =>
      (message) =>
        message.slice(0, length % message.length),
  ),
  fc.uint8Array({ minLength: 1 }).map(
    (suffix): Mutation =>
      (message) =>
        Uint8Array.of(...message, ...suffix),
  ),
  fc.nat(HEADER_LENGTH - 1).map(
    (offset): Mutation =>
      (message) =>
        flipBit(message, offset),
  ),
);

function isProtocolError(outcome: HandshakeOutcome): boolean {
  return outcome instanceof MalformedDataError || outcome instanceof AuthenticationError;
}

describe.each(['initiator', 'joiner'] as const)('a message from the %s', (senderRole) => {
  const receiverRole = getPeerRole(senderRole);

  it.each(MESSAGE_NAMES[senderRole])(
    'is rejected if %s has a wrong header or length',
    async (name) => {
      await fc.assert(
        fc.asyncProperty(framingMutation, async (mutateMessage) => {
          const outcomes = await runHandshakePair({ interceptors: { [name]: mutateMessage } });

          expect(outcomes[receiverRole]).toBeInstanceOf(MalformedDataError);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it.each(MESSAGE_NAMES[senderRole])(
    'gives its receiver no keys if the body of %s is altered',
    async (name) => {
      await fc.assert(
        fc.asyncProperty(fc.noBias(fc.nat()), async (offset) => {
          const mutateBody: Mutation = (message) =>
            flipBit(message, HEADER_LENGTH + (offset % (message.length - HEADER_LENGTH)));

          const outcomes = await runHandshakePair({ interceptors: { [name]: mutateBody } });

          expect(outcomes[receiverRole]).toBeInstanceOf(Error);
          // An altered key is well formed, so the side that decrypts first detects it.
          expect([outcomes.initiator, outcomes.joiner].some(isProtocolError)).toBe(true);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );
});
