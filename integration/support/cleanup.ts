type Cleanup = () => Promise<void>;

const cleanups: Cleanup[] = [];

/** Schedules `cleanup` for the end of the current test, or of the run if called by `globalSetup`. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Runs the registered functions, newest first. */
export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
}
