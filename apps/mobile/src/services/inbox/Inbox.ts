import { getPeerRole } from '@/crypto';
import type { IncomingEnvelope, RequestPayload } from '@/relay';
import type { Repositories } from '@/storage';

import type { ReceivedPayload } from '../payloads/payload';
import { runWithCipher } from '../payloads/payloadCipher';
import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';
import { applyPayloads } from './applyPayloads';
import type { EnvelopeQueue } from './EnvelopeQueue';

/** A batch is decrypted without yielding, so its size bounds how long the interface waits. */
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
    this.worker = new BackgroundWorker(context, () => this.processBatch());
  }

  start(): void {
    runOnAbort(this.context.stopSignal, [
      this.queue.onEnvelopeAdded(() => this.worker.schedule()),
      this.context.adapters.appStateMonitor.visibility.subscribe(() => this.worker.schedule()),
    ]);
  }

  private async processBatch(): Promise<boolean> {
    // An acknowledgement from the background would suppress the relay's push notification.
    if (this.context.adapters.appStateMonitor.visibility.get() === 'background') return false;
    const batch = this.queue.peekOldest(BATCH_SIZE);
    if (batch.length === 0) return false;

    const { database, relay } = this.context;
    const acknowledgements = await database.runTransaction((repositories) =>
      this.receiveEnvelopes(repositories, batch),
    );
    this.queue.removeOldest(batch.length);
    for (const payload of acknowledgements) void relay.acknowledge('envelope:ack', payload);
    return true;
  }

  private async receiveEnvelopes(
    repositories: Repositories,
    envelopes: IncomingEnvelope[],
  ): Promise<Acknowledgement[]> {
    const { receivedEnvelopes, transfers } = repositories;
    const earlierResults = await receivedEnvelopes.listByIds(envelopes.map(({ id }) => id));
    const resultsById = new Map<string, Acknowledgement>(
      earlierResults.map((result) => [result.id, result]),
    );
    const newEnvelopes = envelopes.filter(({ id }) => !resultsById.has(id));
    const appliedIds = await this.applyEnvelopes(repositories, newEnvelopes);
    await receivedEnvelopes.insertMany(appliedIds);
    for (const id of appliedIds) resultsById.set(id, { id });

    const acknowledgements: Acknowledgement[] = [];
    for (const { id, attachmentId } of envelopes) {
      // The download acknowledges its envelope, when the whole file is stored.
      if (attachmentId && (await transfers.hasEnvelope(id))) continue;
      acknowledgements.push(resultsById.get(id) ?? { id, isRejected: true });
    }
    return acknowledgements;
  }

  /** Returns the ids of the envelopes that were authentic. */
  private async applyEnvelopes(
    repositories: Repositories,
    envelopes: IncomingEnvelope[],
  ): Promise<string[]> {
    const { pairing, clock } = this.context;
    const payloadsByEnvelopeId = new Map<string, ReceivedPayload>();
    await runWithCipher(repositories, pairing, (cipher) => {
      for (const envelope of envelopes) {
        if (payloadsByEnvelopeId.has(envelope.id)) continue;
        const payload = cipher.decryptPayload(envelope);
        if (payload) payloadsByEnvelopeId.set(envelope.id, payload);
      }
    });
    await applyPayloads(repositories, payloadsByEnvelopeId, {
      peerRole: getPeerRole(pairing.role),
      receivedAt: clock.now(),
    });
    return [...payloadsByEnvelopeId.keys()];
  }
}
