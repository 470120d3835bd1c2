import { WebSocket } from 'ws';

export type Payload = Record<string, unknown>;

export interface Packet {
  /** request: client to relay. response: its acknowledgement. event: relay to client. */
  kind: 'request' | 'response' | 'event';
  /** For a response, the event name of its request. */
  event: string;
  payload: Payload;
}

/** The packet reaches its destination once for each call of `forward`. */
export type PacketHandler = (packet: Packet, forward: (payload?: Payload) => void) => void;

// Socket.IO's text framing: 42 is an event and 43 an acknowledgement, then an optional id, then JSON.
const FRAME_PATTERN = /^(42|43)(\d*)(\[.*)$/s;

/** Connects one client WebSocket to the relay and passes each Socket.IO packet to a handler. */
export class SocketTunnel {
  private readonly eventsByRequestId = new Map<string, string>();
  private isHalfOpen = false;

  constructor(
    private readonly clientSocket: WebSocket,
    private readonly relaySocket: WebSocket,
    private readonly handlePacket: PacketHandler,
  ) {
    this.pipeFrames(clientSocket, relaySocket);
    this.pipeFrames(relaySocket, clientSocket);
  }

  injectEvent(event: string, payload: Payload): void {
    this.sendFrame(this.clientSocket, `42${JSON.stringify([event, payload])}`);
  }

  simulateHalfOpen(): void {
    this.isHalfOpen = true;
  }

  close(): void {
    this.clientSocket.terminate();
    this.relaySocket.terminate();
  }

  private pipeFrames(source: WebSocket, destination: WebSocket): void {
    source.on('message', (data: Buffer) => this.handleFrame(data.toString(), destination));
    source.on('error', () => this.close());
    source.on('close', () => {
      if (!this.isHalfOpen) destination.close();
    });
  }

  private handleFrame(frame: string, destination: WebSocket): void {
    if (!this.canSend(destination)) return;
    const [, frameType, requestId = '', json] = FRAME_PATTERN.exec(frame) ?? [];
    if (!json) return destination.send(frame);

    const sendArguments = (...values: unknown[]) =>
      this.sendFrame(destination, `${frameType}${requestId}${JSON.stringify(values)}`);

    if (frameType === '43') {
      const [payload] = JSON.parse(json) as [Payload];
      const event = this.eventsByRequestId.get(requestId) ?? '';
      return this.handlePacket({ kind: 'response', event, payload }, (result = payload) =>
        sendArguments(result),
      );
    }

    const [event, payload] = JSON.parse(json) as [string, Payload];
    const kind = destination === this.relaySocket ? 'request' : 'event';
    if (kind === 'request') this.eventsByRequestId.set(requestId, event);
    this.handlePacket({ kind, event, payload }, (body = payload) => sendArguments(event, body));
  }

  private sendFrame(destination: WebSocket, frame: string): void {
    if (this.canSend(destination)) destination.send(frame);
  }

  private canSend(destination: WebSocket): boolean {
    return !this.isHalfOpen && destination.readyState === WebSocket.OPEN;
  }
}
