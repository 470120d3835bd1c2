import { jest } from '@jest/globals';

import { MAX_PAIRING_PAYLOAD_LENGTH } from '../src/contract/rooms.js';
import type { PushGateway } from '../src/features/push/PushGateway.js';
import { ClusterChannel } from '../src/realtime/ClusterChannel.js';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  RECONCILIATION_INTERVAL_MS,
} from '../src/shared/config/timeouts.js';
import { joinAcrossRelays, pairAcrossRelays, waitForListeners } from './support/cluster.js';
import {
  buildPairingMessage,
  buildTypingUpdate,
  connectClient,
  createPairedRoom,
  DAY_MS,
  sendEnvelope,
  sendEnvelopes,
} from './support/fixtures.js';
import { TestDatabase } from './support/TestDatabase.js';
import { TestRelay } from './support/TestRelay.js';

const notify = jest.fn<PushGateway['notify']>();
const createPushGateway = () => ({ register: () => Promise.resolve(), notify });
const database = new TestDatabase();
const firstRelay = new TestRelay(createPushGateway, database);
const secondRelay = new TestRelay(createPushGateway, database);

beforeAll(async () => {
  await database.create();
  await Promise.all([firstRelay.start(), secondRelay.start()]);
});
beforeEach(async () => {
  await firstRelay.resetState();
  await secondRelay.resetState();
  await waitForListeners(database, 2);
  // Moves the time of the last acknowledgement check back with the clock.
  await advanceBothRelays(0);
  notify.mockReset().mockResolvedValue();
});
afterEach(() => {
  jest.restoreAllMocks();
});
afterAll(async () => {
  await Promise.all([firstRelay.stop(), secondRelay.stop()]);
  await database.drop();
});

async function advanceBothRelays(durationMs: number): Promise<void> {
  await Promise.all([firstRelay.advanceTime(durationMs), secondRelay.advanceTime(durationMs)]);
}

function dropSignals() {
  return jest.spyOn(ClusterChannel.prototype, 'publishSignal').mockReturnValue();
}

describe('two relays on one database', () => {
  it('relays the largest pairing step without a copy in the adapter table', async () => {
    const { initiator, joiner, roomId } = await joinAcrossRelays(firstRelay, secondRelay);
    const message = { roomId, stepIndex: 0, payload: 'A'.repeat(MAX_PAIRING_PAYLOAD_LENGTH) };

    await initiator.emitWithAck('pair:msg', message);

    expect(await joiner.waitForPayloads('pair:msg')).toEqual([message]);
    expect(await database.countRows('socket_io_attachments')).toBe(0);
  });

  it('relays a typing update', async () => {
    const room = await pairAcrossRelays(firstRelay, secondRelay);
    const update = buildTypingUpdate(room);

    await room.initiator.emitWithAck('typing:update', update);

    expect(await room.joiner.waitForPayloads('typing:update')).toEqual([update]);
  });

  it('publishes nothing for a pair on one relay', async () => {
    const room = await createPairedRoom(firstRelay);
    const publishSignal = dropSignals();

    const { id } = await sendEnvelope(room);
    await room.joiner.emitWithAck('envelope:ack', { id });

    expect(publishSignal).not.toHaveBeenCalled();
  });

  it('closes the connection that a device left on the other relay', async () => {
    const olderClient = await connectClient(firstRelay);

    await secondRelay.connectDevice(olderClient);

    expect(await olderClient.disconnectReason).toBe('transport close');
  });

  it('disconnects a device that the other relay deleted', async () => {
    const client = await connectClient(firstRelay);

    await secondRelay.deleteDevice(client);

    expect(await client.disconnectReason).toBe('io server disconnect');
  });

  it('listens again after a database outage', async () => {
    const room = await pairAcrossRelays(firstRelay, secondRelay);
    await database.runDuringOutage(() => Promise.resolve());
    await waitForListeners(database, 2);

    await room.initiator.emitWithAck('typing:update', buildTypingUpdate(room));

    expect(await room.joiner.waitForPayloads('typing:update')).toHaveLength(1);
  });

  it.each([
    [0, ACKNOWLEDGEMENT_TIMEOUT_MS - 1],
    [1, ACKNOWLEDGEMENT_TIMEOUT_MS],
  ])('notifies a remote recipient %d times after %d ms', async (expectedCount, durationMs) => {
    await sendEnvelope(await pairAcrossRelays(firstRelay, secondRelay));

    await advanceBothRelays(durationMs);

    expect(notify).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('after a lost signal', () => {
  it('skips no envelope when the sender moves to the relay of its recipient', async () => {
    const room = await pairAcrossRelays(firstRelay, secondRelay);
    dropSignals();
    const remoteEnvelope = await sendEnvelope(room);
    const initiator = await secondRelay.connectDevice(room.initiator);

    const localEnvelope = await sendEnvelope({ ...room, initiator });

    const received = await room.joiner.waitForPayloads('envelope:new', 2);
    expect(received).toMatchObject([remoteEnvelope, localEnvelope]);
  });

  it('delivers the envelope by reconciliation', async () => {
    const room = await pairAcrossRelays(firstRelay, secondRelay);
    dropSignals();
    const envelope = await sendEnvelope(room);

    await advanceBothRelays(RECONCILIATION_INTERVAL_MS);

    expect(await room.joiner.waitForPayloads('envelope:new')).toMatchObject([envelope]);
  });

  it('delivers the receipt by reconciliation', async () => {
    const room = await pairAcrossRelays(firstRelay, secondRelay);
    const { id } = await sendEnvelope(room);
    dropSignals();
    await room.joiner.emitWithAck('envelope:ack', { id });

    await advanceBothRelays(RECONCILIATION_INTERVAL_MS);

    expect(await room.initiator.waitForPayloads('envelope:delivered')).toEqual([
      { envelopeId: id },
    ]);
  });

  it('delivers the pairing step by reconciliation', async () => {
    const { initiator, joiner, roomId } = await joinAcrossRelays(firstRelay, secondRelay);
    const message = buildPairingMessage(roomId);
    dropSignals();
    await joiner.emitWithAck('pair:msg', message);

    await advanceBothRelays(RECONCILIATION_INTERVAL_MS);

    expect(await initiator.waitForPayloads('pair:msg')).toEqual([message]);
  });

  it('delivers the room state by reconciliation', async () => {
    const { initiator, joiner, roomId } = await pairAcrossRelays(firstRelay, secondRelay);
    dropSignals();
    await firstRelay.deleteDevice(initiator);

    await advanceBothRelays(RECONCILIATION_INTERVAL_MS);

    expect(await joiner.waitForRoomState('peerDeleted')).toEqual({ state: 'peerDeleted', roomId });
  });
});

describe('expiry jobs on both relays at once', () => {
  it('fails each expired envelope once', async () => {
    const room = await pairAcrossRelays(firstRelay, secondRelay);
    const expectedIds = (await sendEnvelopes(room, 50)).map(({ id }) => id);

    await advanceBothRelays(30 * DAY_MS);

    const receipts = await room.initiator.waitForPayloads('envelope:failed', expectedIds.length);
    expect(receipts.map(({ envelopeId }) => envelopeId).sort()).toEqual(expectedIds.sort());
  });

  it('deletes inactive devices and their rooms without a failed job', async () => {
    await sendEnvelope(await pairAcrossRelays(firstRelay, secondRelay));
    await joinAcrossRelays(firstRelay, secondRelay);
    await Promise.all([firstRelay.restart(), secondRelay.restart()]);

    await advanceBothRelays(365 * DAY_MS);

    expect(await database.countRowsByTable()).toEqual({});
    expect([...firstRelay.logLines, ...secondRelay.logLines].join()).not.toContain('job failed');
  });

  it('keeps a device that stays connected to the other relay', async () => {
    await connectClient(secondRelay);
    await advanceBothRelays(364 * DAY_MS);

    await firstRelay.advanceTime(DAY_MS);

    expect(await database.countRows('devices')).toBe(1);
  });
});
