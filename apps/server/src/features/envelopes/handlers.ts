import type { EventHandlers } from '../../realtime/EventDispatcher.js';
import { createEventRateLimit } from '../../realtime/eventRateLimit.js';
import type { Limits } from '../../shared/config/limits.js';
import type { EnvelopeService } from './EnvelopeService.js';
import type { EnvelopeEventName } from './repository.js';

export function createEnvelopeHandlers(envelopes: EnvelopeService, limits: Limits) {
  const enforceRateLimit = createEventRateLimit(limits.envelopesPerMinute);

  function createSendHandler(eventName: EnvelopeEventName): EventHandlers['envelope:send'] {
    return async ({ deviceId, sendOrderGuard }, envelope) => {
      await sendOrderGuard.sendInOrder(envelope.id, async () => {
        await enforceRateLimit(deviceId);
        await envelopes.sendEnvelope(deviceId, eventName, envelope);
      });
      return { ok: true };
    };
  }

  return {
    'envelope:send': createSendHandler('envelope:new'),
    'unpair:request': createSendHandler('unpair:request'),
    'unpair:confirm': createSendHandler('unpair:confirm'),
    'unpair:decline': createSendHandler('unpair:decline'),
    'burn:notice': createSendHandler('burn:notice'),
    'envelope:ack': async ({ deviceId }, acknowledgement) => {
      await envelopes.acknowledgeEnvelope(deviceId, acknowledgement);
      return { ok: true };
    },
    'receipt:ack': async ({ deviceId, sendOrderGuard }, { envelopeId }) => {
      sendOrderGuard.clearFailure(envelopeId);
      await envelopes.acknowledgeReceipt(deviceId, envelopeId);
      return { ok: true };
    },
  } satisfies Partial<EventHandlers>;
}
