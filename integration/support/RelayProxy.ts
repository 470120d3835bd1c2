import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { noop } from 'es-toolkit';
import isMatch from 'es-toolkit/compat/isMatch';
import { WebSocket, WebSocketServer } from 'ws';

import { ChunkTraffic } from './ChunkTraffic';
import { SocketTunnel, type Packet, type PacketHandler, type Payload } from './SocketTunnel';

/** As on the relay. With Node's 5 s, a busy client can reuse a connection as the proxy closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Matches a packet that has all of the given fields. `payload` is matched as a subset. */
export type PacketFilter = Partial<Packet>;

interface HeldPacket extends Packet {
  /** Forwards the packet, with `payload` in place of its own if given. */
  release: (payload?: Payload) => void;
}

/** A loopback proxy between one client and the relay: an unreliable network or a dishonest relay. */
export class RelayProxy {
  readonly chunks = new ChunkTraffic(() => this.closeAllConnections());

  /** Every packet that reached the proxy, as its sender wrote it. */
  private readonly packets: Packet[] = [];
  private readonly rules = new Set<{ filter: PacketFilter; handler: PacketHandler }>();
  private readonly tunnels = new Set<SocketTunnel>();
  private readonly relayAgent = new http.Agent({ keepAlive: true });
  private readonly socketServer = new WebSocketServer({ noServer: true });
  private readonly httpServer = http
    .createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) =>
      this.handleHttpRequest(request, response),
    )
    .on('upgrade', (request, socket, head) => this.openTunnel(request, socket, head));

  constructor(private readonly relayUrl: string) {}

  /** Resolves to the URL that the client uses in place of the relay's. */
  async start(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.httpServer.close();
    this.closeAllConnections();
    this.relayAgent.destroy();
    await once(this.httpServer, 'close');
  }

  findPackets(filter: PacketFilter = {}): Packet[] {
    return this.packets.filter((packet) => isMatch(packet, filter));
  }

  clearPackets(): void {
    this.packets.length = 0;
  }

  /** Passes matching packets to `handler` until the returned function is called. The oldest rule wins. */
  intercept(filter: PacketFilter, handler: PacketHandler): () => void {
    const rule = { filter, handler };
    this.rules.add(rule);
    return () => void this.rules.delete(rule);
  }

  /** Drops matching packets until the returned function is called. */
  dropAll(filter: PacketFilter): () => void {
    return this.intercept(filter, () => undefined);
  }

  /** Resolves to the next matching packet, which is lost unless released. Later packets overtake it. */
  holdNext(filter: PacketFilter): Promise<HeldPacket> {
    return new Promise((resolve) => {
      this.interceptNext(filter, (packet, release) => resolve({ ...packet, release }));
    });
  }

  alterNext(filter: PacketFilter, transform: (payload: Payload) => Payload): void {
    this.interceptNext(filter, (packet, forward) => forward(transform(packet.payload)));
  }

  duplicateNext(filter: PacketFilter): void {
    this.interceptNext(filter, (_packet, forward) => {
      forward();
      forward();
    });
  }

  /** Drops the next matching packet and closes the connection. */
  disconnectAtNext(filter: PacketFilter): Promise<void> {
    return new Promise((resolve) => {
      this.interceptNext(filter, () => {
        this.disconnect();
        resolve();
      });
    });
  }

  /** Sends the client an event that the relay did not send. */
  injectEvent(event: string, payload: Payload): void {
    this.tunnels.forEach((tunnel) => tunnel.injectEvent(event, payload));
  }

  /** Closes the open connection. The client can reconnect. */
  disconnect(): void {
    this.tunnels.forEach((tunnel) => tunnel.close());
    this.tunnels.clear();
  }

  /** Discards all traffic of the open connection without closing it. A new connection works. */
  simulateHalfOpen(): void {
    this.tunnels.forEach((tunnel) => tunnel.simulateHalfOpen());
  }

  private closeAllConnections(): void {
    this.httpServer.closeAllConnections();
    this.disconnect();
  }

  private interceptNext(filter: PacketFilter, handler: PacketHandler): void {
    const removeRule = this.intercept(filter, (packet, forward) => {
      removeRule();
      handler(packet, forward);
    });
  }

  private readonly handlePacket: PacketHandler = (packet, forward) => {
    this.packets.push(packet);
    const rule = [...this.rules].find(({ filter }) => isMatch(packet, filter));
    if (rule) rule.handler(packet, forward);
    else forward();
  };

  private handleHttpRequest(request: http.IncomingMessage, response: http.ServerResponse): void {
    // Node notices that a client has aborted a stalled request only after reading its body.
    const pendingBody = buffer(request).catch(() => null);
    this.chunks.handleRequest(request, response, () => {
      void pendingBody.then((body) => {
        if (body && !response.destroyed) this.forwardHttpRequest(request, body, response);
      });
    });
  }

  private forwardHttpRequest(
    request: http.IncomingMessage,
    body: Buffer,
    response: http.ServerResponse,
  ): void {
    const { method, headers, url: path } = request;
    const relayRequest = http.request(this.relayUrl, {
      method,
      headers,
      path,
      agent: this.relayAgent,
    });
    relayRequest.on('response', (relayResponse) => {
      response.writeHead(relayResponse.statusCode ?? 502, relayResponse.headers);
      // Unlike `pipe`, this closes each connection when the other closes early.
      pipeline(relayResponse, response, noop);
    });
    relayRequest.on('error', () => response.destroy());
    relayRequest.end(body);
  }

  private openTunnel(request: http.IncomingMessage, socket: Duplex, head: Buffer): void {
    const relaySocket = new WebSocket(`${this.relayUrl}${request.url}`);
    relaySocket.on('error', () => socket.destroy());
    socket.on('error', () => relaySocket.terminate());
    relaySocket.on('open', () => {
      if (!this.httpServer.listening || !socket.readable) {
        relaySocket.terminate();
        socket.destroy();
        return;
      }
      this.socketServer.handleUpgrade(request, socket, head, (clientSocket) => {
        this.tunnels.add(new SocketTunnel(clientSocket, relaySocket, this.handlePacket));
      });
    });
  }
}
