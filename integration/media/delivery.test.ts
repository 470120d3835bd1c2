import { CHUNK_SIZE } from '@/services/attachments/EncryptedFile';
import {
  LOCATION,
  readFixture,
  readSamples,
} from '@/services/media/videoMetadata/__tests__/helpers';

import {
  readDeviceId,
  readMessageColumn,
  readNotifications,
  readPushToken,
  setUpSharedRelay,
  waitForNotification,
  waitForOutgoingStatus,
  waitForPushToken,
} from '../support';
import {
  countRelayChunks,
  createMediaClients,
  createStalledDownload,
  deliverFiles,
  expectReceivedFile,
  loadFirstMediaMessage,
  loadTimelineMessages,
  readPlaintext,
  sendFiles,
} from './helpers';
import { createPhoto, createVideo, MEBIBYTE, PHOTO_CHUNK_COUNT } from './sampleFiles';

const relay = setUpSharedRelay();

it.each([1, CHUNK_SIZE, CHUNK_SIZE + 1])(
  'delivers a photo of %i bytes unchanged',
  async (sizeBytes) => {
    const { sender, recipient } = await createMediaClients(relay);
    const photo = createPhoto(sizeBytes);

    await deliverFiles(sender, [photo]);

    await expectReceivedFile(recipient, photo);
  },
);

it('delivers a 100 MB video unchanged', async () => {
  const { sender, recipient } = await createMediaClients(relay);
  const video = await createVideo(100 * MEBIBYTE);

  await deliverFiles(sender, [video]);

  await expectReceivedFile(recipient, video);
}, 120_000);

it('delivers several photos in order, with the caption on the first', async () => {
  const { sender, recipient } = await createMediaClients(relay);

  await deliverFiles(
    sender,
    [createPhoto(MEBIBYTE), createPhoto(20), createPhoto(10)],
    'the ferry',
  );

  expect(await loadTimelineMessages(recipient)).toMatchObject([
    { body: 'the ferry', attachment: { sizeBytes: MEBIBYTE } },
    { body: null, attachment: { sizeBytes: 20 } },
    { body: null, attachment: { sizeBytes: 10 } },
  ]);
});

it('has the dimensions and the thumbnail before the download is complete', async () => {
  const { recipient } = await createStalledDownload(relay);
  const message = await loadFirstMediaMessage(recipient);

  const thumbnailUri = await recipient.conversation.mediaReader.readThumbnailUri(message);

  expect(message.attachment.preview).toMatchObject({ width: 1600, height: 1200 });
  expect(thumbnailUri).toMatch(/^data:image\/jpeg;base64,./);
});

it.each(['iphone.mov', 'android.mp4'] as const)(
  'delivers the geotagged %s without its location',
  async (name) => {
    const { sender, recipient } = await createMediaClients(relay);
    const bytes = readFixture(name);

    await deliverFiles(sender, [{ mediaType: 'video/mp4', bytes }]);

    const receivedBytes = await readPlaintext(recipient, await loadFirstMediaMessage(recipient));
    expect(receivedBytes.includes(LOCATION)).toBe(false);
    expect(readSamples(receivedBytes, name)).toEqual(readSamples(bytes, name));
  },
);

it('gives the relay no plaintext of the photo or its thumbnail', async () => {
  const { sender, recipient } = await createMediaClients(relay);
  const marker = Buffer.from('plaintext marker');
  await recipient.goOffline();

  await sendFiles(sender, [{ mediaType: 'image/jpeg', bytes: marker }]);
  await waitForOutgoingStatus(sender, 'sent');

  const chunks = await relay.queryDatabase<{ ciphertext: Buffer }>(
    'SELECT ciphertext FROM attachment_chunks WHERE recipient_device_id = $1',
    [await readDeviceId(recipient)],
  );
  expect(chunks.map(({ ciphertext }) => ciphertext.includes(marker))).toEqual([false, false]);
});

it('keeps the chunks on the relay only until delivery', async () => {
  const { sender, recipient } = await createStalledDownload(relay);
  expect(await countRelayChunks(relay, recipient)).toBe(PHOTO_CHUNK_COUNT);

  recipient.proxy.chunks.clearFault();
  await waitForOutgoingStatus(sender, 'delivered');

  expect(await countRelayChunks(relay, recipient)).toBe(0);
});

it('sends a photo that was queued offline once the network returns', async () => {
  const { sender, recipient } = await createMediaClients(relay);
  await sender.goOffline();
  await sendFiles(sender, [createPhoto()], 'from the tunnel');

  await sender.goOnline();
  await waitForOutgoingStatus(sender, 'delivered');

  expect(readMessageColumn(recipient, 'body')).toEqual(['from the tunnel']);
});

it('notifies a backgrounded recipient of a photo with only "New knock"', async () => {
  const { sender, recipient } = await createMediaClients(relay);
  await waitForPushToken(relay, readPushToken(recipient));
  recipient.device.visibility.set('background');

  await sendFiles(sender, [createPhoto()], 'a private caption');
  await waitForNotification(relay, recipient);

  expect(readNotifications(recipient)).toEqual(['New knock']);
});
