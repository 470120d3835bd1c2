import type { Message } from '@/services';

export const NOON = new Date(2027, 0, 9, 12).getTime();

export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    sequence,
    isOutgoing: false,
    kind: 'text',
    body: `Text ${sequence}`,
    attachment: null,
    status: 'delivered',
    createdAt: NOON,
    deliveredAt: null,
    readAt: null,
    replyToId: null,
    quoted: null,
    textRevision: 0,
    ownReaction: null,
    peerReaction: null,
    ownReactionRevision: 0,
    peerReactionRevision: 0,
    wasRetried: false,
    isStarred: false,
    lifetimeMs: null,
    expiresAt: null,
    ...overrides,
  };
}
