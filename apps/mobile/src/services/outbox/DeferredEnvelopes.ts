import type { CancelTimer, Clock } from '@/platform';

export const QUOTA_RETRY_DELAY_MS = 30_000;

/** Outbox entries that wait for quota on the relay, while later entries overtake them. */
export class DeferredEnvelopes {
  private envelopeIds: string[] = [];
  private isDue = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onDue: () => void,
  ) {}

  listIds(): string[] {
    return this.envelopeIds;
  }

  addId(envelopeId: string): void {
    this.envelopeIds.push(envelopeId);
    this.cancelTimer ??= this.clock.startTimer(() => {
      this.isDue = true;
      this.onDue();
    }, QUOTA_RETRY_DELAY_MS);
  }

  /** Returns true if the delay had passed. */
  clearIfDue(): boolean {
    if (!this.isDue) return false;
    this.clear();
    return true;
  }

  clear(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.envelopeIds = [];
    this.isDue = false;
  }
}
