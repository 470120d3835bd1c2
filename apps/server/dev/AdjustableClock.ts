import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { Clock } from '../src/shared/utils/clock.js';

/** Follows `baseClock`, plus an offset. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly baseClock: Clock) {}

  now(): Date {
    return addMilliseconds(this.baseClock.now(), this.offsetMs);
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetOffset(): void {
    this.offsetMs = 0;
  }
}
