import { atom } from 'nanostores';

import { getFileDirectory } from '../attachments/EncryptedFile';
import type { SendService } from '../messaging/SendService';
import { normalizeText } from '../payloads/text';
import type { ConversationContext } from '../shared/conversationContext';
import { getMediaError, type MediaError } from './mediaError';
import { MediaImport } from './MediaImport';
import type { MediaSelection, SelectedItem } from './MediaSelection';

const WRITE_CHECK_SIZE = 4 * 1024 * 1024;

/** A full disk is transient. Every other error is a property of the file. */
export function isSendableItem({ error }: SelectedItem): boolean {
  return error === null || error.cause === 'storageFull';
}

/** Turns the selection into queued messages. */
export class MediaSender {
  readonly preparation = atom<{ itemUri: string; fraction: number } | null>(null);

  constructor(
    private readonly context: ConversationContext,
    private readonly selection: MediaSelection,
    private readonly sender: SendService,
  ) {}

  /**
   * Each item leaves the selection when it is queued, and the first takes the caption with it.
   * One that fails stays, with its error. Rejects only with TextTooLongError, before any work.
   */
  async sendSelection(cancelSignal: AbortSignal): Promise<void> {
    if (this.preparation.get()) return;
    const signal = AbortSignal.any([cancelSignal, this.context.stopSignal]);
    try {
      for (const item of this.selection.state.get().items.filter(isSendableItem)) {
        if (!signal.aborted) await this.sendItem(item, signal);
      }
    } finally {
      this.preparation.set(null);
    }
  }

  private async sendItem(item: SelectedItem, signal: AbortSignal): Promise<void> {
    const caption = normalizeText(this.selection.state.get().caption);
    const onProgress = (fraction: number) => this.preparation.set({ itemUri: item.uri, fraction });
    const mediaImport = new MediaImport(this.context, {
      signal,
      onProgress,
      saveReference: (file) =>
        this.context.database.runTransaction((repositories) =>
          this.sender.queueNewMessage(repositories, {
            ...file,
            kind: item.kind,
            body: caption || null,
          }),
        ),
    });

    onProgress(0);
    try {
      await mediaImport.importItem(item);
      this.selection.setCaption('');
      this.selection.removeItem(item.uri);
    } catch (error) {
      if (!signal.aborted) this.selection.setItemError(item.uri, await this.findCause(error));
    }
  }

  /** An encoder fails in the same way on a corrupt file and on a full disk. A write tells which. */
  private async findCause(error: unknown): Promise<MediaError> {
    const mediaError = getMediaError(error);
    if (mediaError.cause !== 'unreadable') return mediaError;
    const { privateFiles } = this.context.adapters;
    const directory = getFileDirectory('write-check');
    try {
      await privateFiles.writeFile(`${directory}/0`, new Uint8Array(WRITE_CHECK_SIZE));
      await privateFiles.deleteDirectory(directory);
      return mediaError;
    } catch {
      return { cause: 'storageFull' };
    }
  }
}
