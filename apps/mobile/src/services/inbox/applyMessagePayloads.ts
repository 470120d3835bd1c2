import type { Message, NewMessage, Repositories } from '@/storage';

import { applyPeerReaction, applyPeerText } from '../changes/applyChanges';
import type { MessagePayload } from '../payloads/payload';

export interface ReceivedMessage {
  envelopeId: string;
  payload: MessagePayload;
}

function buildIncomingMessage(payload: MessagePayload, receivedAt: number): NewMessage {
  const fields = {
    id: payload.id,
    isOutgoing: false,
    kind: payload.type,
    createdAt: payload.sentAt,
    replyToId: payload.replyToId,
    lifetimeMs: payload.lifetimeMs,
    peerReaction: payload.reaction.emoji,
    peerReactionRevision: payload.reaction.revision,
  };
  if (payload.type !== 'text') {
    return { ...fields, body: payload.caption, attachment: payload.attachment, status: 'queued' };
  }
  return {
    ...fields,
    body: payload.text,
    textRevision: payload.revision,
    status: 'delivered',
    deliveredAt: receivedAt,
  };
}

/** A retry can carry a newer text or reaction. Returns null for a deleted message. */
async function mergeRetry(
  repositories: Repositories,
  payload: MessagePayload,
): Promise<Message | null> {
  const message = await repositories.messages.findById(payload.id);
  if (!message || message.isOutgoing) return null;
  if (payload.type === 'text') await applyPeerText(repositories, message, payload);
  await applyPeerReaction(repositories, message, payload.reaction);
  return message;
}

async function queueDownload(
  { messages, transfers }: Repositories,
  message: Message,
  { envelopeId, payload }: ReceivedMessage,
): Promise<void> {
  if (payload.type === 'text' || message.status === 'delivered') return;

  if (message.status === 'failed') await messages.update(message.id, { status: 'queued' });
  await transfers.replace({
    messageId: message.id,
    attachmentId: payload.attachmentId,
    envelopeId,
    isOutgoing: false,
    isVideo: payload.type === 'video',
  });
}

/** Stores text and media messages in order, and starts the download of each incomplete file. */
export async function applyMessagePayloads(
  repositories: Repositories,
  receivedMessages: ReceivedMessage[],
  receivedAt: number,
): Promise<void> {
  if (receivedMessages.length === 0) return;
  const insertedMessages = await repositories.messages.insertMany(
    receivedMessages.map(({ payload }) => buildIncomingMessage(payload, receivedAt)),
  );
  const insertedById = new Map(insertedMessages.map((message) => [message.id, message]));

  for (const received of receivedMessages) {
    const { payload } = received;
    const message = insertedById.get(payload.id) ?? (await mergeRetry(repositories, payload));
    // A later payload with the same id is a retry.
    insertedById.delete(payload.id);
    if (message) await queueDownload(repositories, message, received);
  }
}
