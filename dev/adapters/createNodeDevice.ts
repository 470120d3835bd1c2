import initSqlJs from 'sql.js';

import { FakeDevice } from './FakeDevice';

export function createNodeDevice(): FakeDevice {
  const values = new Map<string, Uint8Array>();
  return new FakeDevice({
    store: {
      get: async (key) => values.get(key),
      set: async (key, value) => void values.set(key, value),
      delete: async (key) => void values.delete(key),
      entries: async () => [...values],
    },
    loadSqlJs: () => initSqlJs(),
    flushOn: 'close',
  });
}
