import { atom, type ReadableAtom, type WritableAtom } from 'nanostores';

import type { Clock } from '@/platform';

/** One launch of the app. After `kill()`, nothing that was bound to it runs or settles. */
export class FakeProcess {
  private isKilled = false;
  private readonly disposers = new Set<() => void>();

  kill(): void {
    this.isKilled = true;
    this.disposers.forEach((dispose) => dispose());
    this.disposers.clear();
  }

  bindFunction<Arguments extends unknown[], Result>(
    operation: (...args: Arguments) => Promise<Result>,
  ): (...args: Arguments) => Promise<Result> {
    return async (...args) => {
      if (this.isKilled) await createPendingPromise();
      try {
        return await operation(...args);
      } finally {
        if (this.isKilled) await createPendingPromise();
      }
    };
  }

  /** Calls `unsubscribe` on a kill, or at once after one, and returns it. */
  bindSubscription(unsubscribe: () => void): () => void {
    if (this.isKilled) unsubscribe();
    else this.disposers.add(unsubscribe);
    return unsubscribe;
  }

  /** Returns an atom that follows `source` until the process is killed. */
  bindAtom<Value>(source: ReadableAtom<Value>): WritableAtom<Value> {
    const copy = atom(source.get());
    this.disposers.add(source.listen((value) => copy.set(value)));
    return copy;
  }

  /** The atom turns false on a kill, so the app closes its socket as the system would. */
  bindNetwork(source: ReadableAtom<boolean>): ReadableAtom<boolean> {
    const isConnected = this.bindAtom(source);
    this.disposers.add(() => isConnected.set(false));
    return isConnected;
  }

  bindClock(clock: Clock): Clock {
    return {
      now: () => clock.now(),
      startTimer: (callback, delayMs) => {
        if (this.isKilled) return () => {};
        const cancelTimer = clock.startTimer(() => {
          this.disposers.delete(cancelTimer);
          callback();
        }, delayMs);
        this.disposers.add(cancelTimer);
        return () => {
          this.disposers.delete(cancelTimer);
          cancelTimer();
        };
      },
    };
  }
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
