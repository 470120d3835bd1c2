declare namespace NodeJS {
  interface ProcessEnv {
    /** The relay's origin. See apps/mobile/.env.example. */
    EXPO_PUBLIC_RELAY_URL?: string;
  }
}
