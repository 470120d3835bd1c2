import { Directory, File } from 'expo-file-system';

import type { PrivateFiles } from '../fileStorage';
import { deleteIfPresent, writeParts } from './fileOperations';
import { createPrivateDirectory, getPrivateDirectory } from './privateDirectory';

const PARTIAL_FILE_SUFFIX = '.partial';

/**
 * `move` and `bytes` run on a native thread, and every chunk passes through one of them. A loop over
 * chunks therefore returns to the event loop on each iteration, although handles and the chunk
 * cipher are synchronous. `moveSync` or `bytesSync` would block the interface for the whole file.
 */
export const privateFiles: PrivateFiles = {
  async writeFile(path, bytes) {
    const file = new File(getPrivateDirectory(), path);
    if (!file.parentDirectory.exists) await createPrivateDirectory();

    const partialFile = new File(getPrivateDirectory(), path + PARTIAL_FILE_SUFFIX);
    await writeParts(partialFile, [bytes]);
    await partialFile.move(file, { overwrite: true });
  },

  async readFile(path) {
    const file = new File(getPrivateDirectory(), path);
    return file.exists ? file.bytes() : null;
  },

  async listDirectory(path) {
    const directory = new Directory(getPrivateDirectory(), path);
    if (!directory.exists) return [];
    return directory
      .list()
      .map((entry) => entry.name)
      .filter((name) => !name.endsWith(PARTIAL_FILE_SUFFIX));
  },

  async deleteDirectory(path) {
    deleteIfPresent(new Directory(getPrivateDirectory(), path));
  },
};
