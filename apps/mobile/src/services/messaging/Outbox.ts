import { invariant } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import { isRetryableError, type RequestResult } from '@/relay';
import type {
  EncryptedPayload,
  FinalEnvelope,
  NewOutboxEntry,
  OutboxEntry,
  Repositories,
} from '@/storage';

import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from './context';
import { recordAcceptance, recordReceipt } from './deliveryStatus';
import { getEnvelopeRouting } from './envelopeRouting';
import type { Payload } from './payload';
import { encryptPayload } from './payloadCipher';

const BATCH_SIZE = 25;

interface Transmission {
  envelopeId: string;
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

  constructor(private readonly context: ConversationContext) {
    this.worker = new BackgroundWorker(context.clock, () => this.sendBatch());
  }

  /** Returns the function that stops sending. */
  start(): () => void {
    // `room:state` opens every connection, so this also flushes after a reconnect.
    const unsubscribe = this.context.relay.roomState.subscribe(() => this.worker.schedule());
    return () => {
      unsubscribe();
      this.worker.stop();
    };
  }

  /** Stores `payload` in the caller's transaction. It is sent after that transaction commits. */
  async enqueuePayload(repositories: Repositories, payload: Payload): Promise<void> {
    await repositories.outbox.insert(buildEntry(payload));
    this.worker.schedule();
  }

  /** Encrypts a payload that is sent after the erase, when the outbox and the keys are gone. */
  encryptFinalEnvelope(payload: Payload): Promise<FinalEnvelope> {
    const entry = buildEntry(payload);
    return this.context.database.runTransaction(async (repositories) =>
      this.buildRequest(entry, await encryptPayload(repositories, this.context.pairing, entry)),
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
    if (relay.status.get() !== 'connected' || relay.roomState.get()?.state !== 'paired')
      return false;

    const requests = await database.runTransaction((repositories) =>
      this.prepareBatch(repositories),
    );
    if (requests.length === 0) return false;

    const transmissions = await Promise.all(
      requests.map(async ({ eventName, envelope }) => ({
        envelopeId: envelope.id,
        result: await relay.request(eventName, envelope),
      })),
    );
    await database.runTransaction((repositories) =>
      this.recordResults(repositories, transmissions),
    );

    for (const { envelopeId, result } of transmissions) {
      if (!result.ok && isRetryableError(result.error)) {
        throw new Error(`envelope ${envelopeId} failed with retryable error ${result.error}`);
      }
    }
    return true;
  }

  private async prepareBatch(repositories: Repositories) {
    const requests = [];
    for (const entry of await repositories.outbox.listUnaccepted(BATCH_SIZE)) {
      const encrypted = entry.encryptedPayload ?? (await this.encryptEntry(repositories, entry));
      requests.push(this.buildRequest(entry, encrypted));
    }
    return requests;
  }

  private async encryptEntry(
    repositories: Repositories,
    { envelopeId, payload, isSilent }: OutboxEntry,
  ) {
    invariant(payload !== null, `outbox entry ${envelopeId} has neither payload nor ciphertext`);
    const encryptedPayload = await encryptPayload(repositories, this.context.pairing, {
      envelopeId,
      payload,
    });
    await repositories.outbox.update(envelopeId, {
      encryptedPayload,
      payload: isSilent ? payload : null,
    });
    return encryptedPayload;
  }

  private buildRequest(
    { envelopeId, eventName, attachmentId, isSilent }: NewOutboxEntry,
    encrypted: EncryptedPayload,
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
