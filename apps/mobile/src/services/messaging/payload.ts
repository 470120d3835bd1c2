import { attempt } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { MalformedDataError } from '@/crypto';
import type { Clock } from '@/platform';
import type { NewMessage } from '@/storage';

import { attachmentSchemas } from '../attachments/attachmentSchemas';
import type { MediaKind } from '../attachments/limits';
import type { MediaMessage } from '../attachments/mediaMessage';
import { countCharacters, MAX_TEXT_LENGTH } from './text';

const PAYLOAD_VERSION = 1;
/** The largest time that `Date` can represent. */
const MAX_TIME_MS = 8.64e15;

const headerSchema = z.object({
  version: z.int().positive(),
  type: z.string(),
  id: z.uuid(),
  sentAt: z.int().min(0).max(MAX_TIME_MS),
});

const textSchema = z.string().refine((text) => countCharacters(text) <= MAX_TEXT_LENGTH);

function buildMediaSchema(kind: MediaKind) {
  return headerSchema.extend({
    type: z.literal(kind),
    caption: textSchema.nullable(),
    attachmentId: z.uuid(),
    attachment: attachmentSchemas[kind],
  });
}

const unpairSchemas = [
  headerSchema.extend({ type: z.literal('unpairRequest') }),
  headerSchema.extend({ type: z.literal('unpairDecline'), requestId: z.uuid() }),
  headerSchema.extend({ type: z.literal('unpairConfirm'), requestId: z.uuid() }),
  headerSchema.extend({ type: z.literal('eraseNotice') }),
] as const;

const payloadSchema = z.discriminatedUnion('type', [
  headerSchema.extend({ type: z.literal('text'), text: textSchema.min(1) }),
  buildMediaSchema('photo'),
  buildMediaSchema('video'),
  buildMediaSchema('voice'),
  ...unpairSchemas,
]);

const KNOWN_TYPES: string[] = payloadSchema.options.map((option) => option.shape.type.value);

/** The plaintext of an envelope. */
export type Payload = z.infer<typeof payloadSchema>;
export type PayloadHeader = Omit<z.infer<typeof headerSchema>, 'type'>;
export type MediaPayload = z.infer<ReturnType<typeof buildMediaSchema>>;
export type UnpairPayload = z.infer<(typeof unpairSchemas)[number]>;

/** A payload from a newer release, kept verbatim in `json`. */
interface UnsupportedPayload {
  type: 'unsupported';
  id: string;
  sentAt: number;
  json: string;
}

export type ReceivedPayload = Payload | UnsupportedPayload;

export function createPayloadHeader(clock: Clock): PayloadHeader {
  return { version: PAYLOAD_VERSION, id: generateUuid(), sentAt: clock.now() };
}

export function buildTextPayload({ id, createdAt, body }: NewMessage): Payload {
  return { version: PAYLOAD_VERSION, type: 'text', id, sentAt: createdAt, text: body ?? '' };
}

export function buildMediaPayload(message: MediaMessage, attachmentId: string): Payload {
  const { id, createdAt, kind, body, attachment } = message;
  const header = { version: PAYLOAD_VERSION, id, sentAt: createdAt };
  return { ...header, type: kind, caption: body, attachmentId, attachment };
}

export function parsePayload(json: string): ReceivedPayload {
  const [syntaxError, value] = attempt((): unknown => JSON.parse(json));
  if (syntaxError) throw new MalformedDataError('payload is not JSON');

  const { version, type, id, sentAt } = validateValue(headerSchema, value);
  if (version !== PAYLOAD_VERSION || !KNOWN_TYPES.includes(type)) {
    return { type: 'unsupported', id, sentAt, json };
  }
  return validateValue(payloadSchema, value);
}

function validateValue<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPaths = result.error.issues.map((issue) => issue.path.join('.'));
  throw new MalformedDataError(`payload has invalid fields: ${fieldPaths.join(', ')}`);
}
