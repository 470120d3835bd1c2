import { v4 as generateUuid } from 'uuid';

import { FakeDevice } from './FakeDevice';
import type { FakeDatabaseOptions } from './FakeSqlDatabase';
import { createMemoryStore } from './keyValueStore';
import { createScriptedCodec, createScriptedMicrophone } from './media/scriptedMedia';

/** A device without a screen, whose storage ends with the page or process that created it. */
export function createMemoryDevice(loadSqlJs: FakeDatabaseOptions['loadSqlJs']): FakeDevice {
  return new FakeDevice({
    store: createMemoryStore(),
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
