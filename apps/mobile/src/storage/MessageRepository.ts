import { and, eq, isNull, lte } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import {
  attachQuotes,
  type Message,
  type MessageChange,
  type MessageRecord,
  type NewMessage,
} from './message';
import { deletedMessages, messages, searchTexts } from './schema';
import { foldSearchText } from './searchText';

/**
 * Writes messages and keeps their search text in step. Each write is appended to `changes`, which
 * LocalDatabase publishes after the commit.
 */
export class MessageRepository {
  constructor(
    private readonly orm: SqliteRemoteDatabase,
    private readonly changes: MessageChange[],
  ) {}

  async findById(id: string): Promise<Message | null> {
    const rows = await this.orm.select().from(messages).where(eq(messages.id, id));
    return (await attachQuotes(this.orm, rows))[0] ?? null;
  }

  /** Returns null, and does nothing, when `message.id` is stored or has been deleted. */
  async insert(message: NewMessage): Promise<Message | null> {
    if (await this.orm.$count(deletedMessages, eq(deletedMessages.id, message.id))) return null;
    const [row] = await this.orm.insert(messages).values(message).onConflictDoNothing().returning();
    if (!row) return null;

    await this.writeSearchText(row);
    const [insertedMessage = null] = await this.recordChanges('inserted', [row]);
    await this.recordReplyChanges(row.id);
    return insertedMessage;
  }

  async update(id: string, values: Partial<NewMessage>): Promise<Message | null> {
    const [row] = await this.orm
      .update(messages)
      .set(values)
      .where(eq(messages.id, id))
      .returning();
    if (!row) return null;

    const [message = null] = await this.recordChanges('updated', [row]);
    if (values.body !== undefined) {
      await this.writeSearchText(row);
      await this.recordReplyChanges(id);
    }
    return message;
  }

  /** Keeps only the id, so that a late or repeated envelope cannot bring the message back. */
  async delete(id: string): Promise<void> {
    await this.orm.insert(deletedMessages).values({ id }).onConflictDoNothing();
    const [row] = await this.orm.delete(messages).where(eq(messages.id, id)).returning();
    if (!row) return;

    await this.writeSearchText({ ...row, body: null });
    await this.recordChanges('deleted', [row]);
    await this.recordReplyChanges(id);
  }

  async markRead(throughSequence: number, readAt: number): Promise<void> {
    const rows = await this.orm
      .update(messages)
      .set({ readAt })
      .where(and(isNull(messages.readAt), lte(messages.sequence, throughSequence)))
      .returning();
    await this.recordChanges('updated', rows);
  }

  private async writeSearchText({ sequence, kind, body }: MessageRecord): Promise<void> {
    if (!body || kind === 'notice' || kind === 'unsupported') {
      await this.orm.delete(searchTexts).where(eq(searchTexts.sequence, sequence));
      return;
    }
    const foldedText = foldSearchText(body);
    await this.orm
      .insert(searchTexts)
      .values({ sequence, foldedText })
      .onConflictDoUpdate({ target: searchTexts.sequence, set: { foldedText } });
  }

  /** A reply displays its original, so it changes whenever the original's content does. */
  private async recordReplyChanges(originalId: string): Promise<void> {
    const rows = await this.orm.select().from(messages).where(eq(messages.replyToId, originalId));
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
