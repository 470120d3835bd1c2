import { CONTROL_EVENT_NAMES } from '../src/contract/envelopes.js';
import { createPairWithPendingData } from './support/attachments.js';
import {
  buildEnvelope,
  buildPairingMessage,
  buildTypingUpdate,
  createJoinedRoom,
  createPairedRoom,
  sendEnvelope,
} from './support/fixtures.js';
import type { TestClient } from './support/TestClient.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

/** Waits for the first envelope, and returns every event so far but `room:state`. */
async function waitForDeliveries(client: TestClient) {
  await client.waitForPayloads('envelope:new');
  return client.events.filter((event) => event.name !== 'room:state');
}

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

  it('receives no envelope or receipt of the pair while connected', async () => {
    const otherRoom = await createPairedRoom(relay);
    await createPairWithPendingData(relay);

    const ownEnvelope = await sendEnvelope(otherRoom);

    expect(await waitForDeliveries(otherRoom.joiner)).toMatchObject([{ payload: ownEnvelope }]);
  });

  it('receives no envelope or receipt of the pair in its replay', async () => {
    const otherRoom = await createPairedRoom(relay);
    await createPairWithPendingData(relay);

    const client = await relay.connectDevice(otherRoom.joiner);
    const ownEnvelope = await sendEnvelope(otherRoom);

    expect(await waitForDeliveries(client)).toMatchObject([{ payload: ownEnvelope }]);
  });

  it('receives no pairing step of the room in its replay', async () => {
    const room = await createJoinedRoom(relay);
    const otherRoom = await createJoinedRoom(relay);
    const ownMessage = buildPairingMessage(otherRoom.roomId, 1);
    await room.initiator.emitWithAck('pair:msg', buildPairingMessage(room.roomId, 0));
    await otherRoom.initiator.emitWithAck('pair:msg', ownMessage);

    const client = await relay.connectDevice(otherRoom.joiner);

    expect(await client.waitForPayloads('pair:msg')).toEqual([ownMessage]);
  });

  it.each(['putDevice', 'deleteDevice'] as const)(
    'cannot call %s for a member',
    async (methodName) => {
      const { room } = await createPairWithPendingData(relay);
      const otherRoom = await createPairedRoom(relay);
      const expectedTables = await relay.database.dumpTables();

      const response = await relay[methodName]({
        deviceId: room.joiner.deviceId,
        token: otherRoom.joiner.token,
      });

      expect(response.status).toBe(401);
      expect(await relay.database.dumpTables()).toBe(expectedTables);
    },
  );

  it('cannot delete an envelope by acknowledging its own with the same id', async () => {
    const room = await createPairedRoom(relay);
    const otherRoom = await createPairedRoom(relay);
    const envelope = await sendEnvelope(room);
    await otherRoom.initiator.emitWithAck('envelope:send', {
      ...buildEnvelope(otherRoom),
      id: envelope.id,
    });

    await otherRoom.joiner.emitWithAck('envelope:ack', { id: envelope.id });

    const recipient = await relay.connectDevice(room.joiner);
    expect(await recipient.waitForPayloads('envelope:new')).toMatchObject([envelope]);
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
