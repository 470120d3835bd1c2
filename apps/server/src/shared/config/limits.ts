import { z } from 'zod';

import { MAX_CIPHERTEXT_LENGTH } from '../../contract/envelopes.js';
import { parseVariables } from './environment.js';

export interface Limits {
  /** In base64 characters. */
  maxCiphertextLength: number;
  /** Per recipient. */
  maxPendingEnvelopes: number;
  /** Per recipient. */
  maxPendingBytes: number;
  /** Per device, counting the events that the relay has received and not yet answered. */
  maxQueuedEventBytes: number;
  /** Per device. */
  envelopesPerMinute: number;
  /** Per device, counting `room:join` and `room:create` together. */
  joinsPerMinute: number;
  /** New devices per client address. */
  registrationsPerHour: number;
}

const limitSchema = z.coerce.number().int().positive();

const limitsSchema = z.object({
  MAX_CIPHERTEXT_LENGTH: limitSchema.max(MAX_CIPHERTEXT_LENGTH).default(MAX_CIPHERTEXT_LENGTH),
  MAX_PENDING_ENVELOPES: limitSchema.default(20_000),
  MAX_PENDING_BYTES: limitSchema.default(2 * 1024 ** 3),
  MAX_QUEUED_EVENT_BYTES: limitSchema.default(64 * 1024 ** 2),
  RATE_LIMIT_ENVELOPES_PER_MINUTE: limitSchema.default(6_000),
  RATE_LIMIT_JOINS_PER_MINUTE: limitSchema.default(10),
  RATE_LIMIT_REGISTRATIONS_PER_HOUR: limitSchema.default(60),
});

export function parseLimits(variables: NodeJS.ProcessEnv): Limits {
  const values = parseVariables(limitsSchema, variables);
  return {
    maxCiphertextLength: values.MAX_CIPHERTEXT_LENGTH,
    maxPendingEnvelopes: values.MAX_PENDING_ENVELOPES,
    maxPendingBytes: values.MAX_PENDING_BYTES,
    maxQueuedEventBytes: values.MAX_QUEUED_EVENT_BYTES,
    envelopesPerMinute: values.RATE_LIMIT_ENVELOPES_PER_MINUTE,
    joinsPerMinute: values.RATE_LIMIT_JOINS_PER_MINUTE,
    registrationsPerHour: values.RATE_LIMIT_REGISTRATIONS_PER_HOUR,
  };
}
