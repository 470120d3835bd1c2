import assert from 'node:assert';

import { CONTROL_EVENT_NAMES } from '../src/contract/envelopes.js';
import { ENVELOPE_RETENTION_MS } from '../src/shared/config/timeouts.js';
import {
  buildEnvelope,
  completePairing,
  createCodeHash,
  createRoomWithDisconnectedJoiner,
  sendEnvelope,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

/** Gives each member a push token, a receipt, a pending envelope and a pending control envelope. */
async function createRoomWithPendingData() {
  const room = await completePairing(relay);
  const reversedRoom = { ...room, initiator: room.joiner, joiner: room.initiator };

  for (const direction of [room, reversedRoom]) {
    const { initiator: sender, joiner: recipient } = direction;
    await relay.putDevice(sender, { pushToken: { platform: 'ios', value: 'token' } }).expect(204);
    const { id } = await sendEnvelope(direction);
    await recipient.emitWithAck('envelope:ack', { id });
    await sendEnvelope(direction);
    const result = await sender.emitWithAck('unpair:confirm', buildEnvelope(direction));
    assert(result.ok);
  }
  return room;
}

/** The initiator sends `eventName` to a disconnected joiner, and is then deleted. */
async function sendAndDeleteSender(eventName: (typeof CONTROL_EVENT_NAMES)[number]) {
  const room = await createRoomWithDisconnectedJoiner(relay);
  const envelope = buildEnvelope(room);
  await room.initiator.emitWithAck(eventName, envelope);
  await relay.deleteDevice(room.initiator).expect(204);
  return { room, envelope };
}

describe('deleting both devices of a pair', () => {
  it.each([
    ['initiator', 'joiner'],
    ['joiner', 'initiator'],
  ] as const)('empties every table if the %s precedes the %s', async (firstRole, secondRole) => {
    const room = await createRoomWithPendingData();

    await relay.deleteDevice(room[firstRole]);
    await relay.deleteDevice(room[secondRole]);

    expect(await relay.database.countRowsByTable()).toEqual({});
  });

  it('empties every table if the requests are concurrent', async () => {
    const room = await createRoomWithPendingData();

    await Promise.all([relay.deleteDevice(room.initiator), relay.deleteDevice(room.joiner)]);

    expect(await relay.database.countRowsByTable()).toEqual({});
  });

  it('empties every table if the second device has created another room', async () => {
    const { initiator, joiner } = await createRoomWithPendingData();
    await relay.deleteDevice(initiator);
    await joiner.emitWithAck('room:create', { codeHash: createCodeHash() });

    await relay.deleteDevice(joiner);

    expect(await relay.database.countRowsByTable()).toEqual({});
  });

  it('keeps the rows of another pair', async () => {
    await createRoomWithPendingData();
    const room = await createRoomWithPendingData();

    await relay.deleteDevice(room.initiator);
    await relay.deleteDevice(room.joiner);

    expect(await relay.database.countRowsByTable()).toEqual({
      devices: 2,
      rooms: 1,
      room_members: 2,
      join_attempts: 2,
      envelopes: 4,
      receipts: 2,
    });
  });
});

describe('a control envelope whose sender is deleted', () => {
  it.each(CONTROL_EVENT_NAMES)('is delivered as %s after peerDeleted', async (eventName) => {
    const { room, envelope } = await sendAndDeleteSender(eventName);

    const joiner = await relay.connectDevice(room.joiner);
    await joiner.waitForPayloads(eventName);

    expect(joiner.events).toMatchObject([
      { name: 'room:state', payload: { state: 'peerDeleted' } },
      { name: eventName, payload: envelope },
    ]);
  });

  it('does not expire', async () => {
    await sendAndDeleteSender('burn:notice');

    await relay.advanceTime(2 * ENVELOPE_RETENTION_MS);

    expect(await relay.database.countRows('envelopes')).toBe(1);
  });

  it('is deleted without a receipt when it is acknowledged', async () => {
    const { room, envelope } = await sendAndDeleteSender('unpair:confirm');
    const joiner = await relay.connectDevice(room.joiner);

    await joiner.emitWithAck('envelope:ack', { id: envelope.id });

    expect(await relay.database.countRowsByTable()).toEqual({
      devices: 1,
      rooms: 1,
      room_members: 1,
    });
  });
});
