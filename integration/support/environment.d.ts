declare namespace NodeJS {
  interface ProcessEnv {
    /** Set by `bundleRelay`. Without it, a relay process runs from source. */
    RELAY_BUNDLE_PATH?: string;
    JEST_WORKER_ID?: string;
    /** Set by `globalSetup`. The suffix is a worker's id. */
    [name: `RELAY_URL_${string}` | `RELAY_DATABASE_URL_${string}`]: string | undefined;
  }
}
