import { utf8 } from '@scure/base';

import type { SecureStorage } from '@/platform';

import type { Faults } from './faults';
import type { KeyValueStore } from './keyValueStore';

const KEY_PREFIX = 'secure-storage/';

export class FakeSecureStorage implements SecureStorage {
  constructor(
    private readonly store: KeyValueStore,
    private readonly faults: Faults,
    private readonly onDurableWrite: () => void,
  ) {}

  async getItem(key: string): Promise<string | null> {
    if (this.faults.isSecureStorageUnreadable.get()) {
      throw new Error(`cannot read key ${key}: secure storage is unreadable`);
    }
    const bytes = await this.store.get(KEY_PREFIX + key);
    return bytes ? utf8.encode(bytes) : null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.faults.isDiskFull.get()) throw new Error(`cannot write key ${key}: disk is full`);
    await this.store.set(KEY_PREFIX + key, utf8.decode(value));
    this.onDurableWrite();
  }

  async deleteItem(key: string): Promise<void> {
    await this.store.delete(KEY_PREFIX + key);
    this.onDurableWrite();
  }
}
