export const PRODUCTION_PROVIDER_URLS = {
  googleAuthorization: 'https://accounts.google.com/o/oauth2/v2/auth',
  googleToken: 'https://oauth2.googleapis.com/token',
  googleRevocation: 'https://oauth2.googleapis.com/revoke',
  googleCertificates: 'https://www.googleapis.com/oauth2/v1/certs',
  appStore: 'https://api.storekit.apple.com',
  appStoreSandbox: 'https://api.storekit-sandbox.apple.com',
  play: 'https://androidpublisher.googleapis.com/',
  expo: 'https://exp.host',
  gmail: 'https://gmail.googleapis.com/',
};

export type ProviderUrls = typeof PRODUCTION_PROVIDER_URLS;
