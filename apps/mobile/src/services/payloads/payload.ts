import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { MalformedDataError } from '@/crypto';
import { DISAPPEARING_SETTINGS } from '@/storage';

import { attachmentSchemas } from './attachmentSchemas';
import type { MediaKind } from './mediaLimits';
import { countCharacters, MAX_TEXT_LENGTH } from './text';

export const PAYLOAD_VERSION = 1;
/** In UTF-16 code units. The longest standard sequences have 15. */
const MAX_EMOJI_LENGTH = 32;
/** The largest time that `Date` can represent. */
const MAX_TIME_MS = 8.64e15;

const headerSchema = z.object({
  version: z.int().positive(),
  type: z.string(),
  id: z.uuid(),
  sentAt: z.int().min(0).max(MAX_TIME_MS),
});

const textSchema = z.string().refine((text) => countCharacters(text) <= MAX_TEXT_LENGTH);
const revisionSchema = z.int32().min(0);
const reactionSchema = z.object({
  emoji: z.string().min(1).max(MAX_EMOJI_LENGTH).nullable(),
  revision: revisionSchema,
});

const messageSchema = headerSchema.extend({
  replyToId: z.uuid().nullable().default(null),
  lifetimeMs: z.int32().positive().nullable().default(null),
  reaction: reactionSchema.default({ emoji: null, revision: 0 }),
});

function buildMediaSchema(kind: MediaKind) {
  return messageSchema.extend({
    type: z.literal(kind),
    caption: textSchema.nullable(),
    attachmentId: z.uuid(),
    attachment: attachmentSchemas[kind],
  });
}

const messageSchemas = [
  messageSchema.extend({
    type: z.literal('text'),
    text: textSchema.min(1),
    revision: revisionSchema.default(0),
  }),
  buildMediaSchema('photo'),
  buildMediaSchema('video'),
  buildMediaSchema('voice'),
] as const;

const changeSchema = headerSchema.extend({ targetId: z.uuid() });
const changeSchemas = [
  changeSchema.extend({
    type: z.literal('edit'),
    text: textSchema.min(1),
    revision: revisionSchema,
  }),
  changeSchema.extend({ type: z.literal('reaction'), ...reactionSchema.shape }),
  changeSchema.extend({ type: z.literal('deletion') }),
] as const;

const disappearingSchema = headerSchema.extend({
  type: z.literal('disappearing'),
  setting: z.enum(DISAPPEARING_SETTINGS),
  revision: revisionSchema,
});

const unpairSchemas = [
  headerSchema.extend({ type: z.literal('unpairRequest'), revision: revisionSchema }),
  headerSchema.extend({
    type: z.literal('unpairDecline'),
    requestId: z.uuid(),
    revision: revisionSchema,
  }),
  headerSchema.extend({ type: z.literal('unpairConfirm'), requestId: z.uuid() }),
  headerSchema.extend({ type: z.literal('eraseNotice') }),
] as const;

const payloadSchema = z.discriminatedUnion('type', [
  ...messageSchemas,
  ...changeSchemas,
  disappearingSchema,
  ...unpairSchemas,
]);

const KNOWN_TYPES: string[] = payloadSchema.options.map((option) => option.shape.type.value);

/** The plaintext of an envelope. */
export type Payload = z.infer<typeof payloadSchema>;
export type PayloadHeader = Omit<z.infer<typeof headerSchema>, 'type'>;
export type Reaction = z.infer<typeof reactionSchema>;
export type MessagePayload = z.infer<(typeof messageSchemas)[number]>;
export type ChangePayload = z.infer<(typeof changeSchemas)[number]>;
export type DisappearingPayload = z.infer<typeof disappearingSchema>;
export type UnpairPayload = z.infer<(typeof unpairSchemas)[number]>;

/** A payload from a newer release, kept verbatim in `json`. */
interface UnsupportedPayload {
  type: 'unsupported';
  id: string;
  sentAt: number;
  json: string;
}

export type ReceivedPayload = Payload | UnsupportedPayload;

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
