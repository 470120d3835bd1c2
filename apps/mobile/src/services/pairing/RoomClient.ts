import { noop } from 'es-toolkit';

import { hashPairingCode } from '@/crypto';
import type { Clock } from '@/platform';
import type { RelayConnection, RequestError, RequestResult } from '@/relay';

import { JOIN_RETRY_TIMEOUT_MS, PAIRING_CODE_LIFETIME_MS } from './timeouts';
import type { JoinError, PairingFailureReason } from './types';

type JoinResult =
  { ok: true; roomId: string; peerDeviceId: string } | { ok: false; error: JoinError };

const JOIN_ERRORS: Partial<Record<RequestError, JoinError>> = {
  code_unknown: 'codeUnknown',
  code_expired: 'codeExpired',
  room_full: 'roomFull',
  // The code is this device's own.
  invalid_room_state: 'roomFull',
  rate_limited: 'rateLimited',
};

/** The room requests, each with its retry policy. No method rejects. */
export class RoomClient {
  private readonly abortController = new AbortController();

  constructor(
    private readonly relay: RelayConnection,
    private readonly clock: Clock,
  ) {}

  stop(): void {
    this.abortController.abort();
  }

  /** Waits for a connection. Resolves to null if the relay refuses or `signal` aborts. */
  async createRoom(
    codeWords: string[],
    signal: AbortSignal,
  ): Promise<{ roomId: string; lifetimeMs: number } | null> {
    const payload = { codeHash: hashPairingCode(codeWords) };
    const result = await this.relay.requestWithRetry('room:create', payload, signal).catch(noop);
    if (!result?.ok) return null;

    // Both times are the relay's, so a wrong phone clock does not affect the difference.
    const remainingMs = Date.parse(result.expiresAt) - Date.parse(result.serverTime);
    return { roomId: result.roomId, lifetimeMs: Math.min(remainingMs, PAIRING_CODE_LIFETIME_MS) };
  }

  /** The user waits for this result, so only a lost connection is retried, and only briefly. */
  async joinRoom(codeWords: string[], signal: AbortSignal): Promise<JoinResult> {
    const codeHash = hashPairingCode(codeWords);
    let result = await this.relay.request('room:join', { codeHash });
    if (!result.ok && this.relay.status.get() === 'connecting' && !signal.aborted) {
      result = await this.retryJoin(codeHash, signal);
    }
    if (result.ok) return result;

    const connectionError = this.relay.status.get() === 'offline' ? 'offline' : 'unreachable';
    return { ok: false, error: JOIN_ERRORS[result.error] ?? connectionError };
  }

  /** The outcome arrives as `room:state`. */
  commitPairing(roomId: string, signal: AbortSignal): void {
    this.relay.requestWithRetry('pair:commit', { roomId }, signal).catch(noop);
  }

  /** Outlives the attempt: it is repeated until the relay answers or `stop` is called. */
  leaveRoom(roomId: string, reason: PairingFailureReason): void {
    const { signal } = this.abortController;
    this.relay.requestWithRetry('room:leave', { roomId, reason }, signal).catch(noop);
  }

  private async retryJoin(
    codeHash: string,
    signal: AbortSignal,
  ): Promise<RequestResult<'room:join'>> {
    const retryController = new AbortController();
    const abortRetry = () => retryController.abort();
    const cancelTimeout = this.clock.startTimer(abortRetry, JOIN_RETRY_TIMEOUT_MS);
    signal.addEventListener('abort', abortRetry);
    try {
      return await this.relay.requestWithRetry('room:join', { codeHash }, retryController.signal);
    } catch {
      return { ok: false, error: 'disconnected' };
    } finally {
      cancelTimeout();
    }
  }
}
