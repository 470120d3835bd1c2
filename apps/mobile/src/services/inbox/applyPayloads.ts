import type { PairingRole } from '@/crypto';
import type { Repositories } from '@/storage';

import { applyChangePayload } from '../changes/applyChanges';
import { applyDisappearingPayload } from '../disappearing/disappearingSetting';
import type { MessagePayload, ReceivedPayload } from '../payloads/payload';
import { applyUnpairPayload } from '../unpair/applyUnpairPayload';
import { applyMessagePayloads, type ReceivedMessage } from './applyMessagePayloads';

interface Arrival {
  receivedAt: number;
  peerRole: PairingRole;
}

function isMessagePayload(payload: ReceivedPayload): payload is MessagePayload {
  return ['text', 'photo', 'video', 'voice'].includes(payload.type);
}

/**
 * Applies authenticated payloads from the peer in order. The relay's event name plays no part.
 * Consecutive messages are stored together, because each statement is a call to native code.
 */
export async function applyPayloads(
  repositories: Repositories,
  payloadsByEnvelopeId: Map<string, ReceivedPayload>,
  arrival: Arrival,
): Promise<void> {
  let pendingMessages: ReceivedMessage[] = [];
  for (const [envelopeId, payload] of payloadsByEnvelopeId) {
    if (isMessagePayload(payload)) {
      pendingMessages.push({ envelopeId, payload });
    } else {
      await applyMessagePayloads(repositories, pendingMessages, arrival.receivedAt);
      pendingMessages = [];
      await applyOtherPayload(repositories, payload, arrival);
    }
  }
  await applyMessagePayloads(repositories, pendingMessages, arrival.receivedAt);
}

async function applyOtherPayload(
  repositories: Repositories,
  payload: Exclude<ReceivedPayload, MessagePayload>,
  arrival: Arrival,
): Promise<void> {
  switch (payload.type) {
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
