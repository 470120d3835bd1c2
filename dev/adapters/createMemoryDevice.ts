import { v4 as generateUuid } from 'uuid';

import { FakeDevice } from './FakeDevice';
import type { FakeDatabaseOptions } from './FakeSqlDatabase';
import { createScriptedCodec, createScriptedMicrophone } from './media/scriptedMedia';

/** A device without a screen, whose storage ends with the page or process that created it. */
export function createMemoryDevice(loadSqlJs: FakeDatabaseOptions['loadSqlJs']): FakeDevice {
  const values = new Map<string, Uint8Array>();
  return new FakeDevice({
    store: {
      get: async (key) => values.get(key),
      set: async (key, value) => void values.set(key, value),
      delete: async (key) => void values.delete(key),
      keys: async () => [...values.keys()],
      entries: async () => [...values],
    },
    loadSqlJs,
    flushOn: 'close',
    media: {
      uriRegistry: { createUri: () => `file:///cache/${generateUuid()}`, revokeUri: () => {} },
      codec: createScriptedCodec(),
      microphone: createScriptedMicrophone(),
      chooseFiles: async () => [],
    },
  });
}
