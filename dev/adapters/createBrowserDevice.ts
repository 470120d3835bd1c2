import { createStore, del, entries, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { FakeDevice } from './FakeDevice';
import { createBlob } from './media/blobs';
import { browserCodec } from './media/browserCodec';
import { browserMicrophone } from './media/browserMicrophone';
import { chooseBrowserFiles } from './media/chooseBrowserFiles';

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
    media: {
      uriRegistry: {
        createUri: ({ bytes, mediaType }) => URL.createObjectURL(createBlob(bytes, mediaType)),
        revokeUri: (uri) => URL.revokeObjectURL(uri),
      },
      codec: browserCodec,
      microphone: browserMicrophone,
      chooseFiles: chooseBrowserFiles,
    },
  });
}
