import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type pg from 'pg';

import type { EnvelopeAck } from '../../contract/envelopes.js';
import type { Database } from '../../shared/database/client.js';
import { receipts } from '../../shared/database/schema.js';

type StoredReceipt = typeof receipts.$inferSelect;
export type Receipt = Omit<StoredReceipt, 'sequence'>;
export type ReceiptKey = Omit<Receipt, 'status'>;
export type Acknowledgement = EnvelopeAck & { recipientDeviceId: string };

/**
 * The end of a statement whose `deleted` query deletes envelopes. It returns a receipt for each,
 * and stores that receipt if the envelope's sender still exists.
 */
const INSERT_RECEIPTS = `
  inserted as (
    insert into receipts (envelope_id, sender_device_id, status)
    select deleted.id, devices.id, deleted.status::receipt_status
    from deleted join devices on devices.id = deleted.sender_device_id
    order by deleted.sequence
    for key share of devices
    on conflict do nothing
  )
  select id as "envelopeId", sender_device_id as "senderDeviceId",
    recipient_device_id as "recipientDeviceId", status
  from deleted order by sequence`;

// Both batches delete by `ctid`, because a join may scan a table that was empty at planning time.
const ACKNOWLEDGE_ENVELOPES = `
  with acknowledged as (
    select input."isRejected", (
      select ctid from envelopes
      where recipient_device_id = input."recipientDeviceId" and id = input.id
    ) as row_id
    from json_to_recordset($1) as input ("recipientDeviceId" uuid, id uuid, "isRejected" boolean)
    -- The quota trigger updates these rows; the lock order is that of insertEnvelopes.
    join devices on devices.id = input."recipientDeviceId"
    order by devices.id
    for no key update of devices
  ), deleted as (
    delete from envelopes where ctid = any(array(select row_id from acknowledged))
    returning id, sequence, sender_device_id, recipient_device_id, case
      when ctid = any(array(select row_id from acknowledged where "isRejected")) then 'failed'
      else 'delivered'
    end as status
  ), ${INSERT_RECEIPTS}`;

const DELETE_RECEIPTS = `
  delete from receipts where ctid = any(array(
    select (
      select ctid from receipts
      where sender_device_id = input."senderDeviceId" and envelope_id = input."envelopeId"
    ) from json_to_recordset($1) as input ("senderDeviceId" uuid, "envelopeId" uuid)
  ))`;

/**
 * Atomically replaces envelopes, at most one per recipient, with receipts. The result is keyed by
 * recipient, and omits an envelope that has no row.
 */
export async function acknowledgeEnvelopes(
  batchPool: pg.Pool,
  acknowledgements: Acknowledgement[],
): Promise<Map<string, Receipt>> {
  const { rows } = await batchPool.query<Receipt & { recipientDeviceId: string }>({
    name: 'acknowledge_envelopes',
    text: ACKNOWLEDGE_ENVELOPES,
    values: [JSON.stringify(acknowledgements)],
  });
  return new Map(rows.map((row) => [row.recipientDeviceId, row]));
}

export async function deleteReceipts(batchPool: pg.Pool, keys: ReceiptKey[]): Promise<void> {
  await batchPool.query({
    name: 'delete_receipts',
    text: DELETE_RECEIPTS,
    values: [JSON.stringify(keys)],
  });
}

async function failEnvelopes(database: Database, condition: SQL): Promise<Receipt[]> {
  const { rows } = await database.execute<Receipt>(sql`
    with deleted as (
      delete from envelopes where ${condition}
      returning id, sequence, sender_device_id, recipient_device_id, 'failed' as status
    ), ${sql.raw(INSERT_RECEIPTS)}
  `);
  return rows;
}

/** Locks the recipient first, as every deletion of an envelope does. */
function matchLockedRecipient(recipientDeviceId: string): SQL {
  return sql`recipient_device_id = (
    select id from devices where id = ${recipientDeviceId} for no key update
  )`;
}

export function failEnvelope(
  database: Database,
  recipientDeviceId: string,
  envelopeId: string,
): Promise<Receipt[]> {
  const condition = sql`id = ${envelopeId} and ${matchLockedRecipient(recipientDeviceId)}`;
  return failEnvelopes(database, condition);
}

/** Fails up to `batchSize` of the envelopes that follow the recipient's first `batchSize`. */
export function failExcessEnvelopes(
  database: Database,
  recipientDeviceId: string,
  batchSize: number,
): Promise<Receipt[]> {
  const condition = sql`${matchLockedRecipient(recipientDeviceId)} and id in (
    select id from envelopes where recipient_device_id = ${recipientDeviceId}
    order by sequence offset ${batchSize} limit ${batchSize}
  )`;
  return failEnvelopes(database, condition);
}

export function failEnvelopesForRecipient(
  database: Database,
  recipientDeviceId: string,
): Promise<Receipt[]> {
  return failEnvelopes(database, sql`recipient_device_id = ${recipientDeviceId}`);
}

/**
 * Control envelopes (`unpair:*` and `burn:notice`) do not expire. Every deletion of an envelope
 * locks its recipient first, so skipping locked recipients makes concurrent calls disjoint.
 */
export function failExpiredEnvelopes(
  database: Database,
  cutoff: Date,
  limit: number,
): Promise<Receipt[]> {
  const condition = sql`(recipient_device_id, id) in (
    select recipient_device_id, envelopes.id
    from envelopes join devices on devices.id = recipient_device_id
    where event_name = 'envelope:new' and created_at <= ${cutoff}
    order by created_at
    limit ${limit}
    for no key update of devices skip locked
  )`;
  return failEnvelopes(database, condition);
}

export async function hasReceipt(
  database: Database,
  senderDeviceId: string,
  envelopeId: string,
): Promise<boolean> {
  const rowCount = await database.$count(
    receipts,
    and(eq(receipts.senderDeviceId, senderDeviceId), eq(receipts.envelopeId, envelopeId)),
  );
  return rowCount > 0;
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
