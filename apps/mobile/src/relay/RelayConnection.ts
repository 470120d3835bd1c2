import { createNanoEvents } from 'nanoevents';
import { atom } from 'nanostores';
import { io, type Socket } from 'socket.io-client';

import type { CancelTimer, Clock, NetworkMonitor } from '@/platform';

import {
  isRetryableError,
  type ClientEventName,
  type RequestPayload,
  type RequestResult,
  type RoomState,
  type ServerEventName,
  type ServerEvents,
} from './events';
import { computeRetryDelayMs } from './retryDelay';
import { serverEventSchemas } from './serverEventSchemas';
import { waitForDelay, waitForValue } from './waiting';

export const REQUEST_TIMEOUT_MS = 10_000;
/** One dropped connection is routine on a phone, so it does not set `unreachable`. */
const UNREACHABLE_FAILURE_COUNT = 2;

/** `offline`: the phone has no network. `unreachable`: it has, but the relay does not answer. */
export type ConnectionStatus = 'connecting' | 'connected' | 'offline' | 'unreachable';

interface RelayConnectionOptions {
  relayUrl: string;
  accessToken: string;
  /** Called when the relay does not know `accessToken`. */
  registerDevice: () => Promise<void>;
  networkMonitor: NetworkMonitor;
  clock: Clock;
}

/** Keeps one authenticated socket to the relay open between `start` and `stop`. */
export class RelayConnection {
  readonly status = atom<ConnectionStatus>('connecting');
  /** The latest `room:state` event, which outlasts its connection. */
  readonly roomState = atom<RoomState | null>(null);

  private readonly emitter = createNanoEvents();
  private socket: Socket | null = null;
  private socketLifetime = new AbortController();
  private failureCount = 0;
  private cancelReconnect: CancelTimer | null = null;
  private unsubscribeFromNetwork: (() => void) | null = null;

  constructor(private readonly options: RelayConnectionOptions) {
    this.on('room:state', (roomState) => this.roomState.set(roomState));
  }

  start(): void {
    this.unsubscribeFromNetwork ??= this.options.networkMonitor.isConnected.subscribe(
      (hasNetwork) => {
        this.closeSocket();
        this.failureCount = 0;
        this.status.set(hasNetwork ? 'connecting' : 'offline');
        if (hasNetwork) this.openSocket();
      },
    );
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.closeSocket();
    this.status.set('connecting');
  }

  /** The listener stays registered across reconnections. Returns its unsubscribe function. */
  on<Name extends ServerEventName>(
    eventName: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): () => void {
    return this.emitter.on(eventName, listener);
  }

  /** Never rejects. A request that times out indicates a half-open socket, which is replaced. */
  async request<Name extends ClientEventName>(
    eventName: Name,
    payload: RequestPayload<Name>,
  ): Promise<RequestResult<Name>> {
    const { socket } = this;
    if (!socket?.connected) return { ok: false, error: 'disconnected' };

    const cancelTimeout = this.options.clock.startTimer(
      () => this.scheduleReconnect(socket),
      REQUEST_TIMEOUT_MS,
    );
    try {
      return (await socket.emitWithAck<string>(eventName, payload)) as RequestResult<Name>;
    } catch {
      return { ok: false, error: 'disconnected' };
    } finally {
      cancelTimeout();
    }
  }

  /** Repeats a request until its result is final. Rejects only when `signal` aborts. */
  async requestWithRetry<Name extends ClientEventName>(
    eventName: Name,
    payload: RequestPayload<Name>,
    signal: AbortSignal,
  ): Promise<RequestResult<Name>> {
    for (let attemptCount = 1; ; attemptCount++) {
      await waitForValue(this.status, (status) => status === 'connected', signal);
      const result = await this.request(eventName, payload);
      if (result.ok || !isRetryableError(result.error)) return result;
      await waitForDelay(this.options.clock, computeRetryDelayMs(attemptCount), signal);
    }
  }

  /**
   * Repeats an acknowledgement while the current socket lives. Once that is gone, the relay
   * replays the envelope or receipt on the next connection, which acknowledges it again.
   */
  async acknowledge<Name extends 'envelope:ack' | 'receipt:ack'>(
    eventName: Name,
    payload: RequestPayload<Name>,
  ): Promise<void> {
    await this.requestWithRetry(eventName, payload, this.socketLifetime.signal).catch(() => {});
  }

  private openSocket(): void {
    const socket = io(this.options.relayUrl, {
      auth: { token: this.options.accessToken },
      transports: ['websocket'],
      timeout: REQUEST_TIMEOUT_MS,
      forceNew: true,
      // Socket.IO's own reconnection does not cover a refused handshake or a server disconnect.
      reconnection: false,
    });
    this.socket = socket;
    this.socketLifetime = new AbortController();

    socket.on('connect', () => {
      this.failureCount = 0;
      this.status.set('connected');
    });
    socket.on('connect_error', (error) => void this.handleConnectError(socket, error));
    socket.on('disconnect', () => this.scheduleReconnect(socket));
    for (const [eventName, schema] of Object.entries(serverEventSchemas)) {
      socket.on(eventName, (payload: unknown) => {
        const parsed = schema.safeParse(payload);
        if (parsed.success) this.emitter.emit(eventName, parsed.data);
      });
    }
  }

  private async handleConnectError(socket: Socket, error: Error): Promise<void> {
    if (error.message === 'unauthorized') {
      // After a failed registration the next handshake is refused again, which repeats this step.
      await this.options.registerDevice().catch(() => {});
    }
    this.scheduleReconnect(socket);
  }

  private scheduleReconnect(failedSocket: Socket): void {
    if (failedSocket !== this.socket) return;
    this.closeSocket();
    this.failureCount++;
    this.cancelReconnect = this.options.clock.startTimer(
      () => this.openSocket(),
      computeRetryDelayMs(this.failureCount),
    );
    this.status.set(this.failureCount < UNREACHABLE_FAILURE_COUNT ? 'connecting' : 'unreachable');
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    this.socketLifetime.abort();
    this.cancelReconnect?.();
    socket?.disconnect();
  }
}
