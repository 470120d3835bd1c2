import { randomUUID } from 'node:crypto';

import { REPLAY_PAGE_SIZE } from '../src/realtime/DeviceConnection.js';
import {
  buildEnvelope,
  createPairedRoom,
  sendEnvelope,
  sendEnvelopes,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

describe('delivery order', () => {
  it('delivers pipelined envelopes in the order sent', async () => {
    const room = await createPairedRoom(relay);

    const envelopes = await sendEnvelopes(room, 50);

    expect(await room.joiner.waitForPayloads('envelope:new', 50)).toMatchObject(envelopes);
  });

  it('delivers an envelope sent during a paged replay once, after the backlog', async () => {
    const room = await createPairedRoom(relay);
    room.joiner.socket.disconnect();
    const backlog = await sendEnvelopes(room, 5 * REPLAY_PAGE_SIZE);

    const joiner = await relay.connectDevice(room.joiner);
    const expected = [...backlog, ...(await sendEnvelopes(room, 20))];

    expect(await joiner.waitForPayloads('envelope:new', expected.length)).toMatchObject(expected);
  });

  it('replays more than one page of receipts', async () => {
    const room = await createPairedRoom(relay);
    const envelopes = await sendEnvelopes(room, REPLAY_PAGE_SIZE + 1);
    room.initiator.socket.disconnect();
    await Promise.all(envelopes.map(({ id }) => room.joiner.emitWithAck('envelope:ack', { id })));

    const initiator = await relay.connectDevice(room.initiator);

    const receipts = await initiator.waitForPayloads('envelope:delivered', envelopes.length);
    expect(receipts).toEqual(envelopes.map(({ id }) => ({ envelopeId: id })));
  });

  it('accepts an envelope after a non-retryable error', async () => {
    const room = await createPairedRoom(relay);
    await room.initiator.emitWithAck('envelope:send', {
      ...buildEnvelope(room),
      roomId: randomUUID(),
    });

    const result = await room.initiator.emitWithAck('envelope:send', buildEnvelope(room));

    expect(result).toEqual({ ok: true });
  });
});

describe('after a retryable error', () => {
  async function createRoomWithFailedSend() {
    const room = await createPairedRoom(relay);
    const failedEnvelope = buildEnvelope(room);
    await relay.database.runWithFailingInserts('envelopes', () =>
      room.initiator.emitWithAck('envelope:send', failedEnvelope),
    );
    return { room, failedEnvelope };
  }

  it.each(['envelope:send', 'unpair:request'] as const)(
    'gives a later %s the same error',
    async (eventName) => {
      const { room } = await createRoomWithFailedSend();

      const result = await room.initiator.emitWithAck(eventName, buildEnvelope(room));

      expect(result).toEqual({ ok: false, error: 'unavailable' });
    },
  );

  it('accepts later envelopes once the failed one is resent', async () => {
    const { room, failedEnvelope } = await createRoomWithFailedSend();

    await room.initiator.emitWithAck('envelope:send', failedEnvelope);
    const laterEnvelope = await sendEnvelope(room);

    expect(await room.joiner.waitForPayloads('envelope:new', 2)).toMatchObject([
      failedEnvelope,
      laterEnvelope,
    ]);
  });

  it('accepts later envelopes once the receipt of a failed resend is acknowledged', async () => {
    const room = await createPairedRoom(relay);
    const envelope = await sendEnvelope(room);
    await room.joiner.emitWithAck('envelope:ack', { id: envelope.id });
    const resendResult = await relay.database.runWithMissingTable('envelopes', () =>
      room.initiator.emitWithAck('envelope:send', envelope),
    );

    await room.initiator.emitWithAck('receipt:ack', { envelopeId: envelope.id });
    const laterResult = await room.initiator.emitWithAck('envelope:send', buildEnvelope(room));

    expect(resendResult).toEqual({ ok: false, error: 'unavailable' });
    expect(laterResult).toEqual({ ok: true });
  });

  it('accepts any envelope on a new connection', async () => {
    const { room } = await createRoomWithFailedSend();
    const initiator = await relay.connectDevice(room.initiator);

    const result = await initiator.emitWithAck('envelope:send', buildEnvelope(room));

    expect(result).toEqual({ ok: true });
  });
});
