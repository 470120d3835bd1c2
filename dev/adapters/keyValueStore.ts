/** The disk of a fake device: a Map in Node, IndexedDB in the browser. */
export interface KeyValueStore {
  get(key: string): Promise<Uint8Array | undefined>;
  set(key: string, value: Uint8Array): Promise<void>;
  delete(key: string): Promise<void>;
  keys(): Promise<string[]>;
  entries(): Promise<StorageEntry[]>;
}

export type StorageEntry = [key: string, value: Uint8Array];

/** Returns the keys that start with `prefix`, without it. */
export async function listKeySuffixes(store: KeyValueStore, prefix: string): Promise<string[]> {
  const keys = await store.keys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
