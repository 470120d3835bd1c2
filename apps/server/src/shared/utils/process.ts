import type { Logger } from 'pino';

import { StartupError } from './errors.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Runs an entry point, and reports a StartupError as one line without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

export function registerShutdownHandler(close: () => Promise<void>, logger: Logger): void {
  let isShuttingDown = false;

  async function handleSignal(signal: NodeJS.Signals): Promise<void> {
    // A terminal and a parent process such as npm can each send the same signal.
    if (isShuttingDown) return;
    isShuttingDown = true;

    logger.info({ signal }, 'shutting down');
    setTimeout(() => {
      logger.error(`shutdown exceeded SHUTDOWN_TIMEOUT_MS ${SHUTDOWN_TIMEOUT_MS}`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await close();
    // The APNs connection and pending push requests would keep the process running.
    process.exit(0);
  }

  process.on('SIGINT', (signal) => void handleSignal(signal));
  process.on('SIGTERM', (signal) => void handleSignal(signal));
}
