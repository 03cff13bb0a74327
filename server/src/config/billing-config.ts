import {attempt} from 'es-toolkit';
import {createPrivateKey} from 'node:crypto';
import {z} from 'zod';

import {storeSchema} from '../subscriptions/store-purchase.js';
import {
  commaSeparatedList,
  parseEnvironment,
  positiveInteger,
  requiredString,
} from './parse-environment.js';

function isPrivateKey(pem: string): boolean {
  const [error] = attempt(() => createPrivateKey(pem));
  return !error;
}

const privateKeyPem = z
  .string()
  .overwrite(pem => pem.replaceAll('\\n', '\n'))
  .refine(isPrivateKey, 'Expected a private key in PEM format');

const productSchema = z.object({
  BILLING_STORES: commaSeparatedList
    .pipe(z.array(storeSchema))
    .default(storeSchema.options),
  APPLICATION_ID: requiredString.default('app.stillpost'),
  SUBSCRIPTION_PRODUCT_ID: requiredString.default('stillpost_monthly'),
});

const appStoreSchema = z
  .object({
    APP_STORE_APP_ID: positiveInteger,
    APP_STORE_ISSUER_ID: requiredString,
    APP_STORE_KEY_ID: requiredString,
    APP_STORE_PRIVATE_KEY: privateKeyPem,
    APP_STORE_ROOT_CERTIFICATES: commaSeparatedList.pipe(
      z.array(z.base64().min(1)),
    ),
  })
  .transform(values => ({
    appId: values.APP_STORE_APP_ID,
    issuerId: values.APP_STORE_ISSUER_ID,
    keyId: values.APP_STORE_KEY_ID,
    privateKey: values.APP_STORE_PRIVATE_KEY,
    rootCertificates: values.APP_STORE_ROOT_CERTIFICATES.map(certificate =>
      Buffer.from(certificate, 'base64'),
    ),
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
  /** Whether Apple's certificates are checked online (OCSP). */
  checksCertificateRevocation: boolean;
  appStore: AppStoreConfig | undefined;
  play: PlayConfig | undefined;
}

/** Requires the variables of each store in BILLING_STORES: without them, its users could not subscribe. */
export function parseBillingConfig(
  environment: NodeJS.ProcessEnv,
): BillingConfig {
  const values = parseEnvironment(productSchema, environment);
  return {
    applicationId: values.APPLICATION_ID,
    productId: values.SUBSCRIPTION_PRODUCT_ID,
    checksCertificateRevocation: true,
    appStore: values.BILLING_STORES.includes('appStore')
      ? parseEnvironment(appStoreSchema, environment)
      : undefined,
    play: values.BILLING_STORES.includes('play')
      ? parseEnvironment(playSchema, environment)
      : undefined,
  };
}
