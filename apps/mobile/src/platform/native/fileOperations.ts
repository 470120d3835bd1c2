import { FileMode, type Directory, type File } from 'expo-file-system';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/**
 * Replaces the content of `file`, and deletes it on failure. A handle reports a full disk as an
 * error, whereas `File.write` ignores a short write on Android.
 */
export async function writeParts(
  file: File,
  parts: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  try {
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      for await (const part of parts) handle.writeBytes(part);
    } finally {
      handle.close();
    }
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}
