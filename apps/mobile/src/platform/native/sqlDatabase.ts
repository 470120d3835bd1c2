import { hex } from '@scure/base';
import { Directory, File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteOpenOptions } from 'expo-sqlite';

import type { SqlConnection, SqlDatabase, SqlValue } from '../sqlDatabase';
import { createPrivateDirectory, getPrivateDirectory } from './privateDirectory';

const DIRECTORY_NAME = 'database';
const FILE_NAME = 'sotto.db';
const STORE_KEY_LENGTH = 32;

const OPEN_OPTIONS: SQLiteOpenOptions = {
  // A cached connection is already keyed, so it would not verify `storeKey`.
  useNewConnection: true,
  // `executeQuery` finalizes its statements. The library's sweep also frees those that belong to
  // a full-text index, which crashes on close: https://github.com/expo/expo/issues/38168
  finalizeUnusedStatementsBeforeClosing: false,
};

// With `synchronous = NORMAL`, a power loss could undo a commit that the relay has seen the result
// of: an acknowledged message would be lost, or a message key used twice.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
`;

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

async function applyStoreKey(connection: SqlConnection, storeKey: Uint8Array): Promise<void> {
  // The x'…' form is a raw key, for which SQLCipher skips its passphrase derivation.
  await connection.executeScript(`PRAGMA key = "x'${hex.encode(storeKey)}'"`);

  // Plain SQLite ignores an unknown pragma, and would store everything unencrypted.
  const versionRows = await connection.executeQuery('PRAGMA cipher_version', []);
  if (versionRows.length === 0) {
    throw new Error('PRAGMA cipher_version is empty: expo-sqlite was built without useSQLCipher');
  }

  // SQLCipher reports a wrong key on the first read, not on `PRAGMA key`.
  await connection.executeScript('SELECT count(*) FROM sqlite_master');
}

/** SQLCipher in a directory of its own, so that one deletion also removes the WAL files. */
export function createSqlDatabase(): SqlDatabase {
  const directory = new Directory(getPrivateDirectory(), DIRECTORY_NAME);

  return {
    exists: async () => new File(directory, FILE_NAME).exists,

    async open(storeKey) {
      // SQLCipher would silently treat a key of another length as a passphrase.
      if (storeKey.length !== STORE_KEY_LENGTH) {
        throw new RangeError(`storeKey length is ${storeKey.length}, expected ${STORE_KEY_LENGTH}`);
      }
      await createPrivateDirectory();
      const database = await openDatabaseAsync(FILE_NAME, OPEN_OPTIONS, directory.uri);
      const connection = createConnection(database);
      try {
        await applyStoreKey(connection, storeKey);
        await connection.executeScript(CONNECTION_PRAGMAS);
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },

    async delete() {
      if (directory.exists) directory.delete();
    },
  };
}
