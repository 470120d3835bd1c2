import sodium from 'libsodium-wrappers-sumo';
import type { SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlDatabase, SqlValue } from '@/platform';

import type { Faults } from './faults';
import { InMemoryDatabase } from './InMemoryDatabase';
import type { KeyValueStore } from './keyValueStore';
import { waitUntilFalse } from './media/waitUntilFalse';
import { decryptFile, encryptFile } from './sodiumCrypto';

const FILE_KEY = 'database';
const WRITE_STATEMENT =
  /\b(insert|update|delete|replace into|create|alter|drop|vacuum)\b|user_version\s*=/i;
const ROLLBACK_STATEMENT = /^\s*rollback\s*;?\s*$/i;

export interface FakeDatabaseOptions {
  store: KeyValueStore;
  loadSqlJs: () => Promise<SqlJsStatic>;
  /**
   * When the encrypted file is written to `store`, which costs O(database size). A browser page
   * can unload at any time and needs `commit`. In Node, `close` also covers a simulated kill.
   */
  flushOn: 'commit' | 'close';
}

interface OpenFile {
  database: InMemoryDatabase;
  storeKey: Uint8Array;
  hasUncommittedWrites: boolean;
}

/** Replaces SQLCipher: a sql.js database whose file is a secretbox under the store key. */
export class FakeSqlDatabase implements SqlDatabase {
  private openFile: OpenFile | null = null;

  constructor(
    private readonly options: FakeDatabaseOptions,
    private readonly faults: Faults,
    private readonly onDurableWrite: () => void,
  ) {}

  async exists(): Promise<boolean> {
    return (await this.options.store.get(FILE_KEY)) !== undefined;
  }

  async open(storeKey: Uint8Array): Promise<SqlConnection> {
    const [sqlJs] = await Promise.all([this.options.loadSqlJs(), sodium.ready]);
    await this.closeConnection();
    const ciphertext = await this.options.store.get(FILE_KEY);
    if (!ciphertext) this.assertDiskHasSpace();
    const plaintext = ciphertext && decryptFile(ciphertext, storeKey);
    const file = {
      database: new InMemoryDatabase(new sqlJs.Database(plaintext)),
      // Copied, because the caller may zero its key.
      storeKey: Uint8Array.from(storeKey),
      hasUncommittedWrites: false,
    };
    this.openFile = file;
    if (!ciphertext) await this.writeFile(file);

    return {
      executeQuery: (sql, parameters) => this.executeSql(file, sql, parameters),
      executeScript: async (sql) => {
        await this.executeSql(file, sql);
      },
      close: async () => {
        if (this.openFile === file) await this.closeConnection();
      },
    };
  }

  async delete(): Promise<void> {
    await this.closeConnection();
    if (!(await this.exists())) return;
    await this.options.store.delete(FILE_KEY);
    this.onDurableWrite();
  }

  /** Closes the open connection, if any, and discards its open transaction. */
  async closeConnection(): Promise<void> {
    const file = this.openFile;
    if (!file) return;
    this.openFile = null;
    const pendingWrite = this.options.flushOn === 'close' ? this.writeFile(file) : null;
    file.database.close();
    await pendingWrite;
  }

  /** Brings the stored file up to date, as soon as no transaction is open. */
  async flushFile(): Promise<void> {
    while (this.openFile?.database.isInTransaction) {
      await this.openFile.database.waitForTransactionChange();
    }
    if (this.openFile) await this.writeFile(this.openFile);
  }

  /** Reads through the app's own connection, so uncommitted rows are included. */
  queryOpenConnection(sql: string, parameters: SqlValue[]): SqlValue[][] {
    if (!this.openFile) throw new Error(`cannot run "${sql}": the database is not open`);
    return this.openFile.database.executeSql(sql, parameters);
  }

  private async executeSql(file: OpenFile, sql: string, parameters?: SqlValue[]) {
    const { isDatabaseStalled } = this.faults;
    if (isDatabaseStalled.get()) await waitUntilFalse(isDatabaseStalled);
    if (this.openFile !== file) throw new Error(`cannot run "${sql}": the connection is closed`);
    const isWrite = WRITE_STATEMENT.test(sql);
    if (isWrite) this.assertDiskHasSpace();

    const rows = file.database.executeSql(sql, parameters);

    if (isWrite) file.hasUncommittedWrites = true;
    if (ROLLBACK_STATEMENT.test(sql)) file.hasUncommittedWrites = false;
    if (file.hasUncommittedWrites && !file.database.isInTransaction) {
      file.hasUncommittedWrites = false;
      if (this.options.flushOn === 'commit') await this.writeFile(file);
      this.onDurableWrite();
    }
    return rows;
  }

  private writeFile({ database, storeKey }: OpenFile): Promise<void> {
    return this.options.store.set(FILE_KEY, encryptFile(database.exportFile(), storeKey));
  }

  private assertDiskHasSpace(): void {
    if (this.faults.isDiskFull.get()) throw new Error('database or disk is full');
  }
}
