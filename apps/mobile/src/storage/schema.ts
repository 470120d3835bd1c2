import { base64 } from '@scure/base';
import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  parseRatchetState,
  serializeRatchetState,
  type PairingRole,
  type RatchetState,
} from '@/crypto';

import type { Attachment } from './attachment';

// The current shape of the tables that ./migrations creates. Times are epoch milliseconds.

export const SEND_EVENT_NAMES = [
  'envelope:send',
  'unpair:request',
  'unpair:confirm',
  'unpair:decline',
  'burn:notice',
] as const;

const bytes = customType<{ data: Uint8Array; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => base64.encode(value),
  fromDriver: (value) => base64.decode(value),
});

const ratchetState = customType<{ data: RatchetState; driverData: string }>({
  dataType: () => 'text',
  toDriver: serializeRatchetState,
  fromDriver: parseRatchetState,
});

/** Holds at most one row. */
export const pairing = sqliteTable('pairing', {
  id: integer().primaryKey(),
  roomId: text().notNull(),
  peerDeviceId: text().notNull(),
  peerPublicKey: bytes().notNull(),
  role: text().$type<PairingRole>().notNull(),
  fingerprint: text().notNull(),
  /** Null while the pairing is provisional. */
  sealedAt: integer(),
  ratchetState: ratchetState().notNull(),
});

export const messages = sqliteTable('messages', {
  /** Local arrival order, which is the display order. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  isOutgoing: integer({ mode: 'boolean' }).notNull(),
  kind: text({
    enum: ['text', 'photo', 'video', 'voice', 'deleted', 'notice', 'unsupported'],
  }).notNull(),
  /** An incoming message is `queued` or `paused` until its file is complete. */
  status: text({ enum: ['queued', 'paused', 'sent', 'delivered', 'failed'] }).notNull(),
  /** By the sender's clock. */
  createdAt: integer().notNull(),
  deliveredAt: integer(),
  /** When this phone first displayed the message. Never sent to the peer. */
  readAt: integer(),
  /** Null unless the message disappears. `expiresAt` is set when its timer starts. */
  lifetimeMs: integer(),
  expiresAt: integer(),
  isStarred: integer({ mode: 'boolean' }).notNull().default(false),
  /** An earlier envelope of a retried message may have arrived, although it was reported failed. */
  wasRetried: integer({ mode: 'boolean' }).notNull().default(false),
  /** Above 0 once the text has been edited. */
  textRevision: integer().notNull().default(0),
  ownReaction: text(),
  ownReactionRevision: integer().notNull().default(0),
  peerReaction: text(),
  peerReactionRevision: integer().notNull().default(0),
  replyToId: text(),
  /** The text or caption, the code of a notice, or the verbatim payload of an unsupported message. */
  body: text(),
  attachment: text({ mode: 'json' }).$type<Attachment>(),
});

/** Apart from `messages`, so that a search scans only the text. */
export const searchTexts = sqliteTable('search_texts', {
  sequence: integer().primaryKey(),
  foldedText: text().notNull(),
});

export const deletedMessages = sqliteTable('deleted_messages', {
  id: text().primaryKey(),
});

/** A row lives from the moment of sending until its receipt arrives. */
export const outbox = sqliteTable('outbox', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  envelopeId: text().notNull(),
  eventName: text({ enum: SEND_EVENT_NAMES }).notNull(),
  /** The message that the payload carries or, if it is silent, changes. */
  messageId: text(),
  attachmentId: text(),
  acceptedAt: integer(),
  isSilent: integer({ mode: 'boolean' }).notNull().default(false),
  resendCount: integer().notNull().default(0),
  /** JSON. After encryption it is kept only for an automatic resend. */
  payload: text(),
  /** Null until the first transmission. Every later one repeats these bytes. */
  encryptedPayload: text({ mode: 'json' }).$type<{ ciphertext: string; nonce: string }>(),
});

/** Unfinished uploads and downloads. A row outlives a deleted message until the relay is told. */
export const transfers = sqliteTable('transfers', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  messageId: text().notNull(),
  attachmentId: text().notNull(),
  /** The envelope to acknowledge after a download. Null for an upload. */
  envelopeId: text(),
  isOutgoing: integer({ mode: 'boolean' }).notNull(),
  isVideo: integer({ mode: 'boolean' }).notNull(),
});

/** Files that were imported or lost their message, so that a kill may have left them behind. */
export const orphanCandidates = sqliteTable('orphan_candidates', {
  fileId: text().primaryKey(),
});

export const receivedEnvelopes = sqliteTable('received_envelopes', {
  id: text().primaryKey(),
  isRejected: integer({ mode: 'boolean' }).notNull(),
});

export const preferences = sqliteTable('preferences', {
  name: text().primaryKey(),
  /** JSON. */
  value: text().notNull(),
});
