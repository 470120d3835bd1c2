import { randomBytes, randomUUID } from 'node:crypto';

import { MEDIA_LIMITS } from '@/services';

import {
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForOutgoingStatus,
  type TestClient,
} from '../support';
import {
  createMediaClients,
  expectPolledValue,
  expectReceivedFile,
  loadFirstMediaMessage,
  sendFiles,
} from './helpers';
import { createPhoto, PHOTO_CHUNK_COUNT } from './sampleFiles';

const relay = setUpSharedRelay();

describe('chunks that change on the relay', () => {
  // In each statement, $1 is the attachment id of the first of two photos.
  const SQL_BY_FAULT = {
    'a flipped bit': `UPDATE attachment_chunks
      SET ciphertext = set_bit(ciphertext, 999, 1 - get_bit(ciphertext, 999))
      WHERE attachment_id = $1 AND chunk_index = 3`,
    'a truncated chunk': `UPDATE attachment_chunks SET ciphertext = substring(ciphertext FOR 1000)
      WHERE attachment_id = $1 AND chunk_index = 1`,
    'an empty chunk': `UPDATE attachment_chunks SET ciphertext = ''
      WHERE attachment_id = $1 AND chunk_index = 0`,
    'a missing final chunk': `DELETE FROM attachment_chunks
      WHERE attachment_id = $1 AND chunk_index = ${PHOTO_CHUNK_COUNT - 1}`,
    'reordered chunks': `UPDATE attachment_chunks AS target SET ciphertext = source.ciphertext
      FROM attachment_chunks AS source
      WHERE target.attachment_id = $1 AND source.attachment_id = $1
        AND (target.chunk_index, source.chunk_index) IN ((1, 2), (2, 1))`,
    'a chunk of another file': `UPDATE attachment_chunks AS target SET ciphertext = source.ciphertext
      FROM attachment_chunks AS source
      WHERE target.attachment_id = $1 AND source.attachment_id <> $1
        AND source.recipient_device_id = target.recipient_device_id
        AND target.chunk_index = 1 AND source.chunk_index = 1`,
  };
  type Fault = keyof typeof SQL_BY_FAULT;

  /** Sends two photos, applies `fault` to the first, and lets the recipient process both. */
  async function sendPhotosWithFault(fault: Fault) {
    const { sender, recipient } = await createMediaClients(relay);
    const photo = createPhoto();
    await recipient.goOffline();
    await sendFiles(sender, [photo, createPhoto()]);
    await waitForOutgoingStatus(sender, 'sent');

    const [envelope] = sender.proxy.findPackets({ kind: 'request', event: 'envelope:send' });
    await relay.queryDatabase(SQL_BY_FAULT[fault], [envelope?.payload.attachmentId]);
    await recipient.goOnline();
    await waitForOutgoingStatus(sender, 'failed', 'delivered');
    return { sender, recipient, photo };
  }

  it.each(Object.keys(SQL_BY_FAULT) as Fault[])(
    'fails only the photo with %s, on both phones',
    async (fault) => {
      const { sender, recipient } = await sendPhotosWithFault(fault);

      expect(readMessageColumn(sender, 'status')).toEqual(['failed', 'delivered']);
      expect(readMessageColumn(recipient, 'status')).toEqual(['failed', 'delivered']);
    },
  );

  it('completes the rejected message when the sender retries', async () => {
    const { sender, recipient, photo } = await sendPhotosWithFault('a flipped bit');

    await sender.conversation.sender.retryMessage((await loadFirstMediaMessage(sender)).id);
    await waitForOutgoingStatus(sender, 'delivered');

    expect(readMessageColumn(recipient, 'status')).toEqual(['delivered', 'delivered']);
    await expectReceivedFile(recipient, photo);
  });
});

describe('the claims of a payload', () => {
  const { maxBytes, maxDurationMs } = MEDIA_LIMITS.video;
  const preview = { width: 640, height: 480, placeholder: '' };

  /** Acts as a modified app, by replacing a queued text's payload before it is encrypted. */
  async function sendVideoPayload(sender: TestClient, claims: object): Promise<void> {
    const payload = {
      version: 1,
      type: 'video',
      id: randomUUID(),
      sentAt: 0,
      caption: null,
      attachmentId: randomUUID(),
      attachment: {
        fileSecret: randomBytes(32).toString('base64'),
        mediaType: 'video/mp4',
        sizeBytes: maxBytes,
        durationMs: maxDurationMs,
        preview,
        ...claims,
      },
    };
    await sender.goOffline();
    await sendTexts(sender, ['replaced']);
    sender.device.queryDatabase('UPDATE outbox SET payload = ?', [JSON.stringify(payload)]);
    await sender.goOnline();
  }

  it('start a download when they are at the limits', async () => {
    const { sender, recipient } = await createMediaClients(relay);

    await sendVideoPayload(sender, {});

    await expectPolledValue(async () => recipient.proxy.chunks.countRequests(0), 1);
  });

  it.each([
    { sizeBytes: maxBytes + 1 },
    { durationMs: maxDurationMs + 1 },
    { mediaType: 'text/html' },
    { preview: { ...preview, width: 1_000_000 } },
  ])('are rejected before any download when they include %j', async (claims) => {
    const { sender, recipient } = await createMediaClients(relay);

    await sendVideoPayload(sender, claims);
    await waitForOutgoingStatus(sender, 'failed');

    expect(readMessageColumn(recipient, 'id')).toEqual([]);
    expect(recipient.proxy.chunks.requests).toEqual([]);
  });
});
