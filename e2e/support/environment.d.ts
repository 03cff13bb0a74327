declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    E2E_APP_URL?: string;
    MIME_DIRECTORY?: string;
    PATH?: string;
  }
}
