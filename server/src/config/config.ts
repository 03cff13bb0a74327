import {z} from 'zod';

import {type BillingConfig, parseBillingConfig} from './billing-config.js';
import {
  commaSeparatedList,
  parseEnvironment,
  positiveInteger,
  requiredString,
} from './parse-environment.js';
import {PRODUCTION_PROVIDER_URLS, type ProviderUrls} from './provider-urls.js';

const ENCRYPTION_KEY_BYTE_COUNT = 32;

const commaSeparatedUrls = commaSeparatedList.pipe(z.array(z.url()));

const environmentSchema = z
  .object({
    DATABASE_URL: requiredString,
    // A scheduled task holds its lock on one connection and works on another.
    DATABASE_POOL_SIZE: positiveInteger.min(2).default(10),
    HOST: requiredString.default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    PUBLIC_URL: requiredString
      .regex(
        /^https?:\/\/[^/?#]+\/?$/,
        'Expected an origin such as https://api.example.com',
      )
      .pipe(z.url()),
    PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    JOB_CONCURRENCY: positiveInteger.default(50),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    POLL_INTERVAL_SECONDS: positiveInteger.default(45),
    PROVIDER_TIMEOUT_MS: positiveInteger.max(30_000).default(10_000),
    APP_REDIRECT_URLS: commaSeparatedUrls.default(['stillpost://auth']),
    TOKEN_ENCRYPTION_KEY: z
      .base64()
      .transform(value => Buffer.from(value, 'base64'))
      .refine(
        key => key.length === ENCRYPTION_KEY_BYTE_COUNT,
        `Expected ${ENCRYPTION_KEY_BYTE_COUNT} bytes in base64`,
      ),
    SIGN_IN_RATE_LIMIT: positiveInteger.default(30),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    METRICS_TOKEN: z.string().trim().min(16).optional(),
    GOOGLE_CLIENT_ID: requiredString,
    GOOGLE_CLIENT_SECRET: requiredString,
    EXPO_ACCESS_TOKEN: requiredString.optional(),
    GMAIL_PUBSUB_TOPIC: requiredString.optional(),
    PUBSUB_SERVICE_ACCOUNT: z.email().optional(),
    ANALYSIS_MODEL_URL: z.url().optional(),
    ANALYSIS_MODEL_NAME: requiredString.default('default'),
    ANALYSIS_MODEL_API_KEY: requiredString.optional(),
  })
  .refine(
    values => !values.GMAIL_PUBSUB_TOPIC || values.PUBSUB_SERVICE_ACCOUNT,
    {
      path: ['PUBSUB_SERVICE_ACCOUNT'],
      message: 'Required when GMAIL_PUBSUB_TOPIC is set',
    },
  );

/** Validated settings of this process. The class is its injection token. */
export abstract class Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  publicUrl: string;
  processRole: 'all' | 'api' | 'worker';
  jobConcurrency: number;
  logLevel: string;
  pollIntervalSeconds: number;
  providerTimeoutMs: number;
  providerUrls: ProviderUrls;
  /** Browser origins that may call the API. The phone app needs none. */
  corsOrigins: (string | RegExp)[];
  appRedirectUrls: string[];
  tokenEncryptionKey: Buffer;
  /** Requests per minute to each sign-in route from one IP address. */
  signInRateLimit: number;
  /** Reverse proxies in front of the server whose X-Forwarded-For is trusted. */
  trustedProxyCount: number;
  metricsToken: string | undefined;
  googleClientId: string;
  googleClientSecret: string;
  expoAccessToken: string | undefined;
  gmailPubsubTopic: string | undefined;
  pubsubServiceAccount: string | undefined;
  billing: BillingConfig;
  analysisModelUrl: string | undefined;
  analysisModelName: string;
  analysisModelApiKey: string | undefined;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    processRole: values.PROCESS_ROLE,
    jobConcurrency: values.JOB_CONCURRENCY,
    logLevel: values.LOG_LEVEL,
    pollIntervalSeconds: values.POLL_INTERVAL_SECONDS,
    providerTimeoutMs: values.PROVIDER_TIMEOUT_MS,
    providerUrls: PRODUCTION_PROVIDER_URLS,
    corsOrigins: [],
    appRedirectUrls: values.APP_REDIRECT_URLS,
    tokenEncryptionKey: values.TOKEN_ENCRYPTION_KEY,
    signInRateLimit: values.SIGN_IN_RATE_LIMIT,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    metricsToken: values.METRICS_TOKEN,
    googleClientId: values.GOOGLE_CLIENT_ID,
    googleClientSecret: values.GOOGLE_CLIENT_SECRET,
    expoAccessToken: values.EXPO_ACCESS_TOKEN,
    gmailPubsubTopic: values.GMAIL_PUBSUB_TOPIC,
    pubsubServiceAccount: values.PUBSUB_SERVICE_ACCOUNT,
    billing: parseBillingConfig(environment),
    analysisModelUrl: values.ANALYSIS_MODEL_URL?.replace(/\/$/, ''),
    analysisModelName: values.ANALYSIS_MODEL_NAME,
    analysisModelApiKey: values.ANALYSIS_MODEL_API_KEY,
  };
}
