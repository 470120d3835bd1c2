import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../shared/database/client.js';
import { envelopes } from '../../shared/database/schema.js';

export type StoredEnvelope = typeof envelopes.$inferSelect;
export type EnvelopeEventName = StoredEnvelope['eventName'];
export type EnvelopeKey = Pick<StoredEnvelope, 'id' | 'recipientDeviceId'>;

/**
 * Authorizes, deduplicates, inserts and links the attachment in one statement. Returns the new
 * row's sequence, or undefined if the id has a row or a receipt, the two devices are not paired in
 * `roomId`, or `attachmentId` is not one of the sender's unsent uploads.
 */
export async function insertEnvelope(
  database: Database,
  envelope: Omit<StoredEnvelope, 'sequence'>,
): Promise<number | undefined> {
  // The lock keeps a concurrent cancellation or expiry from deleting the upload.
  const isAttachmentAvailable = sql`(${envelope.attachmentId}::uuid is null or exists (
    select from attachments
    where recipient_device_id = ${envelope.recipientDeviceId} and id = ${envelope.attachmentId}
      and sender_device_id = ${envelope.senderDeviceId} and envelope_id is null
    for no key update
  ))`;
  const { rows } = await database.execute<{ sequence: string }>(sql`
    with inserted as (
      insert into envelopes (
        id, event_name, room_id, sender_device_id, recipient_device_id,
        ciphertext, nonce, attachment_id, is_silent, created_at
      )
      select
        ${envelope.id}, ${envelope.eventName}, rooms.id, sender.device_id, recipient.device_id,
        ${envelope.ciphertext}, ${envelope.nonce}, ${envelope.attachmentId}, ${envelope.isSilent},
        ${envelope.createdAt}
      from rooms
      join room_members sender on sender.room_id = rooms.id
      join room_members recipient on recipient.room_id = rooms.id and recipient.role <> sender.role
      where rooms.id = ${envelope.roomId}
        and rooms.state = 'paired'
        and sender.device_id = ${envelope.senderDeviceId}
        and recipient.device_id = ${envelope.recipientDeviceId}
        and not exists (
          select from receipts
          where sender_device_id = sender.device_id and envelope_id = ${envelope.id}
        )
        and ${isAttachmentAvailable}
      on conflict do nothing
      returning id, sequence, recipient_device_id, attachment_id
    ), linked as (
      update attachments set envelope_id = inserted.id
      from inserted
      where attachments.recipient_device_id = inserted.recipient_device_id
        and attachments.id = inserted.attachment_id
    )
    select sequence from inserted
  `);
  return rows[0] && Number(rows[0].sequence);
}

export async function hasEnvelope(
  database: Database,
  key: Pick<StoredEnvelope, 'id' | 'senderDeviceId' | 'recipientDeviceId'>,
): Promise<boolean> {
  const rowCount = await database.$count(
    envelopes,
    and(
      eq(envelopes.recipientDeviceId, key.recipientDeviceId),
      eq(envelopes.id, key.id),
      eq(envelopes.senderDeviceId, key.senderDeviceId),
    ),
  );
  return rowCount > 0;
}

/** Returns the distinct recipients of those `keys` that still have a row. */
export async function listPendingRecipientIds(
  database: Database,
  keys: EnvelopeKey[],
): Promise<string[]> {
  // Two array parameters, because PostgreSQL limits the parameter count of a statement.
  const recipientIds = sql.param(keys.map((key) => key.recipientDeviceId));
  const envelopeIds = sql.param(keys.map((key) => key.id));
  const { rows } = await database.execute<{ deviceId: string }>(sql`
    select distinct recipient_device_id as "deviceId"
    from unnest(${recipientIds}::uuid[], ${envelopeIds}::uuid[]) as keys (recipient_device_id, id)
    join envelopes using (recipient_device_id, id)
  `);
  return rows.map((row) => row.deviceId);
}

export function listEnvelopes(
  database: Database,
  recipientDeviceId: string,
  afterSequence: number,
  limit: number,
): Promise<StoredEnvelope[]> {
  return database
    .select()
    .from(envelopes)
    .where(
      and(
        eq(envelopes.recipientDeviceId, recipientDeviceId),
        gt(envelopes.sequence, afterSequence),
      ),
    )
    .orderBy(envelopes.sequence)
    .limit(limit);
}
