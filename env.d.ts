// Expo's own declarations type every environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    DEV_HOST?: string;
    E2E_APP_URL?: string;
    EAS_PROJECT_ID?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_FAKES_URL?: string;
    EXPO_PUBLIC_PRIVACY_URL?: string;
    EXPO_PUBLIC_TERMS_URL?: string;
    GOOGLE_SERVICES_JSON?: string;
    MIME_DIRECTORY?: string;
    PATH?: string;
  }
}
