import type { Message, NewMessage, Repositories } from '@/storage';

import { applyPeerReaction, applyPeerText } from '../changes/applyChanges';
import type { MessagePayload } from './payload';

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

/** Stores a text or media message, and starts the download of a file that is not complete. */
export async function applyMessagePayload(
  repositories: Repositories,
  payload: MessagePayload,
  { envelopeId, receivedAt }: { envelopeId: string; receivedAt: number },
): Promise<void> {
  const { messages, transfers } = repositories;
  const message =
    (await messages.insert(buildIncomingMessage(payload, receivedAt))) ??
    (await mergeRetry(repositories, payload));
  if (payload.type === 'text' || !message || message.status === 'delivered') return;

  if (message.status === 'failed') await messages.update(message.id, { status: 'queued' });
  await transfers.replace({
    messageId: message.id,
    attachmentId: payload.attachmentId,
    envelopeId,
    isOutgoing: false,
    isVideo: payload.type === 'video',
  });
}
