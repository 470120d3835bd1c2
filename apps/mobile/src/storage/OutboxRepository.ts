import { and, asc, eq, isNull } from 'drizzle-orm';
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

  /** The entry that carries a message, if it has never left the phone. */
  async findUntransmitted(messageId: string): Promise<OutboxEntry | null> {
    const [row] = await this.orm
      .select()
      .from(outbox)
      .where(
        and(
          eq(outbox.messageId, messageId),
          eq(outbox.isSilent, false),
          isNull(outbox.encryptedPayload),
        ),
      );
    return row ?? null;
  }

  /** Returns null when a receipt has already removed the entry. */
  async update(envelopeId: string, values: Partial<NewOutboxEntry>): Promise<OutboxEntry | null> {
    const [row] = await this.orm
      .update(outbox)
      .set(values)
      .where(eq(outbox.envelopeId, envelopeId))
      .returning();
    return row ?? null;
  }

  /** Removes a message's plaintext. An encrypted entry stays, because the relay may be waiting for it. */
  async detachMessage(messageId: string): Promise<void> {
    const matchesMessage = eq(outbox.messageId, messageId);
    await this.orm.delete(outbox).where(and(matchesMessage, isNull(outbox.encryptedPayload)));
    await this.orm.update(outbox).set({ messageId: null, payload: null }).where(matchesMessage);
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
