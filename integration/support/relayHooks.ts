import type { QueryResultRow } from 'pg';

import { createPool, type Relay } from './relay';
import { RelayProcess, type RelayProcessOptions } from './relayProcess';

/** Returns the relay that `globalSetup` started for the whole run. */
export function setUpSharedRelay(): Relay {
  const pool = createPool(process.env.SHARED_RELAY_DATABASE_URL);
  afterAll(() => pool.end());
  return {
    url: process.env.SHARED_RELAY_URL,
    queryDatabase: async <Row extends QueryResultRow>(sql: string, parameters?: unknown[]) =>
      (await pool.query<Row>(sql, parameters)).rows,
  };
}

/** For a file that advances the relay's clock, changes its settings or reads whole tables. */
export function setUpDedicatedRelay(options?: RelayProcessOptions): RelayProcess {
  const relay = new RelayProcess(options);
  beforeAll(async () => {
    await relay.start();
    await relay.disableSynchronousCommit();
  });
  afterAll(() => relay.stop());
  return relay;
}
