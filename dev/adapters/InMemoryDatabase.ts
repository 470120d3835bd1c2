import { atom } from 'nanostores';
import type { Database, Statement } from 'sql.js';

import type { SqlValue } from '@/platform';

const TRANSACTION_KEYWORD = /\b(begin|commit|end|rollback|savepoint|release)\b/i;

/** A sql.js database that knows whether a transaction is open. */
export class InMemoryDatabase {
  private readonly transactionState = atom<'open' | 'closed'>('closed');
  private readonly statementsBySql = new Map<string, Statement>();

  constructor(private readonly database: Database) {
    // Avoids an emulated file lock and journal file for every transaction.
    database.run('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY');
  }

  get isInTransaction(): boolean {
    return this.transactionState.get() === 'open';
  }

  executeSql(sql: string, parameters: SqlValue[] = []): SqlValue[][] {
    try {
      const rows =
        parameters.length > 0
          ? this.executePrepared(sql, parameters)
          : this.database.exec(sql)[0]?.values;
      // The app's schema has no BLOB column.
      return (rows ?? []) as SqlValue[][];
    } finally {
      // Skips the probe, which throws inside a transaction and is therefore slow.
      if (sql === 'BEGIN') this.transactionState.set('open');
      else if (TRANSACTION_KEYWORD.test(sql))
        this.transactionState.set(this.probeTransactionState());
    }
  }

  waitForTransactionChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.transactionState.listen(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** Rolls back an open transaction, since sql.js cannot export during one. */
  exportFile(): Uint8Array {
    if (this.isInTransaction) this.executeSql('ROLLBACK');
    // Exporting frees every statement.
    this.statementsBySql.clear();
    return this.database.export();
  }

  close(): void {
    this.database.close();
    this.transactionState.set('closed');
  }

  private executePrepared(sql: string, parameters: SqlValue[]) {
    const statement = this.statementsBySql.get(sql) ?? this.database.prepare(sql);
    this.statementsBySql.set(sql, statement);
    try {
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    } finally {
      statement.reset();
    }
  }

  /** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
  private probeTransactionState(): 'open' | 'closed' {
    try {
      this.database.run('BEGIN; ROLLBACK');
      return 'closed';
    } catch {
      return 'open';
    }
  }
}
