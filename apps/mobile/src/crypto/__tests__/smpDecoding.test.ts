import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';

import { MalformedDataError } from '../errors';
import type { Codec } from '../primitives/codec';
import { G, pointCodec, scalarCodec, scalarField } from '../smp/group';
import {
  type SmpMessage1,
  smpMessage1Codec,
  type SmpMessage2,
  smpMessage2Codec,
  type SmpMessage3,
  smpMessage3Codec,
  smpMessage4Codec,
} from '../smp/messages';
import { proveCoordinates, proveEqualLogs, proveKnownLog } from '../smp/proofs';
import { processSmpMessage1, processSmpMessage3 } from '../smp/smp';
import { replaceBytes } from './support/bytes';
import { runSmp, transcriptHash } from './support/smp';

const IDENTITY = G.subtract(G);
const FIELD_PRIME = 2n ** 255n - 19n;
const GENERATOR_ENCODING = bytesToNumberLE(G.toBytes());

/** `layout` has one letter for each 32-byte field: P for a point and s for a scalar. */
function createMessageCase<T>(codec: Codec<T>, message: T, layout: string) {
  const findOffsets = (kind: string) =>
    [...layout].flatMap((letter, index) => (letter === kind ? [index * 32] : []));
  const bytes = codec.encode(message);
  return { codec, bytes, pointOffsets: findOffsets('P'), scalarOffsets: findOffsets('s') };
}

const { round1, round2, round3, round4 } = runSmp(42n, 42n);

describe.each([
  [1, createMessageCase(smpMessage1Codec, round1.message, 'PssPss')],
  [2, createMessageCase(smpMessage2Codec, round2.message, 'PssPssPPsss')],
  [3, createMessageCase(smpMessage3Codec, round3.message, 'PPsssPss')],
  [4, createMessageCase(smpMessage4Codec, round4.message, 'Pss')],
])('decoding SMP message %i', (_messageNumber, { codec, bytes, pointOffsets, scalarOffsets }) => {
  it.each(pointOffsets)('rejects the identity point at offset %i', (offset) => {
    const altered = replaceBytes(bytes, offset, IDENTITY.toBytes());

    expect(() => codec.decode(altered)).toThrow('point is the identity element');
  });

  it.each(scalarOffsets)('rejects a scalar equal to the group order at offset %i', (offset) => {
    const altered = replaceBytes(bytes, offset, numberToBytesLE(scalarField.ORDER, 32));

    expect(() => codec.decode(altered)).toThrow('scalar is not below the group order');
  });

  it('rejects a trailing byte', () => {
    expect(() => codec.decode(Uint8Array.of(...bytes, 0))).toThrow(MalformedDataError);
  });
});

describe('pointCodec', () => {
  it.each([
    ['an unreduced field element', FIELD_PRIME],
    ['a negative field element', FIELD_PRIME - GENERATOR_ENCODING],
    ['an encoding with the high bit set', GENERATOR_ENCODING + 2n ** 255n],
    ['a field element that encodes no point', 2n],
  ])('rejects %s', (_description, value) => {
    expect(() => pointCodec.decode(numberToBytesLE(value, 32))).toThrow('not a canonical');
  });
});

describe('scalarCodec', () => {
  it('accepts the largest scalar', () => {
    const scalar = scalarField.ORDER - 1n;

    expect(scalarCodec.decode(scalarCodec.encode(scalar))).toBe(scalar);
  });
});

describe('an initiator that sends the identity as G2a', () => {
  const a3 = 3n;
  const G3a = G.multiply(a3);
  const forgedMessage1: SmpMessage1 = {
    G2a: IDENTITY,
    proof1: proveKnownLog({ transcriptHash, proofIndex: 1 }, IDENTITY, 0n),
    G3a,
    proof2: proveKnownLog({ transcriptHash, proofIndex: 2 }, G3a, a3),
  };

  function forgeMessage3({ G3b, Qb }: SmpMessage2): SmpMessage3 {
    const witness = { r4: 4n, secret: 1n };
    const G3 = G3b.multiply(a3);
    const Pa = G3.multiply(witness.r4);
    const Qa = G.multiply(witness.r4);
    const Qab = Qa.subtract(Qb);
    const Ra = Qab.multiply(a3);
    const statement6 = { G2: IDENTITY, G3, P: Pa, Q: Qa };
    const statement7 = { G3Share: G3a, Qab, R: Ra };
    const proof6 = proveCoordinates({ transcriptHash, proofIndex: 6 }, statement6, witness);
    const proof7 = proveEqualLogs({ transcriptHash, proofIndex: 7 }, statement7, a3);
    return { Pa, Qa, proof6, Ra, proof7 };
  }

  it('would match a secret that it does not know, if decoding were skipped', () => {
    const joiner = { transcriptHash, secret: 42n };
    const { state, message } = processSmpMessage1(joiner, forgedMessage1);

    const { isMatch } = processSmpMessage3(joiner, state, forgeMessage3(message));

    expect(isMatch).toBe(true);
  });

  it('is rejected when its first message is decoded', () => {
    const bytes = smpMessage1Codec.encode(forgedMessage1);

    expect(() => smpMessage1Codec.decode(bytes)).toThrow(MalformedDataError);
  });
});
