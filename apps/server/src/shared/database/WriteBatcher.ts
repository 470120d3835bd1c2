import { setImmediate } from 'node:timers/promises';

import pg from 'pg';

const MAX_BATCH_SIZE = 128;

interface PendingWrite<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Combines concurrent writes into one statement, and so one commit. A batch holds the writes that
 * arrived while the previous batch ran; an idle batcher starts at the end of the event loop turn.
 */
export class WriteBatcher<Input, Output> {
  private readonly queue: PendingWrite<Input, Output>[] = [];
  private isFlushing = false;

  /** `executeStatement` must be atomic and idempotent. */
  constructor(private readonly executeStatement: (inputs: Input[]) => Promise<Output>) {}

  /** Resolves after the commit, with the output of the whole batch that contained `input`. */
  submitWrite(input: Input): Promise<Output> {
    return new Promise((resolve, reject) => {
      this.queue.push({ input, resolve, reject });
      if (!this.isFlushing) void this.flushQueue();
    });
  }

  private async flushQueue(): Promise<void> {
    this.isFlushing = true;
    while (this.queue.length > 0) {
      await setImmediate();
      await this.executeBatch(this.queue.splice(0, MAX_BATCH_SIZE));
    }
    this.isFlushing = false;
  }

  private async executeBatch(writes: PendingWrite<Input, Output>[]): Promise<void> {
    try {
      const output = await this.executeStatement(writes.map((write) => write.input));
      for (const write of writes) write.resolve(output);
    } catch (error) {
      // One input can make PostgreSQL reject the statement, which must not fail the other inputs.
      const shouldRetrySeparately = error instanceof pg.DatabaseError && writes.length > 1;
      for (const write of writes) {
        if (shouldRetrySeparately) void this.executeBatch([write]);
        else write.reject(error);
      }
    }
  }
}
