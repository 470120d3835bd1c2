import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { drizzle } from 'drizzle-orm/node-postgres';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import { AttachmentService } from './features/attachments/AttachmentService.js';
import { DeviceService } from './features/devices/DeviceService.js';
import { createEnvelopeBatchers } from './features/envelopes/batchers.js';
import { EnvelopeService } from './features/envelopes/EnvelopeService.js';
import { createEnvelopeHandlers } from './features/envelopes/handlers.js';
import { PushDispatcher } from './features/push/PushDispatcher.js';
import type { PushGatewayFactory } from './features/push/PushGateway.js';
import { PushTokenStore } from './features/push/PushTokenStore.js';
import { createRoomHandlers } from './features/rooms/handlers.js';
import { PairingService } from './features/rooms/PairingService.js';
import { RoomService } from './features/rooms/RoomService.js';
import { createTypingHandlers } from './features/typing/handlers.js';
import { buildHttpApp } from './httpApp.js';
import { ClusterChannel } from './realtime/ClusterChannel.js';
import { ConnectionRegistry } from './realtime/ConnectionRegistry.js';
import { EventDispatcher } from './realtime/EventDispatcher.js';
import { prepareGracefulClose } from './realtime/gracefulClose.js';
import { attachRealtimeServer, buildRealtimeServer } from './realtime/socketServer.js';
import type { Limits } from './shared/config/limits.js';
import {
  ACKNOWLEDGEMENT_CHECK_INTERVAL_MS,
  EXPIRY_INTERVAL_MS,
  KEEP_ALIVE_TIMEOUT_MS,
  RECONCILIATION_INTERVAL_MS,
} from './shared/config/timeouts.js';
import { createBatchPool, createQueryPool } from './shared/database/client.js';
import type { Clock } from './shared/utils/clock.js';
import { StartupError } from './shared/utils/errors.js';
import { JobScheduler } from './shared/utils/JobScheduler.js';

interface RelayOptions {
  databaseUrl: string;
  limits: Limits;
  /** The number of reverse proxies between a client and this process. */
  trustedProxyCount: number;
  clock: Clock;
  logger: Logger;
  createPushGateway: PushGatewayFactory;
  /** Runs before the relay's own routes. */
  middleware?: RequestHandler[];
}

export interface Relay {
  /** Resolves with the bound port, which the operating system chooses if `port` is 0. */
  listen(port: number, host?: string): Promise<number>;
  runScheduledJobs(): Promise<void>;
  /** Finishes running work, then closes every client and database connection. */
  close(): Promise<void>;
}

/** The composition root, shared by the production entry point, the dev entry point and tests. */
export function createRelay({
  databaseUrl,
  limits,
  trustedProxyCount,
  clock,
  logger,
  createPushGateway,
  middleware = [],
}: RelayOptions): Relay {
  const pool = createQueryPool(databaseUrl, logger);
  const database = drizzle(pool);
  const batchPool = createBatchPool(databaseUrl, logger);
  const socketServer = buildRealtimeServer();
  const cluster = new ClusterChannel(socketServer, databaseUrl, logger);
  const connections = new ConnectionRegistry(database, batchPool, cluster, clock, logger);
  const pushGateway = createPushGateway(new PushTokenStore(database));
  const pushDispatcher = new PushDispatcher(pushGateway, batchPool, clock, logger);

  const devices = new DeviceService(database, connections, pushGateway, clock, limits);
  const rooms = new RoomService(database, connections, clock);
  const pairing = new PairingService(database, connections, clock);
  const batchers = createEnvelopeBatchers(batchPool, limits);
  const envelopes = new EnvelopeService(
    database,
    batchers,
    connections,
    pushDispatcher,
    clock,
    limits,
  );
  const attachments = new AttachmentService(database, clock, limits.maxPendingBytes);

  const expiryJobs = {
    rooms: () => rooms.expireRooms(),
    envelopes: () => envelopes.expireEnvelopes(),
    attachments: () => attachments.expireUploads(),
    devices: () => devices.expireDevices(),
  };
  const pushJobs = { notifications: () => pushDispatcher.notifyOverdueRecipients() };
  const deliveryJobs = { reconciliation: () => connections.reconcileConnections() };
  const schedulers = [
    new JobScheduler(deliveryJobs, RECONCILIATION_INTERVAL_MS, logger),
    new JobScheduler(expiryJobs, EXPIRY_INTERVAL_MS, logger),
    new JobScheduler(pushJobs, ACKNOWLEDGEMENT_CHECK_INTERVAL_MS, logger),
  ];

  const handlers = {
    ...createRoomHandlers(rooms, pairing, pool, limits),
    ...createEnvelopeHandlers(envelopes, limits),
    ...createTypingHandlers(database, connections, limits),
  };
  const dispatcher = new EventDispatcher(handlers, limits.maxQueuedEventBytes, logger);
  const httpApp = buildHttpApp({
    database,
    devices,
    attachments,
    trustedProxyCount,
    middleware,
    logger,
  });
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, httpApp);
  attachRealtimeServer(socketServer, httpServer, { devices, connections, dispatcher, logger });
  const closeServers = prepareGracefulClose(httpServer, socketServer);

  return {
    async listen(port, host) {
      await once(httpServer.listen(port, host), 'listening').catch((error: Error) => {
        throw new StartupError(`Cannot listen on PORT ${port}: ${error.message}`);
      });
      for (const scheduler of schedulers) scheduler.start();

      const address = httpServer.address() as AddressInfo;
      logger.info({ port: address.port }, 'listening');
      return address.port;
    },

    async runScheduledJobs() {
      for (const scheduler of schedulers) await scheduler.runJobs();
    },

    async close() {
      await Promise.all([dispatcher.stop(), ...schedulers.map((scheduler) => scheduler.stop())]);
      await closeServers();
      await connections.waitForRemovals();
      await Promise.all([cluster.close(), batchPool.end(), pool.end()]);
      logger.info('closed');
    },
  };
}
