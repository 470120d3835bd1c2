/** The disk of a fake device: IndexedDB in the preview, a Map in tests. */
export interface KeyValueStore {
  get(key: string): Promise<Uint8Array | undefined>;
  set(key: string, value: Uint8Array): Promise<void>;
  delete(key: string): Promise<void>;
  keys(): Promise<string[]>;
  entries(): Promise<StorageEntry[]>;
}

export type StorageEntry = [key: string, value: Uint8Array];

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, Uint8Array>();
  return {
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
    entries: async () => [...values],
  };
}

/** Returns the keys that start with `prefix`, without it. */
export async function listKeySuffixes(store: KeyValueStore, prefix: string): Promise<string[]> {
  const keys = await store.keys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
