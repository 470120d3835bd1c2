import { once } from 'node:events';

import { jest } from '@jest/globals';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

import { selectBinaryValue } from '../src/shared/database/binaryValue.js';
import { createQueryPool, runTransaction } from '../src/shared/database/client.js';
import { createLogger } from '../src/shared/utils/logger.js';
import { MINUTE_MS } from './support/fixtures.js';
import { TestDatabase } from './support/TestDatabase.js';

const database = new TestDatabase();
const pool = createQueryPool(database.url, createLogger('silent'));

beforeAll(() => database.create());
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
});
afterEach(() => {
  jest.useRealTimers();
});
afterAll(async () => {
  await pool.end();
  await database.drop();
});

/** Stops reading the next acquired connection without closing it, as a network partition does. */
async function pauseNextConnection(): Promise<void> {
  const [client] = (await once(pool, 'acquire')) as [pg.PoolClient];
  client.connection.stream.pause();
}

it.each([
  ['statement', () => pool.query('select 1')],
  ['transaction', () => runTransaction(drizzle(pool), () => Promise.resolve())],
  ['binary read', () => selectBinaryValue(drizzle(pool), `select 'a'::bytea`)],
])('fails a %s without a response, and discards its connection', async (_description, runQuery) => {
  const results = Promise.allSettled([runQuery()]);
  await pauseNextConnection();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(pool.totalCount).toBe(0);
  expect(await results).toMatchObject([{ status: 'rejected' }]);
});
