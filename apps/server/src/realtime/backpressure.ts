import type { Socket } from 'socket.io';

/** Resolves when the transport has written every emitted packet, or the socket has disconnected. */
export async function waitUntilWritable(socket: Socket): Promise<void> {
  const { transport } = socket.conn;
  while (socket.connected && !transport.writable) {
    await new Promise<void>((resolve) => {
      const stopWaiting = () => {
        transport.off('ready', stopWaiting);
        socket.off('disconnect', stopWaiting);
        resolve();
      };
      transport.on('ready', stopWaiting);
      socket.on('disconnect', stopWaiting);
    });
  }
}
