import { z } from 'zod';

import { idSchema, nonceSchema, timestampSchema } from './common.js';

export const MAX_CIPHERTEXT_LENGTH = 128 * 1024;

/** Sent and delivered under their own name, in the same queue as `envelope:send`. */
export const CONTROL_EVENT_NAMES = [
  'unpair:request',
  'unpair:confirm',
  'unpair:decline',
  'burn:notice',
] as const;

export const outgoingEnvelopeSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    recipientDeviceId: idSchema,
    ciphertext: z.base64().min(1).max(MAX_CIPHERTEXT_LENGTH),
    nonce: nonceSchema,
    attachmentId: idSchema.optional(),
    isSilent: z.boolean().optional(),
  })
  .meta({ id: 'OutgoingEnvelope' });

export const incomingEnvelopeSchema = z
  .object({ ...outgoingEnvelopeSchema.shape, createdAt: timestampSchema })
  .meta({ id: 'IncomingEnvelope' });

export const envelopeAckSchema = z
  .object({ id: idSchema, isRejected: z.boolean().optional() })
  .meta({ id: 'EnvelopeAck' });

export const envelopeReferenceSchema = z
  .object({ envelopeId: idSchema })
  .meta({ id: 'EnvelopeReference' });

export type OutgoingEnvelope = z.infer<typeof outgoingEnvelopeSchema>;
export type EnvelopeAck = z.infer<typeof envelopeAckSchema>;
