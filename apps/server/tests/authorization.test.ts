import { CONTROL_EVENT_NAMES } from '../src/contract/envelopes.js';
import {
  buildEnvelope,
  buildPairingMessage,
  buildTypingUpdate,
  createJoinedRoom,
  createPairedRoom,
  sendEnvelope,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

describe('a device of another pair', () => {
  it.each(['room:leave', 'pair:msg', 'pair:commit'] as const)(
    'cannot send %s to the room',
    async (eventName) => {
      const { roomId } = await createJoinedRoom(relay);
      const otherRoom = await createPairedRoom(relay);
      const payload = { ...buildPairingMessage(roomId), reason: 'cancelled' };

      const result = await otherRoom.initiator.emitWithAck(eventName, payload);

      expect(result).toEqual({ ok: false, error: 'not_room_member' });
    },
  );

  it.each(['envelope:send', ...CONTROL_EVENT_NAMES] as const)(
    'cannot send %s to a member',
    async (eventName) => {
      const room = await createPairedRoom(relay);
      const otherRoom = await createPairedRoom(relay);

      const result = await otherRoom.initiator.emitWithAck(eventName, buildEnvelope(room));

      expect(result).toEqual({ ok: false, error: 'not_room_member' });
      expect(await relay.database.countRows('envelopes')).toBe(0);
    },
  );

  it('cannot send typing:update to the room', async () => {
    const room = await createPairedRoom(relay);
    const otherRoom = await createPairedRoom(relay);

    const result = await otherRoom.initiator.emitWithAck('typing:update', buildTypingUpdate(room));

    expect(result).toEqual({ ok: false, error: 'not_room_member' });
  });

  it('cannot address a member through its own room', async () => {
    const room = await createPairedRoom(relay);
    const otherRoom = await createPairedRoom(relay);
    const envelope = { ...buildEnvelope(room), roomId: otherRoom.roomId };

    const result = await otherRoom.initiator.emitWithAck('envelope:send', envelope);

    expect(result).toEqual({ ok: false, error: 'not_room_member' });
  });

  it('cannot acknowledge an envelope', async () => {
    const { id } = await sendEnvelope(await createPairedRoom(relay));
    const otherRoom = await createPairedRoom(relay);

    await otherRoom.joiner.emitWithAck('envelope:ack', { id });

    expect(await relay.database.countRows('envelopes')).toBe(1);
  });

  it('cannot delete a receipt', async () => {
    const room = await createPairedRoom(relay);
    const otherRoom = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);
    await room.joiner.emitWithAck('envelope:ack', { id });

    await otherRoom.initiator.emitWithAck('receipt:ack', { envelopeId: id });

    expect(await relay.database.countRows('receipts')).toBe(1);
  });

  it('cannot suppress an envelope by using its id first', async () => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(await createPairedRoom(relay));
    const envelope = { ...buildEnvelope(room), id };

    await room.initiator.emitWithAck('envelope:send', envelope);

    expect(await room.joiner.waitForPayloads('envelope:new')).toMatchObject([envelope]);
  });
});

describe('a member', () => {
  it('cannot address an envelope to itself', async () => {
    const room = await createPairedRoom(relay);

    const result = await room.joiner.emitWithAck('envelope:send', buildEnvelope(room));

    expect(result).toEqual({ ok: false, error: 'not_room_member' });
  });

  it('cannot acknowledge an envelope that it sent', async () => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);

    await room.initiator.emitWithAck('envelope:ack', { id });

    expect(await relay.database.countRows('envelopes')).toBe(1);
  });
});
