import { inArray } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { chunk, compact, uniq } from 'es-toolkit';

import { messages } from './schema';

/** Well below SQLite's limit on the parameters of a statement. */
const MAX_IDS_PER_QUERY = 500;

export type MessageRecord = typeof messages.$inferSelect;
export type NewMessage = typeof messages.$inferInsert;

/** A reply stores only the original's id, so deleting the original leaves no copy of its text. */
export interface Message extends MessageRecord {
  /** Null when this is not a reply, or the original is not on this phone. */
  quoted: MessageRecord | null;
}

export interface MessageChange {
  type: 'inserted' | 'updated' | 'deleted';
  message: Message;
}

export async function attachQuotes(
  orm: SqliteRemoteDatabase,
  records: MessageRecord[],
): Promise<Message[]> {
  const quotedIds = uniq(compact(records.map((record) => record.replyToId)));
  const quotedById = new Map<string | null, MessageRecord>();
  for (const ids of chunk(quotedIds, MAX_IDS_PER_QUERY)) {
    const rows = await orm.select().from(messages).where(inArray(messages.id, ids));
    for (const row of rows) quotedById.set(row.id, row);
  }
  return records.map((record) => ({ ...record, quoted: quotedById.get(record.replyToId) ?? null }));
}
