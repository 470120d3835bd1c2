import type { Repositories } from '@/storage';

import { applyUnpairPayload } from '../unpair/applyUnpairPayload';
import type { ReceivedPayload } from './payload';

/** Applies an authenticated payload from the peer. The relay's event name plays no part. */
export function applyPayload(
  repositories: Repositories,
  payload: ReceivedPayload,
  now: number,
): Promise<void> {
  switch (payload.type) {
    case 'text':
    case 'unsupported':
      return repositories.messages.insert({
        id: payload.id,
        isOutgoing: false,
        kind: payload.type,
        body: payload.type === 'text' ? payload.text : payload.json,
        status: 'delivered',
        createdAt: payload.sentAt,
        deliveredAt: now,
      });
    case 'unpairRequest':
    case 'unpairDecline':
    case 'unpairConfirm':
    case 'eraseNotice':
      return applyUnpairPayload(repositories, payload);
  }
}
