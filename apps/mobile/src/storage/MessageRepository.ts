import { and, asc, desc, eq, gt, inArray, isNotNull, isNull, lt, lte, ne } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { messages } from './schema';

export type Message = typeof messages.$inferSelect;
export type NewMessage = typeof messages.$inferInsert;

export interface MessageChange {
  type: 'inserted' | 'updated' | 'deleted';
  message: Message;
}

/** Appends each write to `changes`, which LocalDatabase publishes after the commit. */
export class MessageRepository {
  constructor(
    private readonly orm: SqliteRemoteDatabase,
    private readonly changes: MessageChange[],
  ) {}

  async findById(id: string): Promise<Message | null> {
    const [row] = await this.orm.select().from(messages).where(eq(messages.id, id));
    return row ?? null;
  }

  async findFirstUnread(): Promise<Message | null> {
    const [row] = await this.orm
      .select()
      .from(messages)
      .where(isNull(messages.readAt))
      .orderBy(asc(messages.sequence))
      .limit(1);
    return row ?? null;
  }

  async countUnread(): Promise<number> {
    return this.orm.$count(messages, isNull(messages.readAt));
  }

  async countHistory(): Promise<{ messageCount: number; mediaCount: number }> {
    return {
      messageCount: await this.orm.$count(messages, ne(messages.kind, 'notice')),
      mediaCount: await this.orm.$count(messages, isNotNull(messages.attachment)),
    };
  }

  async listIdsWithAttachment(): Promise<string[]> {
    const rows = await this.orm
      .select({ id: messages.id })
      .from(messages)
      .where(isNotNull(messages.attachment));
    return rows.map((row) => row.id);
  }

  /** The media messages of `kinds`, oldest first. */
  async listByKinds(kinds: Message['kind'][]): Promise<Message[]> {
    return this.orm
      .select()
      .from(messages)
      .where(and(isNotNull(messages.attachment), inArray(messages.kind, kinds)))
      .orderBy(asc(messages.sequence));
  }

  /** The `limit` messages directly before `sequence`, oldest first. */
  async listBefore(sequence: number, limit: number): Promise<Message[]> {
    const rows = await this.orm
      .select()
      .from(messages)
      .where(lt(messages.sequence, sequence))
      .orderBy(desc(messages.sequence))
      .limit(limit);
    return rows.reverse();
  }

  /** The `limit` messages directly after `sequence`, oldest first. */
  async listAfter(sequence: number, limit: number): Promise<Message[]> {
    return this.orm
      .select()
      .from(messages)
      .where(gt(messages.sequence, sequence))
      .orderBy(asc(messages.sequence))
      .limit(limit);
  }

  /** Does nothing when `message.id` is already stored. */
  async insert(message: NewMessage): Promise<void> {
    const rows = await this.orm.insert(messages).values(message).onConflictDoNothing().returning();
    this.recordChanges('inserted', rows);
  }

  async update(id: string, values: Partial<NewMessage>): Promise<void> {
    const rows = await this.orm.update(messages).set(values).where(eq(messages.id, id)).returning();
    this.recordChanges('updated', rows);
  }

  async delete(id: string): Promise<void> {
    const rows = await this.orm.delete(messages).where(eq(messages.id, id)).returning();
    this.recordChanges('deleted', rows);
  }

  async markRead(throughSequence: number, readAt: number): Promise<void> {
    const rows = await this.orm
      .update(messages)
      .set({ readAt })
      .where(and(isNull(messages.readAt), lte(messages.sequence, throughSequence)))
      .returning();
    this.recordChanges('updated', rows);
  }

  private recordChanges(type: MessageChange['type'], rows: Message[]): void {
    for (const message of rows) this.changes.push({ type, message });
  }
}
