import { randomUUID } from 'node:crypto';

import { estimateEventBytes } from '../src/realtime/EventQueue.js';
import { parseLimits } from '../src/shared/config/limits.js';
import {
  buildEnvelope,
  createPairedRoom,
  sendEnvelope,
  type TestRoom,
} from './support/fixtures.js';
import type { TestClient } from './support/TestClient.js';
import { setUpRelay } from './support/TestRelay.js';

const LARGE_CIPHERTEXT = 'A'.repeat(4_000);

// The queue holds two large envelopes and a small one, but not three large ones.
const relay = setUpRelay({ limits: { maxQueuedEventBytes: 13_000 } });

function buildLargeEnvelope(room: TestRoom) {
  return { ...buildEnvelope(room), ciphertext: LARGE_CIPHERTEXT };
}

/** Resolves once the relay has queued every envelope, or closed the connection. */
async function emitEnvelopes({ socket }: TestClient, envelopes: object[]): Promise<void> {
  for (const envelope of envelopes) socket.emit('envelope:send', envelope, () => {});
  // An unknown event is not queued, so its answer shows that the earlier events have arrived.
  await socket.emitWithAck('unknown').catch(() => {});
}

/** Runs `task` while two large envelopes wait for the database. Returns them once delivered. */
async function runWithFullQueue(room: TestRoom, task: () => Promise<void>) {
  const envelopes = [buildLargeEnvelope(room), buildLargeEnvelope(room)];
  await relay.database.runWithLockedTable('attachments', async () => {
    await emitEnvelopes(room.initiator, envelopes);
    await task();
  });
  await room.joiner.waitForPayloads('envelope:new', envelopes.length);
  return envelopes;
}

describe('an event that exceeds MAX_QUEUED_EVENT_BYTES', () => {
  it('closes the transport, so that the client reconnects', async () => {
    const room = await createPairedRoom(relay);

    await runWithFullQueue(room, () => emitEnvelopes(room.initiator, [buildLargeEnvelope(room)]));

    expect(await room.initiator.disconnectReason).toBe('transport close');
  });

  it('is not overtaken by a later event that would fit', async () => {
    const room = await createPairedRoom(relay);

    const queuedEnvelopes = await runWithFullQueue(room, () =>
      emitEnvelopes(room.initiator, [buildLargeEnvelope(room), buildEnvelope(room)]),
    );
    const initiator = await relay.connectDevice(room.initiator);
    const expected = [...queuedEnvelopes, await sendEnvelope({ ...room, initiator })];

    expect(await room.joiner.waitForPayloads('envelope:new', 3)).toMatchObject(expected);
  });
});

describe('MAX_QUEUED_EVENT_BYTES', () => {
  it("counts the events of the device's previous connection", async () => {
    const room = await createPairedRoom(relay);

    await runWithFullQueue(room, async () => {
      room.initiator = await relay.connectDevice(room.initiator);
      await emitEnvelopes(room.initiator, [buildLargeEnvelope(room)]);
    });

    expect(await room.initiator.disconnectReason).toBe('transport close');
  });

  it("does not count another device's events", async () => {
    const room = await createPairedRoom(relay);
    const otherRoom = await createPairedRoom(relay);

    await runWithFullQueue(otherRoom, () =>
      emitEnvelopes(room.initiator, [buildLargeEnvelope(room)]),
    );

    expect(await room.joiner.waitForPayloads('envelope:new')).toHaveLength(1);
  });

  it('does not count answered events', async () => {
    const room = await createPairedRoom(relay);
    const sendLargeEnvelope = () =>
      room.initiator.emitWithAck('envelope:send', buildLargeEnvelope(room));
    await Promise.all([sendLargeEnvelope(), sendLargeEnvelope()]);

    const result = await sendLargeEnvelope();

    expect(result).toEqual({ ok: true });
  });

  it('has a default that holds the acknowledgements of a full quota in each direction', () => {
    const { maxPendingEnvelopes, maxQueuedEventBytes } = parseLimits({});
    const envelopeAckBytes = estimateEventBytes({ id: randomUUID(), isRejected: false });
    const receiptAckBytes = estimateEventBytes({ envelopeId: randomUUID() });

    const totalBytes = maxPendingEnvelopes * (envelopeAckBytes + receiptAckBytes);

    expect(totalBytes).toBeLessThan(maxQueuedEventBytes);
  });
});
