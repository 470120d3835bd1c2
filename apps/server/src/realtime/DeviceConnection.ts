import { isDeepStrictEqual } from 'node:util';

import { Mutex } from 'async-mutex';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';

import type { ServerEventName, ServerPayload } from '../contract/events.js';
import type { RoomState } from '../contract/rooms.js';
import { listReceipts, type Receipt } from '../features/envelopes/receiptRepository.js';
import { listEnvelopes, type StoredEnvelope } from '../features/envelopes/repository.js';
import { listPairingMessages } from '../features/rooms/pairingMessageRepository.js';
import { findMembership, type Membership } from '../features/rooms/repository.js';
import { toRoomState } from '../features/rooms/roomState.js';
import type { Database } from '../shared/database/client.js';
import { waitUntilWritable } from './backpressure.js';

export const REPLAY_PAGE_SIZE = 100;

/**
 * The outgoing side of one socket. Deliveries run one at a time in call order, so nothing
 * overtakes the replay that starts the connection.
 */
export class DeviceConnection {
  private readonly deliveryMutex = new Mutex();
  private lastRoomState?: RoomState;
  /**
   * Sequence of the last envelope emitted. It skips none, because a recipient has one sender, whose
   * inserts are serialized and so commit in sequence order.
   */
  private envelopeCursor = 0;

  constructor(
    private readonly socket: Socket,
    private readonly deviceId: string,
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  replayPendingEvents(): void {
    this.enqueueDelivery(async () => {
      await this.replayRoom();
      await this.replayEnvelopes();
      await this.replayPages(listReceipts, 0, (receipt) => this.emitReceipt(receipt));
    });
  }

  /** Reads the state when it is emitted, so that concurrent changes cannot arrive out of order. */
  syncRoomState(): void {
    this.enqueueDelivery(async () => {
      this.emitRoomChange(await findMembership(this.database, this.deviceId));
    });
  }

  /** Emits the stored envelopes that this connection has not emitted yet. */
  syncEnvelopes(): void {
    this.enqueueDelivery(() => this.replayEnvelopes());
  }

  deliverEnvelope(envelope: StoredEnvelope): void {
    this.enqueueDelivery(() => {
      if (envelope.sequence > this.envelopeCursor) this.emitEnvelope(envelope);
    });
  }

  deliverReceipt(receipt: Receipt): void {
    this.enqueueDelivery(() => this.emitReceipt(receipt));
  }

  deliverEvent<Name extends ServerEventName>(eventName: Name, payload: ServerPayload<Name>): void {
    this.enqueueDelivery(() => this.emitEvent(eventName, payload));
  }

  /** A Socket.IO client does not reconnect by itself after this. */
  disconnect(): void {
    this.socket.disconnect(true);
  }

  private enqueueDelivery(deliver: () => Promise<void> | void): void {
    void this.deliveryMutex.runExclusive(async () => {
      if (this.socket.conn.readyState !== 'open') return;
      try {
        await deliver();
      } catch (error) {
        this.logger.error({ err: error }, 'delivery failed');
        // After a closed transport, the client reconnects and receives a complete replay.
        this.socket.conn.close();
      }
    });
  }

  private async replayRoom(): Promise<void> {
    const membership = await findMembership(this.database, this.deviceId);
    this.emitRoomState(membership);
    if (membership?.room.state !== 'comparing') return;

    const messages = await listPairingMessages(this.database, membership.member);
    for (const message of messages) this.emitEvent('pair:msg', message);
  }

  private replayEnvelopes(): Promise<void> {
    return this.replayPages(listEnvelopes, this.envelopeCursor, (row) => this.emitEnvelope(row));
  }

  private async replayPages<Row extends { sequence: number }>(
    listRows: (
      database: Database,
      deviceId: string,
      after: number,
      limit: number,
    ) => Promise<Row[]>,
    afterSequence: number,
    emitRow: (row: Row) => void,
  ): Promise<void> {
    let cursor = afterSequence;
    while (this.socket.connected) {
      const rows = await listRows(this.database, this.deviceId, cursor, REPLAY_PAGE_SIZE);
      for (const row of rows) {
        emitRow(row);
        cursor = row.sequence;
      }
      if (rows.length < REPLAY_PAGE_SIZE) return;
      await waitUntilWritable(this.socket);
    }
  }

  private emitRoomState(membership: Membership | undefined): void {
    const roomState = toRoomState(membership);
    this.lastRoomState = roomState;
    this.emitEvent('room:state', roomState);
  }

  private emitRoomChange(membership: Membership | undefined): void {
    if (isDeepStrictEqual(toRoomState(membership), this.lastRoomState)) return;
    this.emitRoomState(membership);
    if (!membership?.peer) return;

    const { room, member, peer } = membership;
    if (room.state === 'comparing' && member.role === 'initiator') {
      this.emitEvent('peer:joined', { roomId: room.id, peerDeviceId: peer.deviceId });
    }
  }

  private emitEnvelope(envelope: StoredEnvelope): void {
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

  private emitReceipt({ envelopeId, status }: Receipt): void {
    this.emitEvent(`envelope:${status}`, { envelopeId });
  }

  private emitEvent<Name extends ServerEventName>(
    eventName: Name,
    payload: ServerPayload<Name>,
  ): void {
    this.socket.emit<string>(eventName, payload);
  }
}
