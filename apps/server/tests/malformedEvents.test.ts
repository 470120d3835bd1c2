import fc from 'fast-check';
import { io } from 'socket.io-client';

import type { ClientEventName } from '../src/contract/events.js';
import { createPairWithPendingData } from './support/attachments.js';
import {
  buildPairingMessage,
  buildTypingUpdate,
  connectClient,
  createCodeHash,
  createJoinedRoom,
  createPairedRoom,
  createWaitingRoom,
  fetchRoomState,
} from './support/fixtures.js';
import {
  buildInvalidValue,
  buildMalformedObject,
  PROPERTY_OPTIONS,
  type FieldValue,
} from './support/malformedInput.js';
import type { TestClient } from './support/TestClient.js';
import { setUpRelay } from './support/TestRelay.js';

const INVALID_PAYLOAD = { ok: false, error: 'invalid_payload' };

const relay = setUpRelay();

/** A client, and a payload that the relay would accept from it. */
type ValidEvent = [client: TestClient, payload: Record<string, FieldValue>];

async function prepareEnvelopeEvent(): Promise<ValidEvent> {
  const { room, envelope } = await createPairWithPendingData(relay);
  return [room.initiator, { ...envelope, isSilent: false }];
}

const EVENT_SETUPS: Record<ClientEventName, () => Promise<ValidEvent>> = {
  'room:create': async () => [await connectClient(relay), { codeHash: createCodeHash() }],
  'room:join': async () => {
    const { codeHash } = await createWaitingRoom(relay);
    return [await connectClient(relay), { codeHash }];
  },
  'room:leave': async () => {
    const { joiner, roomId } = await createJoinedRoom(relay);
    return [joiner, { roomId, reason: 'cancelled' }];
  },
  'pair:msg': async () => {
    const { joiner, roomId } = await createJoinedRoom(relay);
    return [joiner, buildPairingMessage(roomId)];
  },
  'pair:commit': async () => {
    const { joiner, roomId } = await createJoinedRoom(relay);
    return [joiner, { roomId }];
  },
  'envelope:send': prepareEnvelopeEvent,
  'unpair:request': prepareEnvelopeEvent,
  'unpair:confirm': prepareEnvelopeEvent,
  'unpair:decline': prepareEnvelopeEvent,
  'burn:notice': prepareEnvelopeEvent,
  'envelope:ack': async () => {
    const { room, pendingEnvelope } = await createPairWithPendingData(relay);
    return [room.joiner, { id: pendingEnvelope.id, isRejected: false }];
  },
  'receipt:ack': async () => {
    const { room, deliveredEnvelope } = await createPairWithPendingData(relay);
    return [room.initiator, { envelopeId: deliveredEnvelope.id }];
  },
  'typing:update': async () => {
    const room = await createPairedRoom(relay);
    return [room.initiator, buildTypingUpdate(room)];
  },
};

/** Resolves with the message of the handshake's error, or with `connected`. */
function attemptHandshake(token: unknown): Promise<string> {
  const socket = io(relay.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise<string>((resolve) => {
    socket.once('connect', () => resolve('connected'));
    socket.once('connect_error', (error) => resolve(error.message));
  }).finally(() => socket.close());
}

it.each(Object.entries(EVENT_SETUPS))(
  'rejects a malformed %s without changing a table',
  async (eventName, prepareEvent) => {
    const [{ socket }, validPayload] = await prepareEvent();
    const expectedTables = await relay.database.dumpTables();

    await fc.assert(
      fc.asyncProperty(buildMalformedObject(validPayload), async (payload) => {
        expect(await socket.emitWithAck(eventName, payload)).toEqual(INVALID_PAYLOAD);
      }),
      PROPERTY_OPTIONS,
    );

    expect(await relay.database.dumpTables()).toBe(expectedTables);
    // Shows that only the malformed part caused the rejections.
    expect(await socket.emitWithAck(eventName, validPayload)).toMatchObject({ ok: true });
  },
);

it('rejects an unknown event name', async () => {
  const [{ socket }, payload] = await prepareEnvelopeEvent();
  const specialName = fc.constantFrom('error', '__proto__', 'constructor', 'envelope:new');

  await fc.assert(
    fc.asyncProperty(fc.oneof(specialName, fc.string()), async (eventName) => {
      expect(await socket.emitWithAck(eventName, payload)).toEqual(INVALID_PAYLOAD);
    }),
    PROPERTY_OPTIONS,
  );
});

it('refuses a connection with a malformed token', async () => {
  const { token } = await connectClient(relay);

  await fc.assert(
    fc.asyncProperty(buildInvalidValue(token), async (malformedToken) => {
      expect(await attemptHandshake(malformedToken)).toBe('unauthorized');
    }),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
});

it('closes the connection that sends an undecodable packet, and keeps running', async () => {
  const { initiator } = await createPairedRoom(relay);
  // An unknown packet type, invalid JSON, and a binary event without an attachment count.
  const packetPrefix = fc.constantFrom('9', '2[,', '2{,', '5x');

  await fc.assert(
    fc.asyncProperty(packetPrefix, fc.string(), async (prefix, suffix) => {
      const client = await relay.connectDevice(initiator);
      client.socket.io.engine.write(prefix + suffix);
      expect(await client.disconnectReason).toBe('transport close');
    }),
    { ...PROPERTY_OPTIONS, numRuns: 10 },
  );

  expect(await fetchRoomState(relay, initiator)).toMatchObject({ state: 'paired' });
});
