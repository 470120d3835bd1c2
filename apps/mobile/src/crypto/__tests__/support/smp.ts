import {
  createSmpMessage1,
  processSmpMessage1,
  processSmpMessage2,
  processSmpMessage3,
  processSmpMessage4,
  type SmpInput,
} from '../../smp/smp';

export const transcriptHash = new Uint8Array(32).fill(7);

/** Runs SMP between two honest parties. `roundN` holds message N and its sender's state. */
export function runSmp(initiatorSecret: bigint, joinerSecret: bigint) {
  const initiator: SmpInput = { transcriptHash, secret: initiatorSecret };
  const joiner: SmpInput = { transcriptHash, secret: joinerSecret };
  const round1 = createSmpMessage1(initiator);
  const round2 = processSmpMessage1(joiner, round1.message);
  const round3 = processSmpMessage2(initiator, round1.state, round2.message);
  const round4 = processSmpMessage3(joiner, round2.state, round3.message);
  const { isMatch } = processSmpMessage4(initiator, round3.state, round4.message);
  const results = { initiator: isMatch, joiner: round4.isMatch };
  return { initiator, joiner, round1, round2, round3, round4, results };
}
