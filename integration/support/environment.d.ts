declare namespace NodeJS {
  interface ProcessEnv {
    /** Set by `bundleRelay`. Without it, a relay process runs from source. */
    RELAY_BUNDLE_PATH?: string;
    /** Set by `globalSetup`. */
    SHARED_RELAY_URL: string;
    SHARED_RELAY_DATABASE_URL: string;
  }
}
