import type { Repositories } from '@/storage';

import type { ReceivedPayload } from './payload';

/** Applies an authenticated payload from the peer to the local store. */
export async function applyPayload(
  repositories: Repositories,
  payload: ReceivedPayload,
  now: number,
): Promise<void> {
  await repositories.messages.insert({
    id: payload.id,
    isOutgoing: false,
    kind: payload.type,
    body: payload.type === 'text' ? payload.text : payload.json,
    status: 'delivered',
    createdAt: payload.sentAt,
    deliveredAt: now,
  });
}
