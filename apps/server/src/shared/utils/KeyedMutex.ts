/** Runs tasks with the same key in call order, and tasks with different keys concurrently. */
export class KeyedMutex {
  /** For each busy key, a promise that resolves when its last task has settled. */
  private readonly completions = new Map<string, Promise<void>>();

  runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = (this.completions.get(key) ?? Promise.resolve()).then(task);
    const releaseKey = () => {
      if (this.completions.get(key) === completion) this.completions.delete(key);
    };
    const completion: Promise<void> = result.then(releaseKey, releaseKey);
    this.completions.set(key, completion);
    return result;
  }
}
