import type { Server as HttpServer } from 'node:http';

import type { Logger } from 'pino';
import { Server, type DefaultEventsMap } from 'socket.io';

import { accessTokenSchema } from '../contract/http.js';
import type { DeviceService } from '../features/devices/DeviceService.js';
import { SendOrderGuard } from '../features/envelopes/SendOrderGuard.js';
import type { ConnectionRegistry } from './ConnectionRegistry.js';
import type { EventDispatcher, Session } from './EventDispatcher.js';

// Incoming events are untyped until EventDispatcher has validated them.
type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Session>;

interface SocketServerDependencies {
  devices: DeviceService;
  connections: ConnectionRegistry;
  dispatcher: EventDispatcher;
  logger: Logger;
}

export function buildRealtimeServer(): SocketServer {
  return new Server({ transports: ['websocket'], serveClient: false });
}

export function attachRealtimeServer(
  socketServer: SocketServer,
  httpServer: HttpServer,
  { devices, connections, dispatcher, logger }: SocketServerDependencies,
): void {
  socketServer.use((socket, next) => {
    const token = accessTokenSchema.safeParse(socket.handshake.auth.token);
    if (!token.success) return next(new Error('unauthorized'));

    devices.authenticateConnection(token.data).then(
      (deviceId) => {
        if (!deviceId) return next(new Error('unauthorized'));
        socket.data = {
          deviceId,
          sendOrderGuard: new SendOrderGuard(),
          closeTransport: () => socket.conn.close(),
        };
        next();
      },
      (error: unknown) => {
        logger.error({ err: error }, 'authentication query failed');
        next(new Error('unavailable'));
      },
    );
  });

  socketServer.on('connection', (socket) => {
    socket.onAny((eventName: unknown, ...args: unknown[]) => {
      // After `closeTransport`, Socket.IO still emits the events that it has already decoded.
      if (socket.conn.readyState !== 'open') return;
      dispatcher.dispatchEvent(socket.data, eventName, args);
    });
    connections.addConnection(socket.data.deviceId, socket);
  });

  socketServer.attach(httpServer);
}
