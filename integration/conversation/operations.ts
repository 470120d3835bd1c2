import fc from 'fast-check';

import type { PacketFilter } from '../support';

const LOSSY_PACKET_FILTERS: PacketFilter[] = [
  { kind: 'request', event: 'envelope:send' },
  { kind: 'response', event: 'envelope:send' },
  { kind: 'event', event: 'envelope:new' },
  { kind: 'request', event: 'envelope:ack' },
  { kind: 'event', event: 'envelope:delivered' },
  { kind: 'request', event: 'receipt:ack' },
];

const role = fc.constantFrom('initiator', 'joiner');
const text = fc.nat(9_999).map((number) => `text ${number}`);
/** Counts back from the actor's newest message. It is small, so that changes collide. */
const targetOffset = fc.nat(4);

const sendArbitrary = fc.record({
  type: fc.constant('send'),
  role,
  kind: fc.constantFrom('text', 'text', 'photo'),
  text,
  replyOffset: fc.option(targetOffset, { freq: 2 }),
});

const changeArbitrary = fc.record({
  type: fc.constantFrom('edit', 'edit', 'react', 'react', 'delete'),
  role,
  targetOffset,
  text,
  emoji: fc.constantFrom('❤️', '👍🏽', '👩‍👩‍👧', null),
});

const faultArbitrary = fc.record({
  type: fc.constantFrom('toggleNetwork', 'losePacket', 'duplicate', 'corrupt', 'relaunch'),
  role,
  packetFilter: fc.constantFrom(...LOSSY_PACKET_FILTERS),
});

export const operationArbitrary = fc.oneof(
  { arbitrary: sendArbitrary, weight: 3 },
  { arbitrary: changeArbitrary, weight: 6 },
  { arbitrary: faultArbitrary, weight: 2 },
  { arbitrary: fc.record({ type: fc.constant('synchronize') }), weight: 1 },
);

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

export type SendOperation = ValueOf<typeof sendArbitrary>;
export type ChangeOperation = ValueOf<typeof changeArbitrary>;
export type FaultOperation = ValueOf<typeof faultArbitrary>;
export type Operation = ValueOf<typeof operationArbitrary>;
