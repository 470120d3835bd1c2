import { and, asc, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { outbox } from './schema';

export type OutboxEntry = typeof outbox.$inferSelect;
export type NewOutboxEntry = typeof outbox.$inferInsert;
export type PayloadCiphertext = NonNullable<OutboxEntry['encryptedPayload']>;

export class OutboxRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

  async insert(entry: NewOutboxEntry): Promise<void> {
    await this.orm.insert(outbox).values(entry);
  }

  /** The oldest entries that the relay has not accepted. */
  async listUnaccepted(limit: number, excludedEnvelopeIds: string[]): Promise<OutboxEntry[]> {
    return this.orm
      .select()
      .from(outbox)
      .where(and(isNull(outbox.acceptedAt), notInArray(outbox.envelopeId, excludedEnvelopeIds)))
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

  async update(envelopeId: string, values: Partial<NewOutboxEntry>): Promise<void> {
    await this.orm.update(outbox).set(values).where(eq(outbox.envelopeId, envelopeId));
  }

  /** Returns the entries that no receipt has removed yet. */
  async markAccepted(envelopeIds: string[], acceptedAt: number): Promise<OutboxEntry[]> {
    if (envelopeIds.length === 0) return [];
    return this.orm
      .update(outbox)
      .set({ acceptedAt })
      .where(inArray(outbox.envelopeId, envelopeIds))
      .returning();
  }

  /**
   * Removes a message's plaintext, and returns the entries that it deleted. An encrypted entry
   * stays, because the relay may be waiting for it.
   */
  async detachMessage(messageId: string): Promise<OutboxEntry[]> {
    const matchesMessage = eq(outbox.messageId, messageId);
    const deletedEntries = await this.orm
      .delete(outbox)
      .where(and(matchesMessage, isNull(outbox.encryptedPayload)))
      .returning();
    await this.orm.update(outbox).set({ messageId: null, payload: null }).where(matchesMessage);
    return deletedEntries;
  }

  /** Returns the entries that existed. */
  async deleteMany(envelopeIds: string[]): Promise<OutboxEntry[]> {
    if (envelopeIds.length === 0) return [];
    return this.orm.delete(outbox).where(inArray(outbox.envelopeId, envelopeIds)).returning();
  }
}
