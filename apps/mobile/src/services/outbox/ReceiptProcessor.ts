import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';
import { recordReceipts, type Receipt } from './deliveryStatus';
import type { Outbox } from './Outbox';

const BATCH_SIZE = 100;

/** Commits each receipt before it lets the relay delete it. */
export class ReceiptProcessor {
  private readonly receipts: Receipt[] = [];
  private readonly worker: BackgroundWorker;

  constructor(
    private readonly context: ConversationContext,
    private readonly outbox: Outbox,
  ) {
    this.worker = new BackgroundWorker(context, () => this.processBatch());
  }

  start(): void {
    const unsubscribeFunctions = (['delivered', 'failed'] as const).map((status) =>
      this.context.relay.on(`envelope:${status}`, ({ envelopeId }) => {
        this.receipts.push({ envelopeId, status });
        this.worker.schedule();
      }),
    );
    runOnAbort(this.context.stopSignal, unsubscribeFunctions);
  }

  private async processBatch(): Promise<boolean> {
    const { database, relay, clock } = this.context;
    const batch = this.receipts.slice(0, BATCH_SIZE);
    if (batch.length === 0) return false;

    await database.runTransaction((repositories) =>
      recordReceipts(repositories, batch, clock.now()),
    );
    this.receipts.splice(0, batch.length);
    for (const { envelopeId } of batch) void relay.acknowledge('receipt:ack', { envelopeId });
    // A failed payload may have been queued again.
    if (batch.some(({ status }) => status === 'failed')) this.outbox.scheduleSend();
    return true;
  }
}
