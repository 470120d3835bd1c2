import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

import { selectBinaryValue } from '../src/shared/database/binaryValue.js';
import { createPool, runTransaction } from '../src/shared/database/client.js';
import { createLogger } from '../src/shared/utils/logger.js';
import { TestDatabase } from './support/TestDatabase.js';

const database = new TestDatabase();
const pool = createPool(database.url, createLogger('silent'));

beforeAll(() => database.create());

afterAll(async () => {
  await pool.end();
  await database.drop();
});

function destroyNextConnection(): void {
  pool.once('acquire', (client: pg.PoolClient) => client.connection.stream.destroy());
}

describe('runTransaction', () => {
  it('releases its pool client when the connection is lost before begin', async () => {
    destroyNextConnection();

    await expect(runTransaction(drizzle(pool), () => Promise.resolve())).rejects.toThrow('begin');

    expect(pool.totalCount).toBe(0);
  });
});

describe('selectBinaryValue', () => {
  const selectChunk = () =>
    selectBinaryValue(drizzle(pool), 'select ciphertext from attachment_chunks');

  it('discards its pool client when the backend is terminated during the query', async () => {
    let clientCountAtRejection;

    await database.runWithLockedTable('attachment_chunks', async () => {
      [clientCountAtRejection] = await Promise.all([
        selectChunk().catch(() => pool.totalCount),
        database.terminateBlockedStatement(),
      ]);
    });

    expect(clientCountAtRejection).toBe(0);
  });

  it('discards its pool client when the socket closes without an error message', async () => {
    destroyNextConnection();

    await expect(selectChunk()).rejects.toThrow('Connection terminated');

    expect(pool.totalCount).toBe(0);
  });
});
