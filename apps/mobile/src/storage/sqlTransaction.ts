import type { SqlConnection } from '@/platform';

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not hide `error`.
    await connection.executeScript('ROLLBACK').catch(() => {});
    throw error;
  }
}
