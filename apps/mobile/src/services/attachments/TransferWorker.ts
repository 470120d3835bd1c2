import type { MapStore } from 'nanostores';

import { isFinalRefusal } from '@/relay';
import type { Repositories, StoredFile, Transfer, TransferQueue } from '@/storage';

import type { Outbox } from '../outbox/Outbox';
import { isMediaMessage } from '../payloads/mediaMessage';
import { buildMessagePayload } from '../payloads/payloadBuilders';
import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from '../shared/conversationContext';
import { discardUpload } from '../shared/discardUpload';
import { copyMissingChunks } from './copyChunks';
import { ChunkWriteError, EncryptedFile, InvalidChunkError } from './EncryptedFile';

export interface TransferProgress {
  transferredBytes: number;
  isStorageFull: boolean;
}

export type ProgressStore = MapStore<Record<string, TransferProgress | undefined>>;

/** Runs the transfers of one queue in order, and resumes each until it succeeds or fails for good. */
export class TransferWorker {
  private readonly worker: BackgroundWorker;
  private activeAttempt: { messageId: string; abortController: AbortController } | null = null;

  constructor(
    private readonly context: ConversationContext,
    private readonly outbox: Outbox,
    private readonly progress: ProgressStore,
    readonly queue: TransferQueue,
  ) {
    this.worker = new BackgroundWorker(context, () => this.runNextTransfer());
  }

  schedule(): void {
    this.worker.schedule();
  }

  waitUntilIdle(): Promise<void> {
    return this.worker.waitUntilIdle();
  }

  /** Aborts the running attempt, or only one that belongs to `messageId`. */
  abortAttempt(messageId = this.activeAttempt?.messageId): void {
    if (this.activeAttempt?.messageId === messageId) this.activeAttempt?.abortController.abort();
  }

  private async runNextTransfer(): Promise<boolean> {
    const { database, relay, attachmentApi } = this.context;
    const next = await database.runTransaction(({ transfers }) => transfers.findNext(this.queue));
    if (!next || relay.status.get() !== 'connected') return false;

    const { transfer, message } = next;
    const abortController = new AbortController();
    const { signal } = abortController;
    this.activeAttempt = { messageId: transfer.messageId, abortController };
    let isSuccessful = true;
    try {
      if (message?.attachment) {
        await this.copyFile(transfer, { id: message.id, attachment: message.attachment }, signal);
      } else if (transfer.isOutgoing) {
        await attachmentApi.deleteAttachment(transfer.attachmentId, signal);
      }
    } catch (error) {
      if (signal.aborted) return true;
      if (!isFinalRefusal(error) && !(error instanceof InvalidChunkError)) throw error;
      isSuccessful = false;
    } finally {
      // After one chunk fails, this stops the others.
      abortController.abort();
    }

    await this.finishTransfer(transfer, isSuccessful);
    if (transfer.isOutgoing && !isSuccessful) {
      await discardUpload(this.context, transfer.attachmentId);
    }
    return true;
  }

  private async copyFile(transfer: Transfer, message: StoredFile, signal: AbortSignal) {
    let transferredBytes = this.progress.get()[message.id]?.transferredBytes ?? -1;
    const onProgress = (fraction: number) => {
      const currentBytes = Math.round(fraction * message.attachment.sizeBytes);
      if (currentBytes === transferredBytes) return;
      transferredBytes = currentBytes;
      this.progress.setKey(message.id, { transferredBytes, isStorageFull: false });
      this.worker.resetBackoff();
    };

    try {
      const file = new EncryptedFile(this.context, message);
      await copyMissingChunks({
        api: this.context.attachmentApi,
        transfer,
        file,
        signal,
        onProgress,
      });
    } catch (error) {
      if (error instanceof ChunkWriteError) {
        this.progress.setKey(message.id, { transferredBytes, isStorageFull: true });
      }
      throw error;
    }
  }

  private async finishTransfer(transfer: Transfer, isSuccessful: boolean): Promise<void> {
    const { database, relay } = this.context;
    const { messageId, envelopeId } = transfer;
    await database.runTransaction(async (repositories) => {
      if (envelopeId && !isSuccessful) {
        await repositories.receivedEnvelopes.markRejected(envelopeId);
      }
      const isCurrent = await repositories.transfers.delete(transfer);
      if (isCurrent) await this.advanceMessage(repositories, transfer, isSuccessful);
    });
    this.progress.setKey(messageId, undefined);
    if (envelopeId) {
      void relay.acknowledge('envelope:ack', { id: envelopeId, isRejected: !isSuccessful });
    }
  }

  private async advanceMessage(
    repositories: Repositories,
    transfer: Transfer,
    isSuccessful: boolean,
  ) {
    const { messages } = repositories;
    const message = await messages.findById(transfer.messageId);
    if (!isMediaMessage(message)) return;

    if (!isSuccessful) {
      await messages.update(message.id, { status: 'failed' });
    } else if (transfer.isOutgoing) {
      await this.outbox.enqueuePayload(
        repositories,
        buildMessagePayload(message, transfer.attachmentId),
      );
    } else {
      await messages.update(message.id, {
        status: 'delivered',
        deliveredAt: this.context.clock.now(),
      });
    }
  }
}
