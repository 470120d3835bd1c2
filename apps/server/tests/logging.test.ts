import {
  buildEnvelope,
  completePairing,
  connectClient,
  createCodeHash,
  createCredentials,
  sendEnvelope,
} from './support/fixtures.js';
import { setUpRelayPerTest } from './support/TestRelay.js';

const relay = setUpRelayPerTest();

describe('logs', () => {
  it('hold no identifier or content of a conversation, even when a query fails', async () => {
    const room = await completePairing(relay);
    const { initiator, joiner, codeHash } = room;
    const delivered = await sendEnvelope(room);
    const failed = buildEnvelope(room);

    await joiner.emitWithAck('envelope:ack', { id: delivered.id });
    await joiner.emitWithAck('room:join', { codeHash });
    await relay.database.runWithFailingInserts('envelopes', () =>
      initiator.emitWithAck('envelope:send', failed),
    );

    const logText = relay.logLines.join('');
    const credentials = [initiator, joiner].flatMap(({ deviceId, token }) => [deviceId, token]);
    expect(logText).toContain('event failed');
    for (const value of [
      ...credentials,
      codeHash,
      delivered.ciphertext,
      failed.ciphertext,
      '127.0.0.1',
    ]) {
      expect(logText).not.toContain(value);
    }
  });

  it('hold no code hash when room:create fails', async () => {
    const client = await connectClient(relay);
    const codeHash = createCodeHash();

    await relay.database.runWithFailingInserts('rooms', () =>
      client.emitWithAck('room:create', { codeHash }),
    );

    expect(relay.logLines.join('')).toContain('event failed');
    expect(relay.logLines.join('')).not.toContain(codeHash);
  });

  it('hold the SQLSTATE of a failed registration, but none of its values', async () => {
    const credentials = createCredentials();
    const pushToken = { platform: 'ios', value: 'apns-token' };

    await relay.database.runWithFailingInserts('devices', async () =>
      relay.putDevice(credentials, { pushToken }),
    );

    const logText = relay.logLines.join('');
    expect(logText).toContain('"code":"23514"');
    for (const value of [credentials.deviceId, credentials.token, pushToken.value]) {
      expect(logText).not.toContain(value);
    }
  });
});
