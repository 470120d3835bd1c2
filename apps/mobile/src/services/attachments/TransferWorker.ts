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

/** Runs the transfers of one queue in order, and resumes each until it succeeds or fails permanently. */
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

  abortAttempt(): void {
    this.activeAttempt?.abortController.abort();
  }

  abortAttemptForMessage(messageId: string): void {
    if (this.activeAttempt?.messageId === messageId) this.abortAttempt();
  }

  private async runNextTransfer(): Promise<boolean> {
    const { database, relay, attachmentApi } = this.context;
    const isConnected = () => relay.status.get() === 'connected';
    if (!isConnected()) return false;
    const next = await database.runTransaction(({ transfers }) => transfers.findNext(this.queue));
    // The connection can drop during the query.
    if (!next || !isConnected()) return false;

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
    const getReportedBytes = () => this.progress.get()[message.id]?.transferredBytes;
    const onProgress = (fraction: number) => {
      const transferredBytes = Math.round(fraction * message.attachment.sizeBytes);
      // A retry first reports the same value, which resets neither isStorageFull nor the backoff.
      if (transferredBytes === getReportedBytes()) return;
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
        const transferredBytes = getReportedBytes() ?? 0;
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
