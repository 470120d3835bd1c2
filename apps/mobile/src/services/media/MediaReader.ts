import { base64 } from '@scure/base';
import QuickLRU from 'quick-lru';

import type { StoredFile } from '@/storage';

import { EncryptedFile } from '../attachments/EncryptedFile';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';
import { throwIfAborted } from '../shared/throwIfAborted';
import { deleteTemporaryFiles } from './temporaryFiles';

const THUMBNAIL_CACHE_SIZE = 100;

/** Decrypts media for display. */
export class MediaReader {
  private readonly thumbnailUris = new QuickLRU<string, string>({ maxSize: THUMBNAIL_CACHE_SIZE });

  constructor(private readonly context: ConversationContext) {}

  getCachedThumbnailUri(id: string): string | undefined {
    return this.thumbnailUris.get(id);
  }

  /** A data URI, so that no thumbnail touches the disk. Null while its chunk is not readable. */
  async readThumbnailUri(file: StoredFile): Promise<string | null> {
    const cachedUri = this.thumbnailUris.get(file.id);
    if (cachedUri) return cachedUri;

    const jpeg = await new EncryptedFile(this.context, file).readThumbnail().catch(() => null);
    if (!jpeg) return null;
    const uri = `data:image/jpeg;base64,${base64.encode(jpeg)}`;
    this.thumbnailUris.set(file.id, uri);
    return uri;
  }

  /** Decrypts to a temporary file, which is deleted when `closeSignal` aborts or the app locks. */
  async openFile(file: StoredFile, closeSignal: AbortSignal): Promise<string> {
    const { temporaryFiles } = this.context.adapters;
    const signal = AbortSignal.any([closeSignal, this.context.stopSignal]);
    const content = new EncryptedFile(this.context, file).readContent(signal);
    const uri = await temporaryFiles.createFile(file.attachment.mediaType, content);

    runOnAbort(signal, [() => void deleteTemporaryFiles(temporaryFiles, [uri])]);
    throwIfAborted(signal);
    return uri;
  }
}
