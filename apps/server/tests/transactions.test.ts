import { drizzle } from 'drizzle-orm/node-postgres';

import { prepareDatabase } from '../dev/database.js';
import { createPool, runTransaction } from '../src/shared/database/client.js';
import { createLogger } from '../src/shared/utils/logger.js';
import { TestDatabase } from './support/TestDatabase.js';

const database = new TestDatabase();
const pool = createPool(database.url, createLogger('silent'));

beforeAll(() => prepareDatabase(database.url));

afterAll(async () => {
  await pool.end();
  await database.drop();
});

describe('runTransaction', () => {
  it('releases its pool client when the connection is lost before begin', async () => {
    pool.on('acquire', (client) => client.connection.stream.destroy());

    await expect(runTransaction(drizzle(pool), () => Promise.resolve())).rejects.toThrow('begin');

    expect(pool.totalCount).toBe(0);
  });
});
