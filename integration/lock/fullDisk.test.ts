import {
  createMediaClients,
  listTemporaryFiles,
  loadFirstMediaMessage,
  recordVoice,
} from '../media/helpers';
import { setUpSharedRelay, type TestClient } from '../support';
import { createLockedClient, enableLockOnSwitch, returnAndUnlock } from './helpers';

const relay = setUpSharedRelay();

it('unlocks with biometrics on a full disk', async () => {
  const client = await createLockedClient(relay, { isBiometricEnabled: true });
  client.device.faults.isDiskFull.set(true);

  await client.app.lock.unlockWithBiometrics();

  expect(client.status).toBe('ready');
});

describe('a recording that is unsaved when the app locks', () => {
  /** The user has left the app to free space. */
  async function createLockedSender(): Promise<TestClient> {
    const { sender } = await createMediaClients(relay);
    await enableLockOnSwitch(sender);
    await recordVoice(sender, 2_000);
    sender.device.faults.isDiskFull.set(true);
    await sender.conversation.voiceRecorder.interruptRecording();
    sender.device.visibility.set('background');
    sender.device.faults.isDiskFull.set(false);
    return sender;
  }

  it('can be sent after the unlock', async () => {
    const sender = await createLockedSender();
    await returnAndUnlock(sender);

    await sender.conversation.voiceRecorder.sendRecording();

    expect((await loadFirstMediaMessage(sender)).attachment.durationMs).toBe(2_000);
  });

  it('leaves no plaintext when it is discarded after the unlock', async () => {
    const sender = await createLockedSender();
    await returnAndUnlock(sender);

    await sender.conversation.voiceRecorder.discardRecording();

    expect(await listTemporaryFiles(sender)).toEqual([]);
  });

  it('leaves no plaintext after an erase', async () => {
    const sender = await createLockedSender();

    await sender.app.eraseAndStartOver();

    expect(await listTemporaryFiles(sender)).toEqual([]);
  });
});
