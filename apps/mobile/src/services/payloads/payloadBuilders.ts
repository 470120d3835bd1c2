import { invariant } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import type { Clock } from '@/platform';
import type { Message } from '@/storage';

import { isMediaMessage } from './mediaMessage';
import { PAYLOAD_VERSION, type MessagePayload, type PayloadHeader } from './payload';

export function createPayloadHeader(clock: Clock): PayloadHeader {
  return { version: PAYLOAD_VERSION, id: generateUuid(), sentAt: clock.now() };
}

/** Carries the message's current text and reaction, so that a retry includes later changes. */
export function buildMessagePayload(message: Message, attachmentId: string | null): MessagePayload {
  const { id, createdAt, body, replyToId, lifetimeMs, textRevision } = message;
  const reaction = { emoji: message.ownReaction, revision: message.ownReactionRevision };
  const fields = {
    version: PAYLOAD_VERSION,
    id,
    sentAt: createdAt,
    replyToId,
    lifetimeMs,
    reaction,
  };
  if (!isMediaMessage(message)) {
    return { ...fields, type: 'text', text: body ?? '', revision: textRevision };
  }

  invariant(attachmentId, `attachmentId is null for ${message.kind} message ${id}`);
  return {
    ...fields,
    type: message.kind,
    caption: body,
    attachmentId,
    attachment: message.attachment,
  };
}
