import { invariant } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import { isRetryableError, type RequestResult } from '@/relay';
import type {
  FinalEnvelope,
  NewOutboxEntry,
  OutboxEntry,
  PayloadCiphertext,
  Repositories,
} from '@/storage';

import type { Payload } from '../payloads/payload';
import { runWithCipher } from '../payloads/payloadCipher';
import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from '../shared/conversationContext';
import { discardUpload } from '../shared/discardUpload';
import { runOnAbort } from '../shared/runOnAbort';
import { DeferredEnvelopes } from './DeferredEnvelopes';
import { recordAcceptances, recordFailures } from './deliveryStatus';
import { getEnvelopeRouting, isResentAutomatically } from './envelopeRouting';

const BATCH_SIZE = 25;

interface Transmission {
  entry: OutboxEntry;
  result: RequestResult<'envelope:send'>;
}

function buildEntry(payload: Payload) {
  return {
    ...getEnvelopeRouting(payload),
    envelopeId: generateUuid(),
    payload: JSON.stringify(payload),
  };
}

/** Sends stored payloads to the relay in order, and repeats each until the relay answers it. */
export class Outbox {
  private readonly worker: BackgroundWorker;
  private readonly deferredEnvelopes: DeferredEnvelopes;

  constructor(private readonly context: ConversationContext) {
    this.worker = new BackgroundWorker(context, () => this.sendBatch());
    this.deferredEnvelopes = new DeferredEnvelopes(context.clock, () => this.worker.schedule());
  }

  start(): void {
    // `room:state` opens every connection, so this also flushes after a reconnect.
    const unsubscribe = this.context.relay.roomState.subscribe(() => this.worker.schedule());
    runOnAbort(this.context.stopSignal, [unsubscribe, () => this.deferredEnvelopes.clear()]);
  }

  /** Stores `payload` in the caller's transaction. It is sent after that transaction commits. */
  async enqueuePayload(repositories: Repositories, payload: Payload): Promise<void> {
    await repositories.outbox.insert(buildEntry(payload));
    this.worker.schedule();
  }

  /** Encrypts a payload that is sent after the erase, when the outbox and the keys are gone. */
  encryptFinalEnvelope(payload: Payload): Promise<FinalEnvelope> {
    const entry = buildEntry(payload);
    return this.context.database.runTransaction((repositories) =>
      runWithCipher(repositories, this.context.pairing, (cipher) =>
        this.buildRequest(entry, cipher.encryptPayload(entry.envelopeId, entry.payload)),
      ),
    );
  }

  scheduleSend(): void {
    this.worker.schedule();
  }

  waitUntilIdle(): Promise<void> {
    return this.worker.waitUntilIdle();
  }

  private async sendBatch(): Promise<boolean> {
    const { database, relay } = this.context;
    if (relay.status.get() !== 'connected' || relay.roomState.get()?.state !== 'paired') {
      return false;
    }

    const requests = await database.runTransaction((repositories) =>
      this.prepareBatch(repositories),
    );
    // Deferred entries go last, because the relay may be waiting for the resend of a later one.
    if (requests.length === 0) return this.deferredEnvelopes.clearIfDue();

    const transmissions = await Promise.all(
      requests.map(async ({ entry, eventName, envelope }) => ({
        entry,
        result: await relay.request(eventName, envelope),
      })),
    );
    await database.runTransaction((repositories) =>
      this.recordResults(repositories, transmissions),
    );

    for (const { entry, result } of transmissions) {
      const isRefused = !result.ok && !isRetryableError(result.error);
      if (entry.attachmentId && isRefused) void discardUpload(this.context, entry.attachmentId);
    }
    for (const { entry, result } of transmissions) {
      if (!result.ok && isRetryableError(result.error)) {
        throw new Error(`envelope ${entry.envelopeId} failed with retryable error ${result.error}`);
      }
    }
    return true;
  }

  private async prepareBatch(repositories: Repositories) {
    const { outbox } = repositories;
    const entries = await outbox.listUnaccepted(BATCH_SIZE, this.deferredEnvelopes.listIds());
    if (entries.length === 0) return [];

    return runWithCipher(repositories, this.context.pairing, async (cipher) => {
      const requests = [];
      for (const entry of entries) {
        const { envelopeId, payload } = entry;
        let { encryptedPayload } = entry;
        if (!encryptedPayload) {
          invariant(payload, `outbox entry ${envelopeId} has neither payload nor ciphertext`);
          encryptedPayload = cipher.encryptPayload(envelopeId, payload);
          await outbox.update(envelopeId, {
            encryptedPayload,
            payload: isResentAutomatically(entry) ? payload : null,
          });
        }
        requests.push({ entry, ...this.buildRequest(entry, encryptedPayload) });
      }
      return requests;
    });
  }

  private buildRequest(
    { envelopeId, eventName, attachmentId, isSilent }: NewOutboxEntry,
    encrypted: PayloadCiphertext,
  ) {
    const { roomId, peerDeviceId } = this.context.pairing;
    const envelope = {
      id: envelopeId,
      roomId,
      recipientDeviceId: peerDeviceId,
      attachmentId: attachmentId ?? undefined,
      isSilent,
      ...encrypted,
    };
    return { eventName, envelope };
  }

  private async recordResults(repositories: Repositories, transmissions: Transmission[]) {
    const acceptedIds = [];
    const failedIds = [];
    for (const { entry, result } of transmissions) {
      if (result.ok) {
        acceptedIds.push(entry.envelopeId);
      } else if (result.error === 'quota_exceeded' && isResentAutomatically(entry)) {
        // An immediate resend would be refused too.
        this.deferredEnvelopes.addId(entry.envelopeId);
      } else if (!isRetryableError(result.error)) {
        failedIds.push(entry.envelopeId);
      }
    }
    await recordAcceptances(repositories, acceptedIds, this.context.clock.now());
    await recordFailures(repositories, failedIds);
  }
}
