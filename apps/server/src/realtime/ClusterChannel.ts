import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

import type { TypingUpdate } from '../contract/typing.js';
import type { Receipt } from '../features/envelopes/receiptRepository.js';
import { createPool } from '../shared/database/client.js';

/**
 * Tells the process that has a device's connection what to do. The adapter stores a message above
 * 8,000 bytes in a table, so a signal carries only ids, or a typing update, which is far smaller.
 */
export type DeviceSignal =
  | { type: 'connected' | 'deleted' | 'roomChanged' | 'envelopeStored' }
  | { type: 'receipt'; receipt: Receipt }
  | { type: 'typing'; update: TypingUpdate };

const SIGNAL_EVENT_NAME = 'device:signal';
/** One connection listens and one publishes, which keeps this process's signals in order. */
const POOL_SIZE = 2;
const CLOSE_RETRY_INTERVAL_MS = 20;

/** Sends signals to the other relay processes, at most once, through LISTEN and NOTIFY. */
export class ClusterChannel {
  private readonly pool: pg.Pool;

  constructor(
    private readonly socketServer: Server,
    databaseUrl: string,
    logger: Logger,
  ) {
    this.pool = createPool(databaseUrl, logger, { max: POOL_SIZE });
    releaseClientsOnEnd(this.pool);
    const logAdapterError = (error: Error) => {
      if (!this.pool.ending) logger.warn({ err: error }, 'cluster signal failed');
    };
    socketServer.adapter(createAdapter(this.pool, { errorHandler: logAdapterError }));
  }

  publishSignal(deviceId: string, signal: DeviceSignal): void {
    this.socketServer.serverSideEmit(SIGNAL_EVENT_NAME, deviceId, signal);
  }

  addSignalListener(listener: (deviceId: string, signal: DeviceSignal) => void): void {
    this.socketServer.on(SIGNAL_EVENT_NAME, listener);
  }

  /** Call after closing the socket server. */
  async close(): Promise<void> {
    // An adapter that is closed while it connects keeps that connection, or retries it forever.
    const closeAdapter = () => void this.socketServer.sockets.adapter.close();
    const timer = setInterval(closeAdapter, CLOSE_RETRY_INTERVAL_MS);
    await this.pool.end();
    clearInterval(timer);
    closeAdapter();
  }
}

/** The adapter replaces a lost LISTEN connection without releasing it, which would fill `pool`. */
function releaseClientsOnEnd(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
}
