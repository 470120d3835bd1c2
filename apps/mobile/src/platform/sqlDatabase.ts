export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes access to it. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, each as an array in column order. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The app's single encrypted database file. */
export interface SqlDatabase {
  exists(): Promise<boolean>;
  /** Opens the database, or creates it. Rejects when `storeKey` does not decrypt it. */
  open(storeKey: Uint8Array): Promise<SqlConnection>;
  /** Deletes the database with its journal files. Does nothing when it is absent. */
  delete(): Promise<void>;
}
