import { enableLockOnSwitch } from '../lock/helpers';
import {
  finishErase,
  readDeviceId,
  readStorageKeys,
  setUpSharedRelay,
  waitForRelayCleanup,
  type TestClient,
} from '../support';
import { waitForUnpairStatus } from '../unpair/helpers';
import {
  createMediaClients,
  createStalledDownload,
  deliverFiles,
  expectPolledValue,
  loadFirstMediaMessage,
  getSelection,
  listTemporaryFiles,
  openPicker,
  pickFiles,
  recordVoice,
  sendFiles,
} from './helpers';
import { createPhoto, createVideo } from './sampleFiles';

const MARKER = Buffer.from('plaintext marker');

const relay = setUpSharedRelay();

/** The recipient has received a photo that consists of MARKER, and is viewing it. */
async function createOpenViewer() {
  const { sender, recipient } = await createMediaClients(relay);
  await deliverFiles(sender, [{ mediaType: 'image/jpeg', bytes: MARKER }]);
  const viewer = new AbortController();
  await recipient.conversation.mediaReader.openFile(
    await loadFirstMediaMessage(recipient),
    viewer.signal,
  );
  return { sender, recipient, viewer };
}

async function findKeysWithMarker(client: TestClient): Promise<string[]> {
  const entries = await client.device.readStorage();
  return entries.filter(([, bytes]) => Buffer.from(bytes).includes(MARKER)).map(([key]) => key);
}

describe('temporary plaintext', () => {
  it('is deleted once a photo and a video are queued', async () => {
    const { sender } = await createMediaClients(relay);

    await sendFiles(sender, [createPhoto(), await createVideo()]);

    await expectPolledValue(() => listTemporaryFiles(sender), []);
  });

  it('is deleted when the selection is discarded', async () => {
    const { sender } = await createMediaClients(relay);
    await pickFiles(sender, [createPhoto(), await createVideo()]);

    sender.app.mediaSelection.clear();

    await expectPolledValue(() => listTemporaryFiles(sender), []);
  });

  it.each(['sendRecording', 'discardRecording'] as const)('is deleted by %s', async (method) => {
    const { sender } = await createMediaClients(relay);
    await recordVoice(sender, 2_000);

    await sender.conversation.voiceRecorder[method]();

    expect(await listTemporaryFiles(sender)).toEqual([]);
  });

  it('is deleted when the viewer closes', async () => {
    const { recipient, viewer } = await createOpenViewer();

    viewer.abort();

    await expectPolledValue(() => listTemporaryFiles(recipient), []);
  });

  it('is deleted when the app locks with the viewer open', async () => {
    const { recipient } = await createOpenViewer();
    await enableLockOnSwitch(recipient);

    recipient.device.visibility.set('background');

    await expectPolledValue(() => listTemporaryFiles(recipient), []);
  });

  it('is on neither phone after a kill with the viewer open and a launch', async () => {
    const { sender, recipient } = await createOpenViewer();
    expect(await findKeysWithMarker(recipient)).toHaveLength(1);

    await recipient.relaunch();

    expect(await findKeysWithMarker(recipient)).toEqual([]);
    expect(await findKeysWithMarker(sender)).toEqual([]);
  });
});

describe('an erase', () => {
  async function unpairClients(requester: TestClient, peer: TestClient): Promise<void> {
    await requester.conversation.unpair.requestUnpair();
    await waitForUnpairStatus(peer, 'incoming');
    await peer.conversation.unpair.confirmRequest();
    for (const client of [peer, requester]) {
      await finishErase(client);
      await waitForRelayCleanup(client);
    }
  }

  it('deletes stored media, an open file and a selection', async () => {
    const { sender, recipient } = await createOpenViewer();
    await pickFiles(sender, [createPhoto()]);

    await unpairClients(sender, recipient);

    expect(await readStorageKeys(sender)).toEqual([]);
    expect(await readStorageKeys(recipient)).toEqual([]);
  });

  it('deletes an incomplete download from the phone and the relay', async () => {
    const { sender, recipient } = await createStalledDownload(relay);
    const recipientDeviceId = await readDeviceId(recipient);

    await unpairClients(sender, recipient);

    const sql = 'SELECT id FROM attachments WHERE recipient_device_id = $1';
    expect(await relay.queryDatabase(sql, [recipientDeviceId])).toEqual([]);
    expect(await readStorageKeys(recipient)).toEqual([]);
  });

  it('stops and deletes a recording in progress', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    await recordVoice(sender, 2_000);

    await unpairClients(sender, recipient);

    expect(sender.device.audioRecorder.isMicrophoneActive.get()).toBe(false);
    expect(await readStorageKeys(sender)).toEqual([]);
  });

  it('discards the result of a picker that was open', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    const closePicker = await openPicker(sender, [createPhoto()]);

    await unpairClients(sender, recipient);
    await closePicker();

    expect(getSelection(sender).items).toEqual([]);
    await expectPolledValue(() => listTemporaryFiles(sender), []);
  });
});
