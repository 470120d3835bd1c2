declare namespace NodeJS {
  interface ProcessEnv {
    /** Set by `bundleRelay`. Without it, a relay process runs from source. */
    RELAY_BUNDLE_PATH?: string;
  }
}
