import {
  and,
  asc,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { attachQuotes, type Message } from './message';
import { messages, searchTexts } from './schema';

const OLDEST_FIRST = asc(messages.sequence);
const NEWEST_FIRST = desc(messages.sequence);
const HAS_ATTACHMENT = isNotNull(messages.attachment);

/** The queries that read many messages. Each filter has a partial index. */
export class HistoryRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

  /** The `limit` messages directly before `sequence`, oldest first. */
  async listBefore(sequence: number, limit: number): Promise<Message[]> {
    return (
      await this.listMessages(lt(messages.sequence, sequence), NEWEST_FIRST, limit)
    ).reverse();
  }

  /** The `limit` messages directly after `sequence`, oldest first. */
  listAfter(sequence: number, limit: number): Promise<Message[]> {
    return this.listMessages(gt(messages.sequence, sequence), OLDEST_FIRST, limit);
  }

  async findFirstUnread(): Promise<Message | null> {
    const [message] = await this.listMessages(isNull(messages.readAt), OLDEST_FIRST, 1);
    return message ?? null;
  }

  async countUnread(): Promise<number> {
    return this.orm.$count(messages, isNull(messages.readAt));
  }

  async countAll(): Promise<{ messageCount: number; mediaCount: number }> {
    const isCounted = and(ne(messages.kind, 'notice'), ne(messages.kind, 'deleted'));
    return {
      messageCount: await this.orm.$count(messages, isCounted),
      mediaCount: await this.orm.$count(messages, HAS_ATTACHMENT),
    };
  }

  listStarred(): Promise<Message[]> {
    return this.listMessages(sql`${messages.isStarred}`, NEWEST_FIRST);
  }

  listMedia(): Promise<Message[]> {
    return this.listMessages(HAS_ATTACHMENT, OLDEST_FIRST);
  }

  async sumMediaBytes(): Promise<number> {
    const totalBytes = sql<number>`total(json_extract(${messages.attachment}, '$.sizeBytes'))`;
    const isComplete = or(eq(messages.isOutgoing, true), eq(messages.status, 'delivered'));
    const [row] = await this.orm
      .select({ totalBytes })
      .from(messages)
      .where(and(HAS_ATTACHMENT, isComplete));
    return row?.totalBytes ?? 0;
  }

  /** The messages whose timers are running, soonest first. */
  listExpiring(limit: number): Promise<Message[]> {
    return this.listMessages(isNotNull(messages.expiresAt), asc(messages.expiresAt), limit);
  }

  /**
   * The newest messages that contain every term. It scans for substrings, because a full-text
   * tokenizer finds neither parts of Chinese sentences nor emoji.
   */
  listMatching(terms: string[], beforeSequence: number, limit: number): Promise<Message[]> {
    const termConditions = terms.map((term) => sql`instr(${searchTexts.foldedText}, ${term})`);
    const matchingSequences = this.orm
      .select({ sequence: searchTexts.sequence })
      .from(searchTexts)
      .where(and(lt(searchTexts.sequence, beforeSequence), ...termConditions))
      .orderBy(desc(searchTexts.sequence))
      .limit(limit);
    return this.listMessages(inArray(messages.sequence, matchingSequences), NEWEST_FIRST);
  }

  private async listMessages(condition: SQL, order: SQL, limit = Number.MAX_SAFE_INTEGER) {
    const rows = await this.orm
      .select()
      .from(messages)
      .where(condition)
      .orderBy(order)
      .limit(limit);
    return attachQuotes(this.orm, rows);
  }
}
