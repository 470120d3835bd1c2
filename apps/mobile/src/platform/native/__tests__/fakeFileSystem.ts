/** An in-memory replacement for the part of expo-file-system that the adapters call. */

export const CACHE_URI = 'file:///app/Library/Caches';
export const DOCUMENT_URI = 'file:///app/Documents';
export const IOS_TMP_URI = 'file:///app/tmp';

export const disk = { files: new Map<string, Uint8Array>(), isFull: false, openHandleCount: 0 };

export function resetDisk(): void {
  Object.assign(disk, { files: new Map(), isFull: false, openHandleCount: 0 });
}

export function addFile(uri: string, bytes = Uint8Array.of(1)): string {
  disk.files.set(uri, bytes);
  return uri;
}

export function listFileUris(): string[] {
  return [...disk.files.keys()];
}

type Segment = string | { uri: string };

function joinSegments(segments: Segment[]): string {
  const uris = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri));
  return new URL(uris.map((uri) => uri.replace(/\/$/, '')).join('/')).href.replace(/\/$/, '');
}

abstract class Entry {
  constructor(readonly uri: string) {}

  get name(): string {
    return this.uri.replace(/\/$/, '').replace(/.*\//, '');
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri, '..');
  }
}

/** A directory exists while it contains a file. */
export class Directory extends Entry {
  readonly create = jest.fn();

  constructor(...segments: Segment[]) {
    super(`${joinSegments(segments)}/`);
  }

  get exists(): boolean {
    return this.listDescendantUris().length > 0;
  }

  list(): (File | Directory)[] {
    const names = this.listDescendantUris().map((uri) =>
      uri.slice(this.uri.length).replace(/\/.*/, '/'),
    );
    return [...new Set(names)].map((name) =>
      name.endsWith('/') ? new Directory(this, name) : new File(this, name),
    );
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listDescendantUris()) disk.files.delete(uri);
  }

  private listDescendantUris(): string[] {
    return listFileUris().filter((uri) => uri.startsWith(this.uri));
  }
}

function readContent(uri: string): Uint8Array {
  const bytes = disk.files.get(uri);
  if (!bytes) throw new Error(`${uri} does not exist`);
  return bytes;
}

class FileHandle {
  offset: number | null = 0;

  constructor(private readonly uri: string) {
    readContent(uri);
    disk.openHandleCount += 1;
  }

  readBytes(length: number): Uint8Array {
    return readContent(this.uri)
      .subarray(this.offset ?? 0)
      .slice(0, length);
  }

  writeBytes(bytes: Uint8Array): void {
    if (disk.isFull) throw new Error('No space left on device');
    disk.files.set(this.uri, Uint8Array.of(...readContent(this.uri), ...bytes));
  }

  close(): void {
    this.offset = null;
    disk.openHandleCount -= 1;
  }
}

export class File extends Entry {
  constructor(...segments: Segment[]) {
    super(joinSegments(segments));
  }

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return readContent(this.uri).length;
  }

  create(): void {
    disk.files.set(this.uri, new Uint8Array(0));
  }

  open(): FileHandle {
    return new FileHandle(this.uri);
  }

  async bytes(): Promise<Uint8Array> {
    return readContent(this.uri);
  }

  async copy(destination: File): Promise<void> {
    disk.files.set(destination.uri, readContent(this.uri));
  }

  async move(destination: File): Promise<void> {
    await this.copy(destination);
    this.delete();
  }

  delete(): void {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = { cache: new Directory(CACHE_URI), document: new Directory(DOCUMENT_URI) };
