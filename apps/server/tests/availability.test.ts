import { once } from 'node:events';

import { createSentAttachment } from './support/attachments.js';
import {
  buildPairingMessage,
  connectClient,
  createCodeHash,
  createCredentials,
  createJoinedRoom,
  createPairedRoom,
  createWaitingRoom,
  sendEnvelope,
} from './support/fixtures.js';
import { TestClient } from './support/TestClient.js';
import { setUpRelayPerTest } from './support/TestRelay.js';
import { connectUnresponsiveClient } from './support/unresponsiveClient.js';

const relay = setUpRelayPerTest();

describe('HTTP routes', () => {
  it.each(['/health/live', '/health/ready'])('answers %s without a token', async (path) => {
    const response = await relay.http.get(path);

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('keeps an idle connection open for 75 seconds', async () => {
    const response = await relay.http.get('/health/live').set('Connection', 'keep-alive');

    expect(response.headers['keep-alive']).toBe('timeout=75');
  });

  it('has no dev routes by default', async () => {
    const response = await relay.http.post('/dev/clock/advance').send({ durationMs: 1 });

    expect(response).toMatchObject({ status: 404, body: { error: 'not_found' } });
  });

  it('allows no cross-origin requests by default', async () => {
    const response = await relay.http.get('/health/live').set('Origin', 'http://localhost:8082');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('a database outage', () => {
  it.each([
    ['/health/live', 200],
    ['/health/ready', 503],
  ])('makes %s answer %d', async (path, expectedStatus) => {
    const response = await relay.database.runDuringOutage(() => relay.http.get(path));

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a registration with unavailable', async () => {
    const response = await relay.database.runDuringOutage(() =>
      relay.putDevice(createCredentials()),
    );

    expect(response).toMatchObject({ status: 503, body: { error: 'unavailable' } });
  });

  it('refuses a handshake with unavailable', async () => {
    const client = await connectClient(relay);

    const connection = relay.database.runDuringOutage(() => relay.connectDevice(client));

    await expect(connection).rejects.toThrow('unavailable');
  });

  it('answers an event with unavailable until the outage ends', async () => {
    const client = await connectClient(relay);
    const createRoom = () => client.emitWithAck('room:create', { codeHash: createCodeHash() });

    const results = [await relay.database.runDuringOutage(createRoom), await createRoom()];

    expect(results).toMatchObject([{ ok: false, error: 'unavailable' }, { ok: true }]);
  });

  it('answers unavailable when the connection is lost inside a transaction', async () => {
    const client = await connectClient(relay);
    let result;

    await relay.database.runWithLockedTable('pairing_messages', async () => {
      await client.emitWithAck('room:create', { codeHash: createCodeHash() });
      // Replacing the first room deletes its pairing messages, which blocks on the table lock.
      result = client.emitWithAck('room:create', { codeHash: createCodeHash() });
      await relay.database.terminateBlockedStatement();
    });

    await expect(result).resolves.toEqual({ ok: false, error: 'unavailable' });
  });

  it('answers 503 when the connection is lost during a chunk download', async () => {
    const { recipientApi, attachmentId } = await createSentAttachment(relay);
    let response;

    await relay.database.runWithLockedTable('attachment_chunks', async () => {
      [response] = await Promise.all([
        recipientApi.getChunk(attachmentId, 0),
        relay.database.terminateBlockedStatement(),
      ]);
    });

    expect(response).toMatchObject({ status: 503, body: { error: 'unavailable' } });
  });

  it('closes the transport when the replay fails', async () => {
    const credentials = createCredentials();
    await relay.putDevice(credentials);

    const reason = await relay.database.runWithMissingTable(
      'envelopes',
      () => new TestClient(relay.url, credentials).disconnectReason,
    );

    expect(reason).toBe('transport close');
  });
});

describe('a shutdown', () => {
  it('closes transports, so that clients reconnect', async () => {
    const client = await connectClient(relay);

    await relay.stop();

    expect(await client.disconnectReason).toBe('transport close');
  });

  it('closes the connection of a client that ignores the close frame', async () => {
    const tcpSocket = await connectUnresponsiveClient(relay.url);
    const closed = once(tcpSocket, 'close');

    await relay.stop();
    await closed;

    expect(tcpSocket.destroyed).toBe(true);
  });

  it('finishes a running event and refuses the next', async () => {
    const { initiator, roomId } = await createJoinedRoom(relay);
    const sendStep = (stepIndex: number) =>
      initiator.emitWithAck('pair:msg', buildPairingMessage(roomId, stepIndex));
    let results;
    let shutdown = Promise.resolve();

    await relay.database.runWithLockedTable('pairing_messages', async () => {
      results = Promise.all([sendStep(0), sendStep(1)]);
      await relay.database.waitForBlockedStatement();
      shutdown = relay.stop();
    });
    await shutdown;

    await expect(results).resolves.toEqual([{ ok: true }, { ok: false, error: 'unavailable' }]);
  });
});

describe('a restart', () => {
  it('keeps a waiting room', async () => {
    const { codeHash, roomId } = await createWaitingRoom(relay);

    await relay.restart();

    const joiner = await connectClient(relay);
    expect(await joiner.emitWithAck('room:join', { codeHash })).toMatchObject({ roomId });
  });

  it('keeps the steps of a comparison', async () => {
    const room = await createJoinedRoom(relay);
    const message = buildPairingMessage(room.roomId);
    await room.initiator.emitWithAck('pair:msg', message);

    await relay.restart();

    const joiner = await relay.connectDevice(room.joiner);
    expect(await joiner.waitForPayloads('pair:msg')).toEqual([message]);
  });

  it('keeps a paired room, its envelopes and its receipts', async () => {
    const room = await createPairedRoom(relay);
    const delivered = await sendEnvelope(room);
    await room.joiner.emitWithAck('envelope:ack', { id: delivered.id });
    const pending = await sendEnvelope({ ...room, initiator: room.joiner, joiner: room.initiator });

    await relay.restart();

    const initiator = await relay.connectDevice(room.initiator);
    await initiator.waitForPayloads('envelope:delivered');
    expect(initiator.events).toMatchObject([
      { name: 'room:state', payload: { state: 'paired' } },
      { name: 'envelope:new', payload: pending },
      { name: 'envelope:delivered', payload: { envelopeId: delivered.id } },
    ]);
  });
});
