import { z } from 'zod';

import type { ServerEventName, ServerEvents } from './events';

const envelopeSchema = z.object({
  id: z.uuid(),
  roomId: z.uuid(),
  recipientDeviceId: z.uuid(),
  ciphertext: z.string(),
  nonce: z.string(),
  attachmentId: z.uuid().optional(),
  createdAt: z.string(),
});

const envelopeReferenceSchema = z.object({ envelopeId: z.uuid() });

/** The relay is untrusted, so the shape of each event is checked before a listener sees it. */
export const serverEventSchemas: { [Name in ServerEventName]: z.ZodType<ServerEvents[Name]> } = {
  'room:state': z.object({
    state: z.enum(['none', 'waiting', 'comparing', 'paired', 'failed', 'peerDeleted']),
    roomId: z.uuid().optional(),
    peerDeviceId: z.uuid().optional(),
    reason: z.enum(['mismatch', 'cancelled', 'interrupted', 'timeout']).optional(),
  }),
  'peer:joined': z.object({ roomId: z.uuid(), peerDeviceId: z.uuid() }),
  'pair:msg': z.object({ roomId: z.uuid(), stepIndex: z.int().min(0), payload: z.string() }),
  'envelope:new': envelopeSchema,
  'unpair:request': envelopeSchema,
  'unpair:confirm': envelopeSchema,
  'unpair:decline': envelopeSchema,
  'burn:notice': envelopeSchema,
  'typing:update': z.object({ roomId: z.uuid(), ciphertext: z.string(), nonce: z.string() }),
  'envelope:accepted': envelopeReferenceSchema,
  'envelope:delivered': envelopeReferenceSchema,
  'envelope:failed': envelopeReferenceSchema,
};
