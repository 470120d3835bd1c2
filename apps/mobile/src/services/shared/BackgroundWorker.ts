import type { CancelTimer, Clock } from '@/platform';
import { computeRetryDelayMs } from '@/relay';

import { runOnAbort } from './runOnAbort';

/**
 * Calls `processBatch` until it resolves to false (nothing was left), never twice at once.
 * After a rejection it tries again with backoff, so `processBatch` must be safe to repeat.
 * No batch starts after `stopSignal` aborts.
 */
export class BackgroundWorker {
  private currentRun: Promise<void> | null = null;
  private hasPendingWork = false;
  private failureCount = 0;
  private cancelRetry: CancelTimer | null = null;

  constructor(
    private readonly context: { clock: Clock; stopSignal: AbortSignal },
    private readonly processBatch: () => Promise<boolean>,
  ) {
    runOnAbort(context.stopSignal, [() => this.cancelRetry?.()]);
  }

  /** Signals that there may be new work. */
  schedule(): void {
    if (this.context.stopSignal.aborted) return;
    this.cancelRetry?.();
    this.hasPendingWork = true;
    this.currentRun ??= Promise.resolve().then(() => this.runUntilIdle());
  }

  /** Resolves when the work is done or a batch has failed. */
  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  /** Lets a long batch report progress, so that its next failure is retried promptly. */
  resetBackoff(): void {
    this.failureCount = 0;
  }

  private async runUntilIdle(): Promise<void> {
    const { clock, stopSignal } = this.context;
    try {
      while (this.hasPendingWork && !stopSignal.aborted) {
        this.hasPendingWork = false;
        if (await this.processBatch()) this.hasPendingWork = true;
        this.resetBackoff();
      }
    } catch {
      if (stopSignal.aborted) return;
      this.failureCount++;
      const retryDelayMs = computeRetryDelayMs(this.failureCount);
      this.cancelRetry = clock.startTimer(() => this.schedule(), retryDelayMs);
    } finally {
      this.currentRun = null;
    }
  }
}
