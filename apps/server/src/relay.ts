import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { drizzle } from 'drizzle-orm/node-postgres';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import { DeviceService } from './features/devices/DeviceService.js';
import { EnvelopeService } from './features/envelopes/EnvelopeService.js';
import { createEnvelopeHandlers } from './features/envelopes/handlers.js';
import { ExpiryScheduler } from './features/expiry/ExpiryScheduler.js';
import { createRoomHandlers } from './features/rooms/handlers.js';
import { PairingService } from './features/rooms/PairingService.js';
import { RoomService } from './features/rooms/RoomService.js';
import { buildHttpApp } from './httpApp.js';
import { ConnectionRegistry } from './realtime/ConnectionRegistry.js';
import { EventDispatcher } from './realtime/EventDispatcher.js';
import { prepareGracefulClose } from './realtime/gracefulClose.js';
import { attachSocketServer } from './realtime/socketServer.js';
import { createPool } from './shared/database/client.js';
import type { Clock } from './shared/utils/clock.js';
import { StartupError } from './shared/utils/errors.js';

interface RelayOptions {
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
  /** Runs before the relay's own routes. */
  middleware?: RequestHandler[];
}

export interface Relay {
  /** Resolves with the bound port, which the operating system chooses if `port` is 0. */
  listen(port: number, host?: string): Promise<number>;
  runExpiryJobs(): Promise<void>;
  /** Finishes running work, then closes every client and database connection. */
  close(): Promise<void>;
}

/** The composition root, shared by the production entry point, the dev entry point and tests. */
export function createRelay({ databaseUrl, clock, logger, middleware = [] }: RelayOptions): Relay {
  const pool = createPool(databaseUrl, logger);
  const database = drizzle(pool);
  const connections = new ConnectionRegistry(database, logger);

  const devices = new DeviceService(database, connections, clock);
  const rooms = new RoomService(database, connections, clock);
  const pairing = new PairingService(database, connections, clock);
  const envelopes = new EnvelopeService(database, connections, clock);

  const expiryJobs = {
    rooms: () => rooms.expireRooms(),
    envelopes: () => envelopes.expireEnvelopes(),
    devices: () => devices.expireDevices(),
  };
  const scheduler = new ExpiryScheduler(expiryJobs, logger);

  const handlers = { ...createRoomHandlers(rooms, pairing), ...createEnvelopeHandlers(envelopes) };
  const dispatcher = new EventDispatcher(handlers, logger);
  const httpServer = createServer(buildHttpApp({ database, devices, middleware, logger }));
  const socketServer = attachSocketServer(httpServer, { devices, connections, dispatcher, logger });
  const closeServers = prepareGracefulClose(httpServer, socketServer);

  return {
    async listen(port, host) {
      await once(httpServer.listen(port, host), 'listening').catch((error: Error) => {
        throw new StartupError(`Cannot listen on PORT ${port}: ${error.message}`);
      });
      scheduler.start();

      const address = httpServer.address() as AddressInfo;
      logger.info({ port: address.port }, 'listening');
      return address.port;
    },

    runExpiryJobs: () => scheduler.runJobs(),

    async close() {
      await Promise.all([dispatcher.stop(), scheduler.stop()]);
      await closeServers();
      await pool.end();
      logger.info('closed');
    },
  };
}
