import type { PairingRole } from '@/crypto';
import type { CancelTimer, Clock } from '@/platform';

import type { ProvisionalPairing } from './types';

/** The in-memory data of one attempt, with its timer and the signal that cancels its requests. */
export class PairingAttempt {
  /** Null until the relay answers `room:create` or `room:join`. */
  roomId: string | null = null;
  peerDeviceId: string | null = null;
  /** Until a `room:state` names `roomId`, any other `room:state` predates this attempt. */
  isRoomReported = false;
  /** Once this is set, `pair:commit` may have reached the relay and the peer may be sealed. */
  provisionalPairing: ProvisionalPairing | null = null;

  private readonly abortController = new AbortController();
  private cancelTimer: CancelTimer | null = null;

  constructor(
    readonly role: PairingRole,
    readonly codeWords: string[],
    private readonly clock: Clock,
  ) {}

  /** Resumes after a relaunch. The handshake is complete, so the code is no longer needed. */
  static fromProvisionalPairing(pairing: ProvisionalPairing, clock: Clock): PairingAttempt {
    const attempt = new PairingAttempt(pairing.role, [], clock);
    attempt.roomId = pairing.roomId;
    attempt.peerDeviceId = pairing.peerDeviceId;
    attempt.isRoomReported = true;
    attempt.provisionalPairing = pairing;
    return attempt;
  }

  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  /** Replaces the running timer. */
  startTimer(callback: () => void, delayMs: number): void {
    this.stopTimer();
    if (!this.signal.aborted) this.cancelTimer = this.clock.startTimer(callback, delayMs);
  }

  stopTimer(): void {
    this.cancelTimer?.();
  }

  abort(): void {
    this.stopTimer();
    this.abortController.abort();
  }
}
