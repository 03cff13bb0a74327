export type AppConfig = {
  apiUrl: string;
  privacyUrl: string;
  termsUrl: string;
};

const requireUrl = (variableName: string, value: unknown) => {
  if (typeof value !== 'string' || !/^https?:\/\//.test(value)) {
    throw new Error(`${variableName} must be an HTTP(S) URL; see .env.example`);
  }
  return value.replace(/\/$/, '');
};

// Expo inlines only variables that are written as `process.env.EXPO_PUBLIC_X`.
export const readAppConfig = (): AppConfig => ({
  apiUrl: requireUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
  privacyUrl: requireUrl(
    'EXPO_PUBLIC_PRIVACY_URL',
    process.env.EXPO_PUBLIC_PRIVACY_URL,
  ),
  termsUrl: requireUrl(
    'EXPO_PUBLIC_TERMS_URL',
    process.env.EXPO_PUBLIC_TERMS_URL,
  ),
});
