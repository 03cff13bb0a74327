import {type Config, parseConfig} from '../src/config/config.js';
import {GMAIL_TOPIC_NAME} from './fakes/gmail/fake-gmail.js';
import {AUTHORIZATION_PATH} from './fakes/google/consent-router.js';
import {
  GOOGLE_CLIENT_ID,
  GOOGLE_CLIENT_SECRET,
} from './fakes/google/fake-oauth.js';
import {PUBSUB_SERVICE_ACCOUNT} from './fakes/google/fake-pubsub.js';

export interface DevConfigOptions {
  databaseUrl: string;
  apiUrl: string;
  fakesUrl: string;
  /** Origins that serve the app's browser preview. */
  appOrigins?: string[];
  /** Overrides the development values of the server's environment variables. */
  environment?: NodeJS.ProcessEnv;
}

/** The production configuration with development secrets and the URLs of the fakes. */
export function createDevConfig({
  databaseUrl,
  apiUrl,
  fakesUrl,
  appOrigins = [],
  environment,
}: DevConfigOptions): Config {
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: apiUrl,
    JOB_CONCURRENCY: '3',
    SIGN_IN_RATE_LIMIT: '100000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    APP_REDIRECT_URLS: [
      'stillpost://auth',
      ...appOrigins.map(origin => `${origin}/`),
    ].join(','),
    TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, 'development').toString('base64'),
    GOOGLE_CLIENT_ID,
    GOOGLE_CLIENT_SECRET,
    GMAIL_PUBSUB_TOPIC: GMAIL_TOPIC_NAME,
    PUBSUB_SERVICE_ACCOUNT,
    ...environment,
  });
  return Object.assign(config, {
    corsOrigins: appOrigins,
    // The fake App Store's certificate chain has no OCSP responder.
    billing: {...config.billing, checksCertificateRevocation: false},
    providerUrls: {
      appStore: `${fakesUrl}/app-store/Production`,
      appStoreSandbox: `${fakesUrl}/app-store/Sandbox`,
      play: `${fakesUrl}/`,
      expo: fakesUrl,
      googleAuthorization: fakesUrl + AUTHORIZATION_PATH,
      googleToken: `${fakesUrl}/token`,
      googleRevocation: `${fakesUrl}/revoke`,
      googleCertificates: `${fakesUrl}/oauth2/v1/certs`,
      gmail: `${fakesUrl}/`,
    },
  } satisfies Partial<Config>);
}
