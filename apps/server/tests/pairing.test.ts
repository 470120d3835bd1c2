import { failureReasonSchema } from '../src/contract/rooms.js';
import {
  buildPairingMessage,
  completePairing,
  createJoinedRoom,
  createWaitingRoom,
  fetchRoomState,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

describe('pair:msg', () => {
  it('is relayed to the peer', async () => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    const message = buildPairingMessage(roomId);

    await initiator.emitWithAck('pair:msg', message);

    expect(await joiner.waitForPayloads('pair:msg')).toEqual([message]);
  });

  it("replays only the peer's steps, in order, after a reconnect", async () => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    const messages = [buildPairingMessage(roomId, 0), buildPairingMessage(roomId, 1)];
    await joiner.emitWithAck('pair:msg', buildPairingMessage(roomId, 0));
    for (const message of messages) await initiator.emitWithAck('pair:msg', message);

    const reconnectedJoiner = await relay.connectDevice(joiner);

    expect(await reconnectedJoiner.waitForPayloads('pair:msg', 2)).toEqual(messages);
  });

  it('stores a repeated step once', async () => {
    const { initiator, roomId } = await createJoinedRoom(relay);
    const message = buildPairingMessage(roomId);
    await initiator.emitWithAck('pair:msg', message);

    const result = await initiator.emitWithAck('pair:msg', message);

    expect(result).toEqual({ ok: true });
    expect(await relay.database.countRows('pairing_messages')).toBe(1);
  });

  it('is accepted but not stored once the room is paired', async () => {
    const { initiator, roomId } = await completePairing(relay);

    const result = await initiator.emitWithAck('pair:msg', buildPairingMessage(roomId));

    expect(result).toEqual({ ok: true });
    expect(await relay.database.countRows('pairing_messages')).toBe(0);
  });

  it('is refused before a peer has joined', async () => {
    const { initiator, roomId } = await createWaitingRoom(relay);

    const result = await initiator.emitWithAck('pair:msg', buildPairingMessage(roomId));

    expect(result).toEqual({ ok: false, error: 'invalid_room_state' });
  });
});

describe('pair:commit', () => {
  it('does not pair the room when one member commits twice', async () => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);

    await initiator.emitWithAck('pair:commit', { roomId });
    await initiator.emitWithAck('pair:commit', { roomId });

    expect(await fetchRoomState(relay, joiner)).toMatchObject({ state: 'comparing' });
  });

  it('pairs the room when the second member commits', async () => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    await initiator.emitWithAck('pair:commit', { roomId });

    await joiner.emitWithAck('pair:commit', { roomId });

    expect(await initiator.waitForRoomState('paired')).toEqual({
      state: 'paired',
      roomId,
      peerDeviceId: joiner.deviceId,
    });
  });

  it('deletes the stored steps when the room is paired', async () => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    await initiator.emitWithAck('pair:msg', buildPairingMessage(roomId));

    await initiator.emitWithAck('pair:commit', { roomId });
    await joiner.emitWithAck('pair:commit', { roomId });

    expect(await relay.database.countRows('pairing_messages')).toBe(0);
  });

  it('succeeds when repeated in a paired room', async () => {
    const { initiator, roomId } = await completePairing(relay);

    const result = await initiator.emitWithAck('pair:commit', { roomId });

    expect(result).toEqual({ ok: true });
  });

  it('is refused after the peer has left', async () => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    await joiner.emitWithAck('pair:commit', { roomId });
    await joiner.emitWithAck('room:leave', { roomId, reason: 'cancelled' });

    const result = await initiator.emitWithAck('pair:commit', { roomId });

    expect(result).toEqual({ ok: false, error: 'invalid_room_state' });
  });
});

describe('room:leave', () => {
  it.each(failureReasonSchema.options)('reports the reason %s to the peer', async (reason) => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);

    await joiner.emitWithAck('room:leave', { roomId, reason });

    expect(await initiator.waitForRoomState('failed')).toEqual({ state: 'failed', roomId, reason });
  });

  it('keeps the first reason when both members leave', async () => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    await joiner.emitWithAck('room:leave', { roomId, reason: 'mismatch' });

    const result = await initiator.emitWithAck('room:leave', { roomId, reason: 'cancelled' });

    expect(result).toEqual({ ok: true });
    expect(await fetchRoomState(relay, initiator)).toMatchObject({ reason: 'mismatch' });
  });

  it('deletes the stored steps', async () => {
    const { initiator, roomId } = await createJoinedRoom(relay);
    await initiator.emitWithAck('pair:msg', buildPairingMessage(roomId));

    await initiator.emitWithAck('room:leave', { roomId, reason: 'cancelled' });

    expect(await relay.database.countRows('pairing_messages')).toBe(0);
  });

  it('is refused in a paired room', async () => {
    const { initiator, roomId } = await completePairing(relay);

    const result = await initiator.emitWithAck('room:leave', { roomId, reason: 'cancelled' });

    expect(result).toEqual({ ok: false, error: 'invalid_room_state' });
  });
});
