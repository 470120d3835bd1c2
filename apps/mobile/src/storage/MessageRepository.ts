import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { sortBy } from 'es-toolkit';

import {
  attachQuotes,
  type Message,
  type MessageChange,
  type MessageRecord,
  type NewMessage,
} from './message';
import type { OrphanCandidateRepository } from './OrphanCandidateRepository';
import { deletedMessages, messages, searchTexts } from './schema';
import { foldSearchText } from './searchText';

function getIds(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

/**
 * Writes messages and keeps their search text in step. Each write is appended to `changes`, which
 * LocalDatabase publishes after the commit.
 */
export class MessageRepository {
  constructor(
    private readonly orm: SqliteRemoteDatabase,
    private readonly orphanCandidates: OrphanCandidateRepository,
    private readonly changes: MessageChange[],
  ) {}

  async findById(id: string): Promise<Message | null> {
    const rows = await this.orm.select().from(messages).where(eq(messages.id, id));
    return (await attachQuotes(this.orm, rows))[0] ?? null;
  }

  /** Returns null, and does nothing, when `message.id` is stored or has been deleted. */
  async insert(message: NewMessage): Promise<Message | null> {
    return (await this.insertMany([message]))[0] ?? null;
  }

  /** Like `insert` for each message in order, with as many statements as for one. */
  async insertMany(newMessages: NewMessage[]): Promise<Message[]> {
    const deletedRows = await this.orm
      .select()
      .from(deletedMessages)
      .where(inArray(deletedMessages.id, getIds(newMessages)));
    const deletedIds = getIds(deletedRows);
    const values = newMessages.filter(({ id }) => !deletedIds.includes(id));
    if (values.length === 0) return [];

    const rows = await this.orm.insert(messages).values(values).onConflictDoNothing().returning();
    await this.insertSearchTexts(rows);
    // SQLite does not guarantee the order of RETURNING.
    const insertedMessages = await this.recordChanges('inserted', sortBy(rows, ['sequence']));
    await this.recordReplyChanges(getIds(rows));
    return insertedMessages;
  }

  async update(id: string, values: Partial<NewMessage>): Promise<Message | null> {
    const [row] = await this.orm
      .update(messages)
      .set(values)
      .where(eq(messages.id, id))
      .returning();
    if (!row) return null;

    const [message = null] = await this.recordChanges('updated', [row]);
    if (values.attachment === null) await this.orphanCandidates.insert(id);
    if (values.body !== undefined) {
      await this.deleteSearchText(row);
      await this.insertSearchTexts([row]);
      await this.recordReplyChanges([id]);
    }
    return message;
  }

  async updateStatuses(
    ids: string[],
    values: Pick<NewMessage, 'status' | 'deliveredAt'>,
  ): Promise<Message[]> {
    if (ids.length === 0) return [];
    const rows = await this.orm
      .update(messages)
      .set(values)
      .where(inArray(messages.id, ids))
      .returning();
    return this.recordChanges('updated', rows);
  }

  /** Keeps only the id, so that a late or repeated envelope cannot bring the message back. */
  async delete(id: string): Promise<void> {
    await this.orm.insert(deletedMessages).values({ id }).onConflictDoNothing();
    const [row] = await this.orm.delete(messages).where(eq(messages.id, id)).returning();
    if (!row) return;

    await this.deleteSearchText(row);
    if (row.attachment) await this.orphanCandidates.insert(id);
    await this.recordChanges('deleted', [row]);
    await this.recordReplyChanges([id]);
  }

  async markRead(throughSequence: number, readAt: number): Promise<void> {
    const rows = await this.orm
      .update(messages)
      .set({ readAt })
      .where(and(isNull(messages.readAt), lte(messages.sequence, throughSequence)))
      .returning();
    await this.recordChanges('updated', rows);
  }

  private async insertSearchTexts(rows: MessageRecord[]): Promise<void> {
    const values = rows.flatMap(({ sequence, kind, body }) =>
      body && kind !== 'notice' && kind !== 'unsupported'
        ? [{ sequence, foldedText: foldSearchText(body) }]
        : [],
    );
    if (values.length > 0) await this.orm.insert(searchTexts).values(values);
  }

  private async deleteSearchText({ sequence }: MessageRecord): Promise<void> {
    await this.orm.delete(searchTexts).where(eq(searchTexts.sequence, sequence));
  }

  /** A reply displays its original, so it changes whenever the original's content does. */
  private async recordReplyChanges(originalIds: string[]): Promise<void> {
    const rows = await this.orm
      .select()
      .from(messages)
      .where(inArray(messages.replyToId, originalIds));
    await this.recordChanges('updated', rows);
  }

  private async recordChanges(
    type: MessageChange['type'],
    rows: MessageRecord[],
  ): Promise<Message[]> {
    const changedMessages = await attachQuotes(this.orm, rows);
    for (const message of changedMessages) this.changes.push({ type, message });
    return changedMessages;
  }
}
