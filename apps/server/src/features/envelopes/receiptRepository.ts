import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../shared/database/client.js';
import { receipts } from '../../shared/database/schema.js';

type StoredReceipt = typeof receipts.$inferSelect;
export type Receipt = Omit<StoredReceipt, 'sequence'>;

/**
 * Atomically deletes the envelopes that match `condition`, and returns a receipt for each. A
 * receipt is stored only if the envelope's sender still exists.
 */
async function replaceEnvelopesWithReceipts(
  database: Database,
  condition: SQL,
  status: Receipt['status'],
): Promise<Receipt[]> {
  const { rows } = await database.execute<Omit<Receipt, 'status'>>(sql`
    with deleted as (
      delete from envelopes where ${condition} returning id, sequence, sender_device_id
    ), inserted as (
      insert into receipts (envelope_id, sender_device_id, status)
      select deleted.id, devices.id, ${status}::receipt_status
      from deleted join devices on devices.id = deleted.sender_device_id
      order by deleted.sequence
      for key share of devices
      on conflict do nothing
    )
    select id as "envelopeId", sender_device_id as "senderDeviceId" from deleted order by sequence
  `);
  return rows.map((row) => ({ ...row, status }));
}

export function acknowledgeEnvelope(
  database: Database,
  recipientDeviceId: string,
  envelopeId: string,
  status: Receipt['status'],
): Promise<Receipt[]> {
  const condition = sql`recipient_device_id = ${recipientDeviceId} and id = ${envelopeId}`;
  return replaceEnvelopesWithReceipts(database, condition, status);
}

export function failEnvelopesForRecipient(
  database: Database,
  recipientDeviceId: string,
): Promise<Receipt[]> {
  const condition = sql`recipient_device_id = ${recipientDeviceId}`;
  return replaceEnvelopesWithReceipts(database, condition, 'failed');
}

/** Control envelopes (`unpair:*` and `burn:notice`) do not expire. */
export function failExpiredEnvelopes(
  database: Database,
  cutoff: Date,
  limit: number,
): Promise<Receipt[]> {
  const condition = sql`(recipient_device_id, id) in (
    select recipient_device_id, id from envelopes
    where event_name = 'envelope:new' and created_at <= ${cutoff}
    order by created_at
    limit ${limit}
    for update skip locked
  )`;
  return replaceEnvelopesWithReceipts(database, condition, 'failed');
}

function matchReceipt(senderDeviceId: string, envelopeId: string) {
  return and(eq(receipts.senderDeviceId, senderDeviceId), eq(receipts.envelopeId, envelopeId));
}

export async function hasReceipt(
  database: Database,
  senderDeviceId: string,
  envelopeId: string,
): Promise<boolean> {
  const rowCount = await database.$count(receipts, matchReceipt(senderDeviceId, envelopeId));
  return rowCount > 0;
}

export async function deleteReceipt(
  database: Database,
  senderDeviceId: string,
  envelopeId: string,
): Promise<void> {
  await database.delete(receipts).where(matchReceipt(senderDeviceId, envelopeId));
}

export function listReceipts(
  database: Database,
  senderDeviceId: string,
  afterSequence: number,
  limit: number,
): Promise<StoredReceipt[]> {
  return database
    .select()
    .from(receipts)
    .where(and(eq(receipts.senderDeviceId, senderDeviceId), gt(receipts.sequence, afterSequence)))
    .orderBy(receipts.sequence)
    .limit(limit);
}
