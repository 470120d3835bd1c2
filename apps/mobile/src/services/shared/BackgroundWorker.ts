import type { CancelTimer, Clock } from '@/platform';
import { computeRetryDelayMs } from '@/relay';

/**
 * Calls `processBatch` until it resolves to false (nothing was left), never twice at once.
 * After a rejection it tries again with backoff, so `processBatch` must be safe to repeat.
 */
export class BackgroundWorker {
  private currentRun: Promise<void> | null = null;
  private hasPendingWork = false;
  private isStopped = false;
  private failureCount = 0;
  private cancelRetry: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly processBatch: () => Promise<boolean>,
  ) {}

  /** Signals that there may be new work. */
  schedule(): void {
    if (this.isStopped) return;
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

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private async runUntilIdle(): Promise<void> {
    try {
      while (this.hasPendingWork && !this.isStopped) {
        this.hasPendingWork = false;
        if (await this.processBatch()) this.hasPendingWork = true;
        this.resetBackoff();
      }
    } catch {
      if (this.isStopped) return;
      this.failureCount++;
      const retryDelayMs = computeRetryDelayMs(this.failureCount);
      this.cancelRetry = this.clock.startTimer(() => this.schedule(), retryDelayMs);
    } finally {
      this.currentRun = null;
    }
  }
}
