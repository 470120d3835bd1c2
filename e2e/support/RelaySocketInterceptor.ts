import type { Page, WebSocketRoute } from '@playwright/test';

/** A Socket.IO event packet for a `room:*` request. The group is its acknowledgement ID. */
const ROOM_REQUEST_PACKET = /^42(\d+)\["room:/;

/** Proxies the relay sockets that a page opens after `install`. The route lasts as long as the page. */
export class RelaySocketInterceptor {
  roomRequestMode: 'forward' | 'drop' | 'rateLimit' = 'forward';
  refusesConnections = false;

  async install(page: Page): Promise<void> {
    await page.routeWebSocket(/\/socket\.io\//, (socket) => this.handleSocket(socket));
  }

  private async handleSocket(clientSocket: WebSocketRoute): Promise<void> {
    if (this.refusesConnections) return clientSocket.close();

    const serverSocket = clientSocket.connectToServer();
    clientSocket.onMessage((packet) => {
      const acknowledgementId = ROOM_REQUEST_PACKET.exec(packet.toString())?.[1];
      if (acknowledgementId === undefined || this.roomRequestMode === 'forward') {
        serverSocket.send(packet);
      } else if (this.roomRequestMode === 'rateLimit') {
        clientSocket.send(`43${acknowledgementId}[{"ok":false,"error":"rate_limited"}]`);
      }
    });
  }
}
