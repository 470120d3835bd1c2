import { and, eq, gt } from 'drizzle-orm';

import type { Database } from '../../shared/database/client.js';
import { envelopes } from '../../shared/database/schema.js';

export type StoredEnvelope = typeof envelopes.$inferSelect;
export type NewEnvelope = Omit<StoredEnvelope, 'sequence'>;
export type EnvelopeEventName = StoredEnvelope['eventName'];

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

export function countPendingEnvelopes(
  database: Database,
  recipientDeviceId: string,
): Promise<number> {
  return database.$count(envelopes, eq(envelopes.recipientDeviceId, recipientDeviceId));
}
