import { atom } from 'nanostores';

import { generatePairingCode, type PairingRole } from '@/crypto';
import type { Clock } from '@/platform';
import type { RoomState, ServerEvents } from '@/relay';
import type { LocalDatabase } from '@/storage';

import { compareSecrets, type HandshakeDependencies } from './compareSecrets';
import { HandshakeInbox } from './HandshakeInbox';
import { PairingAttempt } from './PairingAttempt';
import { PairingStore } from './PairingStore';
import { RoomClient } from './RoomClient';
import {
  COMPARISON_IDLE_TIMEOUT_MS,
  SECRET_ENTRY_TIMEOUT_MS,
  STORAGE_RETRY_DELAY_MS,
} from './timeouts';
import type { JoinError, PairingFailureReason, PairingState, ProvisionalPairing } from './types';

interface PairingServiceOptions extends HandshakeDependencies {
  database: LocalDatabase;
  clock: Clock;
  resetDevice: () => Promise<void>;
}

/**
 * The pairing state machine. An attempt can also end in `failed`, or in `idle` when cancelled.
 *
 *     initiator: idle → creatingCode → waiting → enteringSecret, or codeExpired
 *     joiner:    idle → enteringSecret
 *     both:      enteringSecret → [waitingForPeerSecret] → comparing → [waitingForStorage]
 *                → succeeded → sealed
 */
export class PairingService {
  readonly state = atom<PairingState>({ status: 'idle' });

  private readonly inbox = new HandshakeInbox();
  private readonly rooms: RoomClient;
  private readonly store: PairingStore;
  private attempt: PairingAttempt | null = null;
  /** Kept because it can arrive before the reply that tells the attempt its `roomId`. */
  private roomState: RoomState = { state: 'none' };
  /** Sent for an open room that no attempt owns. Null keeps the room for a repeated join. */
  private leaveReason: PairingFailureReason | null = 'interrupted';
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(private readonly options: PairingServiceOptions) {
    this.rooms = new RoomClient(options.relay, options.clock);
    this.store = new PairingStore(options.database, options.keyStore);
  }

  /** Call before the relay connects, because `room:state` is the first event of a connection. */
  async start(): Promise<void> {
    const { relay, clock } = this.options;
    const pairing = await this.store.loadPairing();
    // With no listeners registered, no relay event can affect a sealed pairing.
    if (pairing && 'sealedAt' in pairing) return this.state.set({ status: 'sealed', pairing });

    if (pairing) {
      this.attempt = PairingAttempt.fromProvisionalPairing(pairing, clock);
      this.state.set({ status: 'comparing' });
    }
    this.unsubscribeFunctions = [
      relay.on('room:state', (roomState) => this.handleRoomState(roomState)),
      relay.on('peer:joined', (peer) => this.handleRoomState({ state: 'comparing', ...peer })),
      relay.on('pair:msg', (message) => this.handlePeerMessage(message)),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribeFunctions.splice(0)) unsubscribe();
    this.attempt?.abort();
    this.attempt = null;
    this.rooms.stop();
  }

  /** Keeps trying until the relay answers or the user cancels. */
  createCode(): void {
    const { status } = this.state.get();
    if (status !== 'idle' && status !== 'codeExpired') return;
    const attempt = this.startAttempt('initiator', generatePairingCode());
    this.state.set({ status: 'creatingCode' });
    void this.createRoom(attempt);
  }

  /** Resolves to the error to show, or to null after a join or a cancellation. */
  async joinWithCode(words: string[]): Promise<JoinError | null> {
    if (this.state.get().status !== 'idle') return null;
    const attempt = this.startAttempt('joiner', words);
    const result = await this.rooms.joinRoom(words, attempt.signal);
    if (attempt.signal.aborted) return null;
    if (!result.ok) {
      // The relay may have accepted a request whose reply was lost.
      this.endAttempt({ status: 'idle' }, null);
      return result.error;
    }
    attempt.roomId = result.roomId;
    this.requestSecret(attempt, result.peerDeviceId);
    this.handleRoomState(this.roomState);
    return null;
  }

  submitSecret(secret: string): void {
    const { attempt } = this;
    if (!attempt || this.state.get().status !== 'enteringSecret') return;
    const expiresAt = this.startTimeout(attempt, COMPARISON_IDLE_TIMEOUT_MS);
    if (this.inbox.hasMessages(attempt.roomId)) this.state.set({ status: 'comparing' });
    else this.state.set({ status: 'waitingForPeerSecret', expiresAt });
    void this.runComparison(attempt, secret);
  }

  cancel(): void {
    const { status } = this.state.get();
    if (status === 'failed' || status === 'succeeded' || status === 'sealed') return;
    if (this.attempt?.provisionalPairing) this.resetDevice();
    else this.endAttempt({ status: 'idle' }, 'cancelled');
  }

  dismissResult(): void {
    const state = this.state.get();
    if (state.status === 'failed') this.state.set({ status: 'idle' });
    if (state.status === 'succeeded') this.state.set({ status: 'sealed', pairing: state.pairing });
  }

  private handleRoomState(roomState: RoomState): void {
    this.roomState = roomState;
    const { attempt, leaveReason } = this;
    const { state, roomId } = roomState;
    const isOpen = state === 'waiting' || state === 'comparing';

    if (attempt && attempt.roomId === roomId) this.advanceAttempt(attempt, roomState);
    else if (state === 'paired') this.resetDevice();
    else if (attempt?.isRoomReported) this.failAttempt('interrupted');
    else if (!attempt && isOpen && roomId && leaveReason) this.rooms.leaveRoom(roomId, leaveReason);
  }

  private advanceAttempt(attempt: PairingAttempt, roomState: RoomState): void {
    const { state, peerDeviceId, reason = 'interrupted' } = roomState;
    const pairing = attempt.provisionalPairing;
    attempt.isRoomReported = true;

    if (state === 'comparing') {
      if (pairing) this.rooms.commitPairing(pairing.roomId, attempt.signal);
      else if (peerDeviceId && !attempt.peerDeviceId) this.requestSecret(attempt, peerDeviceId);
    } else if (state === 'paired') {
      if (pairing) void this.completePairing(attempt, pairing);
      else this.resetDevice();
    } else if (state !== 'waiting') {
      this.failAttempt(state === 'peerDeleted' ? 'cancelled' : reason);
    }
  }

  private handlePeerMessage(message: ServerEvents['pair:msg']): void {
    const { attempt } = this;
    const isNewMessage = this.inbox.bufferMessage(message);
    if (!isNewMessage || attempt?.roomId !== message.roomId || attempt.provisionalPairing) return;
    this.startTimeout(attempt, COMPARISON_IDLE_TIMEOUT_MS);
    if (this.state.get().status === 'waitingForPeerSecret') this.state.set({ status: 'comparing' });
  }

  private startAttempt(role: PairingRole, codeWords: string[]): PairingAttempt {
    this.attempt?.abort();
    this.attempt = new PairingAttempt(role, codeWords, this.options.clock);
    return this.attempt;
  }

  private async createRoom(attempt: PairingAttempt): Promise<void> {
    const room = await this.rooms.createRoom(attempt.codeWords, attempt.signal);
    if (attempt.signal.aborted) return;
    if (!room) return this.failAttempt('interrupted');

    attempt.roomId = room.roomId;
    const expiresAt = this.startTimeout(attempt, room.lifetimeMs);
    this.state.set({ status: 'waiting', words: attempt.codeWords, expiresAt });
    this.handleRoomState(this.roomState);
  }

  private requestSecret(attempt: PairingAttempt, peerDeviceId: string): void {
    attempt.peerDeviceId = peerDeviceId;
    const hasStarted = this.inbox.hasMessages(attempt.roomId);
    this.startTimeout(attempt, hasStarted ? COMPARISON_IDLE_TIMEOUT_MS : SECRET_ENTRY_TIMEOUT_MS);
    this.state.set({ status: 'enteringSecret' });
  }

  private async runComparison(attempt: PairingAttempt, secret: string): Promise<void> {
    try {
      const newPairing = await compareSecrets(this.options, this.inbox, attempt, secret);
      if (attempt.signal.aborted) return;
      if (!newPairing) return this.failAttempt('mismatch');

      attempt.provisionalPairing = await this.store.saveProvisionalPairing(newPairing);
      // After the commit, a local timeout could discard a pairing that the peer has sealed.
      attempt.stopTimer();
      this.rooms.commitPairing(newPairing.roomId, attempt.signal);
    } catch {
      if (!attempt.signal.aborted) this.failAttempt('interrupted');
    }
  }

  private async completePairing(
    attempt: PairingAttempt,
    pairing: ProvisionalPairing,
  ): Promise<void> {
    const sealedAt = this.options.clock.now();
    try {
      await this.store.markSealed(sealedAt);
    } catch {
      if (attempt.signal.aborted) return;
      // The relay can still revoke a provisional pairing, so no conversation may start on one.
      this.state.set({ status: 'waitingForStorage' });
      const retryCompletion = () => void this.completePairing(attempt, pairing);
      return attempt.startTimer(retryCompletion, STORAGE_RETRY_DELAY_MS);
    }
    if (attempt.signal.aborted) return;
    this.stop();
    this.state.set({ status: 'succeeded', pairing: { ...pairing, sealedAt } });
  }

  /** Returns the time at which `attempt` times out. */
  private startTimeout(attempt: PairingAttempt, timeoutMs: number): number {
    attempt.startTimer(() => this.failAttempt('timeout'), timeoutMs);
    return this.options.clock.now() + timeoutMs;
  }

  private failAttempt(reason: PairingFailureReason): void {
    const isExpired = reason === 'timeout' && this.state.get().status === 'waiting';
    this.endAttempt(isExpired ? { status: 'codeExpired' } : { status: 'failed', reason }, reason);
  }

  private endAttempt(nextState: PairingState, leaveReason: PairingFailureReason | null): void {
    const roomId = this.attempt?.roomId ?? this.roomState.roomId;
    this.attempt?.abort();
    this.attempt = null;
    this.leaveReason = leaveReason;
    if (roomId && leaveReason) this.rooms.leaveRoom(roomId, leaveReason);
    const { status } = this.state.get();
    if (status === 'comparing' || status === 'waitingForStorage') void this.store.deletePairing();
    this.state.set(nextState);
  }

  /** A paired room cannot be left. Deleting the device is what tells the peer. */
  private resetDevice(): void {
    this.stop();
    this.state.set({ status: 'idle' });
    void this.options.resetDevice();
  }
}
