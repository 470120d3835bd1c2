declare namespace NodeJS {
  interface ProcessEnv {
    /** The relay's origin. See apps/mobile/.env.example. */
    EXPO_PUBLIC_RELAY_URL?: string;
    /** The path of Firebase's google-services.json. Only app.config.ts reads it. */
    GOOGLE_SERVICES_FILE?: string;
  }
}
