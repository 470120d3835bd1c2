import { asc, eq, isNull } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { outbox } from './schema';

export type OutboxEntry = typeof outbox.$inferSelect;
export type NewOutboxEntry = typeof outbox.$inferInsert;
export type EncryptedPayload = NonNullable<OutboxEntry['encryptedPayload']>;

export class OutboxRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

  async insert(entry: NewOutboxEntry): Promise<void> {
    await this.orm.insert(outbox).values(entry);
  }

  /** The oldest entries that the relay has not accepted. */
  async listUnaccepted(limit: number): Promise<OutboxEntry[]> {
    return this.orm
      .select()
      .from(outbox)
      .where(isNull(outbox.acceptedAt))
      .orderBy(asc(outbox.sequence))
      .limit(limit);
  }

  async saveEncryptedPayload(
    envelopeId: string,
    encryptedPayload: EncryptedPayload,
  ): Promise<void> {
    await this.orm
      .update(outbox)
      .set({ encryptedPayload })
      .where(eq(outbox.envelopeId, envelopeId));
  }

  /** Returns null when a receipt has already removed the entry. */
  async markAccepted(envelopeId: string, acceptedAt: number): Promise<OutboxEntry | null> {
    const [row] = await this.orm
      .update(outbox)
      .set({ acceptedAt })
      .where(eq(outbox.envelopeId, envelopeId))
      .returning();
    return row ?? null;
  }

  /** Returns the deleted entry, or null when there was none. */
  async delete(envelopeId: string): Promise<OutboxEntry | null> {
    const [row] = await this.orm
      .delete(outbox)
      .where(eq(outbox.envelopeId, envelopeId))
      .returning();
    return row ?? null;
  }
}
