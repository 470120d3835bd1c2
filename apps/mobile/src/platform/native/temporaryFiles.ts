import { File, FileMode, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '../fileStorage';
import { deleteIfPresent, writeParts } from './fileOperations';
import { allocateTemporaryFile, listPlaintextEntries } from './plaintextLocations';

export const temporaryFiles: TemporaryFiles = {
  async openFile(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async readBytes(offset, length) {
        // On iOS, a seek on a closed handle raises an Objective-C exception instead of an error.
        if (handle.offset === null) throw new Error('readBytes was called after close');
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  async createFile(mediaType, parts) {
    const file = allocateTemporaryFile(mediaType);
    await writeParts(file, parts);
    return file.uri;
  },

  async deleteFile(uri) {
    // The constructor resolves `..` segments. Every adapter returns its files in the cache.
    const file = new File(uri);
    if (file.uri.startsWith(Paths.cache.uri)) deleteIfPresent(file);
  },

  async deleteAllFiles() {
    // One promise for each entry, so that a failed deletion does not skip the others.
    await Promise.all(listPlaintextEntries().map(async (entry) => deleteIfPresent(entry)));
  },
};
