declare namespace NodeJS {
  interface ProcessEnv {
    PATH?: string;
    /** The browser to test in, when it is not on PATH. */
    CHROMIUM_PATH?: string;
    /** A running preview to test, such as http://localhost:8082. It skips the export. */
    PREVIEW_URL?: string;
  }
}
