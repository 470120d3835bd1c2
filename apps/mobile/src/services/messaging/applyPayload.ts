import type { NewMessage, Repositories } from '@/storage';

import { applyUnpairPayload } from '../unpair/applyUnpairPayload';
import type { MediaPayload, ReceivedPayload } from './payload';

interface Arrival {
  envelopeId: string;
  receivedAt: number;
}

/** Applies an authenticated payload from the peer. The relay's event name plays no part. */
export function applyPayload(
  repositories: Repositories,
  payload: ReceivedPayload,
  arrival: Arrival,
): Promise<void> {
  switch (payload.type) {
    case 'text':
    case 'unsupported':
      return repositories.messages.insert({
        ...getCommonFields(payload),
        body: payload.type === 'text' ? payload.text : payload.json,
        status: 'delivered',
        deliveredAt: arrival.receivedAt,
      });
    case 'photo':
    case 'video':
    case 'voice':
      return applyMediaPayload(repositories, payload, arrival);
    case 'unpairRequest':
    case 'unpairDecline':
    case 'unpairConfirm':
    case 'eraseNotice':
      return applyUnpairPayload(repositories, payload);
  }
}

function getCommonFields(payload: { id: string; sentAt: number; type: NewMessage['kind'] }) {
  return { id: payload.id, isOutgoing: false, kind: payload.type, createdAt: payload.sentAt };
}

/** Starts the download, also for the retry of a message whose file is still incomplete. */
async function applyMediaPayload(
  { messages, transfers }: Repositories,
  payload: MediaPayload,
  { envelopeId }: Arrival,
): Promise<void> {
  const { id, type, caption, attachment, attachmentId } = payload;
  await messages.insert({
    ...getCommonFields(payload),
    body: caption,
    attachment,
    status: 'queued',
  });

  const message = await messages.findById(id);
  if (!message?.attachment || message.isOutgoing || message.status === 'delivered') return;
  if (message.status === 'failed') await messages.update(id, { status: 'queued' });
  await transfers.replace({
    messageId: id,
    attachmentId,
    envelopeId,
    isOutgoing: false,
    isVideo: type === 'video',
  });
}
