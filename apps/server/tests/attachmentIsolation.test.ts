import { randomBytes } from 'node:crypto';

import { CHUNK, createAttachmentApi, createUpload } from './support/attachments.js';
import { buildEnvelope, createPairedRoom } from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

async function createUploadAndOtherPair() {
  const otherRoom = await createPairedRoom(relay);
  const otherApi = createAttachmentApi(relay, otherRoom.initiator);
  return { ...(await createUpload(relay)), otherRoom, otherApi };
}

describe("a device that knows the id of another pair's attachment", () => {
  it('cannot read a chunk', async () => {
    const { otherApi, attachmentId } = await createUploadAndOtherPair();

    const response = await otherApi.getChunk(attachmentId, 0);

    expect(response.status).toBe(404);
  });

  it('cannot list the chunks', async () => {
    const { otherApi, attachmentId } = await createUploadAndOtherPair();

    const response = await otherApi.listChunks(attachmentId);

    expect(response.body).toEqual({ chunkIndexes: [] });
  });

  it('cannot overwrite a chunk', async () => {
    const { otherApi, recipientApi, attachmentId } = await createUploadAndOtherPair();

    await otherApi.putChunk(attachmentId, 0, randomBytes(100));

    await recipientApi.getChunk(attachmentId, 0).expect(200, CHUNK);
  });

  it('cannot delete it', async () => {
    const { otherApi, recipientApi, attachmentId } = await createUploadAndOtherPair();

    await otherApi.deleteAttachment(attachmentId);

    await recipientApi.getChunk(attachmentId, 0).expect(200, CHUNK);
  });

  it('cannot name it in an envelope', async () => {
    const { otherRoom, attachmentId } = await createUploadAndOtherPair();
    const envelope = { ...buildEnvelope(otherRoom), attachmentId };

    const result = await otherRoom.initiator.emitWithAck('envelope:send', envelope);

    expect(result).toEqual({ ok: false, error: 'invalid_payload' });
  });

  it('cannot delete it by delivering an attachment with the same id', async () => {
    const { otherRoom, otherApi, recipientApi, attachmentId } = await createUploadAndOtherPair();
    const envelope = { ...buildEnvelope(otherRoom), attachmentId };
    await otherApi.putChunk(attachmentId, 0).expect(204);
    await otherRoom.initiator.emitWithAck('envelope:send', envelope);

    await otherRoom.joiner.emitWithAck('envelope:ack', { id: envelope.id });

    await recipientApi.getChunk(attachmentId, 0).expect(200, CHUNK);
  });
});
