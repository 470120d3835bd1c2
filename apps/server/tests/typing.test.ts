import { MAX_TYPING_CIPHERTEXT_LENGTH } from '../src/contract/typing.js';
import {
  buildTypingUpdate,
  createJoinedRoom,
  createPairedRoom,
  createRoomWithDisconnectedJoiner,
  sendEnvelope,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

describe('typing:update', () => {
  it('reaches a connected peer as sent', async () => {
    const room = await createPairedRoom(relay);
    const update = buildTypingUpdate(room);

    await room.initiator.emitWithAck('typing:update', update);

    expect(await room.joiner.waitForPayloads('typing:update')).toEqual([update]);
  });

  it('is refused before the room is paired', async () => {
    const room = await createJoinedRoom(relay);

    const result = await room.initiator.emitWithAck('typing:update', buildTypingUpdate(room));

    expect(result).toEqual({ ok: false, error: 'invalid_room_state' });
  });

  it.each([
    ['an empty ciphertext', { ciphertext: '' }],
    ['an oversized ciphertext', { ciphertext: 'A'.repeat(MAX_TYPING_CIPHERTEXT_LENGTH + 4) }],
    ['a short nonce', { nonce: 'AAAA' }],
    ['a malformed roomId', { roomId: 'room' }],
  ])('is refused with %s', async (_description, fields) => {
    const room = await createPairedRoom(relay);
    const update = { ...buildTypingUpdate(room), ...fields };

    const result = await room.initiator.emitWithAck('typing:update', update);

    expect(result).toEqual({ ok: false, error: 'invalid_payload' });
  });
});

describe('typing:update for a disconnected peer', () => {
  it('is acknowledged like any other', async () => {
    const room = await createRoomWithDisconnectedJoiner(relay);

    const result = await room.initiator.emitWithAck('typing:update', buildTypingUpdate(room));

    expect(result).toEqual({ ok: true });
  });

  it('is not stored', async () => {
    const room = await createRoomWithDisconnectedJoiner(relay);
    const initialRowCounts = await relay.database.countRowsByTable();

    await room.initiator.emitWithAck('typing:update', buildTypingUpdate(room));

    expect(await relay.database.countRowsByTable()).toEqual(initialRowCounts);
  });

  it('is not replayed when the peer connects', async () => {
    const room = await createRoomWithDisconnectedJoiner(relay);
    await room.initiator.emitWithAck('typing:update', buildTypingUpdate(room));

    const joiner = await relay.connectDevice(room.joiner);
    await sendEnvelope(room);
    await joiner.waitForPayloads('envelope:new');

    expect(joiner.getPayloads('typing:update')).toEqual([]);
  });
});
