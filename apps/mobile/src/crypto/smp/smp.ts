/**
 * The socialist millionaire protocol (SMP) of OTRv4, on ristretto255. It tells both parties whether
 * their secrets are equal, and nothing else about them.
 *
 * Variables keep OTRv4's names: points are capitalized, scalars are not, `a` marks the initiator's
 * values and `b` the joiner's. `Pab` is `Pa - Pb`, and `Qab` is `Qa - Qb`. A received message must
 * come from its codec in messages.ts, which validates the points and scalars.
 */
import { AuthenticationError } from '../errors';
import { G, generateScalar, type Point } from './group';
import type { SmpMessage1, SmpMessage2, SmpMessage3, SmpMessage4 } from './messages';
import {
  type ProofContext,
  proveCoordinates,
  proveEqualLogs,
  proveKnownLog,
  verifyCoordinates,
  verifyEqualLogs,
  verifyKnownLog,
} from './proofs';

export interface SmpInput {
  transcriptHash: Uint8Array;
  /** The value to compare: OTRv4's `x` for the initiator, `y` for the joiner. */
  secret: bigint;
}

type Expect2State = { a2: bigint; a3: bigint; G3a: Point };
type Expect3State = { b3: bigint } & Record<'G2' | 'G3' | 'G3a' | 'G3b' | 'Pb' | 'Qb', Point>;
type Expect4State = { a3: bigint; G3b: Point; Pab: Point; Qab: Point };

/** Initiator: starts the Diffie-Hellman exchanges for the generators G2 and G3. */
export function createSmpMessage1({ transcriptHash }: SmpInput): {
  state: Expect2State;
  message: SmpMessage1;
} {
  const a2 = generateScalar();
  const a3 = generateScalar();
  const G2a = G.multiply(a2);
  const G3a = G.multiply(a3);
  const proof1 = proveKnownLog({ transcriptHash, proofIndex: 1 }, G2a, a2);
  const proof2 = proveKnownLog({ transcriptHash, proofIndex: 2 }, G3a, a3);
  return { state: { a2, a3, G3a }, message: { G2a, proof1, G3a, proof2 } };
}

/** Joiner: completes G2 and G3, and commits to its secret. */
export function processSmpMessage1(
  { transcriptHash, secret }: SmpInput,
  { G2a, proof1, G3a, proof2 }: SmpMessage1,
): { state: Expect3State; message: SmpMessage2 } {
  verifyKnownLog({ transcriptHash, proofIndex: 1 }, G2a, proof1);
  verifyKnownLog({ transcriptHash, proofIndex: 2 }, G3a, proof2);

  const b2 = generateScalar();
  const b3 = generateScalar();
  const G2b = G.multiply(b2);
  const G3b = G.multiply(b3);
  const proof3 = proveKnownLog({ transcriptHash, proofIndex: 3 }, G2b, b2);
  const proof4 = proveKnownLog({ transcriptHash, proofIndex: 4 }, G3b, b3);

  const G2 = G2a.multiply(b2);
  const G3 = G3a.multiply(b3);
  const [Pb, Qb, proof5] = commitToSecret({ transcriptHash, proofIndex: 5 }, G2, G3, secret);
  return {
    state: { b3, G2, G3, G3a, G3b, Pb, Qb },
    message: { G2b, proof3, G3b, proof4, Pb, Qb, proof5 },
  };
}

/** Initiator: commits to its secret, and contributes its half of Rab. */
export function processSmpMessage2(
  { transcriptHash, secret }: SmpInput,
  { a2, a3, G3a }: Expect2State,
  { G2b, proof3, G3b, proof4, Pb, Qb, proof5 }: SmpMessage2,
): { state: Expect4State; message: SmpMessage3 } {
  verifyKnownLog({ transcriptHash, proofIndex: 3 }, G2b, proof3);
  verifyKnownLog({ transcriptHash, proofIndex: 4 }, G3b, proof4);
  const G2 = G2b.multiply(a2);
  const G3 = G3b.multiply(a3);
  verifyCoordinates({ transcriptHash, proofIndex: 5 }, { G2, G3, P: Pb, Q: Qb }, proof5);

  const [Pa, Qa, proof6] = commitToSecret({ transcriptHash, proofIndex: 6 }, G2, G3, secret);
  const { Pab, Qab } = subtractCommitments({ Pa, Pb, Qa, Qb });
  const Ra = Qab.multiply(a3);
  const statement7 = { G3Share: G3a, Qab, R: Ra };
  const proof7 = proveEqualLogs({ transcriptHash, proofIndex: 7 }, statement7, a3);
  return { state: { a3, G3b, Pab, Qab }, message: { Pa, Qa, proof6, Ra, proof7 } };
}

/** Joiner: learns the result, and contributes its half of Rab so that the initiator learns it too. */
export function processSmpMessage3(
  { transcriptHash }: SmpInput,
  { b3, G2, G3, G3a, G3b, Pb, Qb }: Expect3State,
  { Pa, Qa, proof6, Ra, proof7 }: SmpMessage3,
): { isMatch: boolean; message: SmpMessage4 } {
  const { Pab, Qab } = subtractCommitments({ Pa, Pb, Qa, Qb });
  verifyCoordinates({ transcriptHash, proofIndex: 6 }, { G2, G3, P: Pa, Q: Qa }, proof6);
  verifyEqualLogs({ transcriptHash, proofIndex: 7 }, { G3Share: G3a, Qab, R: Ra }, proof7);

  const Rb = Qab.multiply(b3);
  const statement8 = { G3Share: G3b, Qab, R: Rb };
  const proof8 = proveEqualLogs({ transcriptHash, proofIndex: 8 }, statement8, b3);
  const Rab = Ra.multiply(b3);
  return { isMatch: Rab.equals(Pab), message: { Rb, proof8 } };
}

/** Initiator: learns the result. */
export function processSmpMessage4(
  { transcriptHash }: SmpInput,
  { a3, G3b, Pab, Qab }: Expect4State,
  { Rb, proof8 }: SmpMessage4,
): { isMatch: boolean } {
  verifyEqualLogs({ transcriptHash, proofIndex: 8 }, { G3Share: G3b, Qab, R: Rb }, proof8);

  // Rab = Pab + G2 * a3 * b3 * (x - y), which equals Pab exactly when x = y.
  const Rab = Rb.multiply(a3);
  return { isMatch: Rab.equals(Pab) };
}

function commitToSecret(context: ProofContext, G2: Point, G3: Point, secret: bigint) {
  const r4 = generateScalar();
  const P = G3.multiply(r4);
  const Q = G.multiply(r4).add(G2.multiply(secret));
  return [P, Q, proveCoordinates(context, { G2, G3, P, Q }, { r4, secret })] as const;
}

function subtractCommitments({ Pa, Pb, Qa, Qb }: Record<'Pa' | 'Pb' | 'Qa' | 'Qb', Point>) {
  if (Pa.equals(Pb)) {
    throw new AuthenticationError('SMP commitment is reflected: Pa equals Pb');
  }
  if (Qa.equals(Qb)) {
    throw new AuthenticationError('SMP commitment is reflected: Qa equals Qb');
  }
  return { Pab: Pa.subtract(Pb), Qab: Qa.subtract(Qb) };
}
