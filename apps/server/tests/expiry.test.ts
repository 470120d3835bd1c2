import { CONTROL_EVENT_NAMES } from '../src/contract/envelopes.js';
import {
  buildEnvelope,
  buildPairingMessage,
  completePairing,
  connectClient,
  createCredentials,
  createJoinedRoom,
  createPairedRoom,
  createWaitingRoom,
  DAY_MS,
  fetchRoomState,
  MINUTE_MS,
  sendEnvelope,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

describe('a waiting room', () => {
  it('can be joined just before 10 minutes', async () => {
    const { codeHash } = await createWaitingRoom(relay);
    const joiner = await connectClient(relay);

    await relay.advanceTime(10 * MINUTE_MS - 1);

    expect(await joiner.emitWithAck('room:join', { codeHash })).toMatchObject({ ok: true });
  });

  it('gives code_expired at 10 minutes, before the expiry job runs', async () => {
    const { codeHash } = await createWaitingRoom(relay);
    const joiner = await connectClient(relay);

    relay.clock.advanceBy(10 * MINUTE_MS);

    expect(await joiner.emitWithAck('room:join', { codeHash })).toEqual({
      ok: false,
      error: 'code_expired',
    });
  });

  it('reports a timeout to its creator', async () => {
    const { initiator, roomId } = await createWaitingRoom(relay);

    await relay.advanceTime(10 * MINUTE_MS);

    expect(await initiator.waitForRoomState('failed')).toMatchObject({ roomId, reason: 'timeout' });
  });
});

describe('a comparison', () => {
  it.each([
    ['comparing', 10 * MINUTE_MS - 1],
    ['failed', 10 * MINUTE_MS],
  ])('is %s %d ms after the join, without a first step', async (state, durationMs) => {
    const { initiator, codeHash } = await createWaitingRoom(relay);
    const joiner = await connectClient(relay);
    await relay.advanceTime(9 * MINUTE_MS);
    await joiner.emitWithAck('room:join', { codeHash });

    await relay.advanceTime(durationMs);

    expect(await fetchRoomState(relay, initiator)).toMatchObject({ state });
  });

  it.each([
    ['comparing', 2 * MINUTE_MS - 1],
    ['failed', 2 * MINUTE_MS],
  ])('is %s %d ms after its latest step', async (state, durationMs) => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    await initiator.emitWithAck('pair:msg', buildPairingMessage(roomId));
    await relay.advanceTime(MINUTE_MS);
    await joiner.emitWithAck('pair:msg', buildPairingMessage(roomId));

    await relay.advanceTime(durationMs);

    expect(await fetchRoomState(relay, initiator)).toMatchObject({ state });
  });

  it('is not extended by a repeated step', async () => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    const message = buildPairingMessage(roomId);
    await initiator.emitWithAck('pair:msg', message);
    await relay.advanceTime(MINUTE_MS);

    await initiator.emitWithAck('pair:msg', message);
    await relay.advanceTime(MINUTE_MS);

    expect(await joiner.waitForRoomState('failed')).toMatchObject({ reason: 'timeout' });
  });

  it('refuses a late commit before the expiry job runs', async () => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    await initiator.emitWithAck('pair:commit', { roomId });

    relay.clock.advanceBy(2 * MINUTE_MS);

    expect(await joiner.emitWithAck('pair:commit', { roomId })).toEqual({
      ok: false,
      error: 'invalid_room_state',
    });
  });
});

describe('room retention', () => {
  it.each([
    ['failed', 60 * MINUTE_MS - 1],
    ['none', 60 * MINUTE_MS],
  ])('reports %s %d ms after a failure', async (state, durationMs) => {
    const { initiator, joiner, roomId } = await createJoinedRoom(relay);
    await joiner.emitWithAck('room:leave', { roomId, reason: 'mismatch' });

    await relay.advanceTime(durationMs);

    expect(await fetchRoomState(relay, initiator)).toMatchObject({ state });
  });

  it('reports none to a connected member when its failed room is deleted', async () => {
    const { initiator, roomId } = await createWaitingRoom(relay);
    await initiator.emitWithAck('room:leave', { roomId, reason: 'cancelled' });

    await relay.advanceTime(60 * MINUTE_MS);

    expect(await initiator.waitForRoomState('none')).toEqual({ state: 'none' });
  });

  it('deletes the code hash of a paired room after an hour', async () => {
    await completePairing(relay);

    await relay.advanceTime(60 * MINUTE_MS);

    expect(await relay.database.queryRows('select state, code_hash from rooms')).toEqual([
      { state: 'paired', code_hash: null },
    ]);
  });
});

describe('envelope retention', () => {
  it.each([
    [1, 30 * DAY_MS - 1],
    [0, 30 * DAY_MS],
  ])('keeps %d envelopes after %d ms', async (expectedCount, durationMs) => {
    await sendEnvelope(await createPairedRoom(relay));

    await relay.advanceTime(durationMs);

    expect(await relay.database.countRows('envelopes')).toBe(expectedCount);
  });

  it('reports an expired envelope to a connected sender', async () => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);

    await relay.advanceTime(30 * DAY_MS);

    expect(await room.initiator.waitForPayloads('envelope:failed')).toEqual([{ envelopeId: id }]);
  });

  it('reports an expired envelope when its sender reconnects', async () => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);
    room.initiator.socket.disconnect();
    await relay.advanceTime(30 * DAY_MS);

    const initiator = await relay.connectDevice(room.initiator);

    expect(await initiator.waitForPayloads('envelope:failed')).toEqual([{ envelopeId: id }]);
  });

  it.each(CONTROL_EVENT_NAMES)('does not expire %s', async (eventName) => {
    const room = await createPairedRoom(relay);
    await room.initiator.emitWithAck(eventName, buildEnvelope(room));

    await relay.advanceTime(300 * DAY_MS);

    expect(await relay.database.countRows('envelopes')).toBe(1);
  });
});

describe('device retention', () => {
  it.each([
    [1, 365 * DAY_MS - 1],
    [0, 365 * DAY_MS],
  ])('keeps %d devices after %d ms without a connection', async (expectedCount, durationMs) => {
    await relay.putDevice(createCredentials());

    await relay.advanceTime(durationMs);

    expect(await relay.database.countRows('devices')).toBe(expectedCount);
  });

  it('keeps a device that stays connected', async () => {
    await connectClient(relay);

    await relay.advanceTime(365 * DAY_MS);

    expect(await relay.database.countRows('devices')).toBe(1);
  });

  it('deletes only the member that has not reconnected', async () => {
    const { initiator } = await createPairedRoom(relay);
    await relay.advanceTime(DAY_MS);
    await relay.connectDevice(initiator);
    await relay.restart();

    await relay.advanceTime(364 * DAY_MS);

    expect(await fetchRoomState(relay, initiator)).toMatchObject({ state: 'peerDeleted' });
  });
});
