import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

type RateLimitResult = { isAllowed: true } | { isAllowed: false; retryAfterSeconds: number };

/** A table of counters that all relay processes share. It stores each key unhashed. */
export interface CounterTable {
  pool: pg.Pool;
  tableName: string;
}

/**
 * Allows each key `limit` points in a window that starts with its first point. Without `table`,
 * the counters are in this process's memory.
 */
export class RateLimiter {
  private readonly limiter: RateLimiterMemory | RateLimiterPostgres;

  constructor(limit: number, windowSeconds: number, table?: CounterTable) {
    const options = { points: limit, duration: windowSeconds, keyPrefix: '' };
    this.limiter = table
      ? new RateLimiterPostgres({
          ...options,
          storeClient: table.pool,
          tableName: table.tableName,
          tableCreated: true,
        })
      : new RateLimiterMemory(options);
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
