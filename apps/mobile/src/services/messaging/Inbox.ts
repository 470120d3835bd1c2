import { getPeerRole } from '@/crypto';
import type { IncomingEnvelope, RequestPayload } from '@/relay';
import type { Repositories } from '@/storage';

import { BackgroundWorker } from '../shared/BackgroundWorker';
import { applyPayload } from './applyPayload';
import type { ConversationContext } from './context';
import type { EnvelopeQueue } from './EnvelopeQueue';
import { decryptPayload } from './payloadCipher';

const BATCH_SIZE = 25;

type Acknowledgement = RequestPayload<'envelope:ack'>;

/**
 * Decrypts and commits received envelopes in order, then acknowledges them. After a storage error
 * the batch stays queued and unacknowledged, so no later envelope overtakes it.
 */
export class Inbox {
  private readonly worker: BackgroundWorker;

  constructor(
    private readonly context: ConversationContext,
    private readonly queue: EnvelopeQueue,
  ) {
    this.worker = new BackgroundWorker(context.clock, () => this.processBatch());
  }

  /** Returns the function that stops receiving. */
  start(): () => void {
    const unsubscribeFunctions = [
      this.queue.onEnvelopeAdded(() => this.worker.schedule()),
      this.context.adapters.appStateMonitor.visibility.subscribe(() => this.worker.schedule()),
    ];
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      this.worker.stop();
    };
  }

  private async processBatch(): Promise<boolean> {
    // An acknowledgement from the background would suppress the relay's push notification.
    if (this.context.adapters.appStateMonitor.visibility.get() === 'background') return false;
    const batch = this.queue.peekOldest(BATCH_SIZE);
    if (batch.length === 0) return false;

    const { database, relay } = this.context;
    const acknowledgements: Acknowledgement[] = [];
    await database.runTransaction(async (repositories) => {
      for (const envelope of batch) {
        const acknowledgement = await this.receiveEnvelope(repositories, envelope);
        // The download acknowledges its envelope, when the whole file is stored.
        const isDownloading =
          envelope.attachmentId && (await repositories.transfers.hasEnvelope(envelope.id));
        if (!isDownloading) acknowledgements.push(acknowledgement);
      }
    });
    this.queue.removeOldest(batch.length);
    for (const payload of acknowledgements) void relay.acknowledge('envelope:ack', payload);
    return true;
  }

  private async receiveEnvelope(
    repositories: Repositories,
    envelope: IncomingEnvelope,
  ): Promise<Acknowledgement> {
    const { id } = envelope;
    const earlierResult = await repositories.receivedEnvelopes.findById(id);
    if (earlierResult) return earlierResult;

    const payload = await decryptPayload(repositories, this.context.pairing, envelope);
    if (!payload) return { id, isRejected: true };

    await applyPayload(repositories, payload, {
      envelopeId: id,
      peerRole: getPeerRole(this.context.pairing.role),
      receivedAt: this.context.clock.now(),
    });
    await repositories.receivedEnvelopes.insert(id);
    return { id };
  }
}
