import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../shared/database/client.js';
import { envelopes } from '../../shared/database/schema.js';

export type StoredEnvelope = typeof envelopes.$inferSelect;
export type NewEnvelope = Omit<StoredEnvelope, 'sequence'>;
export type EnvelopeEventName = StoredEnvelope['eventName'];
export type EnvelopeKey = Pick<StoredEnvelope, 'id' | 'recipientDeviceId'>;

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
