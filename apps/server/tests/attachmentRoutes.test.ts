import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_CHUNK_BYTES } from '../src/contract/attachments.js';
import {
  CHUNK,
  createAttachmentApi,
  createSentAttachment,
  createUpload,
} from './support/attachments.js';
import { createCredentials, createJoinedRoom } from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

describe('PUT of a chunk', () => {
  it.each([
    [0, 400],
    [16, 400],
    [17, 204],
    [262_160, 204],
    [262_161, 413],
  ])('answers a body of %d bytes with %d', async (byteCount, expectedStatus) => {
    const { senderApi, attachmentId } = await createUpload(relay);

    const response = await senderApi.putChunk(attachmentId, 1, randomBytes(byteCount));

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['400', 204],
    ['401', 400],
    ['-1', 400],
    ['1.5', 400],
    ['first', 400],
  ])('answers chunkIndex %s with %d', async (chunkIndex, expectedStatus) => {
    const { senderApi, attachmentId } = await createUpload(relay);

    const response = await senderApi.putChunk(attachmentId, chunkIndex);

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects another content type', async () => {
    const { senderApi, attachmentId } = await createUpload(relay);

    const response = await senderApi.putChunk(attachmentId, 1).type('text/plain');

    expect(response).toMatchObject({ status: 400, body: { error: 'invalid_payload' } });
  });

  it('stores a repeated chunk once', async () => {
    const { senderApi, attachmentId } = await createUpload(relay);

    await senderApi.putChunk(attachmentId, 0).expect(204);

    expect(await relay.database.countRows('attachment_chunks')).toBe(1);
  });

  it('accepts the first chunks of an attachment concurrently', async () => {
    const { senderApi } = await createUpload(relay);
    const attachmentId = randomUUID();

    const responses = await Promise.all(
      [0, 1, 2, 3].map((chunkIndex) => senderApi.putChunk(attachmentId, chunkIndex)),
    );

    expect(responses.map((response) => response.status)).toEqual([204, 204, 204, 204]);
  });

  it('is refused before the room is paired', async () => {
    const { initiator } = await createJoinedRoom(relay);

    const response = await createAttachmentApi(relay, initiator).putChunk(randomUUID(), 0);

    expect(response).toMatchObject({ status: 409, body: { error: 'invalid_room_state' } });
  });

  it('is refused once an envelope names the attachment', async () => {
    const { senderApi, recipientApi, attachmentId } = await createSentAttachment(relay);

    const response = await senderApi.putChunk(attachmentId, 0, randomBytes(100));

    expect(response).toMatchObject({ status: 409, body: { error: 'attachment_in_use' } });
    await recipientApi.getChunk(attachmentId, 0).expect(200, CHUNK);
  });

  it('writes to a column that PostgreSQL does not compress', async () => {
    const rows = await relay.database.queryRows(
      `select attstorage from pg_attribute
       where attrelid = 'attachment_chunks'::regclass and attname = 'ciphertext'`,
    );

    expect(rows).toEqual([{ attstorage: 'e' }]);
  });
});

describe('GET of a chunk', () => {
  it('returns the uploaded bytes to the peer', async () => {
    const { senderApi, recipientApi, attachmentId } = await createUpload(relay);
    const ciphertext = randomBytes(MAX_CHUNK_BYTES);
    await senderApi.putChunk(attachmentId, 1, ciphertext);

    const response = await recipientApi.getChunk(attachmentId, 1);

    expect(ciphertext.equals(response.body as Buffer)).toBe(true);
  });

  it('is not cacheable', async () => {
    const { recipientApi, attachmentId } = await createUpload(relay);

    const { headers } = await recipientApi.getChunk(attachmentId, 0);

    expect(headers['cache-control']).toBe('no-store');
    expect(headers.etag).toBeUndefined();
  });

  it('answers a missing index with not_found', async () => {
    const { recipientApi, attachmentId } = await createUpload(relay);

    const response = await recipientApi.getChunk(attachmentId, 1);

    expect(response).toMatchObject({ status: 404, body: { error: 'not_found' } });
  });

  it('answers the uploader with not_found', async () => {
    const { senderApi, attachmentId } = await createUpload(relay);

    const response = await senderApi.getChunk(attachmentId, 0);

    expect(response.status).toBe(404);
  });
});

describe('GET of an attachment', () => {
  it('lists the stored indexes in ascending order', async () => {
    const { senderApi, attachmentId } = await createUpload(relay);
    await senderApi.putChunk(attachmentId, 10);
    await senderApi.putChunk(attachmentId, 2);

    const response = await senderApi.listChunks(attachmentId);

    expect(response.body).toEqual({ chunkIndexes: [0, 2, 10] });
  });

  it('lists nothing for an unknown id', async () => {
    const { senderApi } = await createUpload(relay);

    const response = await senderApi.listChunks(randomUUID());

    expect(response).toMatchObject({ status: 200, body: { chunkIndexes: [] } });
  });
});

describe('DELETE of an attachment', () => {
  it('deletes the chunks', async () => {
    const { senderApi, attachmentId } = await createUpload(relay);

    await senderApi.deleteAttachment(attachmentId).expect(204);

    expect(await relay.database.countRows('attachment_chunks')).toBe(0);
  });

  it('has no effect when the recipient sends it', async () => {
    const { recipientApi, attachmentId } = await createUpload(relay);

    await recipientApi.deleteAttachment(attachmentId).expect(204);

    expect(await relay.database.countRows('attachment_chunks')).toBe(1);
  });

  it('is refused once an envelope names the attachment', async () => {
    const { senderApi, attachmentId } = await createSentAttachment(relay);

    const response = await senderApi.deleteAttachment(attachmentId);

    expect(response).toMatchObject({ status: 409, body: { error: 'attachment_in_use' } });
    expect(await relay.database.countRows('attachment_chunks')).toBe(1);
  });
});

describe('an unknown token', () => {
  it.each(['putChunk', 'getChunk', 'listChunks', 'deleteAttachment'] as const)(
    'is rejected by %s',
    async (operation) => {
      const api = createAttachmentApi(relay, createCredentials());

      const response = await api[operation](randomUUID(), 0);

      expect(response).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
    },
  );
});
