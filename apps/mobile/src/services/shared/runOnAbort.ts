type Cleanup = () => void;

/** Each signal gets one listener, because Node reports more than ten as a leak. */
const cleanupsBySignal = new WeakMap<AbortSignal, Cleanup[]>();

function runCleanups(cleanups: Cleanup[] = []): void {
  for (const cleanup of cleanups) cleanup();
}

/** Calls each of `cleanups` when `signal` aborts, or at once if it already has. */
export function runOnAbort(signal: AbortSignal, cleanups: Cleanup[]): void {
  if (signal.aborted) return runCleanups(cleanups);
  if (!cleanupsBySignal.has(signal)) {
    signal.addEventListener('abort', () => runCleanups(cleanupsBySignal.get(signal)));
  }
  cleanupsBySignal.set(signal, [...(cleanupsBySignal.get(signal) ?? []), ...cleanups]);
}
