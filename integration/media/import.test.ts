import { MEDIA_LIMITS } from '@/services';

import { createScriptedCodec, type MediaFile } from '../../dev/adapters';
import { enableLockOnSwitch, returnAndUnlock } from '../lock/helpers';
import {
  createClient,
  readMessageColumn,
  setUpSharedRelay,
  waitForOutgoingStatus,
  waitUntil,
} from '../support';
import {
  createMediaClients,
  deliverFiles,
  expectPolledValue,
  expectReceivedFile,
  getSelection,
  listPrivateFiles,
  pickFiles,
  sendFiles,
  sendSelection,
} from './helpers';
import { createPhoto, createVideo } from './sampleFiles';

const CAPTION = 'the view from the top';

const relay = setUpSharedRelay();

function createTextFile(mediaType: string, text: string): MediaFile {
  return { mediaType, bytes: Buffer.from(text) };
}

describe('limits', () => {
  it.each<[string, string, () => MediaFile | Promise<MediaFile>]>([
    ['an empty photo', 'empty', () => createPhoto(0)],
    ['an empty video', 'empty', () => createTextFile('video/mp4', '')],
    ['a corrupt photo', 'unreadable', () => createTextFile('image/jpeg', 'corrupt')],
    [
      'a video whose metadata cannot be removed',
      'unreadable',
      () => createTextFile('video/mp4', 'AVI'),
    ],
    ['a photo one byte too large', 'tooLarge', () => createPhoto(MEDIA_LIMITS.photo.maxBytes + 1)],
    ['a video one byte too large', 'tooLarge', () => createVideo(MEDIA_LIMITS.video.maxBytes + 1)],
  ])('refuses %s as %s and keeps the caption', async (_, cause, createFile) => {
    const { sender } = await createMediaClients(relay);

    await sendFiles(sender, [await createFile()], CAPTION);

    expect(getSelection(sender)).toMatchObject({ items: [{ error: { cause } }], caption: CAPTION });
    expect(readMessageColumn(sender, 'id')).toEqual([]);
  });

  it('refuses a video of 3:01 and keeps the caption', async () => {
    const { sender } = await createMediaClients(relay);
    sender.device.mediaProcessor.codec = createScriptedCodec({ videoDurationMs: 181_000 });

    await sendFiles(sender, [await createVideo()], CAPTION);

    const error = { cause: 'tooLong', durationMs: 181_000, maxDurationMs: 180_000 };
    expect(getSelection(sender)).toMatchObject({ items: [{ error }], caption: CAPTION });
  });

  it('delivers a video that the camera stopped a few frames after 3:00', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    sender.device.mediaProcessor.codec = createScriptedCodec({ videoDurationMs: 180_100 });

    await deliverFiles(sender, [await createVideo()], CAPTION);

    expect(readMessageColumn(recipient, 'body')).toEqual([CAPTION]);
  });

  it('moves the caption to the next item when the first is refused', async () => {
    const { sender, recipient } = await createMediaClients(relay);

    await deliverFiles(sender, [createTextFile('image/jpeg', 'corrupt'), createPhoto()], CAPTION);

    expect(readMessageColumn(recipient, 'body')).toEqual([CAPTION]);
  });
});

describe('an interrupted import', () => {
  it('names a full disk as the cause', async () => {
    const { sender } = await createMediaClients(relay);
    await pickFiles(sender, [createPhoto()]);
    sender.device.faults.isDiskFull.set(true);

    await sendSelection(sender);

    expect(getSelection(sender).items).toMatchObject([{ error: { cause: 'storageFull' } }]);
  });

  it('can be repeated once a full disk has space', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    const photo = createPhoto();
    await pickFiles(sender, [photo]);
    sender.device.faults.isDiskFull.set(true);
    await sendSelection(sender);

    sender.device.faults.isDiskFull.set(false);
    await sendSelection(sender);
    await waitForOutgoingStatus(sender, 'delivered');

    await expectReceivedFile(recipient, photo);
  });

  it('keeps the item, without an error, when compression is cancelled', async () => {
    const { sender } = await createMediaClients(relay);
    const { mediaSender } = sender.conversation;
    const cancellation = new AbortController();
    sender.device.mediaProcessor.isCompressionStalled.set(true);
    await pickFiles(sender, [await createVideo()]);
    const pendingSend = mediaSender.sendSelection(cancellation.signal);
    await waitUntil(() => mediaSender.preparation.get()?.fraction === 0.5);

    cancellation.abort();
    await pendingSend;

    expect(getSelection(sender).items).toMatchObject([{ kind: 'video', error: null }]);
  });

  it('has its chunks deleted at the next launch after a kill', async () => {
    const { sender } = await createMediaClients(relay);
    await pickFiles(sender, [createPhoto()]);
    // Three encoded images, the orphan candidate, then two chunks.
    sender.device.killAfterWrites(6);
    void sendSelection(sender);
    await waitUntil(() => !sender.device.isRunning.get());
    expect(await listPrivateFiles(sender)).toHaveLength(2);

    await sender.launch();

    await expectPolledValue(() => listPrivateFiles(sender), []);
  });
});

describe('the picker', () => {
  it('has its result kept while the app is locked, and sent after the unlock', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    const photo = createPhoto();
    await enableLockOnSwitch(sender);
    sender.device.mediaPicker.movesAppToBackground.set(true);
    await pickFiles(sender, [photo]);
    expect(sender.status).toBe('locked');

    await returnAndUnlock(sender);
    await sendSelection(sender);
    await waitForOutgoingStatus(sender, 'delivered');

    await expectReceivedFile(recipient, photo);
  });

  it.each([
    ['library', 'photoLibrary'],
    ['cameraPhoto', 'camera'],
    ['cameraVideo', 'microphone'],
  ] as const)('does not open for %s when %s is denied', async (source, permission) => {
    const client = await createClient(relay);
    client.device.permissions.statuses.setKey(permission, 'denied');

    const result = await client.app.mediaSelection.pickMedia(source);

    expect(result).toEqual({ deniedPermission: permission });
    expect(client.device.mediaPicker.openedSources).toEqual([]);
  });
});
