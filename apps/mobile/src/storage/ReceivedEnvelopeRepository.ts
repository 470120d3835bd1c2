import { eq, inArray } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { receivedEnvelopes } from './schema';

/** Processed envelopes. A redelivered one cannot be decrypted again: its key is gone. */
export class ReceivedEnvelopeRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

  async listByIds(ids: string[]): Promise<(typeof receivedEnvelopes.$inferSelect)[]> {
    return this.orm.select().from(receivedEnvelopes).where(inArray(receivedEnvelopes.id, ids));
  }

  async insertMany(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.orm.insert(receivedEnvelopes).values(ids.map((id) => ({ id, isRejected: false })));
  }

  async markRejected(id: string): Promise<void> {
    await this.orm
      .update(receivedEnvelopes)
      .set({ isRejected: true })
      .where(eq(receivedEnvelopes.id, id));
  }
}
