import type { PairingRole } from '@/crypto';
import type { Repositories } from '@/storage';

import { applyChangePayload } from '../changes/applyChanges';
import { applyDisappearingPayload } from '../disappearing/disappearingSetting';
import { applyUnpairPayload } from '../unpair/applyUnpairPayload';
import { applyMessagePayload } from './applyMessagePayload';
import type { ReceivedPayload } from './payload';

/** Applies an authenticated payload from the peer. The relay's event name plays no part. */
export async function applyPayload(
  repositories: Repositories,
  payload: ReceivedPayload,
  arrival: { envelopeId: string; receivedAt: number; peerRole: PairingRole },
): Promise<void> {
  switch (payload.type) {
    case 'text':
    case 'photo':
    case 'video':
    case 'voice':
      return applyMessagePayload(repositories, payload, arrival);
    case 'edit':
    case 'reaction':
    case 'deletion':
      return applyChangePayload(repositories, payload, arrival.receivedAt);
    case 'disappearing':
      return applyDisappearingPayload(repositories, payload, {
        authorRole: arrival.peerRole,
        isOutgoing: false,
      });
    case 'unpairRequest':
    case 'unpairDecline':
    case 'unpairConfirm':
    case 'eraseNotice':
      return applyUnpairPayload(repositories, payload);
    case 'unsupported':
      await repositories.messages.insert({
        id: payload.id,
        isOutgoing: false,
        kind: 'unsupported',
        body: payload.json,
        status: 'delivered',
        createdAt: payload.sentAt,
        deliveredAt: arrival.receivedAt,
      });
  }
}
