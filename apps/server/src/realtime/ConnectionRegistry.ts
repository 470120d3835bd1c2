import type { Logger } from 'pino';
import type { Socket } from 'socket.io';

import type { ServerEventName, ServerPayload } from '../contract/events.js';
import type { Receipt } from '../features/envelopes/receiptRepository.js';
import type { StoredEnvelope } from '../features/envelopes/repository.js';
import type { Database } from '../shared/database/client.js';
import { DeviceConnection } from './DeviceConnection.js';

/**
 * The only way for a service to reach a device. Services call it after their commit; a device that
 * is disconnected receives the same data from the replay of its next connection.
 */
export class ConnectionRegistry {
  private readonly connections = new Map<string, DeviceConnection>();

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  /** Replaces the device's previous connection, usually a half-open one, and starts the replay. */
  addConnection(deviceId: string, socket: Socket): void {
    this.disconnectDevice(deviceId);

    const connection = new DeviceConnection(socket, deviceId, this.database, this.logger);
    this.connections.set(deviceId, connection);
    socket.once('disconnect', () => {
      if (this.connections.get(deviceId) === connection) this.connections.delete(deviceId);
    });
    connection.replayPendingEvents();
  }

  isConnected(deviceId: string): boolean {
    return this.connections.has(deviceId);
  }

  disconnectDevice(deviceId: string): void {
    this.connections.get(deviceId)?.disconnect();
  }

  syncRoomState(deviceIds: string[]): void {
    for (const deviceId of deviceIds) this.connections.get(deviceId)?.syncRoomState();
  }

  syncEnvelopes(deviceId: string): void {
    this.connections.get(deviceId)?.syncEnvelopes();
  }

  deliverEnvelope(envelope: StoredEnvelope): void {
    this.connections.get(envelope.recipientDeviceId)?.deliverEnvelope(envelope);
  }

  deliverReceipts(receipts: Receipt[]): void {
    for (const receipt of receipts) {
      this.connections.get(receipt.senderDeviceId)?.deliverReceipt(receipt);
    }
  }

  deliverEvent<Name extends ServerEventName>(
    deviceId: string,
    eventName: Name,
    payload: ServerPayload<Name>,
  ): void {
    this.connections.get(deviceId)?.deliverEvent(eventName, payload);
  }
}
