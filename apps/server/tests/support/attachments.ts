import assert from 'node:assert';
import { randomBytes, randomUUID } from 'node:crypto';

import { CHUNK_MEDIA_TYPE } from '../../src/contract/attachments.js';
import { buildEnvelope, createPairedRoom, sendEnvelope } from './fixtures.js';
import type { Credentials } from './TestClient.js';
import type { TestRelay } from './TestRelay.js';

export const CHUNK = randomBytes(100);

/** The attachment routes, authenticated as one device. */
export function createAttachmentApi(relay: TestRelay, { token }: Credentials) {
  const headers = { Authorization: `Bearer ${token}` };
  return {
    putChunk: (attachmentId: string, chunkIndex: number | string, body: Buffer = CHUNK) =>
      relay.http
        .put(`/v1/attachments/${attachmentId}/chunks/${chunkIndex}`)
        .set(headers)
        .type(CHUNK_MEDIA_TYPE)
        .send(body),
    getChunk: (attachmentId: string, chunkIndex: number | string) =>
      relay.http.get(`/v1/attachments/${attachmentId}/chunks/${chunkIndex}`).set(headers),
    listChunks: (attachmentId: string) =>
      relay.http.get(`/v1/attachments/${attachmentId}`).set(headers),
    deleteAttachment: (attachmentId: string) =>
      relay.http.delete(`/v1/attachments/${attachmentId}`).set(headers),
  };
}

/** Uploads CHUNK as chunk 0 of a new attachment, and returns the attachment's id. */
export async function uploadAttachment(relay: TestRelay, sender: Credentials): Promise<string> {
  const attachmentId = randomUUID();
  await createAttachmentApi(relay, sender).putChunk(attachmentId, 0).expect(204);
  return attachmentId;
}

/** Creates a paired room whose initiator has uploaded one attachment. */
export async function createUpload(relay: TestRelay) {
  const room = await createPairedRoom(relay);
  const attachmentId = await uploadAttachment(relay, room.initiator);
  return {
    room,
    attachmentId,
    envelope: { ...buildEnvelope(room), attachmentId },
    senderApi: createAttachmentApi(relay, room.initiator),
    recipientApi: createAttachmentApi(relay, room.joiner),
  };
}

/** As createUpload, and the relay has accepted `envelope`. */
export async function createSentAttachment(relay: TestRelay) {
  const upload = await createUpload(relay);
  const result = await upload.room.initiator.emitWithAck('envelope:send', upload.envelope);
  assert(result.ok);
  return upload;
}

/** As createUpload, and the pair also has a pending envelope and a receipt. */
export async function createPairWithPendingData(relay: TestRelay) {
  const upload = await createUpload(relay);
  const deliveredEnvelope = await sendEnvelope(upload.room);
  await upload.room.joiner.emitWithAck('envelope:ack', { id: deliveredEnvelope.id });
  return { ...upload, deliveredEnvelope, pendingEnvelope: await sendEnvelope(upload.room) };
}
