import { and, asc, eq, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { messages, transfers } from './schema';

export type Transfer = typeof transfers.$inferSelect;
export type TransferQueue = Pick<Transfer, 'isOutgoing' | 'isVideo'>;

export class TransferRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

  /** Replaces an earlier transfer of the same message. */
  async replace(transfer: typeof transfers.$inferInsert): Promise<void> {
    await this.orm.delete(transfers).where(eq(transfers.messageId, transfer.messageId));
    await this.orm.insert(transfers).values(transfer);
  }

  /** The oldest transfer of a queue that is not paused. Its message is null if it was deleted. */
  async findNext({ isOutgoing, isVideo }: TransferQueue) {
    const [row] = await this.orm
      .select({ transfer: transfers, message: messages })
      .from(transfers)
      .leftJoin(messages, eq(messages.id, transfers.messageId))
      .where(
        and(
          eq(transfers.isOutgoing, isOutgoing),
          eq(transfers.isVideo, isVideo),
          sql`${messages.status} IS NOT 'paused'`,
        ),
      )
      .orderBy(asc(transfers.sequence))
      .limit(1);
    return row ?? null;
  }

  async hasMessage(messageId: string): Promise<boolean> {
    return (await this.orm.$count(transfers, eq(transfers.messageId, messageId))) > 0;
  }

  async hasEnvelope(envelopeId: string): Promise<boolean> {
    return (await this.orm.$count(transfers, eq(transfers.envelopeId, envelopeId))) > 0;
  }

  /** Returns false when the transfer had already been replaced. */
  async delete({ sequence }: Transfer): Promise<boolean> {
    const rows = await this.orm
      .delete(transfers)
      .where(eq(transfers.sequence, sequence))
      .returning();
    return rows.length > 0;
  }
}
