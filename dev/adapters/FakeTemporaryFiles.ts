import { concatBytes } from '@noble/hashes/utils.js';

import type { TemporaryFiles } from '@/platform';

import type { FakeProcess } from './FakeProcess';
import type { Faults } from './faults';
import { listKeySuffixes, type KeyValueStore } from './keyValueStore';
import type { MediaFile, UriRegistry } from './media/mediaBackend';

const KEY_PREFIX = 'temporary/';

export class FakeTemporaryFiles {
  constructor(
    private readonly store: KeyValueStore,
    private readonly uriRegistry: UriRegistry,
    private readonly faults: Faults,
    private readonly onDurableWrite: () => void,
  ) {}

  createAdapter(process: FakeProcess): TemporaryFiles {
    const writeFile = this.bindWriteFile(process);
    return {
      openFile: process.bindFunction(async (uri) => {
        const bytes = await this.readFile(uri);
        let isClosed = false;
        return {
          size: bytes.length,
          readBytes: process.bindFunction(async (offset: number, length: number) => {
            if (isClosed) throw new Error(`cannot read ${uri}: the reader is closed`);
            return bytes.slice(offset, offset + length);
          }),
          close: () => {
            isClosed = true;
          },
        };
      }),
      createFile: process.bindFunction(async (mediaType, parts) => {
        const buffers: Uint8Array[] = [];
        for await (const part of parts) buffers.push(new Uint8Array(part));
        return writeFile({ mediaType, bytes: concatBytes(...buffers) });
      }),
      deleteFile: process.bindFunction((uri) => this.deleteFile(uri)),
      deleteAllFiles: process.bindFunction(async () => {
        await Promise.all((await this.listUris()).map((uri) => this.deleteFile(uri)));
      }),
    };
  }

  /** Returns a function that writes a new file and resolves to its URI, until `process` is killed. */
  bindWriteFile(process: FakeProcess): (file: MediaFile) => Promise<string> {
    return process.bindFunction(async (file) => {
      if (this.faults.isDiskFull.get()) {
        throw new Error(`cannot write a temporary ${file.mediaType} file: disk is full`);
      }
      return this.storeFile(file);
    });
  }

  /** Succeeds on a full disk, for a file that a phone would have written earlier. */
  async storeFile(file: MediaFile): Promise<string> {
    const uri = this.uriRegistry.createUri(file);
    await this.store.set(KEY_PREFIX + uri, new Uint8Array(file.bytes));
    this.onDurableWrite();
    return uri;
  }

  async readFile(uri: string): Promise<Uint8Array> {
    const bytes = await this.store.get(KEY_PREFIX + uri);
    if (!bytes) throw new Error(`temporary file ${uri} does not exist`);
    return bytes;
  }

  listUris(): Promise<string[]> {
    return listKeySuffixes(this.store, KEY_PREFIX);
  }

  private async deleteFile(uri: string): Promise<void> {
    if (!(await this.listUris()).includes(uri)) return;
    this.uriRegistry.revokeUri(uri);
    await this.store.delete(KEY_PREFIX + uri);
    this.onDurableWrite();
  }
}
