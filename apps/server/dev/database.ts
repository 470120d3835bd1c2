import { runWithClient } from '../src/shared/database/client.js';
import { applyMigrations } from '../src/shared/database/migrations.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sotto';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Creates the database of `databaseUrl` if it is missing, and applies the migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

  await runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    // Serializes processes that start at the same time on one database.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${client.escapeIdentifier(name)}`);
  });
  await applyMigrations(databaseUrl);
}
