import {
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForOutgoingStatus,
  waitUntil,
  type TestClient,
} from '../support';
import {
  createStalledDownload,
  expectReceivedFile,
  sendFiles,
  STALL_CHUNK_INDEX,
  waitForMessageStatus,
} from './helpers';
import { createPhoto } from './sampleFiles';

const relay = setUpSharedRelay();

function findAcknowledgements(client: TestClient) {
  return client.proxy.findPackets({ kind: 'request', event: 'envelope:ack' });
}

describe('an incomplete download', () => {
  it('does not block text', async () => {
    const { sender } = await createStalledDownload(relay);

    await sendTexts(sender, ['still here']);
    await waitForMessageStatus(sender, 'delivered');

    expect(readMessageColumn(sender, 'status')).toEqual(['sent', 'delivered']);
  });

  it('is not acknowledged when its envelope is replayed after a relaunch', async () => {
    const { sender, recipient } = await createStalledDownload(relay);

    await recipient.relaunch();
    await sendTexts(sender, ['follows the replayed envelope']);
    await waitForMessageStatus(sender, 'delivered');

    expect(readMessageColumn(sender, 'status')).toEqual(['sent', 'delivered']);
  });

  it('resumes after a relaunch without repeating a stored chunk', async () => {
    const { sender, recipient, photo } = await createStalledDownload(relay);

    await recipient.relaunch();
    recipient.proxy.chunks.clearFault();
    await waitForOutgoingStatus(sender, 'delivered');

    await expectReceivedFile(recipient, photo);
    expect(recipient.proxy.chunks.countRequests(STALL_CHUNK_INDEX - 1)).toBe(1);
  });
});

it('acknowledges a complete download again when the acknowledgement is lost', async () => {
  const { sender, recipient } = await createStalledDownload(relay);
  void recipient.proxy.disconnectAtNext({ kind: 'request', event: 'envelope:ack' });

  recipient.proxy.chunks.clearFault();
  await waitForOutgoingStatus(sender, 'delivered');

  expect(readMessageColumn(recipient, 'status')).toEqual(['delivered']);
});

describe('a paused download', () => {
  async function createPausedDownload() {
    const download = await createStalledDownload(relay);
    await download.recipient.conversation.transfers.cancelTransfer(download.messageId);
    download.recipient.proxy.chunks.clearFault();
    return download;
  }

  it('stays paused after a relaunch, while a later photo arrives', async () => {
    const { sender, recipient } = await createPausedDownload();

    await recipient.relaunch();
    await sendFiles(sender, [createPhoto()]);
    await waitForMessageStatus(sender, 'delivered');

    expect(readMessageColumn(recipient, 'status')).toEqual(['paused', 'delivered']);
  });

  it('completes when it is resumed', async () => {
    const { sender, recipient, photo, messageId } = await createPausedDownload();

    await recipient.conversation.transfers.resumeDownload(messageId);
    await waitForOutgoingStatus(sender, 'delivered');

    await expectReceivedFile(recipient, photo);
  });
});

describe('a full disk', () => {
  async function createDownloadOnFullDisk() {
    const download = await createStalledDownload(relay);
    const { recipient, messageId } = download;
    recipient.device.faults.isDiskFull.set(true);
    recipient.proxy.chunks.clearFault();
    await waitUntil(
      () => recipient.conversation.transfers.progress.get()[messageId]?.isStorageFull,
    );
    return download;
  }

  it('keeps the message and does not acknowledge it', async () => {
    const { recipient } = await createDownloadOnFullDisk();

    await waitUntil(() => recipient.proxy.chunks.countRequests(STALL_CHUNK_INDEX) > 1);

    expect(readMessageColumn(recipient, 'status')).toEqual(['queued']);
    expect(findAcknowledgements(recipient)).toEqual([]);
  });

  it('receives the file once there is space', async () => {
    const { sender, recipient, photo } = await createDownloadOnFullDisk();

    recipient.device.faults.isDiskFull.set(false);
    await waitForOutgoingStatus(sender, 'delivered');

    await expectReceivedFile(recipient, photo);
  });
});

describe('a download whose envelope expires', () => {
  async function createExpiredDownload() {
    const download = await createStalledDownload(relay);
    await relay.advanceClock(31 * 24 * 60 * 60_000);
    await waitForOutgoingStatus(download.sender, 'failed');
    download.recipient.proxy.chunks.clearFault();
    await waitUntil(() => findAcknowledgements(download.recipient).length > 0);
    return download;
  }

  it('shows as failed', async () => {
    const { recipient } = await createExpiredDownload();

    expect(readMessageColumn(recipient, 'status')).toEqual(['failed']);
  });

  it('completes in the same message when the sender retries', async () => {
    const { sender, recipient, photo, messageId } = await createExpiredDownload();

    await sender.conversation.sender.retryMessage(messageId);
    await waitForOutgoingStatus(sender, 'delivered');

    expect(readMessageColumn(recipient, 'id')).toEqual([messageId]);
    await expectReceivedFile(recipient, photo);
  });
});
