import { difference, forEachAsync } from 'es-toolkit';

import type { AttachmentApi } from '@/relay';
import type { Transfer } from '@/storage';

import { throwIfAborted } from '../shared/throwIfAborted';
import type { EncryptedFile } from './EncryptedFile';

// Parallel chunks hide the round trip, but a dropped connection wastes all that are in flight.
// A phone's uplink is the slower direction.
const UPLOAD_CONCURRENCY = 4;
const DOWNLOAD_CONCURRENCY = 6;

interface CopyOptions {
  api: AttachmentApi;
  transfer: Transfer;
  file: EncryptedFile;
  signal: AbortSignal;
  /** Called at the start and after each chunk, with the share that the destination holds. */
  onProgress: (fraction: number) => void;
}

/** Uploads or downloads the chunks that the destination lacks, so a repeated call resumes. */
export async function copyMissingChunks(options: CopyOptions): Promise<void> {
  const { api, transfer, file, signal, onProgress } = options;
  const storedIndexes = transfer.isOutgoing
    ? await api.listChunks(transfer.attachmentId, signal)
    : await file.listStoredChunks();
  const missingIndexes = difference(file.chunkIndexes, storedIndexes);

  let missingCount = missingIndexes.length;
  const reportProgress = () => onProgress(1 - missingCount / file.chunkIndexes.length);
  reportProgress();
  await forEachAsync(
    missingIndexes,
    async (chunkIndex) => {
      throwIfAborted(signal);
      await copyChunk(options, chunkIndex);
      throwIfAborted(signal);
      missingCount--;
      reportProgress();
    },
    { concurrency: transfer.isOutgoing ? UPLOAD_CONCURRENCY : DOWNLOAD_CONCURRENCY },
  );
}

async function copyChunk({ api, transfer, file, signal }: CopyOptions, chunkIndex: number) {
  const { attachmentId, isOutgoing } = transfer;
  if (isOutgoing) {
    await api.uploadChunk(attachmentId, chunkIndex, await file.readCiphertext(chunkIndex), signal);
  } else {
    const ciphertext = await api.downloadChunk(attachmentId, chunkIndex, signal);
    await file.verifyAndWriteCiphertext(chunkIndex, ciphertext, signal);
  }
}
