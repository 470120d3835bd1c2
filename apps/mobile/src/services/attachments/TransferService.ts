import { map } from 'nanostores';

import type { MessageChange, TransferQueue } from '@/storage';

import type { Outbox } from '../outbox/Outbox';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';
import { TransferWorker, type ProgressStore } from './TransferWorker';

/** Videos have their own queues, so that a long one does not block a photo or a voice note. */
const QUEUES: TransferQueue[] = [
  { isOutgoing: true, isVideo: false },
  { isOutgoing: true, isVideo: true },
  { isOutgoing: false, isVideo: false },
  { isOutgoing: false, isVideo: true },
];

/** Uploads and downloads attachments beside the outbox and inbox, so that text never waits. */
export class TransferService {
  /** By message id. A transfer that has not started has no entry. */
  readonly progress: ProgressStore = map({});

  private readonly workers: TransferWorker[];

  constructor(
    private readonly context: ConversationContext,
    outbox: Outbox,
  ) {
    this.workers = QUEUES.map((queue) => new TransferWorker(context, outbox, this.progress, queue));
  }

  start(): void {
    const { database, relay, stopSignal } = this.context;
    runOnAbort(stopSignal, [
      database.onMessagesChanged((changes) =>
        changes.forEach((change) => this.handleChange(change)),
      ),
      // A request that began on a lost network can hang, so each connection starts new attempts.
      relay.status.subscribe(() => {
        for (const worker of this.workers) {
          worker.abortAttempt();
          worker.schedule();
        }
      }),
      () => this.workers.forEach((worker) => worker.abortAttempt()),
    ]);
  }

  async waitForUploads(): Promise<void> {
    const uploadWorkers = this.workers.filter((worker) => worker.queue.isOutgoing);
    await Promise.all(uploadWorkers.map((worker) => worker.waitUntilIdle()));
  }

  /** Removes a message that is still uploading, or pauses a download. */
  cancelTransfer(messageId: string): Promise<void> {
    return this.context.database.runTransaction(async ({ messages, transfers }) => {
      if (!(await transfers.hasMessage(messageId))) return;
      const message = await messages.findById(messageId);
      if (message?.isOutgoing) await messages.delete(messageId);
      else await messages.update(messageId, { status: 'paused' });
    });
  }

  /** Also retries at once a download that is waiting after a failure. */
  async resumeDownload(messageId: string): Promise<void> {
    await this.context.database.runTransaction(async ({ messages }) => {
      const message = await messages.findById(messageId);
      if (message?.status === 'paused') await messages.update(messageId, { status: 'queued' });
    });
    for (const worker of this.workers) worker.schedule();
  }

  private handleChange({ type, message }: MessageChange): void {
    if (message.kind === 'text') return;
    const isTransferring = type !== 'deleted' && message.status === 'queued';
    for (const worker of this.workers) {
      if (!isTransferring) worker.abortAttemptForMessage(message.id);
      worker.schedule();
    }
  }
}
