import { MEDIA_LIMITS } from '@/services';

import { enableLockOnSwitch, returnAndUnlock } from '../lock/helpers';
import {
  readMessageColumn,
  setUpSharedRelay,
  waitForOutgoingStatus,
  waitUntil,
  type TestClient,
} from '../support';
import {
  createMediaClients,
  expectReceivedFile,
  loadFirstMediaMessage,
  listPrivateFiles,
  listTemporaryFiles,
  readPlaintext,
  recordVoice,
} from './helpers';

/** What the simulated microphone records. */
const RECORDED_FILE = { mediaType: 'audio/mp4', bytes: Buffer.from('recorded audio') };

const relay = setUpSharedRelay();

function waitForDraft(client: TestClient) {
  return waitUntil(() => {
    const state = client.conversation.voiceRecorder.state.get();
    return state.status === 'review' && state.draft;
  });
}

it('delivers a voice note with its duration and metered waveform', async () => {
  const { sender, recipient } = await createMediaClients(relay);
  await sender.conversation.voiceRecorder.startRecording();
  sender.device.audioRecorder.emitLevels([0, 1, 1, 0, 1, 0]);

  await sender.conversation.voiceRecorder.sendRecording();
  await waitForOutgoingStatus(sender, 'delivered');

  await expectReceivedFile(recipient, RECORDED_FILE);
  expect((await loadFirstMediaMessage(recipient)).attachment).toMatchObject({
    durationMs: 600,
    waveform: [0, 100, 100, 0, 100, 0],
  });
});

describe('a recording that the user did not stop', () => {
  it('is kept for review when a call interrupts it at 0:40', async () => {
    const { sender } = await createMediaClients(relay);
    await recordVoice(sender, 40_000);

    sender.device.audioRecorder.interruptRecording();

    expect((await waitForDraft(sender)).attachment.durationMs).toBe(40_000);
    expect(readMessageColumn(sender, 'id')).toEqual([]);
  });

  it('is kept for review when it reaches 5:00', async () => {
    const { sender } = await createMediaClients(relay);

    await recordVoice(sender, MEDIA_LIMITS.voice.maxDurationMs);

    expect((await waitForDraft(sender)).attachment.durationMs).toBe(300_000);
    expect(readMessageColumn(sender, 'id')).toEqual([]);
  });

  it('is saved as a draft when the app locks', async () => {
    const { sender } = await createMediaClients(relay);
    await enableLockOnSwitch(sender);
    await recordVoice(sender, 2_000);

    sender.device.visibility.set('background');
    await returnAndUnlock(sender);

    expect(await readPlaintext(sender, await waitForDraft(sender))).toEqual(RECORDED_FILE.bytes);
  });
});

it('sends a draft after a relaunch', async () => {
  const { sender, recipient } = await createMediaClients(relay);
  await recordVoice(sender, 2_000);
  await sender.conversation.voiceRecorder.stopRecording();

  await sender.relaunch();
  await sender.conversation.voiceRecorder.sendRecording();
  await waitForOutgoingStatus(sender, 'delivered');

  await expectReceivedFile(recipient, RECORDED_FILE);
});

it('keeps a recording that a full disk refused, and sends it once there is space', async () => {
  const { sender, recipient } = await createMediaClients(relay);
  const { voiceRecorder } = sender.conversation;
  await recordVoice(sender, 2_000);
  sender.device.faults.isDiskFull.set(true);
  await expect(voiceRecorder.sendRecording()).rejects.toThrow();

  sender.device.faults.isDiskFull.set(false);
  await voiceRecorder.sendRecording();
  await waitForOutgoingStatus(sender, 'delivered');

  await expectReceivedFile(recipient, RECORDED_FILE);
});

it('leaves no file when a draft is discarded', async () => {
  const { sender } = await createMediaClients(relay);
  await recordVoice(sender, 2_000);
  await sender.conversation.voiceRecorder.stopRecording();

  await sender.conversation.voiceRecorder.discardRecording();

  expect(await listPrivateFiles(sender)).toEqual([]);
  expect(await listTemporaryFiles(sender)).toEqual([]);
});

describe('the microphone', () => {
  it('does not start when the permission prompt interrupts the press', async () => {
    const { sender } = await createMediaClients(relay);
    sender.device.permissions.statuses.setKey('microphone', 'undetermined');

    const result = await sender.conversation.voiceRecorder.startRecording();

    expect(result).toBe('permissionGranted');
    expect(sender.device.audioRecorder.isMicrophoneActive.get()).toBe(false);
  });

  it('stops when the press ends before the recording has started', async () => {
    const { sender } = await createMediaClients(relay);

    void sender.conversation.voiceRecorder.startRecording();
    const result = await sender.conversation.voiceRecorder.sendRecording();

    expect(result).toBe('tooShort');
    expect(sender.device.audioRecorder.isMicrophoneActive.get()).toBe(false);
  });
});
