import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

type RateLimitResult = { isAllowed: true } | { isAllowed: false; retryAfterSeconds: number };

/**
 * Allows each key `limit` points in a window that starts with its first point. Counters are in this
 * process's memory, so that no client address reaches the database.
 */
export class RateLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor(limit: number, windowSeconds: number) {
    this.limiter = new RateLimiterMemory({ points: limit, duration: windowSeconds });
  }

  async consumePoint(key: string): Promise<RateLimitResult> {
    try {
      await this.limiter.consume(key);
      return { isAllowed: true };
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      return { isAllowed: false, retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) };
    }
  }
}
