const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 15_000;

/** Exponential backoff. The jitter spreads out the phones that return after a relay restart. */
export function computeRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
