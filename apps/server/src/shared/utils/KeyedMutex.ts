import { Mutex } from 'async-mutex';

/** Runs tasks with the same key in call order, and tasks with different keys concurrently. */
export class KeyedMutex {
  private readonly mutexes = new Map<string, Mutex>();

  async runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const mutex = this.mutexes.get(key) ?? new Mutex();
    this.mutexes.set(key, mutex);
    try {
      return await mutex.runExclusive(task);
    } finally {
      if (!mutex.isLocked()) this.mutexes.delete(key);
    }
  }

  async waitForIdle(): Promise<void> {
    await Promise.all([...this.mutexes.values()].map((mutex) => mutex.waitForUnlock()));
  }
}
