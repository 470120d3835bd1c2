import { eq } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { receivedEnvelopes } from './schema';

/** Processed envelopes. A redelivered one cannot be decrypted again: its key is gone. */
export class ReceivedEnvelopeRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

  async findById(id: string): Promise<typeof receivedEnvelopes.$inferSelect | null> {
    const [row] = await this.orm
      .select()
      .from(receivedEnvelopes)
      .where(eq(receivedEnvelopes.id, id));
    return row ?? null;
  }

  async insert(id: string): Promise<void> {
    await this.orm.insert(receivedEnvelopes).values({ id, isRejected: false });
  }

  async markRejected(id: string): Promise<void> {
    await this.orm
      .update(receivedEnvelopes)
      .set({ isRejected: true })
      .where(eq(receivedEnvelopes.id, id));
  }
}
