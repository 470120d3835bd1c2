import {
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForMessageCount,
  waitForOutgoingStatus,
  waitUntil,
} from '../support';
import {
  countRelayChunks,
  createMediaClients,
  createStalledDownload,
  createStalledUpload,
  expectPolledValue,
  expectReceivedFile,
  loadFirstMediaMessage,
  listPrivateFiles,
  sendFiles,
  STALL_CHUNK_INDEX,
  waitForMessageStatus,
} from './helpers';
import { createPhoto, createVideo, MEBIBYTE, PHOTO_CHUNK_COUNT } from './sampleFiles';

const relay = setUpSharedRelay();

describe('a stalled video upload', () => {
  async function createStalledVideoUpload() {
    const { sender, recipient } = await createMediaClients(relay);
    sender.proxy.chunks.stallFrom(PHOTO_CHUNK_COUNT);
    await sendFiles(sender, [await createVideo()]);
    await waitUntil(async () => (await countRelayChunks(relay, recipient)) === PHOTO_CHUNK_COUNT);
    return { sender, recipient };
  }

  it('does not block text', async () => {
    const { sender, recipient } = await createStalledVideoUpload();

    await sendTexts(sender, ['still here']);
    await waitForMessageCount(recipient, 1);

    expect(readMessageColumn(recipient, 'body')).toEqual(['still here']);
  });

  it('does not block a photo', async () => {
    const { sender, recipient } = await createStalledVideoUpload();
    const photo = createPhoto();

    await sendFiles(sender, [photo]);
    await waitForMessageStatus(recipient, 'delivered');

    await expectReceivedFile(recipient, photo);
  });

  it('leaves nothing on the phone or the relay when it is cancelled', async () => {
    const { sender, recipient } = await createStalledVideoUpload();

    await sender.conversation.transfers.cancelTransfer((await loadFirstMediaMessage(sender)).id);

    expect(readMessageColumn(sender, 'id')).toEqual([]);
    await expectPolledValue(() => listPrivateFiles(sender), []);
    await expectPolledValue(() => countRelayChunks(relay, recipient), 0);
  });
});

it('reports the uploaded share of the file', async () => {
  const { sender, photo, messageId } = await createStalledUpload(relay);
  const { progress } = sender.conversation.transfers;

  await expectPolledValue(
    async () => progress.get()[messageId]?.transferredBytes,
    Math.round((photo.bytes.length * STALL_CHUNK_INDEX) / PHOTO_CHUNK_COUNT),
  );
});

it('uploads less than 30 MB for a 20 MB photo when disconnected every 3 MB', async () => {
  const { sender, recipient } = await createMediaClients(relay);
  const photo = createPhoto(20 * MEBIBYTE);
  sender.proxy.chunks.disconnectEvery(3 * MEBIBYTE);

  await sendFiles(sender, [photo]);
  await waitForOutgoingStatus(sender, 'delivered');

  await expectReceivedFile(recipient, photo);
  expect(sender.proxy.chunks.uploadedBytes).toBeGreaterThan(21 * MEBIBYTE);
  expect(sender.proxy.chunks.uploadedBytes).toBeLessThan(30 * MEBIBYTE);
});

it('resumes after a relaunch without repeating a stored chunk', async () => {
  const { sender, recipient, photo } = await createStalledUpload(relay);

  await sender.relaunch();
  sender.proxy.chunks.clearFault();
  await waitForOutgoingStatus(sender, 'delivered');

  await expectReceivedFile(recipient, photo);
  expect(sender.proxy.chunks.countRequests(STALL_CHUNK_INDEX - 1)).toBe(1);
});

it('restarts an upload that the relay has deleted as abandoned', async () => {
  const { sender, recipient, photo } = await createStalledUpload(relay);
  await sender.goOffline();
  await relay.advanceClock(25 * 60 * 60_000);
  await waitUntil(async () => (await countRelayChunks(relay, recipient)) === 0);

  sender.proxy.chunks.clearFault();
  await sender.goOnline();
  await waitForOutgoingStatus(sender, 'delivered');

  await expectReceivedFile(recipient, photo);
});

it('retries while the relay answers 503', async () => {
  const { sender, recipient } = await createMediaClients(relay);
  const photo = createPhoto();
  sender.proxy.chunks.respondWithStatus(503);
  await sendFiles(sender, [photo]);
  await waitUntil(() => sender.proxy.chunks.countRequests(0) > 1);

  sender.proxy.chunks.clearFault();
  await waitForOutgoingStatus(sender, 'delivered');

  await expectReceivedFile(recipient, photo);
});

it('deletes the chunks of an upload cancelled offline once it is online, also after a relaunch', async () => {
  const { sender, recipient, messageId } = await createStalledUpload(relay);
  await sender.goOffline();
  await sender.conversation.transfers.cancelTransfer(messageId);

  await sender.relaunch();
  await sender.goOnline();

  await expectPolledValue(() => countRelayChunks(relay, recipient), 0);
});

it('ignores a cancellation after the upload is complete', async () => {
  const { sender, messageId } = await createStalledDownload(relay);

  await sender.conversation.transfers.cancelTransfer(messageId);

  expect(readMessageColumn(sender, 'status')).toEqual(['sent']);
});
