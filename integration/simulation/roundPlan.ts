import { range, uniq } from 'es-toolkit';

import { CHUNK_SIZE } from '@/services/attachments/EncryptedFile';

import type { ClientPair } from '../support';
import { FAULT_KINDS, type FaultKind, type FaultTiming } from './faults';
import type { SeededRandom } from './SeededRandom';

/** Each can overlap a round's main fault. */
const EXTRA_FAULT_KINDS: FaultKind[] = ['droppedConnection', 'clientKill', 'databaseDisconnect'];
const EXTRA_FAULT_PROBABILITY = 0.4;
export const MEAN_FAULTS_PER_ROUND = 2;

const PHOTO_PROBABILITY = 0.15;
/** A thumbnail and two chunks of content. */
const PHOTO_CHUNK_COUNT = 3;
const PHOTO_SIZE_BYTES = CHUNK_SIZE + 1_000;
const MAX_WRITES_BEFORE_KILL = 8;

type Role = keyof ClientPair;

export interface PlannedMessage {
  /** The text, or the photo's caption. It is unique, and identifies the message in the record. */
  body: string;
  photo: Uint8Array | null;
}

export interface RoundPlan {
  messages: Record<Role, PlannedMessage[]>;
  /** How many messages a client sends in one turn of the event loop. */
  burstSize: number;
  faults: { kind: FaultKind; role: Role; timing: FaultTiming }[];
}

/** The main fault cycles through FAULT_KINDS. Everything else is drawn from `random`. */
export function planRound(
  random: SeededRandom,
  roundIndex: number,
  messagesPerClient: number,
): RoundPlan {
  const kinds = uniq([
    ...FAULT_KINDS.filter((_, index) => index === roundIndex % FAULT_KINDS.length),
    ...EXTRA_FAULT_KINDS.filter(() => random.generateBoolean(EXTRA_FAULT_PROBABILITY)),
  ]);

  function planMessages(role: Role): PlannedMessage[] {
    const hasPhoto = kinds.includes('droppedTransfer') || random.generateBoolean(PHOTO_PROBABILITY);
    const photoIndex = hasPhoto ? random.generateInteger(messagesPerClient) : null;
    return range(messagesPerClient).map((index) => ({
      body: `${role} ${roundIndex}.${index}`,
      photo: index === photoIndex ? random.generateBytes(PHOTO_SIZE_BYTES) : null,
    }));
  }

  return {
    messages: { initiator: planMessages('initiator'), joiner: planMessages('joiner') },
    burstSize: 1 + random.generateInteger(Math.ceil(messagesPerClient / 2)),
    faults: kinds.map((kind) => ({
      kind,
      role: random.generateBoolean(0.5) ? 'initiator' : 'joiner',
      timing: {
        packetIndex: random.generateInteger(messagesPerClient),
        chunkIndex: random.generateInteger(PHOTO_CHUNK_COUNT),
        writeCount: random.generateInteger(MAX_WRITES_BEFORE_KILL + 1),
      },
    })),
  };
}
