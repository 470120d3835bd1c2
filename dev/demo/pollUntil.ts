import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 20_000;

/** Resolves to the first truthy result of `readValue`. `description` names it in the timeout error. */
export async function pollUntil<Value>(
  description: string,
  readValue: () => Value | false | null,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  let value = readValue();
  while (!value) {
    if (Date.now() > deadline) throw new Error(`timed out waiting for ${description}`);
    await delay(POLL_INTERVAL_MS);
    value = readValue();
  }
  return value;
}
