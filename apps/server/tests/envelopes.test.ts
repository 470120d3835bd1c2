import { randomUUID } from 'node:crypto';

import { CONTROL_EVENT_NAMES, MAX_CIPHERTEXT_LENGTH } from '../src/contract/envelopes.js';
import { uploadAttachment } from './support/attachments.js';
import {
  buildEnvelope,
  connectClient,
  createJoinedRoom,
  createPairedRoom,
  sendEnvelope,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

describe('envelope:send', () => {
  it('delivers every field, and the creation time', async () => {
    const room = await createPairedRoom(relay);
    const attachmentId = await uploadAttachment(relay, room.initiator);
    const envelope = { ...buildEnvelope(room), attachmentId, isSilent: true };

    await room.initiator.emitWithAck('envelope:send', envelope);

    expect(await room.joiner.waitForPayloads('envelope:new')).toEqual([
      { ...envelope, createdAt: '2030-01-01T00:00:00.000Z' },
    ]);
  });

  it('sends envelope:accepted to the sender', async () => {
    const room = await createPairedRoom(relay);

    const { id } = await sendEnvelope(room);

    expect(await room.initiator.waitForPayloads('envelope:accepted')).toEqual([{ envelopeId: id }]);
  });

  it('accepts ciphertext of the maximum length', async () => {
    const room = await createPairedRoom(relay);
    const envelope = { ...buildEnvelope(room), ciphertext: 'A'.repeat(MAX_CIPHERTEXT_LENGTH) };

    const result = await room.initiator.emitWithAck('envelope:send', envelope);

    expect(result).toEqual({ ok: true });
  });

  it('delivers a resent envelope once per connection', async () => {
    const room = await createPairedRoom(relay);
    const first = await sendEnvelope(room);

    const result = await room.initiator.emitWithAck('envelope:send', first);
    const second = await sendEnvelope(room);

    expect(result).toEqual({ ok: true });
    expect(await room.joiner.waitForPayloads('envelope:new', 2)).toMatchObject([first, second]);
  });

  it('accepts an id that has a receipt without storing it again', async () => {
    const room = await createPairedRoom(relay);
    const envelope = await sendEnvelope(room);
    await room.joiner.emitWithAck('envelope:ack', { id: envelope.id });

    const result = await room.initiator.emitWithAck('envelope:send', envelope);

    expect(result).toEqual({ ok: true });
    expect(await relay.database.countRows('envelopes')).toBe(0);
  });

  it('is refused before the room is paired', async () => {
    const room = await createJoinedRoom(relay);

    const result = await room.initiator.emitWithAck('envelope:send', buildEnvelope(room));

    expect(result).toEqual({ ok: false, error: 'invalid_room_state' });
  });

  it('is refused after the peer is deleted', async () => {
    const room = await createPairedRoom(relay);
    await relay.deleteDevice(room.joiner);

    const result = await room.initiator.emitWithAck('envelope:send', buildEnvelope(room));

    expect(result).toEqual({ ok: false, error: 'invalid_room_state' });
  });
});

describe.each(CONTROL_EVENT_NAMES)('%s', (eventName) => {
  it('is delivered under its own name, in order with other envelopes', async () => {
    const room = await createPairedRoom(relay);
    await sendEnvelope(room);
    await room.initiator.emitWithAck(eventName, buildEnvelope(room));
    await sendEnvelope(room);

    const joiner = await relay.connectDevice(room.joiner);
    await joiner.waitForPayloads('envelope:new', 2);

    const eventNames = joiner.events.map((event) => event.name);
    expect(eventNames).toEqual(['room:state', 'envelope:new', eventName, 'envelope:new']);
  });
});

describe('envelope:ack', () => {
  it('deletes only the acknowledged envelope', async () => {
    const room = await createPairedRoom(relay);
    const first = await sendEnvelope(room);
    const second = await sendEnvelope(room);

    await room.joiner.emitWithAck('envelope:ack', { id: second.id });

    expect(await relay.database.queryRows('select id from envelopes')).toEqual([{ id: first.id }]);
  });

  it.each([
    ['envelope:delivered', false],
    ['envelope:failed', true],
  ] as const)('sends %s when isRejected is %s', async (eventName, isRejected) => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);

    await room.joiner.emitWithAck('envelope:ack', { id, isRejected });

    expect(await room.initiator.waitForPayloads(eventName)).toEqual([{ envelopeId: id }]);
  });

  it('keeps the first receipt when repeated', async () => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);
    await room.joiner.emitWithAck('envelope:ack', { id });

    const result = await room.joiner.emitWithAck('envelope:ack', { id, isRejected: true });

    expect(result).toEqual({ ok: true });
    expect(await relay.database.queryRows('select status from receipts')).toEqual([
      { status: 'delivered' },
    ]);
  });

  it('stores no receipt for a deleted sender', async () => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);
    await relay.deleteDevice(room.initiator);

    const result = await room.joiner.emitWithAck('envelope:ack', { id });

    expect(result).toEqual({ ok: true });
    expect(await relay.database.countRows('receipts')).toBe(0);
  });
});

describe('receipt:ack', () => {
  it('deletes the receipt', async () => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);
    await room.joiner.emitWithAck('envelope:ack', { id });

    await room.initiator.emitWithAck('receipt:ack', { envelopeId: id });

    expect(await relay.database.countRows('receipts')).toBe(0);
  });

  it('succeeds for a receipt that does not exist', async () => {
    const client = await connectClient(relay);

    const result = await client.emitWithAck('receipt:ack', { envelopeId: randomUUID() });

    expect(result).toEqual({ ok: true });
  });
});
