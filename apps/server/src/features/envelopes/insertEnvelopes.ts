import type pg from 'pg';

import type { Limits } from '../../shared/config/limits.js';
import { getQuotas } from './quota.js';
import type { NewEnvelope } from './repository.js';

interface InsertionResult {
  senderDeviceId: string;
  sequence: number;
  /** Whether any relay process has a connection to the recipient. */
  isRecipientConnected: boolean;
}

const INSERT_ENVELOPES = `
  with allowed as (
    select input.*
    from json_to_recordset($1) as input (
      id uuid, "eventName" envelope_event, "roomId" uuid, "senderDeviceId" uuid,
      "recipientDeviceId" uuid, ciphertext text, nonce text, "attachmentId" uuid,
      "isSilent" boolean, "createdAt" timestamptz
    )
    join devices on devices.id = input."recipientDeviceId"
    where (
      select true from room_members sender
      join room_members recipient using (room_id)
      join rooms on rooms.id = room_id
      where sender.device_id = input."senderDeviceId"
        and recipient.device_id = input."recipientDeviceId" and recipient.role <> sender.role
        and rooms.id = input."roomId" and rooms.state::text = 'paired'
    ) and (
      select true from envelopes
      where recipient_device_id = input."recipientDeviceId" and id = input.id
    ) is null and (
      select true from receipts
      where sender_device_id = input."senderDeviceId" and envelope_id = input.id
    ) is null and (input."attachmentId" is null or (
      -- The lock keeps a concurrent cancellation or expiry from deleting the upload.
      select envelope_id is null from attachments
      where recipient_device_id = input."recipientDeviceId" and id = input."attachmentId"
        and sender_device_id = input."senderDeviceId"
      for no key update
    ))
    and devices.pending_envelope_count
      < case input."eventName" when 'envelope:new' then $2::bigint else $3::bigint end
    and devices.pending_bytes + octet_length(input.ciphertext)
      <= case input."eventName" when 'envelope:new' then $4::bigint else $5::bigint end
    -- Every batch locks devices in id order, which prevents deadlocks between batches.
    order by devices.id
    for no key update of devices
  ), numbered as (
    update devices set
      last_envelope_sequence = last_envelope_sequence + 1,
      pending_envelope_count = pending_envelope_count + 1,
      pending_bytes = pending_bytes + octet_length(allowed.ciphertext)
    from allowed where devices.id = allowed."recipientDeviceId"
    returning allowed.*, last_envelope_sequence as sequence, connection_id
  ), inserted as (
    insert into envelopes (
      id, sequence, event_name, room_id, sender_device_id, recipient_device_id,
      ciphertext, nonce, attachment_id, is_silent, created_at
    )
    select
      id, sequence, "eventName", "roomId", "senderDeviceId", "recipientDeviceId",
      ciphertext, nonce, "attachmentId", "isSilent", "createdAt"
    from numbered
  ), linked as (
    -- Always conflicts. Unlike an update with a join, it cannot be planned as a table scan.
    insert into attachments (id, sender_device_id, recipient_device_id, envelope_id)
    select "attachmentId", "senderDeviceId", "recipientDeviceId", id
    from numbered where "attachmentId" is not null
    on conflict (recipient_device_id, id) do update set envelope_id = excluded.envelope_id
  )
  select "senderDeviceId", sequence::float8, connection_id is not null as "isRecipientConnected"
  from numbered`;

/**
 * Authorizes, deduplicates and inserts `envelopes`, at most one per sender, in one statement. The
 * result is keyed by sender. It omits an envelope if its id has a row or a receipt, the two devices
 * are not paired in `roomId`, `attachmentId` is not one of the sender's unsent uploads, or the
 * recipient's quota would be exceeded.
 *
 * Each check is a scalar subquery on a unique key, because the planner may turn `exists` into a
 * join that scans a table which was empty at planning time. Likewise, `state::text` excludes the
 * index on `state`.
 */
export async function insertEnvelopes(
  batchPool: pg.Pool,
  envelopes: NewEnvelope[],
  limits: Limits,
): Promise<Map<string, InsertionResult>> {
  const { message, control } = getQuotas(limits);
  const { rows } = await batchPool.query<InsertionResult>({
    name: 'insert_envelopes',
    text: INSERT_ENVELOPES,
    values: [
      JSON.stringify(envelopes),
      message.envelopeCount,
      control.envelopeCount,
      message.byteCount,
      control.byteCount,
    ],
  });
  return new Map(rows.map((row) => [row.senderDeviceId, row]));
}
