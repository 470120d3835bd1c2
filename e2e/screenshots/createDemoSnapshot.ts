import type { MediaCodec } from '../../dev/adapters';
import { createNodeDevice } from '../../dev/adapters/createNodeDevice';
import { createDemoStorage, type DemoStorage } from '../../dev/demo/createDemoStorage';
import type { RelayProcess } from '../../integration/support';
import { readSample } from '../support/samples';

/** In the order that their foreign keys require. */
const PAIRING_TABLES = ['devices', 'rooms', 'room_members'];

export interface DemoSnapshot {
  storage: DemoStorage;
  /** Today at 18:50 UTC, shortly after the last message. */
  now: number;
  /** Empties the relay and restores the pairing, whatever an earlier test sent or erased. */
  restoreRelay: () => Promise<void>;
}

export async function createDemoSnapshot(
  relay: RelayProcess,
  codec: MediaCodec,
): Promise<DemoSnapshot> {
  const startOfToday = new Date().setUTCHours(0, 0, 0, 0);
  const now = new Date(startOfToday).setUTCHours(18, 50);
  const storage = await createDemoStorage({
    relayUrl: relay.url,
    now,
    startOfToday,
    createDevice: createNodeDevice,
    codec,
    readSample,
  });
  await relay.queryDatabase('CREATE SCHEMA demo');
  for (const table of PAIRING_TABLES) {
    await relay.queryDatabase(`CREATE TABLE demo.${table} AS TABLE ${table}`);
  }

  async function restoreRelay() {
    await relay.queryDatabase(`TRUNCATE ${PAIRING_TABLES.join(', ')} CASCADE`);
    for (const table of PAIRING_TABLES) {
      await relay.queryDatabase(`INSERT INTO ${table} TABLE demo.${table}`);
    }
  }

  return { storage, now, restoreRelay };
}
