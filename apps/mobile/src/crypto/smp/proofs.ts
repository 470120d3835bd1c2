/**
 * The three kinds of non-interactive zero-knowledge proof in SMP, in the notation of OTRv4: `r` is a
 * random nonce, `c` the challenge, and `d = r - witness * c` the response. A verifier recomputes the
 * prover's commitments from `c` and `d`, and checks that they hash to `c`.
 */
import { AuthenticationError } from '../errors';
import {
  G,
  generateScalar,
  hashToScalar,
  type Point,
  scalarField,
  sumPublicProducts,
} from './group';

/** Binds a proof to one handshake and to one position in it, so that it cannot be replayed. */
export interface ProofContext {
  transcriptHash: Uint8Array;
  proofIndex: 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;
}

export interface LogProof {
  c: bigint;
  d: bigint;
}

export interface CoordinatesProof {
  c: bigint;
  d5: bigint;
  d6: bigint;
}

/** `P = G3 * r4` and `Q = G * r4 + G2 * secret`. */
interface CoordinatesStatement {
  G2: Point;
  G3: Point;
  P: Point;
  Q: Point;
}

/** `G3Share = G * exponent` and `R = Qab * exponent`, where `G3Share` is the prover's G3a or G3b. */
interface EqualLogsStatement {
  G3Share: Point;
  Qab: Point;
  R: Point;
}

/** Proofs 1 to 4 (Schnorr): the prover knows `exponent` such that `share = G * exponent`. */
export function proveKnownLog(context: ProofContext, share: Point, exponent: bigint): LogProof {
  const r = generateScalar();
  const c = computeChallenge(context, [share], [G.multiply(r)]);
  return { c, d: computeResponse(r, exponent, c) };
}

export function verifyKnownLog(context: ProofContext, share: Point, { c, d }: LogProof): void {
  verifyChallenge(context, [share], [sumPublicProducts([G, share], [d, c])], c);
}

/** Proofs 5 and 6: the prover knows `r4` and `secret` that satisfy the statement. */
export function proveCoordinates(
  context: ProofContext,
  { G2, G3, P, Q }: CoordinatesStatement,
  { r4, secret }: { r4: bigint; secret: bigint },
): CoordinatesProof {
  const r5 = generateScalar();
  const r6 = generateScalar();
  const commitments = [G3.multiply(r5), G.multiply(r5).add(G2.multiply(r6))];
  const c = computeChallenge(context, [G2, G3, P, Q], commitments);
  return { c, d5: computeResponse(r5, r4, c), d6: computeResponse(r6, secret, c) };
}

export function verifyCoordinates(
  context: ProofContext,
  { G2, G3, P, Q }: CoordinatesStatement,
  { c, d5, d6 }: CoordinatesProof,
): void {
  const commitments = [
    sumPublicProducts([G3, P], [d5, c]),
    sumPublicProducts([G, G2, Q], [d5, d6, c]),
  ];
  verifyChallenge(context, [G2, G3, P, Q], commitments, c);
}

/** Proofs 7 and 8 (Chaum-Pedersen): one `exponent` satisfies both equations of the statement. */
export function proveEqualLogs(
  context: ProofContext,
  { G3Share, Qab, R }: EqualLogsStatement,
  exponent: bigint,
): LogProof {
  const r7 = generateScalar();
  const c = computeChallenge(context, [G3Share, Qab, R], [G.multiply(r7), Qab.multiply(r7)]);
  return { c, d: computeResponse(r7, exponent, c) };
}

export function verifyEqualLogs(
  context: ProofContext,
  { G3Share, Qab, R }: EqualLogsStatement,
  { c, d }: LogProof,
): void {
  const commitments = [
    sumPublicProducts([G, G3Share], [d, c]),
    sumPublicProducts([Qab, R], [d, c]),
  ];
  verifyChallenge(context, [G3Share, Qab, R], commitments, c);
}

/** OTRv4 hashes only the index and the commitments; this adds the transcript and the statement. */
function computeChallenge(
  { transcriptHash, proofIndex }: ProofContext,
  statement: Point[],
  commitments: Point[],
): bigint {
  const encodedPoints = [...statement, ...commitments].map((point) => point.toBytes());
  return hashToScalar('smp-proof', [transcriptHash, Uint8Array.of(proofIndex), ...encodedPoints]);
}

function computeResponse(r: bigint, witness: bigint, c: bigint): bigint {
  return scalarField.sub(r, scalarField.mul(witness, c));
}

function verifyChallenge(
  context: ProofContext,
  statement: Point[],
  commitments: Point[],
  c: bigint,
): void {
  if (computeChallenge(context, statement, commitments) !== c) {
    throw new AuthenticationError(`SMP proof ${context.proofIndex} is invalid`);
  }
}
