import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createNanoEvents } from 'nanoevents';
import { atom, type WritableAtom } from 'nanostores';

import type { SqlConnection, SqlDatabase, SqlValue } from '@/platform';

import { HistoryRepository } from './HistoryRepository';
import type { MessageChange } from './message';
import { MessageRepository } from './MessageRepository';
import { applyMigrations } from './migrations';
import { OrphanCandidateRepository } from './OrphanCandidateRepository';
import { OutboxRepository } from './OutboxRepository';
import { PairingRepository } from './PairingRepository';
import { PreferenceRepository, type Preferences } from './PreferenceRepository';
import { ReceivedEnvelopeRepository } from './ReceivedEnvelopeRepository';
import { runSqlTransaction } from './sqlTransaction';
import { TransferRepository } from './TransferRepository';

interface TransactionChanges {
  messages: MessageChange[];
  preferences: Partial<Preferences>;
}

function createOrm(connection: SqlConnection): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters: SqlValue[]) => ({
      rows: await connection.executeQuery(sql, parameters),
    }),
    // The proxy driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

function createRepositories(orm: SqliteRemoteDatabase, changes: TransactionChanges) {
  const orphanCandidates = new OrphanCandidateRepository(orm);
  return {
    pairing: new PairingRepository(orm),
    messages: new MessageRepository(orm, orphanCandidates, changes.messages),
    history: new HistoryRepository(orm),
    outbox: new OutboxRepository(orm),
    transfers: new TransferRepository(orm),
    orphanCandidates,
    receivedEnvelopes: new ReceivedEnvelopeRepository(orm),
    preferences: new PreferenceRepository(orm, changes.preferences),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;

/** The encrypted local store. It has one connection, so transactions run one at a time. */
export class LocalDatabase {
  /** The committed preferences. A value that has not changed keeps its object identity. */
  readonly preferences: WritableAtom<Preferences>;

  private readonly mutex = new Mutex();
  private readonly emitter = createNanoEvents<{ messages: (changes: MessageChange[]) => void }>();
  private isClosed = false;

  private constructor(
    private readonly connection: SqlConnection,
    private readonly orm: SqliteRemoteDatabase,
    preferences: Preferences,
  ) {
    this.preferences = atom(preferences);
  }

  static async open(sqlDatabase: SqlDatabase, storeKey: Uint8Array): Promise<LocalDatabase> {
    const connection = await sqlDatabase.open(storeKey);
    try {
      await applyMigrations(connection);
      const orm = createOrm(connection);
      return new LocalDatabase(connection, orm, await new PreferenceRepository(orm, {}).getAll());
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  /** Commits when `task` resolves and rolls back when it rejects. Transactions do not nest. */
  runTransaction<Result>(task: (repositories: Repositories) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) throw new Error('runTransaction was called after close');
      const changes: TransactionChanges = { messages: [], preferences: {} };
      const repositories = createRepositories(this.orm, changes);
      const result = await runSqlTransaction(this.connection, () => task(repositories));
      this.publishChanges(changes);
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

  private publishChanges({ messages, preferences }: TransactionChanges): void {
    if (messages.length > 0) this.emitter.emit('messages', messages);
    if (Object.keys(preferences).length > 0) {
      this.preferences.set({ ...this.preferences.get(), ...preferences });
    }
  }
}
