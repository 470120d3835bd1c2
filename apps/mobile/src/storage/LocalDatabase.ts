import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createNanoEvents } from 'nanoevents';

import type { SqlConnection, SqlDatabase, SqlValue } from '@/platform';

import { MessageRepository, type MessageChange } from './MessageRepository';
import { applyMigrations } from './migrations';
import { OutboxRepository } from './OutboxRepository';
import { PairingRepository } from './PairingRepository';
import { PreferenceRepository } from './PreferenceRepository';
import { ReceivedEnvelopeRepository } from './ReceivedEnvelopeRepository';
import { runSqlTransaction } from './sqlTransaction';

function createRepositories(orm: SqliteRemoteDatabase, messageChanges: MessageChange[]) {
  return {
    pairing: new PairingRepository(orm),
    messages: new MessageRepository(orm, messageChanges),
    outbox: new OutboxRepository(orm),
    receivedEnvelopes: new ReceivedEnvelopeRepository(orm),
    preferences: new PreferenceRepository(orm),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;

/** The encrypted local store. It has one connection, so transactions run one at a time. */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private readonly emitter = createNanoEvents<{ messages: (changes: MessageChange[]) => void }>();
  private readonly orm: SqliteRemoteDatabase;
  private isClosed = false;

  private constructor(private readonly connection: SqlConnection) {
    this.orm = drizzle(
      async (sql, parameters: SqlValue[]) => ({
        rows: await connection.executeQuery(sql, parameters),
      }),
      // The proxy driver reads `casing` only from its third argument.
      undefined,
      { casing: 'snake_case' },
    );
  }

  static async open(sqlDatabase: SqlDatabase, storeKey: Uint8Array): Promise<LocalDatabase> {
    const connection = await sqlDatabase.open(storeKey);
    try {
      await applyMigrations(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return new LocalDatabase(connection);
  }

  /** Commits when `task` resolves and rolls back when it rejects. Transactions do not nest. */
  runTransaction<Result>(task: (repositories: Repositories) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) throw new Error('runTransaction was called after close');
      const messageChanges: MessageChange[] = [];
      const repositories = createRepositories(this.orm, messageChanges);
      const result = await runSqlTransaction(this.connection, () => task(repositories));
      if (messageChanges.length > 0) this.emitter.emit('messages', messageChanges);
      return result;
    });
  }

  /** Calls `listener` after each commit that changed messages, before the next transaction. */
  onMessagesChanged(listener: (changes: MessageChange[]) => void): () => void {
    return this.emitter.on('messages', listener);
  }

  /** Transactions that were requested earlier finish first. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
      return this.connection.close();
    });
  }
}
