import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import { FakeDevice } from './FakeDevice';
import { createScriptedCodec, createScriptedMicrophone } from './media/scriptedMedia';

export function createNodeDevice(): FakeDevice {
  const values = new Map<string, Uint8Array>();
  return new FakeDevice({
    store: {
      get: async (key) => values.get(key),
      set: async (key, value) => void values.set(key, value),
      delete: async (key) => void values.delete(key),
      keys: async () => [...values.keys()],
      entries: async () => [...values],
    },
    loadSqlJs: () => initSqlJs(),
    flushOn: 'close',
    media: {
      uriRegistry: { createUri: () => `file:///cache/${randomUUID()}`, revokeUri: () => {} },
      codec: createScriptedCodec(),
      microphone: createScriptedMicrophone(),
      chooseFiles: async () => [],
    },
  });
}
