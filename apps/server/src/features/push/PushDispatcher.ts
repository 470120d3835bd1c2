import type { Logger } from 'pino';

import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../shared/config/timeouts.js';
import type { Database } from '../../shared/database/client.js';
import type { Clock } from '../../shared/utils/clock.js';
import {
  listPendingRecipientIds,
  type EnvelopeKey,
  type NewEnvelope,
} from '../envelopes/repository.js';
import type { PushGateway } from './PushGateway.js';

interface AcknowledgementDeadline extends EnvelopeKey {
  dueAtMs: number;
}

function formatKey({ recipientDeviceId, id }: EnvelopeKey): string {
  return `${recipientDeviceId}/${id}`;
}

/** Decides when to call `PushGateway.notify`. No method waits for that call. */
export class PushDispatcher {
  private readonly deadlines = new Map<string, AcknowledgementDeadline>();
  private readonly inFlightDeviceIds = new Set<string>();
  private readonly queuedDeviceIds = new Set<string>();

  constructor(
    private readonly gateway: PushGateway,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  notifyRecipient({ recipientDeviceId, isSilent }: NewEnvelope): void {
    if (!isSilent) this.enqueueNotification(recipientDeviceId);
  }

  /**
   * Notifies the recipient if `envelope` is still pending after ACKNOWLEDGEMENT_TIMEOUT_MS. The
   * socket of a suspended app stays open until its heartbeat times out.
   */
  scheduleNotification(envelope: NewEnvelope): void {
    const { id, recipientDeviceId, isSilent, createdAt } = envelope;
    if (isSilent) return;

    const dueAtMs = createdAt.getTime() + ACKNOWLEDGEMENT_TIMEOUT_MS;
    this.deadlines.set(formatKey(envelope), { id, recipientDeviceId, dueAtMs });
  }

  cancelNotification(key: EnvelopeKey): void {
    this.deadlines.delete(formatKey(key));
  }

  /** Reads the database, because an acknowledgement may have reached another server process. */
  async notifyOverdueRecipients(): Promise<void> {
    const nowMs = this.clock.now().getTime();
    const dueDeadlines = [...this.deadlines.values()].filter(({ dueAtMs }) => dueAtMs <= nowMs);
    if (dueDeadlines.length === 0) return;

    const deviceIds = await listPendingRecipientIds(this.database, dueDeadlines);
    for (const deadline of dueDeadlines) this.cancelNotification(deadline);
    for (const deviceId of deviceIds) this.enqueueNotification(deviceId);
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
