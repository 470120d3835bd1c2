import { Mutex } from 'async-mutex';
import type { Logger } from 'pino';

/** Runs `jobs` every `intervalMs`. Runs never overlap. */
export class JobScheduler {
  private readonly mutex = new Mutex();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly jobs: Record<string, () => Promise<void>>,
    private readonly intervalMs: number,
    private readonly logger: Logger,
  ) {}

  start(): void {
    this.timer = setInterval(() => {
      if (!this.mutex.isLocked()) void this.runJobs();
    }, this.intervalMs);
  }

  /** A job that fails is logged and retried by the next run; it does not stop the others. */
  runJobs(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const [jobName, runJob] of Object.entries(this.jobs)) {
        try {
          await runJob();
        } catch (error) {
          this.logger.error({ err: error, jobName }, 'scheduled job failed');
        }
      }
    });
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.mutex.waitForUnlock();
  }
}
