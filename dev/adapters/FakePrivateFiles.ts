import type { PrivateFiles } from '@/platform';

import type { Faults } from './faults';
import { listKeySuffixes, type KeyValueStore } from './keyValueStore';

const KEY_PREFIX = 'private/';

export class FakePrivateFiles implements PrivateFiles {
  constructor(
    private readonly store: KeyValueStore,
    private readonly faults: Faults,
    private readonly onDurableWrite: () => void,
  ) {}

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    if (this.faults.isDiskFull.get()) throw new Error(`cannot write ${path}: disk is full`);
    // Copied, because the caller may reuse its buffer.
    await this.store.set(KEY_PREFIX + path, new Uint8Array(bytes));
    this.onDurableWrite();
  }

  async readFile(path: string): Promise<Uint8Array | null> {
    const bytes = await this.store.get(KEY_PREFIX + path);
    return bytes ? new Uint8Array(bytes) : null;
  }

  async listDirectory(path: string): Promise<string[]> {
    const relativePaths = await listKeySuffixes(this.store, `${KEY_PREFIX}${path}/`);
    return [...new Set(relativePaths.map((relativePath) => relativePath.replace(/\/.*/, '')))];
  }

  /** Counts as one durable write. */
  async deleteDirectory(path: string): Promise<void> {
    const prefix = `${KEY_PREFIX}${path}/`;
    const relativePaths = await listKeySuffixes(this.store, prefix);
    if (relativePaths.length === 0) return;
    await Promise.all(
      relativePaths.map((relativePath) => this.store.delete(prefix + relativePath)),
    );
    this.onDurableWrite();
  }

  listPaths(): Promise<string[]> {
    return listKeySuffixes(this.store, KEY_PREFIX);
  }
}
