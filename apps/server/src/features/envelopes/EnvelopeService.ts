import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { EnvelopeAck, OutgoingEnvelope } from '../../contract/envelopes.js';
import type { ConnectionRegistry } from '../../realtime/ConnectionRegistry.js';
import { ENVELOPE_RETENTION_MS } from '../../shared/config/timeouts.js';
import type { Database } from '../../shared/database/client.js';
import type { Clock } from '../../shared/utils/clock.js';
import { EventError } from '../../shared/utils/errors.js';
import { findAttachmentStatus } from '../attachments/repository.js';
import type { PushDispatcher } from '../push/PushDispatcher.js';
import { assertRoomMember } from '../rooms/membership.js';
import { findMembership } from '../rooms/repository.js';
import * as receiptRepository from './receiptRepository.js';
import {
  hasEnvelope,
  insertEnvelope,
  type EnvelopeEventName,
  type StoredEnvelope,
} from './repository.js';

/** Small, because each envelope can cascade to 100 MiB of chunks and a statement has a timeout. */
const EXPIRY_BATCH_SIZE = 20;

export class EnvelopeService {
  constructor(
    private readonly database: Database,
    private readonly connections: ConnectionRegistry,
    private readonly pushDispatcher: PushDispatcher,
    private readonly clock: Clock,
  ) {}

  /** Stores `outgoing` and delivers it as `eventName`. Resolves after the database commit. */
  async sendEnvelope(
    senderDeviceId: string,
    eventName: EnvelopeEventName,
    outgoing: OutgoingEnvelope,
  ): Promise<void> {
    const envelope = {
      ...outgoing,
      attachmentId: outgoing.attachmentId ?? null,
      isSilent: outgoing.isSilent ?? null,
      eventName,
      senderDeviceId,
      createdAt: this.clock.now(),
    };

    const sequence = await insertEnvelope(this.database, envelope);
    if (sequence === undefined) {
      await this.assertDuplicate(envelope);
      // The first insert may have committed without delivery, if the database's reply was lost.
      this.connections.syncEnvelopes(envelope.recipientDeviceId);
    } else {
      const storedEnvelope = { ...envelope, sequence };
      this.connections.deliverEnvelope(storedEnvelope);
      this.pushDispatcher.scheduleNotification(storedEnvelope);
    }
    this.connections.deliverEvent(senderDeviceId, 'envelope:accepted', { envelopeId: envelope.id });
  }

  async acknowledgeEnvelope(deviceId: string, { id, isRejected }: EnvelopeAck): Promise<void> {
    const status = isRejected ? 'failed' : 'delivered';
    const receipts = await receiptRepository.acknowledgeEnvelope(
      this.database,
      deviceId,
      id,
      status,
    );
    this.connections.deliverReceipts(receipts);
  }

  acknowledgeReceipt(deviceId: string, envelopeId: string): Promise<void> {
    return receiptRepository.deleteReceipt(this.database, deviceId, envelopeId);
  }

  async expireEnvelopes(): Promise<void> {
    const cutoff = subMilliseconds(this.clock.now(), ENVELOPE_RETENTION_MS);
    let receipts;
    do {
      receipts = await receiptRepository.failExpiredEnvelopes(
        this.database,
        cutoff,
        EXPIRY_BATCH_SIZE,
      );
      this.connections.deliverReceipts(receipts);
    } while (receipts.length >= EXPIRY_BATCH_SIZE);
  }

  /** Returns if `envelope` was accepted earlier; otherwise throws why it was not inserted. */
  private async assertDuplicate(envelope: Omit<StoredEnvelope, 'sequence'>): Promise<void> {
    const { id, roomId, senderDeviceId, recipientDeviceId, attachmentId } = envelope;
    if (await hasEnvelope(this.database, envelope)) return;
    if (await receiptRepository.hasReceipt(this.database, senderDeviceId, id)) return;

    const membership = await findMembership(this.database, senderDeviceId);
    assertRoomMember(membership, roomId);
    if (membership.room.state !== 'paired') throw new EventError('invalid_room_state');
    if (membership.peer?.deviceId !== recipientDeviceId) throw new EventError('not_room_member');
    if (attachmentId) {
      const status = await findAttachmentStatus(this.database, senderDeviceId, attachmentId);
      if (status !== 'unsent') throw new EventError('invalid_payload');
    }
    // The pairing or the upload was committed after the insert, so a retry succeeds.
    throw new EventError('unavailable');
  }
}
