import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  customType,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { CONTROL_EVENT_NAMES } from '../../contract/envelopes.js';
import type { PushToken } from '../../contract/http.js';
import { failureReasonSchema } from '../../contract/rooms.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const roomState = pgEnum('room_state', [
  'waiting',
  'comparing',
  'paired',
  'failed',
  'peerDeleted',
]);
export const failureReason = pgEnum('failure_reason', failureReasonSchema.enum);
export const memberRole = pgEnum('member_role', ['initiator', 'joiner']);
export const envelopeEvent = pgEnum('envelope_event', ['envelope:new', ...CONTROL_EVENT_NAMES]);
export const receiptStatus = pgEnum('receipt_status', ['delivered', 'failed']);

export const devices = pgTable(
  'devices',
  {
    id: uuid('id').primaryKey(),
    tokenHash: text('token_hash').notNull().unique(),
    pushToken: jsonb('push_token').$type<PushToken>(),
    lastSeenAt: timestamp('last_seen_at', { withTimezone: true }).notNull(),
    /** The device's current connection, on any process. A killed process leaves it set. */
    connectionId: uuid('connection_id'),
    lastEnvelopeSequence: bigint('last_envelope_sequence', { mode: 'number' }).notNull().default(0),
    /** A push notification has been started for the envelopes up to this sequence. */
    notifiedEnvelopeSequence: bigint('notified_envelope_sequence', { mode: 'number' })
      .notNull()
      .default(0),
    /**
     * The quota usage of the device as a recipient. `insertEnvelopes` adds envelopes; triggers,
     * which Drizzle cannot declare, add chunks and subtract every deleted row.
     */
    pendingEnvelopeCount: integer('pending_envelope_count').notNull().default(0),
    pendingBytes: bigint('pending_bytes', { mode: 'number' }).notNull().default(0),
  },
  (table) => [index().on(table.lastSeenAt)],
);

export const rooms = pgTable(
  'rooms',
  {
    id: uuid('id').primaryKey(),
    codeHash: text('code_hash').unique(),
    state: roomState('state').notNull(),
    failureReason: failureReason('failure_reason'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    /** When a waiting or comparing room fails, or a failed one is deleted. Unused once paired. */
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.state, table.expiresAt),
    index().on(table.createdAt).where(isNotNull(table.codeHash)),
  ],
);

/** The primary key limits a device to one room, and the unique role a room to two devices. */
export const roomMembers = pgTable(
  'room_members',
  {
    deviceId: uuid('device_id')
      .primaryKey()
      .references(() => devices.id, { onDelete: 'cascade' }),
    roomId: uuid('room_id')
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    role: memberRole('role').notNull(),
    hasCommitted: boolean('has_committed').notNull().default(false),
  },
  (table) => [unique().on(table.roomId, table.role)],
);

export const pairingMessages = pgTable(
  'pairing_messages',
  {
    roomId: uuid('room_id')
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    senderRole: memberRole('sender_role').notNull(),
    stepIndex: smallint('step_index').notNull(),
    payload: text('payload').notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.senderRole, table.stepIndex] })],
);

/** Keyed by recipient and id, so that an id chosen by one pair cannot affect another pair. */
export const envelopes = pgTable(
  'envelopes',
  {
    id: uuid('id').notNull(),
    /** Consecutive per recipient from 1, and in commit order: assigned under its row lock. */
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    eventName: envelopeEvent('event_name').notNull(),
    // roomId and senderDeviceId are not foreign keys, because an envelope outlives its sender.
    roomId: uuid('room_id').notNull(),
    senderDeviceId: uuid('sender_device_id').notNull(),
    recipientDeviceId: uuid('recipient_device_id')
      .notNull()
      .references(() => devices.id),
    ciphertext: text('ciphertext').notNull(),
    nonce: text('nonce').notNull(),
    attachmentId: uuid('attachment_id'),
    isSilent: boolean('is_silent'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recipientDeviceId, table.id] }),
    // The condition always holds. It keeps lookups by primary key from choosing this index.
    index()
      .on(table.recipientDeviceId, table.sequence)
      .where(sql`${table.sequence} > 0`),
    index().on(table.eventName, table.createdAt),
  ],
);

/** Keyed like `envelopes`. Deleting an envelope cascades to its attachment and the chunks. */
export const attachments = pgTable(
  'attachments',
  {
    id: uuid('id').notNull(),
    // Not a foreign key, because a sent attachment outlives its sender.
    senderDeviceId: uuid('sender_device_id').notNull(),
    recipientDeviceId: uuid('recipient_device_id')
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    /** Null until an envelope names the attachment. */
    envelopeId: uuid('envelope_id'),
  },
  (table) => [
    primaryKey({ columns: [table.recipientDeviceId, table.id] }),
    foreignKey({
      name: 'attachments_envelope_fk',
      columns: [table.recipientDeviceId, table.envelopeId],
      foreignColumns: [envelopes.recipientDeviceId, envelopes.id],
    }).onDelete('cascade'),
    index().on(table.envelopeId),
    index().on(table.senderDeviceId, table.id),
  ],
);

export const attachmentChunks = pgTable(
  'attachment_chunks',
  {
    recipientDeviceId: uuid('recipient_device_id').notNull(),
    attachmentId: uuid('attachment_id').notNull(),
    chunkIndex: smallint('chunk_index').notNull(),
    /** The migration sets STORAGE EXTERNAL, which Drizzle cannot declare. */
    ciphertext: bytea('ciphertext').notNull(),
    uploadedAt: timestamp('uploaded_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({
      name: 'attachment_chunks_pk',
      columns: [table.recipientDeviceId, table.attachmentId, table.chunkIndex],
    }),
    foreignKey({
      name: 'attachment_chunks_attachment_fk',
      columns: [table.recipientDeviceId, table.attachmentId],
      foreignColumns: [attachments.recipientDeviceId, attachments.id],
    }).onDelete('cascade'),
  ],
);

export const receipts = pgTable(
  'receipts',
  {
    envelopeId: uuid('envelope_id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).generatedAlwaysAsIdentity(),
    senderDeviceId: uuid('sender_device_id')
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    status: receiptStatus('status').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.senderDeviceId, table.envelopeId] }),
    // Partial for the same reason as the index on `envelopes`.
    index()
      .on(table.senderDeviceId, table.sequence)
      .where(sql`${table.sequence} > 0`),
  ],
);

/** The join limit's counters. rate-limiter-flexible requires these column names, in this order. */
export const joinAttempts = pgTable('join_attempts', {
  deviceId: uuid('key')
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  attemptCount: integer('points').notNull(),
  expiresAtMs: bigint('expire', { mode: 'number' }).notNull(),
});

/** Required by @socket.io/postgres-adapter for messages above 8,000 bytes. The relay sends none. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial('id', { mode: 'number' }).primaryKey(),
  createdAt: timestamp('created_at', { withTimezone: true }).defaultNow(),
  payload: bytea('payload'),
});
