import type { ByteReader, TemporaryFiles } from '@/platform';

/** Opens a temporary file for the duration of `task`. */
export async function readTemporaryFile<Result>(
  temporaryFiles: TemporaryFiles,
  uri: string,
  task: (reader: ByteReader) => Result | Promise<Result>,
): Promise<Result> {
  const reader = await temporaryFiles.openFile(uri);
  try {
    return await task(reader);
  } finally {
    reader.close();
  }
}

/** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
export async function deleteTemporaryFiles(
  temporaryFiles: TemporaryFiles,
  uris: string[],
): Promise<void> {
  await Promise.allSettled(uris.map((uri) => temporaryFiles.deleteFile(uri)));
}
