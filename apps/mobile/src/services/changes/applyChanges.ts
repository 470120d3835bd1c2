import type { MessageRecord, Repositories } from '@/storage';

import type { ChangePayload, Reaction } from '../payloads/payload';

/** Whether a message can be quoted, starred or reacted to. */
export function hasContent({ kind }: MessageRecord): boolean {
  return kind === 'text' || kind === 'photo' || kind === 'video' || kind === 'voice';
}

/** Leaves the marker of a message that was deleted for both. A disappearing one's marker expires too. */
export async function removeContent(
  { messages }: Repositories,
  message: MessageRecord,
  now: number,
): Promise<void> {
  await messages.update(message.id, {
    kind: 'deleted',
    status: 'delivered',
    body: null,
    attachment: null,
    replyToId: null,
    textRevision: 0,
    ownReaction: null,
    peerReaction: null,
    isStarred: false,
    expiresAt: message.expiresAt ?? (message.lifetimeMs === null ? null : now + message.lifetimeMs),
  });
}

/** Drops a message's unsent payloads, and has the relay delete a file that was uploaded for one. */
export async function dropUnsentPayloads(
  { outbox, transfers }: Repositories,
  messageId: string,
): Promise<void> {
  for (const { attachmentId } of await outbox.detachMessage(messageId)) {
    if (!attachmentId) continue;
    // An upload whose message has no file deletes its chunks from the relay.
    await transfers.replace({ messageId, attachmentId, isOutgoing: true, isVideo: false });
  }
}

/** Also drops the message's pending payloads, except a deletion that the peer has yet to receive. */
export async function deleteLocalMessage(
  repositories: Repositories,
  { id, kind }: MessageRecord,
): Promise<void> {
  if (kind !== 'deleted') await dropUnsentPayloads(repositories, id);
  await repositories.messages.delete(id);
}

export async function applyPeerText(
  { messages }: Repositories,
  message: MessageRecord,
  { text, revision }: { text: string; revision: number },
): Promise<void> {
  if (message.isOutgoing || message.kind !== 'text' || revision <= message.textRevision) return;
  await messages.update(message.id, { body: text, textRevision: revision });
}

export async function applyPeerReaction(
  { messages }: Repositories,
  message: MessageRecord,
  { emoji, revision }: Reaction,
): Promise<void> {
  if (!hasContent(message) || revision <= message.peerReactionRevision) return;
  await messages.update(message.id, { peerReaction: emoji, peerReactionRevision: revision });
}

/**
 * Applies the peer's edit, reaction or deletion. An edit or reaction for a message that has not
 * arrived is dropped, because the message's own payload carries its current state.
 */
export async function applyChangePayload(
  repositories: Repositories,
  payload: ChangePayload,
  now: number,
): Promise<void> {
  const message = await repositories.messages.findById(payload.targetId);
  if (!message) {
    if (payload.type === 'deletion') await repositories.messages.delete(payload.targetId);
  } else if (payload.type === 'edit') {
    await applyPeerText(repositories, message, payload);
  } else if (payload.type === 'reaction') {
    await applyPeerReaction(repositories, message, payload);
  } else if (!message.isOutgoing && message.kind !== 'notice') {
    await removeContent(repositories, message, now);
  }
}
