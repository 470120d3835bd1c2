import { applyMigrations } from '../src/shared/database/migrations.js';
import { TestDatabase } from './support/TestDatabase.js';

const JOURNAL_TABLE = 'drizzle.__drizzle_migrations';

const database = new TestDatabase();

afterAll(() => database.drop());

it('applies each migration once when several connections migrate an empty database', async () => {
  await database.create();
  const expectedCount = await database.countRows(JOURNAL_TABLE);
  await database.queryRows('drop schema public, drizzle cascade; create schema public');

  await Promise.all(Array.from({ length: 4 }, () => applyMigrations(database.url)));

  expect(await database.countRows(JOURNAL_TABLE)).toBe(expectedCount);
});
