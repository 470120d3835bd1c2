import type { Page, WebSocketRoute } from '@playwright/test';

/** A Socket.IO event packet for a `room:*` request. The group is its acknowledgement ID. */
const ROOM_REQUEST_PACKET = /^42(\d+)\["room:/;
const CONNECT_ERROR_PACKET = '44{"message":"unavailable"}';

/** Proxies the relay sockets that a page opens after `install`. The route lasts as long as the page. */
export class RelaySocketInterceptor {
  roomRequestMode: 'forward' | 'drop' | 'rateLimit' = 'forward';
  refusesConnections = false;

  async install(page: Page): Promise<void> {
    await page.routeWebSocket(/\/socket\.io\//, (socket) => this.handleSocket(socket));
  }

  private handleSocket(clientSocket: WebSocketRoute): void {
    const serverSocket = clientSocket.connectToServer();
    clientSocket.onMessage((packet) => {
      const acknowledgementId = ROOM_REQUEST_PACKET.exec(packet.toString())?.[1];
      if (this.refusesConnections) {
        clientSocket.send(CONNECT_ERROR_PACKET);
      } else if (acknowledgementId === undefined || this.roomRequestMode === 'forward') {
        serverSocket.send(packet);
      } else if (this.roomRequestMode === 'rateLimit') {
        clientSocket.send(`43${acknowledgementId}[{"ok":false,"error":"rate_limited"}]`);
      }
    });
  }
}
