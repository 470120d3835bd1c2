import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { EnvelopeAck, OutgoingEnvelope } from '../../contract/envelopes.js';
import type { ConnectionRegistry } from '../../realtime/ConnectionRegistry.js';
import type { Limits } from '../../shared/config/limits.js';
import { ENVELOPE_RETENTION_MS } from '../../shared/config/timeouts.js';
import type { Database } from '../../shared/database/client.js';
import type { Clock } from '../../shared/utils/clock.js';
import { EventError } from '../../shared/utils/errors.js';
import { EXPIRY_BATCH_SIZE, findAttachmentStatus } from '../attachments/repository.js';
import { findDevice } from '../devices/repository.js';
import type { PushDispatcher } from '../push/PushDispatcher.js';
import { assertRoomMember } from '../rooms/membership.js';
import { findMembership } from '../rooms/repository.js';
import type { EnvelopeBatchers } from './batchers.js';
import { getQuotas } from './quota.js';
import * as receiptRepository from './receiptRepository.js';
import { hasEnvelope, type EnvelopeEventName, type NewEnvelope } from './repository.js';

export class EnvelopeService {
  constructor(
    private readonly database: Database,
    private readonly batchers: EnvelopeBatchers,
    private readonly connections: ConnectionRegistry,
    private readonly pushDispatcher: PushDispatcher,
    private readonly clock: Clock,
    private readonly limits: Limits,
  ) {}

  /** Stores `outgoing` and delivers it as `eventName`. Resolves after the database commit. */
  async sendEnvelope(
    senderDeviceId: string,
    eventName: EnvelopeEventName,
    outgoing: OutgoingEnvelope,
  ): Promise<void> {
    if (outgoing.ciphertext.length > this.limits.maxCiphertextLength) {
      throw new EventError('invalid_payload');
    }
    const envelope = {
      id: outgoing.id,
      eventName,
      roomId: outgoing.roomId,
      senderDeviceId,
      recipientDeviceId: outgoing.recipientDeviceId,
      ciphertext: outgoing.ciphertext,
      nonce: outgoing.nonce,
      attachmentId: outgoing.attachmentId ?? null,
      isSilent: outgoing.isSilent ?? null,
      createdAt: this.clock.now(),
    };

    const results = await this.batchers.insertions.submitWrite(envelope);
    const result = results.get(senderDeviceId);
    if (result) {
      const storedEnvelope = { sequence: result.sequence, ...envelope };
      this.connections.deliverEnvelope(storedEnvelope);
      if (!result.isRecipientConnected) this.pushDispatcher.notifyRecipient(storedEnvelope);
    } else {
      await this.assertDuplicate(envelope);
      // The first insert may have committed without delivery, if the database's reply was lost.
      this.connections.syncEnvelopes(envelope.recipientDeviceId);
    }
    this.connections.deliverAcceptance(senderDeviceId, envelope.id);
  }

  async acknowledgeEnvelope(deviceId: string, { id, isRejected }: EnvelopeAck): Promise<void> {
    const acknowledgement = { recipientDeviceId: deviceId, id, isRejected };
    const receipts = await this.batchers.acknowledgements.submitWrite(acknowledgement);
    const receipt = receipts.get(deviceId);
    if (receipt) this.connections.deliverReceipts([receipt]);
  }

  async acknowledgeReceipt(deviceId: string, envelopeId: string): Promise<void> {
    try {
      await this.batchers.receiptDeletions.submitWrite({ senderDeviceId: deviceId, envelopeId });
    } finally {
      // Also after an error, so that reconciliation emits the receipt again if it is still stored.
      this.connections.untrackReceipt(deviceId, envelopeId);
    }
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
  private async assertDuplicate(envelope: NewEnvelope): Promise<void> {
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
    if (await this.isQuotaExceeded(envelope)) throw new EventError('quota_exceeded');
    // The pairing, the upload or an acknowledgement committed after the insert, so a retry succeeds.
    throw new EventError('unavailable');
  }

  private async isQuotaExceeded(envelope: NewEnvelope): Promise<boolean> {
    const recipient = await findDevice(this.database, envelope.recipientDeviceId);
    if (!recipient) return false;

    const { message, control } = getQuotas(this.limits);
    const quota = envelope.eventName === 'envelope:new' ? message : control;
    return (
      recipient.pendingEnvelopeCount >= quota.envelopeCount ||
      recipient.pendingBytes + envelope.ciphertext.length > quota.byteCount
    );
  }
}
