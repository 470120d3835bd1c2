import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const DEFAULT_TIMEOUT_MS = 20_000;

type Falsy = false | null | undefined;

/** Polls `condition` and resolves to its first truthy result. */
export async function waitUntil<Result>(
  condition: () => Result | Falsy | Promise<Result | Falsy>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  // Created before the first await, so that the stack trace includes the caller.
  const timeoutError = new Error(`timeoutMs ${timeoutMs} exceeded for ${condition.toString()}`);
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw timeoutError;
}
