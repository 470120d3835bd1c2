import type { OutboxEntry } from '@/storage';

import type { Payload } from './payload';

type EnvelopeRouting = Pick<OutboxEntry, 'eventName' | 'messageId'>;

/** The relay event that carries a payload, and the message whose status its receipt sets. */
export function getEnvelopeRouting(payload: Payload): EnvelopeRouting {
  switch (payload.type) {
    case 'text':
      return { eventName: 'envelope:send', messageId: payload.id };
    case 'unpairRequest':
      return { eventName: 'unpair:request', messageId: null };
    case 'unpairDecline':
      return { eventName: 'unpair:decline', messageId: null };
    case 'unpairConfirm':
      return { eventName: 'unpair:confirm', messageId: null };
    case 'eraseNotice':
      return { eventName: 'burn:notice', messageId: null };
  }
}
