import { eq } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { receivedEnvelopes } from './schema';

/** The ids of processed envelopes. A redelivered one cannot be decrypted: its key is gone. */
export class ReceivedEnvelopeRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

  async has(id: string): Promise<boolean> {
    const rows = await this.orm
      .select()
      .from(receivedEnvelopes)
      .where(eq(receivedEnvelopes.id, id));
    return rows.length > 0;
  }

  async insert(id: string): Promise<void> {
    await this.orm.insert(receivedEnvelopes).values({ id });
  }
}
