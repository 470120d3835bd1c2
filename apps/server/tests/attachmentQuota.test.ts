import { randomBytes, randomUUID } from 'node:crypto';

import { CHUNK, createSentAttachment, createUpload } from './support/attachments.js';
import { setUpRelay } from './support/TestRelay.js';

/** Enough for one envelope, but not for another CHUNK. */
const REMAINING_BYTES = 80;

const relay = setUpRelay({ limits: { maxPendingBytes: CHUNK.length + REMAINING_BYTES } });

describe('the attachment quota', () => {
  it('accepts a chunk that reaches it exactly', async () => {
    const { senderApi, attachmentId } = await createUpload(relay);

    const response = await senderApi.putChunk(attachmentId, 1, randomBytes(REMAINING_BYTES));

    expect(response.status).toBe(204);
  });

  it('refuses a chunk that exceeds it, and stores nothing', async () => {
    const { senderApi } = await createUpload(relay);
    const rowCounts = await relay.database.countRowsByTable();

    const response = await senderApi.putChunk(randomUUID(), 0, randomBytes(REMAINING_BYTES + 1));

    expect(response).toMatchObject({ status: 403, body: { error: 'quota_exceeded' } });
    expect(await relay.database.countRowsByTable()).toEqual(rowCounts);
  });

  it('counts a repeated chunk once', async () => {
    const { senderApi, attachmentId } = await createUpload(relay);

    const response = await senderApi.putChunk(attachmentId, 0);

    expect(response.status).toBe(204);
  });

  it('counts an attachment that awaits delivery', async () => {
    const { senderApi } = await createSentAttachment(relay);

    const response = await senderApi.putChunk(randomUUID(), 0);

    expect(response.status).toBe(403);
  });

  it('stops counting a delivered attachment', async () => {
    const { room, envelope, senderApi } = await createSentAttachment(relay);
    await room.joiner.emitWithAck('envelope:ack', { id: envelope.id });

    const response = await senderApi.putChunk(randomUUID(), 0);

    expect(response.status).toBe(204);
  });

  it('applies to each recipient separately', async () => {
    const { recipientApi } = await createUpload(relay);

    const response = await recipientApi.putChunk(randomUUID(), 0);

    expect(response.status).toBe(204);
  });
});
