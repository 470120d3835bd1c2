/** The disk of a fake device: a Map in Node, IndexedDB in the browser. */
export interface KeyValueStore {
  get(key: string): Promise<Uint8Array | undefined>;
  set(key: string, value: Uint8Array): Promise<void>;
  delete(key: string): Promise<void>;
  entries(): Promise<StorageEntry[]>;
}

export type StorageEntry = [key: string, value: Uint8Array];
