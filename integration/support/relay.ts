import { Pool, type QueryResultRow } from 'pg';

/** A running relay, whose tables may hold the rows of earlier tests. */
export interface Relay {
  readonly url: string;
  queryDatabase<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  advanceClock(durationMs: number): Promise<void>;
}

export interface RelayUrls {
  url: string;
  databaseUrl: string;
}

export function createPool(databaseUrl: string): Pool {
  // A fault test can terminate an idle connection, which the pool then replaces.
  return new Pool({ connectionString: databaseUrl }).on('error', () => {});
}

export async function postJson(url: string, body: object = {}): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    // The relay could close an idle connection while a busy test reuses it.
    headers: { 'Content-Type': 'application/json', Connection: 'close' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
}
