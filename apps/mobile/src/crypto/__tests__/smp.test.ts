import fc from 'fast-check';

import { AuthenticationError } from '../errors';
import { G, scalarField } from '../smp/group';
import type { SmpMessage1, SmpMessage2, SmpMessage3, SmpMessage4 } from '../smp/messages';
import { proveCoordinates, proveEqualLogs } from '../smp/proofs';
import {
  processSmpMessage1,
  processSmpMessage2,
  processSmpMessage3,
  processSmpMessage4,
} from '../smp/smp';
import { seed } from './support/seed';
import { runSmp, transcriptHash } from './support/smp';

const secrets = fc.bigInt({ min: 1n, max: scalarField.ORDER - 1n });

describe('SMP', () => {
  it('reports a match to both parties for equal secrets', () => {
    const property = fc.property(secrets, (secret) => {
      expect(runSmp(secret, secret).results).toEqual({ initiator: true, joiner: true });
    });

    fc.assert(property, { seed, numRuns: 4 });
  });

  it('reports a mismatch to both parties for different secrets', () => {
    const property = fc.property(secrets, secrets, (x, y) => {
      fc.pre(x !== y);
      expect(runSmp(x, y).results).toEqual({ initiator: false, joiner: false });
    });

    fc.assert(property, { seed, numRuns: 4, examples: [[1n, 2n]] });
  });
});

describe('an SMP receiver', () => {
  const { initiator, joiner, round1, round2, round3, round4 } = runSmp(42n, 42n);
  const receiveMessage1 = (changes: Partial<SmpMessage1>) =>
    processSmpMessage1(joiner, { ...round1.message, ...changes });
  const receiveMessage2 = (changes: Partial<SmpMessage2>) =>
    processSmpMessage2(initiator, round1.state, { ...round2.message, ...changes });
  const receiveMessage3 = (changes: Partial<SmpMessage3>) =>
    processSmpMessage3(joiner, round2.state, { ...round3.message, ...changes });
  const receiveMessage4 = (changes: Partial<SmpMessage4>) =>
    processSmpMessage4(initiator, round3.state, { ...round4.message, ...changes });

  it.each([
    [1, () => receiveMessage1({ proof1: { ...round1.message.proof1, d: 1n } })],
    [2, () => receiveMessage1({ proof2: { ...round1.message.proof2, d: 1n } })],
    [3, () => receiveMessage2({ proof3: { ...round2.message.proof3, d: 1n } })],
    [4, () => receiveMessage2({ proof4: { ...round2.message.proof4, d: 1n } })],
    [5, () => receiveMessage2({ proof5: { ...round2.message.proof5, d5: 1n } })],
    [6, () => receiveMessage3({ proof6: { ...round3.message.proof6, d6: 1n } })],
    [7, () => receiveMessage3({ proof7: { ...round3.message.proof7, d: 1n } })],
    [8, () => receiveMessage4({ proof8: { ...round4.message.proof8, d: 1n } })],
  ])('rejects an altered response in proof %i', (proofIndex, receiveAlteredMessage) => {
    expect(receiveAlteredMessage).toThrow(`SMP proof ${proofIndex} is invalid`);
  });

  it('rejects an all-zero proof with AuthenticationError', () => {
    expect(() => receiveMessage1({ proof1: { c: 0n, d: 0n } })).toThrow(AuthenticationError);
  });

  it('rejects a valid proof for a different point', () => {
    expect(() => receiveMessage1({ G2a: G })).toThrow('SMP proof 1 is invalid');
  });

  it('rejects its own proof reflected under another index', () => {
    const { G2a, proof1 } = round1.message;

    expect(() => receiveMessage2({ G2b: G2a, proof3: proof1 })).toThrow('SMP proof 3 is invalid');
  });

  it('rejects a proof from another transcript', () => {
    const otherInput = { ...joiner, transcriptHash: new Uint8Array(32) };

    expect(() => processSmpMessage1(otherInput, round1.message)).toThrow('SMP proof 1 is invalid');
  });

  it.each([
    ['Pb', 6n],
    ['Qb', 5n],
  ])('rejects a %s that uses a different r4 from its proof', (_name, r4) => {
    const { G2, G3 } = round2.state;
    const { secret } = joiner;
    const P = G3.multiply(5n);
    const Q = G.multiply(6n).add(G2.multiply(secret));
    const context = { transcriptHash, proofIndex: 5 } as const;
    const proof5 = proveCoordinates(context, { G2, G3, P, Q }, { r4, secret });

    expect(() => receiveMessage2({ Pb: P, Qb: Q, proof5 })).toThrow('SMP proof 5 is invalid');
  });

  it.each([
    ['Rb', 5n],
    ['G3b', round2.state.b3],
  ])('rejects a proof 8 whose exponent satisfies only the equation for %s', (_name, exponent) => {
    const { G3b, Qab } = round3.state;
    const Rb = Qab.multiply(5n);
    const statement = { G3Share: G3b, Qab, R: Rb };
    const proof8 = proveEqualLogs({ transcriptHash, proofIndex: 8 }, statement, exponent);

    expect(() => receiveMessage4({ Rb, proof8 })).toThrow('SMP proof 8 is invalid');
  });

  it('rejects Pa equal to Pb', () => {
    expect(() => receiveMessage3({ Pa: round2.message.Pb })).toThrow('Pa equals Pb');
  });

  it('rejects Qa equal to Qb', () => {
    expect(() => receiveMessage3({ Qa: round2.message.Qb })).toThrow('Qa equals Qb');
  });
});
