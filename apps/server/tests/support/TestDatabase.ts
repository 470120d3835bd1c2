import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import pg from 'pg';

import { DEFAULT_DATABASE_URL, prepareDatabase, replaceDatabaseName } from '../../dev/database.js';
import { runWithClient } from '../../src/shared/database/client.js';

const POLL_INTERVAL_MS = 10;

const SERVER_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

async function runAdminQuery(statement: string): Promise<void> {
  await runWithClient(replaceDatabaseName(SERVER_URL, 'postgres'), (client) =>
    client.query(statement),
  );
}

/** A uniquely named database on the PostgreSQL server of DATABASE_URL, with fault injection. */
export class TestDatabase {
  private readonly name = `sotto_test_${randomUUID().replaceAll('-', '')}`;
  readonly url = replaceDatabaseName(SERVER_URL, this.name);
  // An outage terminates the idle connection, which the pool then replaces.
  private readonly pool = new pg.Pool({ connectionString: this.url }).on('error', () => {});

  /** Creates and migrates the database. Its commits do not wait for the disk. */
  async create(): Promise<void> {
    await prepareDatabase(this.url);
    await runAdminQuery(`alter database ${this.name} set synchronous_commit = off`);
  }

  async queryRows<Row extends pg.QueryResultRow>(
    statement: string,
    values?: unknown[],
  ): Promise<Row[]> {
    const { rows } = await this.pool.query<Row>(statement, values);
    return rows;
  }

  /** Repeats `statement` until it returns a row. */
  async waitForRow<Row extends pg.QueryResultRow>(statement: string): Promise<Row> {
    const [row] = await this.queryRows<Row>(statement);
    if (row) return row;

    await setTimeout(POLL_INTERVAL_MS);
    return this.waitForRow(statement);
  }

  /** The other tables follow by cascade. */
  async deleteAllRows(): Promise<void> {
    await this.queryRows('delete from envelopes; delete from rooms');
    // Locks the rows in the order of a running relay's presence update, which avoids a deadlock.
    await this.queryRows('select from devices order by id for update; delete from devices');
  }

  async countRows(tableName: string): Promise<number> {
    const rows = await this.queryRows(`select from ${tableName}`);
    return rows.length;
  }

  /** Covers every table of the schema, and omits the empty ones. */
  async countRowsByTable(): Promise<Record<string, number>> {
    const tables = await this.queryRows<{ name: string }>(
      `select tablename as name from pg_tables where schemaname = 'public'`,
    );
    const rowCounts: Record<string, number> = {};
    for (const { name } of tables) {
      const rowCount = await this.countRows(name);
      if (rowCount > 0) rowCounts[name] = rowCount;
    }
    return rowCounts;
  }

  /** Serializes every row of every table. */
  async dumpTables(): Promise<string> {
    const rows = await this.queryRows<{ xml: string }>(
      `select table_to_xml(quote_ident(tablename)::regclass, true, false, '') as xml
       from pg_tables where schemaname = 'public' order by tablename`,
    );
    return rows.map(({ xml }) => xml).join('');
  }

  /** Makes each insert into `tableName` fail during `task`, with an error that quotes the row. */
  async runWithFailingInserts<Result>(tableName: string, task: () => Promise<Result>) {
    await this.queryRows(`alter table ${tableName} add constraint fault check (false) not valid`);
    return task().finally(() => this.queryRows(`alter table ${tableName} drop constraint fault`));
  }

  async runWithMissingTable<Result>(tableName: string, task: () => Promise<Result>) {
    await this.queryRows(`alter table ${tableName} rename to missing`);
    return task().finally(() => this.queryRows(`alter table missing rename to ${tableName}`));
  }

  /** Blocks every statement on `tableName` during `task`. */
  runWithLockedTable(tableName: string, task: () => Promise<void>): Promise<void> {
    return runWithClient(this.url, async (client) => {
      await client.query(`begin; lock table ${tableName}`);
      await task();
    });
  }

  /** Resolves with the PostgreSQL process id of a statement that waits for a lock. */
  async waitForBlockedStatement(): Promise<number> {
    const { pid } = await this.waitForRow<{ pid: number }>(
      `select pid from pg_stat_activity where datname = '${this.name}' and wait_event_type = 'Lock'`,
    );
    return pid;
  }

  async terminateBlockedStatement(): Promise<void> {
    await this.queryRows(`select pg_terminate_backend(${await this.waitForBlockedStatement()})`);
  }

  /** Terminates every connection, and refuses new ones during `task`. */
  async runDuringOutage<Result>(task: () => Promise<Result>): Promise<Result> {
    await runAdminQuery(`alter database ${this.name} allow_connections false`);
    await runAdminQuery(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${this.name}'`,
    );
    try {
      return await task();
    } finally {
      await runAdminQuery(`alter database ${this.name} allow_connections true`);
    }
  }

  async drop(): Promise<void> {
    await this.pool.end();
    await runAdminQuery(`drop database if exists ${this.name} with (force)`);
  }
}
