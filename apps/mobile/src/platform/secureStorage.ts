/** Small strings in the Keychain or Keystore. On iOS they survive an uninstall. */
export interface SecureStorage {
  /** Resolves to null when the item is absent, and rejects when storage is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
