import { pairClientsByHandshake } from '../support';
import { registerCleanup } from '../support/cleanup';
import { findHistoryViolations } from './checks';
import { FAULT_KINDS, type FaultKind } from './faults';
import { Round, type Participants } from './Round';
import { MEAN_FAULTS_PER_ROUND, planRound } from './roundPlan';
import { SeededRandom } from './SeededRandom';
import { SimulatedClient } from './SimulatedClient';
import { SimulatedRelay } from './SimulatedRelay';

interface SimulationOptions {
  /** Fixes the messages and the fault schedule. The processes still interleave in real time. */
  seed: number;
  minMessageCount: number;
  minFaultCount: number;
  onRoundEnd?: (progress: SimulationProgress) => void;
}

export interface SimulationProgress {
  roundCount: number;
  messageCount: number;
  photoCount: number;
  firedFaults: FaultKind[];
}

async function startParticipants(): Promise<Participants> {
  const relay = await SimulatedRelay.start();
  const pair = await pairClientsByHandshake(relay.process);
  const initiator = new SimulatedClient(pair.initiator);
  const joiner = new SimulatedClient(pair.joiner);
  for (const client of [initiator, joiner]) {
    const stopRelaunching = client.startRelaunching();
    registerCleanup(async () => stopRelaunching());
  }
  return { initiator, joiner, relay };
}

async function findViolations(sender: SimulatedClient, recipient: SimulatedClient) {
  const { sentMessages } = sender;
  const { rejectedEnvelopeCount } = recipient;
  return [
    ...findHistoryViolations(sentMessages, await sender.readHistory('outgoing')),
    ...findHistoryViolations(sentMessages, await recipient.readHistory('incoming')),
    ...(rejectedEnvelopeCount > 0 ? [`${rejectedEnvelopeCount} envelopes were rejected`] : []),
  ];
}

/**
 * Runs rounds until both minimums are reached and every fault kind has fired, then compares both
 * histories with the record. Rejects if a round fails. `runCleanups` ends the clients and the relay.
 */
export async function runSimulation(
  options: SimulationOptions,
): Promise<SimulationProgress & { violations: string[] }> {
  const { seed, minMessageCount, minFaultCount } = options;
  const participants = await startParticipants();
  const random = new SeededRandom(seed);
  const expectedRoundCount = minFaultCount / MEAN_FAULTS_PER_ROUND;
  const messagesPerClient = Math.ceil(minMessageCount / expectedRoundCount / 2);
  const progress: SimulationProgress = {
    roundCount: 0,
    messageCount: 0,
    photoCount: 0,
    firedFaults: [],
  };

  while (
    progress.messageCount < minMessageCount ||
    progress.firedFaults.length < minFaultCount ||
    FAULT_KINDS.some((kind) => !progress.firedFaults.includes(kind))
  ) {
    const roundIndex = progress.roundCount++;
    const plan = planRound(random, roundIndex, messagesPerClient);
    const firedFaults = await new Round(participants, plan).run().catch((cause: Error) => {
      const location = `seed ${seed}, round ${roundIndex}, faults ${JSON.stringify(plan.faults)}`;
      throw new Error(`${cause.message} (${location})`, { cause });
    });

    const messages = Object.values(plan.messages).flat();
    progress.messageCount += messages.length;
    progress.photoCount += messages.filter(({ photo }) => photo).length;
    progress.firedFaults.push(...firedFaults);
    options.onRoundEnd?.(progress);
  }

  const { initiator, joiner } = participants;
  const violations = [
    ...(await findViolations(initiator, joiner)),
    ...(await findViolations(joiner, initiator)),
  ];
  return { ...progress, violations };
}
