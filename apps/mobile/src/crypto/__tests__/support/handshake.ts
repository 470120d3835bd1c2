import { computeHmac } from '../../primitives/kdf';
import { generateKeyPair } from '../../primitives/x25519';
import { runHandshake } from '../../pairing/handshake';
import type { HandshakeChannel, HandshakeOptions, HandshakeResult } from '../../pairing/types';
import { getPeerRole, type PairingRole } from '../../role';

export const MESSAGE_NAMES = {
  initiator: ['initiatorHello', 'nonceReveal', 'smp1', 'smp3'],
  joiner: ['joinerHello', 'encapsulation', 'smp2', 'smp4'],
} as const;

export type MessageName = (typeof MESSAGE_NAMES)[PairingRole][number];
export type HandshakeOutcome = HandshakeResult | Error;

/** Returns the message to deliver in place of `message`, or null to drop it. */
type Interceptor = (
  message: Uint8Array,
  getSentMessage: (name: MessageName) => Uint8Array,
) => Uint8Array | null;

type ClosableChannel = HandshakeChannel & { close(): void };

const DEVICE_IDS = {
  initiator: '11111111-1111-4111-8111-111111111111',
  joiner: '22222222-2222-4222-8222-222222222222',
};

/** Two connected channels. After one closes, the other reads what is queued and then rejects. */
export function createChannelPair(): Record<PairingRole, ClosableChannel> {
  const toInitiator = new TransformStream<Uint8Array, Uint8Array>();
  const toJoiner = new TransformStream<Uint8Array, Uint8Array>();
  return {
    initiator: createChannel(toInitiator.readable, toJoiner.writable),
    joiner: createChannel(toJoiner.readable, toInitiator.writable),
  };
}

export function createHandshakeOptions(
  role: PairingRole,
  channel: HandshakeChannel,
): HandshakeOptions {
  return {
    role,
    roomId: '33333333-3333-4333-8333-333333333333',
    codeWords: ['abdomen', 'ability', 'able', 'about', 'above', 'abroad'],
    sharedSecret: 'river stone 42',
    deviceId: DEVICE_IDS[role],
    peerDeviceId: DEVICE_IDS[getPeerRole(role)],
    deviceKeyPair: generateKeyPair(),
    // The protocol logic needs only a deterministic function of the password and the salt.
    deriveArgon2id: async (password, salt) => computeHmac(salt, password),
    channel,
  };
}

/** Runs one side to its end, and resolves to its result or its error. */
export function runHandshakeSide(
  role: PairingRole,
  channel: ClosableChannel,
  overrides: Partial<HandshakeOptions> = {},
): Promise<HandshakeOutcome> {
  return runHandshake({ ...createHandshakeOptions(role, channel), ...overrides })
    .catch((error: Error) => error)
    .finally(() => channel.close());
}

/** Runs both sides through a relay that records each message and applies `interceptors`. */
export async function runHandshakePair(
  scenario: Partial<Record<PairingRole, Partial<HandshakeOptions>>> & {
    interceptors?: Partial<Record<MessageName, Interceptor>>;
  } = {},
) {
  const channels = createChannelPair();
  const sentMessages = new Map<MessageName, Uint8Array>();

  const getSentMessage = (name: MessageName) => {
    const message = sentMessages.get(name);
    if (message === undefined) throw new Error(`${name} was not sent`);
    return message;
  };
  const runRole = (role: PairingRole) => {
    const send = (message: Uint8Array) => {
      const name = MESSAGE_NAMES[role].find((candidate) => !sentMessages.has(candidate));
      if (name === undefined) throw new Error(`${role} sent more than four messages`);
      sentMessages.set(name, message);
      const interceptor = scenario.interceptors?.[name];
      const deliveredMessage = interceptor ? interceptor(message, getSentMessage) : message;
      if (deliveredMessage !== null) channels[role].send(deliveredMessage);
    };
    return runHandshakeSide(role, { ...channels[role], send }, scenario[role]);
  };

  const [initiator, joiner] = await Promise.all([runRole('initiator'), runRole('joiner')]);
  return { initiator, joiner, getSentMessage };
}

export function getMatchResult(outcome: HandshakeOutcome) {
  if (outcome instanceof Error) throw outcome;
  if (!outcome.isMatch) throw new Error('expected isMatch to be true');
  return outcome;
}

function createChannel(
  incoming: ReadableStream<Uint8Array>,
  outgoing: WritableStream<Uint8Array>,
): ClosableChannel {
  const reader = incoming.getReader();
  const writer = outgoing.getWriter();
  return {
    send: (message) => void writer.write(message),
    close: () => void writer.close(),
    async receive() {
      const { done, value } = await reader.read();
      if (done) throw new Error('channel closed');
      return value;
    },
  };
}
