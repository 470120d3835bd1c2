import { createHash } from 'node:crypto';

import { ENVELOPE_DELETION_BATCH_SIZE } from '../src/features/devices/DeviceService.js';
import {
  connectClient,
  createCredentials,
  createJoinedRoom,
  createPairedRoom,
  createRoomWithDisconnectedJoiner,
  sendEnvelope,
  sendEnvelopes,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

describe('PUT /v1/devices/:deviceId', () => {
  it('stores the SHA-256 of the token instead of the token', async () => {
    const credentials = createCredentials();

    await relay.putDevice(credentials).expect(204);

    const expectedHash = createHash('sha256').update(credentials.token).digest('hex');
    expect(await relay.database.queryRows('select token_hash from devices')).toEqual([
      { token_hash: expectedHash },
    ]);
  });

  it.each([{ platform: 'android', value: 'fcm:token-2' }, null])(
    'replaces the push token with %j',
    async (pushToken) => {
      const credentials = createCredentials();
      await relay.putDevice(credentials, { pushToken: { platform: 'ios', value: 'token-1' } });

      await relay.putDevice(credentials, { pushToken }).expect(204);

      expect(await relay.database.queryRows('select push_token from devices')).toEqual([
        { push_token: pushToken },
      ]);
    },
  );

  it.each(['deviceId', 'token'] as const)('rejects the %s of another device', async (field) => {
    const registered = createCredentials();
    await relay.putDevice(registered);

    const response = await relay.putDevice({ ...createCredentials(), [field]: registered[field] });

    expect(response).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
  });

  it('rejects a request without a token', async () => {
    const response = await relay.http.put(`/v1/devices/${createCredentials().deviceId}`);

    expect(response).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
  });

  it.each([
    ['invalid JSON', '{"pushToken":'],
    ['a missing field', {}],
    ['an unknown platform', { pushToken: { platform: 'web', value: 'token' } }],
    ['a NUL byte', { pushToken: { platform: 'ios', value: 'to\0ken' } }],
  ])('rejects %s with invalid_payload', async (_description, body) => {
    const response = await relay.putDevice(createCredentials(), body);

    expect(response).toMatchObject({ status: 400, body: { error: 'invalid_payload' } });
    expect(await relay.database.countRows('devices')).toBe(0);
  });

  it('rejects an oversized body with payload_too_large', async () => {
    const body = { pushToken: null, padding: 'a'.repeat(10_000) };

    const response = await relay.putDevice(createCredentials(), body);

    expect(response).toMatchObject({ status: 413, body: { error: 'payload_too_large' } });
  });

  it.each(['not-a-uuid', '%00', '%E0%A4%A'])('rejects the device id %s', async (deviceId) => {
    const response = await relay.putDevice({ ...createCredentials(), deviceId });

    expect(response).toMatchObject({ status: 400, body: { error: 'invalid_payload' } });
  });
});

describe('DELETE /v1/devices/:deviceId', () => {
  it("rejects the token of the device's peer", async () => {
    const { initiator, joiner } = await createPairedRoom(relay);

    const response = await relay.deleteDevice({
      deviceId: joiner.deviceId,
      token: initiator.token,
    });

    expect(response.status).toBe(401);
    expect(await relay.database.countRows('devices')).toBe(2);
  });

  it('succeeds when repeated', async () => {
    const client = await connectClient(relay);
    await relay.deleteDevice(client);

    const response = await relay.deleteDevice(client);

    expect(response.status).toBe(204);
  });

  it('does not overtake a registration that waits for the database', async () => {
    const credentials = createCredentials();
    const requests: Promise<unknown>[] = [];

    await relay.database.runWithLockedTable('devices', async () => {
      // A supertest request is sent only once it is awaited or wrapped in a promise.
      requests.push(Promise.resolve(relay.putDevice(credentials).expect(204)));
      await relay.database.waitForBlockedStatement();
      requests.push(Promise.resolve(relay.deleteDevice(credentials).expect(204)));
      // The relay has read the DELETE by the time it answers a later request.
      await relay.http.get('/health/ready');
    });
    await Promise.all(requests);

    expect(await relay.database.countRows('devices')).toBe(0);
  });

  it('disconnects the device', async () => {
    const client = await connectClient(relay);

    await relay.deleteDevice(client);

    expect(await client.disconnectReason).toBe('io server disconnect');
  });

  it('reports peerDeleted to a paired peer', async () => {
    const { initiator, joiner, roomId } = await createPairedRoom(relay);

    await relay.deleteDevice(joiner);

    expect(await initiator.waitForRoomState('peerDeleted')).toEqual({
      state: 'peerDeleted',
      roomId,
    });
  });

  it('cancels a comparison in progress', async () => {
    const { initiator, joiner } = await createJoinedRoom(relay);

    await relay.deleteDevice(joiner);

    expect(await initiator.waitForRoomState('failed')).toMatchObject({ reason: 'cancelled' });
  });

  it('fails the envelopes addressed to the device', async () => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);

    await relay.deleteDevice(room.joiner);

    expect(await room.initiator.waitForPayloads('envelope:failed')).toEqual([{ envelopeId: id }]);
  });

  it('leaves only one batch of a backlog to its last transaction', async () => {
    const room = await createRoomWithDisconnectedJoiner(relay);
    await sendEnvelopes(room, 2 * ENVELOPE_DELETION_BATCH_SIZE + 1);

    await relay.database.runWithMissingTable('rooms', async () =>
      relay.deleteDevice(room.joiner).expect(503),
    );

    expect(await relay.database.countRows('envelopes')).toBe(ENVELOPE_DELETION_BATCH_SIZE);
  });

  it('keeps the envelopes that the device sent', async () => {
    const room = await createPairedRoom(relay);
    const envelope = await sendEnvelope(room);

    await relay.deleteDevice(room.initiator);

    const joiner = await relay.connectDevice(room.joiner);
    expect(await joiner.waitForPayloads('envelope:new')).toMatchObject([envelope]);
  });
});
