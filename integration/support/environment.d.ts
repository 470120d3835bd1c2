declare namespace NodeJS {
  interface ProcessEnv {
    /** Set by `bundleRelay`. Without it, a relay process runs from source. */
    RELAY_BUNDLE_PATH?: string;
    /** Set by `globalSetup`: a JSON array with one `RelayUrls` for each Jest worker. */
    WORKER_RELAY_URLS: string;
  }
}
