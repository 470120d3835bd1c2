import { ChunkWriteError } from '../attachments/EncryptedFile';
import { MEDIA_LIMITS, type MediaKind } from '../payloads/mediaLimits';

/** A camera that stops at the limit records a few frames beyond it. */
const DURATION_TOLERANCE_MS = 999;

export type MediaError =
  | { cause: 'empty' | 'unreadable' | 'storageFull' }
  | { cause: 'tooLarge'; sizeBytes: number; maxBytes: number }
  | { cause: 'tooLong'; durationMs: number; maxDurationMs: number };

export class MediaImportError extends Error {
  constructor(readonly detail: MediaError) {
    super(`media import failed: ${JSON.stringify(detail)}`);
  }
}

export function getMediaError(error: unknown): MediaError {
  if (error instanceof MediaImportError) return error.detail;
  return { cause: error instanceof ChunkWriteError ? 'storageFull' : 'unreadable' };
}

export function assertSizeWithinLimit(kind: MediaKind, sizeBytes: number): void {
  const { maxBytes } = MEDIA_LIMITS[kind];
  if (sizeBytes === 0) throw new MediaImportError({ cause: 'empty' });
  if (sizeBytes > maxBytes) throw new MediaImportError({ cause: 'tooLarge', sizeBytes, maxBytes });
}

export function assertVideoDurationWithinLimit(durationMs: number): void {
  const { maxDurationMs } = MEDIA_LIMITS.video;
  if (!(durationMs > 0)) throw new MediaImportError({ cause: 'unreadable' });
  if (durationMs > maxDurationMs + DURATION_TOLERANCE_MS) {
    throw new MediaImportError({ cause: 'tooLong', durationMs, maxDurationMs });
  }
}
