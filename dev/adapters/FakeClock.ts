import type { CancelTimer, Clock } from '@/platform';

/** `setTimeout` fires at once when its delay does not fit a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** Runs in real time, from an offset that a test can change. */
export class FakeClock implements Clock {
  private advancedMs = 0;
  private skewMs = 0;
  private readonly timeouts = new Map<Timer, ReturnType<typeof setTimeout>>();

  now(): number {
    return this.getTimerTime() + this.skewMs;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueAt: this.getTimerTime() + delayMs, callback };
    this.scheduleTimer(timer);
    return () => this.cancelTimer(timer);
  }

  /** Jumps forward by `durationMs`, then fires the timers that became due, earliest first. */
  advance(durationMs: number): void {
    this.advancedMs += durationMs;
    const timers = [...this.timeouts.keys()].sort((first, second) => first.dueAt - second.dueAt);
    for (const timer of timers) {
      const isCancelled = !this.timeouts.has(timer);
      if (isCancelled) continue;
      this.cancelTimer(timer);
      if (timer.dueAt <= this.getTimerTime()) timer.callback();
      else this.scheduleTimer(timer);
    }
  }

  /** Makes `now()` wrong by `skewMs`, which can be negative. Timers are not affected. */
  setSkew(skewMs: number): void {
    this.skewMs = skewMs;
  }

  private getTimerTime(): number {
    return Date.now() + this.advancedMs;
  }

  private scheduleTimer(timer: Timer): void {
    const delayMs = Math.min(Math.max(timer.dueAt - this.getTimerTime(), 0), MAX_TIMEOUT_MS);
    const timeout = setTimeout(() => {
      this.timeouts.delete(timer);
      timer.callback();
    }, delayMs);
    this.timeouts.set(timer, timeout);
  }

  private cancelTimer(timer: Timer): void {
    clearTimeout(this.timeouts.get(timer));
    this.timeouts.delete(timer);
  }
}
