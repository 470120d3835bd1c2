import type { NewOutboxEntry } from '@/storage';

import type { Payload } from '../payloads/payload';

type EnvelopeRouting = Pick<
  NewOutboxEntry,
  'eventName' | 'messageId' | 'attachmentId' | 'isSilent'
>;

/** True for silent and unpair payloads. A message has a retry button instead. */
export function isResentAutomatically({ eventName, isSilent = false }: EnvelopeRouting): boolean {
  return isSilent || eventName !== 'envelope:send';
}

/** The relay event that carries a payload, and the message that it concerns. */
export function getEnvelopeRouting(payload: Payload): EnvelopeRouting {
  switch (payload.type) {
    case 'text':
      return { eventName: 'envelope:send', messageId: payload.id };
    case 'photo':
    case 'video':
    case 'voice':
      return {
        eventName: 'envelope:send',
        messageId: payload.id,
        attachmentId: payload.attachmentId,
      };
    case 'edit':
    case 'reaction':
    case 'deletion':
      return { eventName: 'envelope:send', messageId: payload.targetId, isSilent: true };
    case 'disappearing':
      return { eventName: 'envelope:send', isSilent: true };
    case 'unpairRequest':
      return { eventName: 'unpair:request' };
    case 'unpairDecline':
      return { eventName: 'unpair:decline' };
    case 'unpairConfirm':
      return { eventName: 'unpair:confirm' };
    case 'eraseNotice':
      return { eventName: 'burn:notice' };
  }
}
