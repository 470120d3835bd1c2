export interface ByteReader {
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

interface TemporaryFileReader extends ByteReader {
  close(): void;
}

/** Ciphertext in the app's private storage, excluded from backup. Paths are relative to it. */
export interface PrivateFiles {
  /** Atomic: a kill or a full disk leaves no partial file at `path`. Creates parent directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file is absent. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** The names of the entries. An absent directory has none. */
  listDirectory(path: string): Promise<string[]>;
  /** Recursive. Does nothing when the directory is absent. */
  deleteDirectory(path: string): Promise<void>;
}

/** Plaintext in the cache: what the picker, recorder and encoders produce, and what players need. */
export interface TemporaryFiles {
  openFile(uri: string): Promise<TemporaryFileReader>;
  /** Writes `parts` to a new file and returns its URI. A failure leaves no file. */
  createFile(mediaType: string, parts: AsyncIterable<Uint8Array>): Promise<string>;
  /** Does nothing when the file is absent, and never deletes outside the app's own directories. */
  deleteFile(uri: string): Promise<void>;
  /** Includes the files that libraries have left behind. */
  deleteAllFiles(): Promise<void>;
}
