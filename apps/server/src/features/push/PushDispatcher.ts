import type pg from 'pg';
import type { Logger } from 'pino';

import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  PUSH_RECOVERY_WINDOW_MS,
} from '../../shared/config/timeouts.js';
import type { Clock } from '../../shared/utils/clock.js';
import type { StoredEnvelope } from '../envelopes/repository.js';
import type { PushGateway } from './PushGateway.js';
import * as repository from './repository.js';

/** Consecutive checks overlap, because a slow insert can commit after the check of its `createdAt`. */
const CHECK_OVERLAP_MS = 10_000;

/** Decides when to call `PushGateway.notify`. No method waits for that call. */
export class PushDispatcher {
  /** The `createdAt` up to which this process has checked envelopes. */
  private checkedUntilMs: number;
  /** What `notifyRecipient` has notified since the last check. */
  private unstoredSequences: repository.SequencesByDeviceId = new Map();
  private readonly inFlightDeviceIds = new Set<string>();
  private readonly queuedDeviceIds = new Set<string>();

  constructor(
    private readonly gateway: PushGateway,
    private readonly batchPool: pg.Pool,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {
    this.checkedUntilMs = clock.now().getTime() - PUSH_RECOVERY_WINDOW_MS;
  }

  notifyRecipient({ recipientDeviceId, sequence, isSilent }: StoredEnvelope): void {
    if (isSilent) return;
    this.unstoredSequences.set(recipientDeviceId, sequence);
    this.enqueueNotification(recipientDeviceId);
  }

  /**
   * Notifies the recipients of envelopes that are still pending after ACKNOWLEDGEMENT_TIMEOUT_MS,
   * whichever process stored them. The socket of a suspended app stays open until its heartbeat
   * times out.
   */
  async notifyOverdueRecipients(): Promise<void> {
    await this.storeNotifiedSequences();

    const start = new Date(this.checkedUntilMs - CHECK_OVERLAP_MS);
    const end = new Date(this.clock.now().getTime() - ACKNOWLEDGEMENT_TIMEOUT_MS);
    const sequences = await repository.listUnnotifiedSequences(this.batchPool, start, end);
    const deviceIds = await repository.advanceNotifiedSequences(this.batchPool, sequences);
    this.checkedUntilMs = end.getTime();
    for (const deviceId of deviceIds) this.enqueueNotification(deviceId);
  }

  /** If this fails or the process ends first, a later check repeats those notifications. */
  private async storeNotifiedSequences(): Promise<void> {
    const sequences = this.unstoredSequences;
    this.unstoredSequences = new Map();
    await repository.advanceNotifiedSequences(this.batchPool, sequences);
  }

  /** A device has at most one call in flight and one queued, however many envelopes arrive. */
  private enqueueNotification(deviceId: string): void {
    this.queuedDeviceIds.add(deviceId);
    if (!this.inFlightDeviceIds.has(deviceId)) void this.flushNotifications(deviceId);
  }

  private async flushNotifications(deviceId: string): Promise<void> {
    this.inFlightDeviceIds.add(deviceId);
    while (this.queuedDeviceIds.has(deviceId)) {
      this.queuedDeviceIds.delete(deviceId);
      try {
        await this.gateway.notify(deviceId);
      } catch (error) {
        this.logger.warn({ err: error }, 'push notification failed');
      }
    }
    this.inFlightDeviceIds.delete(deviceId);
  }
}
