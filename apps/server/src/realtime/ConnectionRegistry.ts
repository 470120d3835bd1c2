import type pg from 'pg';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';

import type { PairingMessage } from '../contract/rooms.js';
import type { TypingUpdate } from '../contract/typing.js';
import type { Receipt } from '../features/envelopes/receiptRepository.js';
import type { StoredEnvelope } from '../features/envelopes/repository.js';
import type { Database } from '../shared/database/client.js';
import { WriteBatcher } from '../shared/database/WriteBatcher.js';
import type { Clock } from '../shared/utils/clock.js';
import type { ClusterChannel, DeviceSignal } from './ClusterChannel.js';
import { DeviceConnection } from './DeviceConnection.js';
import * as presenceRepository from './presenceRepository.js';

const RECONCILIATION_PAGE_SIZE = 500;

/**
 * The only way for a service to reach a device, on this process or another. Services call it after
 * their commit. A disconnected device receives the same data from the replay of its next
 * connection, and a connected one that missed a call receives it from `reconcileConnections`.
 */
export class ConnectionRegistry {
  private readonly connections = new Map<string, DeviceConnection>();
  private readonly pendingRemovals = new Set<Promise<void>>();
  private readonly disconnections = new WriteBatcher((keys: presenceRepository.ConnectionKey[]) =>
    presenceRepository.clearConnectionIds(this.batchPool, keys),
  );

  constructor(
    private readonly database: Database,
    private readonly batchPool: pg.Pool,
    private readonly cluster: ClusterChannel,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {
    cluster.addSignalListener((deviceId, signal) => this.handleSignal(deviceId, signal));
  }

  /** Replaces the device's previous connection, usually a half-open one, and starts the replay. */
  addConnection(deviceId: string, socket: Socket): void {
    this.connections.get(deviceId)?.disconnect();

    const connection = new DeviceConnection(socket, deviceId, this.database, this.logger);
    this.connections.set(deviceId, connection);
    socket.once('disconnect', () => this.removeConnection(connection));
    connection.startDelivery(() => this.cluster.publishSignal(deviceId, { type: 'connected' }));
  }

  /** Covers only this process. */
  isConnected(deviceId: string): boolean {
    return this.connections.has(deviceId);
  }

  disconnectDevice(deviceId: string): void {
    this.routeSignal(deviceId, { type: 'deleted' });
  }

  syncRoomState(deviceIds: string[]): void {
    for (const deviceId of deviceIds) this.routeSignal(deviceId, { type: 'roomChanged' });
  }

  syncEnvelopes(deviceId: string): void {
    this.routeSignal(deviceId, { type: 'envelopeStored' });
  }

  deliverPairingMessage(deviceId: string, message: PairingMessage): void {
    const connection = this.connections.get(deviceId);
    if (connection) connection.deliverPairingMessage(message);
    else this.syncRoomState([deviceId]);
  }

  deliverEnvelope(envelope: StoredEnvelope): void {
    const connection = this.connections.get(envelope.recipientDeviceId);
    if (connection) connection.deliverEnvelope(envelope);
    else this.syncEnvelopes(envelope.recipientDeviceId);
  }

  deliverAcceptance(senderDeviceId: string, envelopeId: string): void {
    this.connections.get(senderDeviceId)?.deliverEvent('envelope:accepted', { envelopeId });
  }

  deliverReceipts(receipts: Receipt[]): void {
    for (const receipt of receipts) {
      this.routeSignal(receipt.senderDeviceId, { type: 'receipt', receipt });
    }
  }

  untrackReceipt(senderDeviceId: string, envelopeId: string): void {
    this.connections.get(senderDeviceId)?.untrackReceipt(envelopeId);
  }

  deliverTypingUpdate(deviceId: string, update: TypingUpdate): void {
    this.routeSignal(deviceId, { type: 'typing', update });
  }

  /** Recovers from a lost signal, a lost database reply, or a process killed after its commit. */
  async reconcileConnections(): Promise<void> {
    const deviceIds = [...this.connections.keys()];
    for (let offset = 0; offset < deviceIds.length; offset += RECONCILIATION_PAGE_SIZE) {
      const page = deviceIds.slice(offset, offset + RECONCILIATION_PAGE_SIZE);
      await presenceRepository.refreshLastSeen(this.database, page, this.clock.now());
      await this.reconcileDevices(page);
    }
  }

  /** Resolves once every closed connection is recorded as closed in the database. */
  async waitForRemovals(): Promise<void> {
    await Promise.all(this.pendingRemovals);
  }

  private async reconcileDevices(deviceIds: string[]): Promise<void> {
    // Selected before the query, so that no summary is older than its connection's stored id.
    const connections = deviceIds
      .flatMap((deviceId) => this.connections.get(deviceId) ?? [])
      .filter((connection) => connection.isStored);
    const summaries = await presenceRepository.listDeviceSummaries(this.batchPool, deviceIds);
    for (const connection of connections) {
      connection.reconcileState(summaries.get(connection.deviceId));
    }
  }

  private removeConnection(connection: DeviceConnection): void {
    const { deviceId } = connection;
    if (this.connections.get(deviceId) === connection) this.connections.delete(deviceId);

    const removal: Promise<void> = this.disconnections
      .submitWrite(connection)
      .catch((error: unknown) => this.logger.warn({ err: error }, 'presence update failed'))
      .finally(() => this.pendingRemovals.delete(removal));
    this.pendingRemovals.add(removal);
  }

  private routeSignal(deviceId: string, signal: DeviceSignal): void {
    if (this.isConnected(deviceId)) this.handleSignal(deviceId, signal);
    else this.cluster.publishSignal(deviceId, signal);
  }

  private handleSignal(deviceId: string, signal: DeviceSignal): void {
    const connection = this.connections.get(deviceId);
    if (!connection) return;

    switch (signal.type) {
      case 'connected':
        // The signal may be older than `connection`, so the database decides which one is current.
        this.reconcileDevices([deviceId]).catch((error: unknown) => {
          this.logger.warn({ err: error }, 'reconciliation failed');
        });
        return;
      case 'deleted':
        return connection.disconnect();
      case 'roomChanged':
        return connection.syncRoom();
      case 'envelopeStored':
        return connection.syncEnvelopes();
      case 'receipt':
        return connection.deliverReceipt(signal.receipt);
      case 'typing':
        return connection.deliverEvent('typing:update', signal.update);
    }
  }
}
