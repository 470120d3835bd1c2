import { z } from 'zod';

// PostgreSQL returns UUIDs in lower case, so an upper-case id would be relayed with other bytes.
export const idSchema = z.uuid().lowercase();

export const timestampSchema = z.iso.datetime();

/** Base64 length of a 24-byte secretbox nonce. */
const NONCE_LENGTH = 32;

export const nonceSchema = z.base64().length(NONCE_LENGTH);

const errorCodeSchema = z
  .enum([
    'code_unknown',
    'code_expired',
    'room_full',
    'invalid_payload',
    'not_room_member',
    'invalid_room_state',
    'quota_exceeded',
    'rate_limited',
    'unavailable',
  ])
  .meta({ id: 'ErrorCode', description: 'Only rate_limited and unavailable are retryable.' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

const errorResultSchema = z
  .object({ ok: z.literal(false), error: errorCodeSchema })
  .meta({ id: 'ErrorResult' });

export type ErrorResult = z.infer<typeof errorResultSchema>;

/** Builds an acknowledgement schema: `{ ok: true, ...fields }` or an ErrorResult. */
export function createResultSchema<Fields extends z.ZodRawShape>(id: string, fields: Fields) {
  return z.union([z.object({ ok: z.literal(true), ...fields }), errorResultSchema]).meta({ id });
}

export const emptyResultSchema = createResultSchema('EmptyResult', {});
