import { EventEmitter, once } from 'node:events';

import { io, type Socket } from 'socket.io-client';

import type {
  ClientEventName,
  ClientPayload,
  ClientResult,
  ServerEventName,
  ServerPayload,
} from '../../src/contract/events.js';
import type { RoomState } from '../../src/contract/rooms.js';

export interface Credentials {
  deviceId: string;
  token: string;
}

/** One socket connection, which records every event that it receives. */
export class TestClient implements Credentials {
  readonly deviceId: string;
  readonly token: string;
  readonly socket: Socket;
  readonly events: { name: ServerEventName; payload: unknown }[] = [];
  readonly disconnectReason: Promise<string>;
  private readonly changes = new EventEmitter();

  constructor(url: string, { deviceId, token }: Credentials) {
    this.deviceId = deviceId;
    this.token = token;
    this.socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    this.disconnectReason = new Promise((resolve) => this.socket.once('disconnect', resolve));
    this.socket.onAny((name: ServerEventName, payload: unknown) => {
      this.events.push({ name, payload });
      this.changes.emit('change');
    });
  }

  waitForConnection(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket.once('connect', resolve).once('connect_error', reject);
    });
  }

  emitWithAck<Name extends ClientEventName>(name: Name, payload: ClientPayload<Name>) {
    return this.socket.emitWithAck<string>(name, payload) as Promise<ClientResult<Name>>;
  }

  getPayloads<Name extends ServerEventName>(name: Name): ServerPayload<Name>[] {
    return this.events
      .filter((event) => event.name === name)
      .map((event) => event.payload as ServerPayload<Name>);
  }

  async waitForPayloads<Name extends ServerEventName>(name: Name, count = 1) {
    while (this.getPayloads(name).length < count) await once(this.changes, 'change');
    return this.getPayloads(name);
  }

  /** Resolves when the most recent `room:state` event has `state`. */
  async waitForRoomState(state: RoomState['state']): Promise<RoomState> {
    const roomState = this.getPayloads('room:state').at(-1);
    if (roomState?.state === state) return roomState;

    await once(this.changes, 'change');
    return this.waitForRoomState(state);
  }
}
