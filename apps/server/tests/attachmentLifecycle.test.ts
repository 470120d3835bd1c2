import { randomUUID } from 'node:crypto';

import { runWithClient } from '../src/shared/database/client.js';
import {
  CHUNK,
  createSentAttachment,
  createUpload,
  uploadAttachment,
} from './support/attachments.js';
import { DAY_MS } from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

const INVALID_PAYLOAD = { ok: false, error: 'invalid_payload' };

function countChunks(): Promise<number> {
  return relay.database.countRows('attachment_chunks');
}

describe('an envelope with attachmentId', () => {
  it('is refused if nothing was uploaded under that id', async () => {
    const { room, envelope } = await createUpload(relay);
    const attachmentId = randomUUID();

    const result = await room.initiator.emitWithAck('envelope:send', { ...envelope, attachmentId });

    expect(result).toEqual(INVALID_PAYLOAD);
    expect(await relay.database.countRows('envelopes')).toBe(0);
  });

  it('is refused if the peer uploaded the attachment', async () => {
    const { room, envelope } = await createUpload(relay);
    const attachmentId = await uploadAttachment(relay, room.joiner);

    const result = await room.initiator.emitWithAck('envelope:send', { ...envelope, attachmentId });

    expect(result).toEqual(INVALID_PAYLOAD);
  });

  it('is refused if another envelope names the attachment', async () => {
    const { room, envelope } = await createSentAttachment(relay);
    const id = randomUUID();

    const result = await room.initiator.emitWithAck('envelope:send', { ...envelope, id });

    expect(result).toEqual(INVALID_PAYLOAD);
  });

  it('is refused if the upload is being deleted at the same time', async () => {
    const { room, envelope } = await createUpload(relay);

    const result = await runWithClient(relay.database.url, async (client) => {
      await client.query('begin; delete from attachments');
      const pendingResult = room.initiator.emitWithAck('envelope:send', envelope);
      await relay.database.waitForBlockedStatement();
      await client.query('commit');
      return pendingResult;
    });

    expect(result).toEqual(INVALID_PAYLOAD);
  });

  it('can be resent while it is queued', async () => {
    const { room, envelope } = await createSentAttachment(relay);

    const result = await room.initiator.emitWithAck('envelope:send', envelope);

    expect(result).toEqual({ ok: true });
  });

  it('can be resent after its delivery', async () => {
    const { room, envelope } = await createSentAttachment(relay);
    await room.joiner.emitWithAck('envelope:ack', { id: envelope.id });

    const result = await room.initiator.emitWithAck('envelope:send', envelope);

    expect(result).toEqual({ ok: true });
  });
});

describe('a sent attachment', () => {
  it.each([false, true])('is deleted by envelope:ack with isRejected %s', async (isRejected) => {
    const { room, envelope } = await createSentAttachment(relay);

    await room.joiner.emitWithAck('envelope:ack', { id: envelope.id, isRejected });

    expect(await countChunks()).toBe(0);
  });

  it('remains if storing the receipt fails', async () => {
    const { room, envelope } = await createSentAttachment(relay);

    await relay.database.runWithFailingInserts('receipts', () =>
      room.joiner.emitWithAck('envelope:ack', { id: envelope.id }),
    );

    expect(await countChunks()).toBe(1);
  });

  it('remains until its envelope expires', async () => {
    await createSentAttachment(relay);

    await relay.advanceTime(30 * DAY_MS - 1);

    expect(await countChunks()).toBe(1);
  });

  it('is deleted when its envelope expires', async () => {
    await createSentAttachment(relay);

    await relay.advanceTime(30 * DAY_MS);

    expect(await countChunks()).toBe(0);
  });

  it('is deleted with its recipient', async () => {
    const { room } = await createSentAttachment(relay);

    await relay.deleteDevice(room.joiner).expect(204);

    expect(await countChunks()).toBe(0);
  });

  it('is reported to its sender as failed when its recipient is deleted', async () => {
    const { room, envelope } = await createSentAttachment(relay);

    await relay.deleteDevice(room.joiner).expect(204);

    const receipts = await room.initiator.waitForPayloads('envelope:failed');
    expect(receipts).toEqual([{ envelopeId: envelope.id }]);
  });

  it('remains readable after its sender is deleted', async () => {
    const { room, recipientApi, attachmentId } = await createSentAttachment(relay);

    await relay.deleteDevice(room.initiator).expect(204);

    await recipientApi.getChunk(attachmentId, 0).expect(200, CHUNK);
  });
});

describe('an unsent upload', () => {
  it('is deleted 24 hours after its last chunk', async () => {
    await createUpload(relay);

    await relay.advanceTime(DAY_MS);

    expect(await countChunks()).toBe(0);
  });

  it('keeps older chunks while its last chunk is less than 24 hours old', async () => {
    const { senderApi, attachmentId } = await createUpload(relay);
    await relay.advanceTime(DAY_MS - 1);
    await senderApi.putChunk(attachmentId, 1);

    await relay.advanceTime(DAY_MS - 1);

    expect(await countChunks()).toBe(2);
  });

  it.each([
    ['sender', 'initiator'],
    ['recipient', 'joiner'],
  ] as const)('is deleted with its %s', async (_description, role) => {
    const { room } = await createUpload(relay);

    await relay.deleteDevice(room[role]).expect(204);

    expect(await countChunks()).toBe(0);
  });
});

describe('a device deletion that fails', () => {
  it.each([
    ['a sent attachment', createSentAttachment],
    ['an unsent upload', createUpload],
  ])('does not roll back the deletion of %s', async (_description, createAttachment) => {
    const { room } = await createAttachment(relay);

    await relay.database.runWithMissingTable('rooms', async () =>
      relay.deleteDevice(room.joiner).expect(503),
    );

    expect(await countChunks()).toBe(0);
  });
});
