/** The four SMP messages in OTRv4's field order. Decoding validates every point and scalar. */
import { createStructCodec } from '../primitives/codec';
import { pointCodec, scalarCodec } from './group';
import type { CoordinatesProof, LogProof } from './proofs';

const logProofCodec = createStructCodec<LogProof>({ c: scalarCodec, d: scalarCodec });

const coordinatesProofCodec = createStructCodec<CoordinatesProof>({
  c: scalarCodec,
  d5: scalarCodec,
  d6: scalarCodec,
});

export const smpMessage1Codec = createStructCodec({
  G2a: pointCodec,
  proof1: logProofCodec,
  G3a: pointCodec,
  proof2: logProofCodec,
});

export const smpMessage2Codec = createStructCodec({
  G2b: pointCodec,
  proof3: logProofCodec,
  G3b: pointCodec,
  proof4: logProofCodec,
  Pb: pointCodec,
  Qb: pointCodec,
  proof5: coordinatesProofCodec,
});

export const smpMessage3Codec = createStructCodec({
  Pa: pointCodec,
  Qa: pointCodec,
  proof6: coordinatesProofCodec,
  Ra: pointCodec,
  proof7: logProofCodec,
});

export const smpMessage4Codec = createStructCodec({
  Rb: pointCodec,
  proof8: logProofCodec,
});

export type SmpMessage1 = ReturnType<typeof smpMessage1Codec.decode>;
export type SmpMessage2 = ReturnType<typeof smpMessage2Codec.decode>;
export type SmpMessage3 = ReturnType<typeof smpMessage3Codec.decode>;
export type SmpMessage4 = ReturnType<typeof smpMessage4Codec.decode>;
