import type { Server as HttpServer } from 'node:http';
import type { Socket as TcpSocket } from 'node:net';

import type { Server as SocketServer } from 'socket.io';

import { waitUntilWritable } from './backpressure.js';

const CLOSE_TIMEOUT_MS = 3_000;

/** Returns a function that closes both servers after writing what is buffered for each client. */
export function prepareGracefulClose(
  httpServer: HttpServer,
  socketServer: SocketServer,
): () => Promise<void> {
  // `httpServer.closeAllConnections()` skips the connections that were upgraded to WebSocket.
  const tcpSockets = new Set<TcpSocket>();
  httpServer.on('connection', (tcpSocket) => {
    tcpSockets.add(tcpSocket);
    tcpSocket.once('close', () => tcpSockets.delete(tcpSocket));
  });

  return async () => {
    // A suspended phone never answers the WebSocket close frame.
    const timer = setTimeout(() => {
      for (const tcpSocket of tcpSockets) tcpSocket.destroy();
    }, CLOSE_TIMEOUT_MS);

    // `socketServer.close()` discards buffered packets, acknowledgements included.
    await Promise.all([...socketServer.sockets.sockets.values()].map(waitUntilWritable));
    await socketServer.close();
    clearTimeout(timer);
  };
}
