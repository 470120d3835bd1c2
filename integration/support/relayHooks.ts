import { invariant } from 'es-toolkit';
import type { QueryResultRow } from 'pg';

import { createPool, postJson, type Relay, type RelayUrls } from './relay';
import { RelayProcess, type RelayProcessOptions } from './relayProcess';

/** Returns the relay that `globalSetup` started for the files of this Jest worker. */
export function setUpSharedRelay(): Relay {
  const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
  const relayUrls = (JSON.parse(process.env.WORKER_RELAY_URLS) as RelayUrls[])[workerIndex];
  invariant(relayUrls, `WORKER_RELAY_URLS has no entry at index ${workerIndex}`);

  const { url, databaseUrl } = relayUrls;
  const pool = createPool(databaseUrl);
  beforeAll(() => postJson(`${url}/dev/clock/reset`));
  afterAll(() => pool.end());
  return {
    url,
    advanceClock: (durationMs) => postJson(`${url}/dev/clock/advance`, { durationMs }),
    queryDatabase: async <Row extends QueryResultRow>(sql: string, parameters?: unknown[]) =>
      (await pool.query<Row>(sql, parameters)).rows,
  };
}

/** For a file that changes the relay's settings, restarts it or reads whole tables. */
export function setUpDedicatedRelay(options?: RelayProcessOptions): RelayProcess {
  const relay = new RelayProcess(options);
  beforeAll(async () => {
    await relay.start();
    await relay.disableSynchronousCommit();
  });
  afterAll(() => relay.stop());
  return relay;
}
