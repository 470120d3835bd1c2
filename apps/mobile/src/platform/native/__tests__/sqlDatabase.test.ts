import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlValue } from '../../sqlDatabase';
import { createPrivateDirectory } from '../privateDirectory';
import { createSqlDatabase } from '../sqlDatabase';

const STORE_KEY = new Uint8Array(32).fill(0xab);
const DIRECTORY_URI = 'file:///documents/private/database';
const DATABASE_URI = `${DIRECTORY_URI}/sotto.db`;

let mockFileUris: string[];
let mockDatabase: ReturnType<typeof createMockDatabase>;

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));
jest.mock('expo-file-system', () => {
  class MockEntry {
    readonly uri: string;

    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
    }

    get exists() {
      return mockFileUris.some((uri) => uri.startsWith(this.uri));
    }

    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      mockFileUris = mockFileUris.filter((uri) => !uri.startsWith(this.uri));
    }
  }
  return { Directory: MockEntry, File: MockEntry };
});
jest.mock('../privateDirectory', () => ({
  getPrivateDirectory: () => ({ uri: 'file:///documents/private' }),
  createPrivateDirectory: jest.fn(),
}));

/** Records each statement, and answers it with its entry in `results` or with no rows. */
function createMockDatabase() {
  const executedSql: string[] = [];
  const results = new Map<string, SqlValue[][] | Error>([['PRAGMA cipher_version', [['4.7.0']]]]);
  const bindParameters = jest.fn();
  const finalizeAsync = jest.fn();

  async function execAsync(sql: string) {
    executedSql.push(sql);
    const result = results.get(sql) ?? [];
    if (result instanceof Error) throw result;
    return result;
  }

  async function prepareAsync(sql: string) {
    async function executeForRawResultAsync(parameters: SqlValue[]) {
      bindParameters(parameters);
      const rows = await execAsync(sql);
      return { getAllAsync: async () => rows };
    }
    return { executeForRawResultAsync, finalizeAsync };
  }

  return {
    executedSql,
    results,
    bindParameters,
    finalizeAsync,
    execAsync,
    prepareAsync,
    closeAsync: jest.fn(),
  };
}

function openDatabase(storeKey = STORE_KEY) {
  return createSqlDatabase().open(storeKey);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFileUris = [];
  mockDatabase = createMockDatabase();
});

describe('open', () => {
  it('opens an uncached connection in the database directory', async () => {
    await openDatabase();

    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'sotto.db',
      expect.objectContaining({ useNewConnection: true }),
      DIRECTORY_URI,
    );
  });

  it('creates no file when the backup exclusion fails', async () => {
    jest.mocked(createPrivateDirectory).mockRejectedValueOnce(new Error('exclusion failed'));

    await expect(openDatabase()).rejects.toThrow('exclusion failed');

    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });

  it('sets the raw key before any other statement', async () => {
    await openDatabase();

    expect(mockDatabase.executedSql[0]).toBe(`PRAGMA key = "x'${'ab'.repeat(32)}'"`);
  });

  it.each(['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON'])(
    'sets %s',
    async (pragma) => {
      await openDatabase();

      expect(mockDatabase.executedSql.join()).toContain(`PRAGMA ${pragma}`);
    },
  );

  it('rejects a key of the wrong length without creating a file', async () => {
    await expect(openDatabase(new Uint8Array(16))).rejects.toThrow('storeKey length is 16');

    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });

  it('rejects a wrong key and closes the connection', async () => {
    const error = new Error('file is not a database');
    mockDatabase.results.set('SELECT count(*) FROM sqlite_master', error);

    await expect(openDatabase()).rejects.toBe(error);

    expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
  });

  it('rejects a build without SQLCipher before it writes anything', async () => {
    mockDatabase.results.set('PRAGMA cipher_version', []);

    await expect(openDatabase()).rejects.toThrow('built without useSQLCipher');

    expect(mockDatabase.executedSql.at(-1)).toBe('PRAGMA cipher_version');
  });
});

describe('executeQuery', () => {
  const SQL = 'SELECT id, body FROM messages WHERE sequence > ?';

  it('returns rows as arrays in column order', async () => {
    const connection = await openDatabase();
    mockDatabase.results.set(SQL, [['message-1', null]]);

    const rows = await connection.executeQuery(SQL, [7]);

    expect(rows).toEqual([['message-1', null]]);
  });

  it('binds the parameters', async () => {
    const connection = await openDatabase();

    await connection.executeQuery(SQL, [7]);

    expect(mockDatabase.bindParameters).toHaveBeenLastCalledWith([7]);
  });

  it('finalizes a statement that fails', async () => {
    const connection = await openDatabase();
    mockDatabase.results.set(SQL, new Error('disk I/O error'));
    mockDatabase.finalizeAsync.mockClear();

    await expect(connection.executeQuery(SQL, [7])).rejects.toThrow('disk I/O error');

    expect(mockDatabase.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('exists', () => {
  it('is false on a new install', async () => {
    await expect(createSqlDatabase().exists()).resolves.toBe(false);
  });

  it('is true when the database file is present', async () => {
    mockFileUris = [DATABASE_URI];

    await expect(createSqlDatabase().exists()).resolves.toBe(true);
  });
});

describe('delete', () => {
  it('removes the database with its journal files and nothing else', async () => {
    const unrelatedUri = 'file:///documents/private/unrelated.txt';
    mockFileUris = [DATABASE_URI, `${DATABASE_URI}-wal`, `${DATABASE_URI}-shm`, unrelatedUri];

    await createSqlDatabase().delete();

    expect(mockFileUris).toEqual([unrelatedUri]);
  });

  it('succeeds when the database is absent', async () => {
    await expect(createSqlDatabase().delete()).resolves.toBeUndefined();
  });
});
