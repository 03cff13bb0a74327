import {z} from 'zod';

import {
  commaSeparatedList,
  parseEnvironment,
  positiveInteger,
  requiredString,
} from './parse-environment.js';

const privateKeyPem = z
  .string()
  .includes('PRIVATE KEY-----', 'Expected a private key in PEM format')
  .transform(pem => pem.replaceAll('\\n', '\n'));

const productSchema = z
  .object({
    APPLICATION_ID: requiredString.default('app.stillpost'),
    SUBSCRIPTION_PRODUCT_ID: requiredString.default('stillpost_monthly'),
  })
  .transform(values => ({
    applicationId: values.APPLICATION_ID,
    productId: values.SUBSCRIPTION_PRODUCT_ID,
  }));

const appStoreSchema = z
  .object({
    APP_STORE_APP_ID: positiveInteger,
    APP_STORE_ISSUER_ID: requiredString,
    APP_STORE_KEY_ID: requiredString,
    APP_STORE_PRIVATE_KEY: privateKeyPem,
    APP_STORE_ROOT_CERTIFICATES: commaSeparatedList.pipe(
      z.array(z.base64().min(1)),
    ),
    APP_STORE_REVOCATION_CHECKS: z.stringbool().default(true),
  })
  .transform(values => ({
    appId: values.APP_STORE_APP_ID,
    issuerId: values.APP_STORE_ISSUER_ID,
    keyId: values.APP_STORE_KEY_ID,
    privateKey: values.APP_STORE_PRIVATE_KEY,
    rootCertificates: values.APP_STORE_ROOT_CERTIFICATES.map(certificate =>
      Buffer.from(certificate, 'base64'),
    ),
    checksRevocation: values.APP_STORE_REVOCATION_CHECKS,
  }));

const playSchema = z
  .object({PLAY_SERVICE_ACCOUNT: z.email(), PLAY_PRIVATE_KEY: privateKeyPem})
  .transform(values => ({
    serviceAccount: values.PLAY_SERVICE_ACCOUNT,
    privateKey: values.PLAY_PRIVATE_KEY,
  }));

export type AppStoreConfig = z.infer<typeof appStoreSchema>;
export type PlayConfig = z.infer<typeof playSchema>;

export interface BillingConfig {
  /** The iOS bundle id and the Android package name. */
  applicationId: string;
  productId: string;
  appStore: AppStoreConfig | undefined;
  play: PlayConfig | undefined;
}

/** Each store is optional, but one of its variables makes the others required. */
export function parseBillingConfig(
  environment: NodeJS.ProcessEnv,
): BillingConfig {
  const hasPrefix = (prefix: string) =>
    Object.keys(environment).some(name => name.startsWith(prefix));
  return {
    ...parseEnvironment(productSchema, environment),
    appStore: hasPrefix('APP_STORE_')
      ? parseEnvironment(appStoreSchema, environment)
      : undefined,
    play: hasPrefix('PLAY_')
      ? parseEnvironment(playSchema, environment)
      : undefined,
  };
}
