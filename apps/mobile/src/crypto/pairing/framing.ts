/** Every handshake message is `version ‖ step ‖ sender role ‖ body`, with a fixed-length body. */
import { concatBytes } from '@noble/hashes/utils.js';

import { MalformedDataError } from '../errors';
import { assertLength, type Codec } from '../primitives/codec';
import type { PairingRole } from '../role';

const PROTOCOL_VERSION = 1;
const HEADER_LENGTH = 3;
const ROLE_IDS = { initiator: 0, joiner: 1 };
const STEP_IDS = { hello: 1, encapsulation: 2, nonceReveal: 3, smp1: 4, smp2: 5, smp3: 6, smp4: 7 };

export type HandshakeStep = keyof typeof STEP_IDS;

/** Its `decode` accepts only the given `step` from `senderRole`, so reordering and reflection fail. */
export function createFrameCodec<T>(
  step: HandshakeStep,
  senderRole: PairingRole,
  bodyCodec: Codec<T>,
): Codec<T> {
  const header = Uint8Array.of(PROTOCOL_VERSION, STEP_IDS[step], ROLE_IDS[senderRole]);
  const length = HEADER_LENGTH + bodyCodec.length;
  return {
    length,
    encode: (body) => concatBytes(header, bodyCodec.encode(body)),
    decode(message) {
      assertHeaderField('version', message[0], PROTOCOL_VERSION);
      assertHeaderField('step', message[1], STEP_IDS[step]);
      assertHeaderField('role', message[2], ROLE_IDS[senderRole]);
      assertLength(`${step} message`, message, length);
      return bodyCodec.decode(message.subarray(HEADER_LENGTH));
    },
  };
}

function assertHeaderField(name: string, actual: number | undefined, expected: number): void {
  if (actual !== expected) {
    throw new MalformedDataError(
      `handshake ${name} is ${actual ?? 'missing'}, expected ${expected}`,
    );
  }
}
