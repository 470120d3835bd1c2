import { MAX_CIPHERTEXT_LENGTH } from '../src/contract/envelopes.js';
import { clientEventSchemas } from '../src/contract/events.js';
import { MAX_PAIRING_PAYLOAD_LENGTH, MAX_STEP_INDEX } from '../src/contract/rooms.js';
import {
  buildEnvelope,
  buildPairingMessage,
  connectClient,
  createCodeHash,
  createCredentials,
  createJoinedRoom,
  createPairedRoom,
  sendEnvelope,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

describe('socket connections', () => {
  it('starts with room:state', async () => {
    const client = await connectClient(relay);

    expect(client.events).toEqual([{ name: 'room:state', payload: { state: 'none' } }]);
  });

  it.each([
    ['an unregistered', 'a'.repeat(64)],
    ['an empty', ''],
    ['a malformed', 'to\0ken'],
  ])('refuses %s token with unauthorized', async (_description, token) => {
    const connection = relay.connectDevice({ ...createCredentials(), token });

    await expect(connection).rejects.toThrow('unauthorized');
  });

  it('disconnects the older connection of a device', async () => {
    const olderClient = await connectClient(relay);

    await relay.connectDevice(olderClient);

    expect(await olderClient.disconnectReason).toBe('io server disconnect');
  });

  it('delivers to the newer connection of a device', async () => {
    const room = await createPairedRoom(relay);
    const newerClient = await relay.connectDevice(room.joiner);

    const envelope = await sendEnvelope(room);

    expect(await newerClient.waitForPayloads('envelope:new')).toMatchObject([envelope]);
  });
});

describe('event validation', () => {
  it.each(Object.keys(clientEventSchemas))(
    'rejects malformed payloads of %s',
    async (eventName) => {
      const { socket } = await connectClient(relay);
      const payloads = [null, 7, 'text', [], {}, Buffer.alloc(4)];

      const results = await Promise.all(
        payloads.map((payload) => socket.emitWithAck(eventName, payload)),
      );

      expect(results).toEqual(payloads.map(() => ({ ok: false, error: 'invalid_payload' })));
    },
  );

  it.each(['room:unknown', 'constructor'])('rejects the unknown event %s', async (eventName) => {
    const { socket } = await connectClient(relay);

    const result: unknown = await socket.emitWithAck(eventName, {});

    expect(result).toEqual({ ok: false, error: 'invalid_payload' });
  });

  it('rejects an event without a payload', async () => {
    const { socket } = await connectClient(relay);

    const result: unknown = await socket.emitWithAck('room:create');

    expect(result).toEqual({ ok: false, error: 'invalid_payload' });
  });

  it('discards an event without an acknowledgement callback', async () => {
    const client = await connectClient(relay);
    const codeHash = createCodeHash();

    client.socket.emit('room:create', { codeHash });

    expect(await client.emitWithAck('room:join', { codeHash })).toEqual({
      ok: false,
      error: 'code_unknown',
    });
  });

  it.each([
    ['a NUL byte', { ciphertext: 'AAA\0' }],
    ['empty ciphertext', { ciphertext: '' }],
    ['oversized ciphertext', { ciphertext: 'A'.repeat(MAX_CIPHERTEXT_LENGTH + 4) }],
    ['a short nonce', { nonce: 'AAAA' }],
    ['an upper-case id', { id: 'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA' }],
  ])('rejects an envelope with %s', async (_description, overrides) => {
    const room = await createPairedRoom(relay);

    const result = await room.initiator.emitWithAck('envelope:send', {
      ...buildEnvelope(room),
      ...overrides,
    });

    expect(result).toEqual({ ok: false, error: 'invalid_payload' });
    expect(await relay.database.countRows('envelopes')).toBe(0);
  });

  it.each([
    ['a negative stepIndex', { stepIndex: -1 }],
    ['a stepIndex above the maximum', { stepIndex: MAX_STEP_INDEX + 1 }],
    ['an oversized payload', { payload: 'A'.repeat(MAX_PAIRING_PAYLOAD_LENGTH + 4) }],
  ])('rejects a pairing message with %s', async (_description, overrides) => {
    const { initiator, roomId } = await createJoinedRoom(relay);

    const result = await initiator.emitWithAck('pair:msg', {
      ...buildPairingMessage(roomId),
      ...overrides,
    });

    expect(result).toEqual({ ok: false, error: 'invalid_payload' });
  });
});
