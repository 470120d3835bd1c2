import { createStore, del, entries, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { FakeDevice } from './FakeDevice';
import { createMemoryStore } from './keyValueStore';
import { createBlob } from './media/blobs';
import { browserCodec } from './media/browserCodec';
import { browserMicrophone } from './media/browserMicrophone';
import { chooseBrowserFiles } from './media/chooseBrowserFiles';
import type { MediaBackend } from './media/mediaBackend';
import { deriveLowCostArgon2id } from './sodiumCrypto';

const BROWSER_MEDIA: MediaBackend = {
  uriRegistry: {
    createUri: ({ bytes, mediaType }) => URL.createObjectURL(createBlob(bytes, mediaType)),
    revokeUri: (uri) => URL.revokeObjectURL(uri),
  },
  codec: browserCodec,
  microphone: browserMicrophone,
  chooseFiles: chooseBrowserFiles,
};

export function loadBrowserSqlJs() {
  return initSqlJs({ locateFile: () => sqlWasmUrl });
}

/** Each `deviceName` has an IndexedDB database of its own. */
export function createBrowserDevice(deviceName: string): FakeDevice {
  const objectStore = createStore(`sotto-preview/${deviceName}`, 'files');
  return new FakeDevice({
    store: {
      get: (key) => get<Uint8Array>(key, objectStore),
      set: (key, value) => set(key, value, objectStore),
      delete: (key) => del(key, objectStore),
      keys: () => keys<string>(objectStore),
      entries: () => entries<string, Uint8Array>(objectStore),
    },
    loadSqlJs: loadBrowserSqlJs,
    flushOn: 'commit',
    media: BROWSER_MEDIA,
  });
}

/** A device for end-to-end tests: its storage is in memory, and its Argon2id is low-cost. */
export function createBrowserTestDevice(): FakeDevice {
  const device = new FakeDevice({
    store: createMemoryStore(),
    loadSqlJs: loadBrowserSqlJs,
    flushOn: 'close',
    media: BROWSER_MEDIA,
  });
  device.deriveArgon2id = deriveLowCostArgon2id;
  return device;
}
