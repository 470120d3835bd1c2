import type { SqlConnection } from '@/platform';

import { runSqlTransaction } from '../sqlTransaction';
import { createConversationTables } from './001-conversation';

/** Append only: SQLite's `user_version` counts the entries that a database has applied. */
export const MIGRATIONS = [createConversationTables];

export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.executeQuery('PRAGMA user_version', []);
  const appliedCount = Number(row?.[0]);
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(`user_version ${appliedCount} exceeds migration count ${MIGRATIONS.length}`);
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await runSqlTransaction(connection, () =>
      connection.executeScript(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}
