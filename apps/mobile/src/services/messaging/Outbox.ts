import { v4 as generateUuid } from 'uuid';

import { isRetryableError, type OutgoingEnvelope, type RequestResult } from '@/relay';
import type { OutboxEntry, Repositories } from '@/storage';

import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from './context';
import { recordAcceptance, recordReceipt } from './deliveryStatus';
import type { Payload } from './payload';
import { encryptPayload } from './payloadCipher';

const BATCH_SIZE = 25;

interface Transmission {
  envelopeId: string;
  result: RequestResult<'envelope:send'>;
}

/** Sends stored payloads to the relay in order, and repeats each until the relay answers it. */
export class Outbox {
  private readonly worker: BackgroundWorker;

  constructor(private readonly context: ConversationContext) {
    this.worker = new BackgroundWorker(context.clock, () => this.sendBatch());
  }

  /** Returns the function that stops sending. */
  start(): () => void {
    const unsubscribe = this.context.relay.status.subscribe(() => this.worker.schedule());
    return () => {
      unsubscribe();
      this.worker.stop();
    };
  }

  /** Stores `payload` in the caller's transaction. It is sent after that transaction commits. */
  async enqueuePayload(repositories: Repositories, payload: Payload): Promise<void> {
    await repositories.outbox.insert({
      envelopeId: generateUuid(),
      messageId: payload.id,
      payload: JSON.stringify(payload),
    });
    this.worker.schedule();
  }

  waitUntilIdle(): Promise<void> {
    return this.worker.waitUntilIdle();
  }

  private async sendBatch(): Promise<boolean> {
    const { database, relay } = this.context;
    if (relay.status.get() !== 'connected') return false;

    const envelopes = await database.runTransaction((repositories) =>
      this.prepareBatch(repositories),
    );
    if (envelopes.length === 0) return false;

    const transmissions = await Promise.all(
      envelopes.map(async (envelope) => ({
        envelopeId: envelope.id,
        result: await relay.request('envelope:send', envelope),
      })),
    );
    await database.runTransaction((repositories) =>
      this.recordResults(repositories, transmissions),
    );

    for (const { result } of transmissions) {
      if (!result.ok && isRetryableError(result.error)) {
        throw new Error(`envelope:send failed with retryable error ${result.error}`);
      }
    }
    return true;
  }

  private async prepareBatch(repositories: Repositories): Promise<OutgoingEnvelope[]> {
    const { roomId, peerDeviceId } = this.context.pairing;
    const envelopes: OutgoingEnvelope[] = [];
    for (const entry of await repositories.outbox.listUnaccepted(BATCH_SIZE)) {
      const encrypted = entry.encryptedPayload ?? (await this.encryptEntry(repositories, entry));
      envelopes.push({
        id: entry.envelopeId,
        roomId,
        recipientDeviceId: peerDeviceId,
        ...encrypted,
      });
    }
    return envelopes;
  }

  private async encryptEntry(repositories: Repositories, entry: OutboxEntry) {
    const encrypted = await encryptPayload(repositories, this.context.pairing, entry);
    await repositories.outbox.saveEncryptedPayload(entry.envelopeId, encrypted);
    return encrypted;
  }

  private async recordResults(repositories: Repositories, transmissions: Transmission[]) {
    const now = this.context.clock.now();
    for (const { envelopeId, result } of transmissions) {
      if (result.ok) {
        await recordAcceptance(repositories, envelopeId, now);
      } else if (!isRetryableError(result.error)) {
        await recordReceipt(repositories, { envelopeId, status: 'failed' }, now);
      }
    }
  }
}
