import { randomUUID } from 'node:crypto';

import type { Logger } from 'pino';
import type { Socket } from 'socket.io';

import type { ServerEventName, ServerPayload } from '../contract/events.js';
import type { PairingMessage } from '../contract/rooms.js';
import { listReceipts, type Receipt } from '../features/envelopes/receiptRepository.js';
import { listEnvelopes, type StoredEnvelope } from '../features/envelopes/repository.js';
import { listPairingMessages } from '../features/rooms/pairingMessageRepository.js';
import { findMembership } from '../features/rooms/repository.js';
import type { Database } from '../shared/database/client.js';
import { waitUntilWritable } from './backpressure.js';
import { DeliveryTracker } from './DeliveryTracker.js';
import { storeConnectionId, type ConnectionKey, type DeviceSummary } from './presenceRepository.js';

export const REPLAY_PAGE_SIZE = 100;

/**
 * The outgoing side of one socket. Deliveries run one at a time in call order, so nothing
 * overtakes the replay that starts the connection.
 */
export class DeviceConnection implements ConnectionKey {
  readonly connectionId = randomUUID();
  /** Whether `connectionId` has been committed to the device's row. */
  isStored = false;
  private readonly tracker: DeliveryTracker;
  private lastDelivery = Promise.resolve();

  constructor(
    private readonly socket: Socket,
    readonly deviceId: string,
    private readonly database: Database,
    private readonly logger: Logger,
  ) {
    this.tracker = new DeliveryTracker(socket);
  }

  /** Stores this as the device's current connection, then replays what is pending for it. */
  startDelivery(onStored: () => void): void {
    this.enqueueDelivery(async () => {
      await storeConnectionId(this.database, this);
      this.isStored = true;
      onStored();
    });
    this.syncRoom();
    this.syncEnvelopes();
    this.syncReceipts();
  }

  /** Delivers whatever `summary` shows to be missing. It is undefined for a deleted device. */
  reconcileState(summary: DeviceSummary | undefined): void {
    if (!summary) return this.disconnect();
    // Not `disconnect`, because the other connection may be an older one that was stored late.
    if (summary.connectionId !== this.connectionId) return this.closeTransport();

    if (this.tracker.isRoomOutdated(summary)) this.syncRoom();
    if (summary.envelopeSequence > this.tracker.envelopeCursor) this.syncEnvelopes();
    if (this.tracker.isMissingReceipts(summary)) this.syncReceipts();
  }

  /** Reads the state when it is emitted, so that concurrent changes cannot arrive out of order. */
  syncRoom(): void {
    this.enqueueDelivery(async () => {
      const membership = await findMembership(this.database, this.deviceId);
      this.tracker.emitRoomState(membership);
      if (membership?.room.state !== 'comparing') return;

      for (const message of await listPairingMessages(this.database, membership.member)) {
        if (!this.tracker.hasPairingMessage(message)) this.tracker.emitPairingMessage(message);
      }
    });
  }

  /** Emits the stored envelopes that this connection has not emitted yet. */
  syncEnvelopes(): void {
    this.enqueueDelivery(() => this.replayEnvelopes());
  }

  deliverPairingMessage(message: PairingMessage): void {
    this.enqueueDelivery(() => this.tracker.emitPairingMessage(message));
  }

  deliverEnvelope(envelope: StoredEnvelope): void {
    this.enqueueDelivery(() => {
      // A gap may be an envelope that another process stored, or whose database reply was lost.
      const isNext = envelope.sequence === this.tracker.envelopeCursor + 1;
      return isNext ? this.tracker.emitEnvelope(envelope) : this.replayEnvelopes();
    });
  }

  deliverReceipt(receipt: Receipt): void {
    this.enqueueDelivery(() => this.tracker.emitReceipt(receipt));
  }

  /** Queued, so that a running replay that has already read the receipt does not repeat it. */
  untrackReceipt(envelopeId: string): void {
    this.enqueueDelivery(() => this.tracker.untrackReceipt(envelopeId));
  }

  deliverEvent<Name extends ServerEventName>(eventName: Name, payload: ServerPayload<Name>): void {
    this.enqueueDelivery(() => this.tracker.emitEvent(eventName, payload));
  }

  /** A Socket.IO client does not reconnect by itself after this. */
  disconnect(): void {
    this.socket.disconnect(true);
  }

  /** After this, the client reconnects and receives a complete replay. */
  private closeTransport(): void {
    this.socket.conn.close();
  }

  private enqueueDelivery(deliver: () => Promise<void> | void): void {
    this.lastDelivery = this.lastDelivery
      .then(() => (this.socket.conn.readyState === 'open' ? deliver() : undefined))
      .catch((error: unknown) => {
        this.logger.error({ err: error }, 'delivery failed');
        this.closeTransport();
      });
  }

  private syncReceipts(): void {
    this.enqueueDelivery(() =>
      this.replayPages(listReceipts, 0, (receipt) => this.tracker.emitReceipt(receipt)),
    );
  }

  private replayEnvelopes(): Promise<void> {
    return this.replayPages(listEnvelopes, this.tracker.envelopeCursor, (envelope) =>
      this.tracker.emitEnvelope(envelope),
    );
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
}
