import { createStore, del, entries, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { FakeDevice } from './FakeDevice';

/** Each `deviceName` has an IndexedDB database of its own. */
export function createBrowserDevice(deviceName: string): FakeDevice {
  const objectStore = createStore(`sotto-preview/${deviceName}`, 'files');
  return new FakeDevice({
    store: {
      get: (key) => get<Uint8Array>(key, objectStore),
      set: (key, value) => set(key, value, objectStore),
      delete: (key) => del(key, objectStore),
      entries: () => entries<string, Uint8Array>(objectStore),
    },
    loadSqlJs: () => initSqlJs({ locateFile: () => sqlWasmUrl }),
    flushOn: 'commit',
  });
}
