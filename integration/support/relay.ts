import { Pool, type QueryResultRow } from 'pg';

/** A running relay, which other test files may be using too. */
export interface Relay {
  readonly url: string;
  queryDatabase<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
}

export function createPool(databaseUrl: string): Pool {
  // A fault test can terminate an idle connection, which the pool then replaces.
  return new Pool({ connectionString: databaseUrl }).on('error', () => {});
}
