import { AbortError } from 'es-toolkit';
import type { ReadableAtom } from 'nanostores';

import type { Clock } from '@/platform';

/** Resolves when `subscribe` calls back, and rejects with AbortError when `signal` aborts first. */
function waitForCallback(
  subscribe: (callback: () => void) => () => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return Promise.reject(new AbortError());
  return new Promise((resolve, reject) => {
    const settlePromise = () => {
      unsubscribe();
      signal.removeEventListener('abort', settlePromise);
      if (signal.aborted) reject(new AbortError());
      else resolve();
    };
    const unsubscribe = subscribe(settlePromise);
    signal.addEventListener('abort', settlePromise);
  });
}

export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return waitForCallback((callback) => clock.startTimer(callback, delayMs), signal);
}

export async function waitForValue<Value>(
  store: ReadableAtom<Value>,
  isExpected: (value: Value) => boolean,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) throw new AbortError();
  while (!isExpected(store.get())) {
    await waitForCallback((callback) => store.listen(callback), signal);
  }
}
