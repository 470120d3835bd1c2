import { randomBytes } from 'node:crypto';
import { get } from 'node:http';
import type { Socket } from 'node:net';

/** Opens a WebSocket that discards every frame and sends none, like a suspended phone. */
export function connectUnresponsiveClient(relayUrl: string): Promise<Socket> {
  const headers = {
    Connection: 'Upgrade',
    Upgrade: 'websocket',
    'Sec-WebSocket-Version': '13',
    'Sec-WebSocket-Key': randomBytes(16).toString('base64'),
  };
  return new Promise((resolve, reject) => {
    get(`${relayUrl}/socket.io/?EIO=4&transport=websocket`, { headers })
      .once('upgrade', (_response, socket) => resolve(socket.resume()))
      .once('error', reject);
  });
}
