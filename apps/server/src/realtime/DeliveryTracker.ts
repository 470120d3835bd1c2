import { isDeepStrictEqual } from 'node:util';

import type { Socket } from 'socket.io';

import type { ServerEventName, ServerPayload } from '../contract/events.js';
import type { PairingMessage, RoomState } from '../contract/rooms.js';
import type { Receipt } from '../features/envelopes/receiptRepository.js';
import type { StoredEnvelope } from '../features/envelopes/repository.js';
import type { Membership } from '../features/rooms/repository.js';
import { toRoomState } from '../features/rooms/roomState.js';
import type { DeviceSummary } from './presenceRepository.js';

/** Emits events on one socket, and tracks which stored rows that socket has received. */
export class DeliveryTracker {
  /** Every pending envelope up to this sequence has been emitted. */
  envelopeCursor = 0;
  private roomState?: RoomState;
  private readonly pairingStepIndexes = new Set<number>();
  /** The envelope ids of the receipts that were emitted and are not acknowledged yet. */
  private readonly receiptIds = new Set<string>();

  constructor(private readonly socket: Socket) {}

  isRoomOutdated({ roomId, roomState, pairingMessageCount }: DeviceSummary): boolean {
    return (
      roomState !== this.roomState?.state ||
      roomId !== (this.roomState.roomId ?? null) ||
      pairingMessageCount > this.pairingStepIndexes.size
    );
  }

  isMissingReceipts({ receiptCount }: DeviceSummary): boolean {
    return receiptCount > this.receiptIds.size;
  }

  hasPairingMessage({ stepIndex }: PairingMessage): boolean {
    return this.pairingStepIndexes.has(stepIndex);
  }

  /** Has no effect if the state is unchanged. */
  emitRoomState(membership: Membership | undefined): void {
    const previousState = this.roomState;
    this.roomState = toRoomState(membership);
    if (isDeepStrictEqual(this.roomState, previousState)) return;

    this.pairingStepIndexes.clear();
    this.emitEvent('room:state', this.roomState);
    if (!previousState || !membership?.peer) return;

    const { room, member, peer } = membership;
    if (room.state === 'comparing' && member.role === 'initiator') {
      this.emitEvent('peer:joined', { roomId: room.id, peerDeviceId: peer.deviceId });
    }
  }

  emitPairingMessage(message: PairingMessage): void {
    this.pairingStepIndexes.add(message.stepIndex);
    this.emitEvent('pair:msg', message);
  }

  emitEnvelope(envelope: StoredEnvelope): void {
    this.envelopeCursor = envelope.sequence;
    this.emitEvent(envelope.eventName, {
      id: envelope.id,
      roomId: envelope.roomId,
      recipientDeviceId: envelope.recipientDeviceId,
      ciphertext: envelope.ciphertext,
      nonce: envelope.nonce,
      attachmentId: envelope.attachmentId ?? undefined,
      isSilent: envelope.isSilent ?? undefined,
      createdAt: envelope.createdAt.toISOString(),
    });
  }

  /** Has no effect if the receipt was already emitted. */
  emitReceipt({ envelopeId, status }: Receipt): void {
    if (this.receiptIds.has(envelopeId)) return;
    this.receiptIds.add(envelopeId);
    this.emitEvent(`envelope:${status}`, { envelopeId });
  }

  untrackReceipt(envelopeId: string): void {
    this.receiptIds.delete(envelopeId);
  }

  emitEvent<Name extends ServerEventName>(eventName: Name, payload: ServerPayload<Name>): void {
    this.socket.emit<string>(eventName, payload);
  }
}
