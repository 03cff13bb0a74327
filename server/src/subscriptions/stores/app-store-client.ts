import {
  APIException,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {Injectable} from '@nestjs/common';

import type {AppStoreConfig} from '../../config/billing-config.js';
import {Config} from '../../config/config.js';
import type {PurchaseReference, StorePurchase} from '../store-purchase.js';
import {
  StoreUnavailableError,
  createInvalidReceiptError,
  mapStoreStatus,
} from '../subscription-errors.js';
import {AppStoreApiClient} from './app-store-api-client.js';
import {mapAppStorePurchase} from './map-app-store-purchase.js';

interface EnvironmentClients {
  verifier: SignedDataVerifier;
  api: AppStoreApiClient;
}

function createClients(
  config: Config,
  appStore: AppStoreConfig,
  environment: Environment,
): EnvironmentClients {
  const {rootCertificates, appId} = appStore;
  return {
    verifier: new SignedDataVerifier(
      rootCertificates,
      config.billing.checksCertificateRevocation,
      environment,
      config.billing.applicationId,
      appId,
    ),
    api: new AppStoreApiClient(config, appStore, environment),
  };
}

function hasStatus(error: unknown, ...statuses: VerificationStatus[]): boolean {
  return (
    error instanceof VerificationException && statuses.includes(error.status)
  );
}

function throwVerificationError(error: unknown): never {
  if (hasStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)) {
    throw new StoreUnavailableError(
      'appStore',
      'the certificate revocation check failed',
    );
  }
  throw error instanceof VerificationException
    ? createInvalidReceiptError(VerificationStatus[error.status])
    : error;
}

@Injectable()
export class AppStoreClient {
  private readonly production?: EnvironmentClients;
  private readonly sandbox?: EnvironmentClients;

  constructor(config: Config) {
    const {appStore} = config.billing;
    this.production =
      appStore && createClients(config, appStore, Environment.PRODUCTION);
    this.sandbox =
      appStore && createClients(config, appStore, Environment.SANDBOX);
  }

  /** Checks the signature and the app of a signed transaction. */
  async verifyTransaction(
    signedTransaction: string,
  ): Promise<PurchaseReference> {
    const {originalTransactionId, environment} = await this.decodeSignedData(
      verifier => verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    if (!originalTransactionId) {
      throw createInvalidReceiptError('originalTransactionId is missing');
    }
    return {
      store: 'appStore',
      purchaseId: originalTransactionId,
      sandbox: environment === Environment.SANDBOX,
    };
  }

  /** Returns nothing for a notification that names no transaction, such as TEST. */
  async verifyNotification(
    signedPayload: string,
  ): Promise<PurchaseReference | undefined> {
    const {data} = await this.decodeSignedData(verifier =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    return data?.signedTransactionInfo
      ? this.verifyTransaction(data.signedTransactionInfo)
      : undefined;
  }

  async fetchPurchase(reference: PurchaseReference): Promise<StorePurchase> {
    const {status, signedTransactionInfo, signedRenewalInfo} =
      (await this.fetchLastTransaction(reference)) ?? {};
    if (!signedTransactionInfo || !signedRenewalInfo) {
      throw createInvalidReceiptError('the transaction is not a subscription');
    }
    const {verifier} = this.getClients(reference.sandbox);
    const [transaction, renewalInfo] = await Promise.all([
      verifier.verifyAndDecodeTransaction(signedTransactionInfo),
      verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
    ]).catch(throwVerificationError);
    return mapAppStorePurchase(reference, {status, transaction, renewalInfo});
  }

  private async fetchLastTransaction({
    purchaseId,
    sandbox,
  }: PurchaseReference): Promise<LastTransactionsItem | undefined> {
    const {api} = this.getClients(sandbox);
    const {data: groups = []} = await api
      .getAllSubscriptionStatuses(purchaseId)
      .catch((error: unknown) => {
        throw mapStoreStatus(
          'appStore',
          error instanceof APIException ? error.httpStatusCode : undefined,
        );
      });
    return groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === purchaseId);
  }

  /** App Review sends sandbox data to the production server, so both environments are tried. */
  private decodeSignedData<Payload>(
    decode: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    return decode(this.getClients(false).verifier)
      .catch((error: unknown) => {
        // A sandbox notification has no appAppleId, which is checked before the environment.
        if (
          hasStatus(
            error,
            VerificationStatus.INVALID_ENVIRONMENT,
            VerificationStatus.INVALID_APP_IDENTIFIER,
          )
        ) {
          return decode(this.getClients(true).verifier);
        }
        throw error;
      })
      .catch(throwVerificationError);
  }

  private getClients(isSandbox: boolean): EnvironmentClients {
    const clients = isSandbox ? this.sandbox : this.production;
    if (!clients) {
      throw new StoreUnavailableError(
        'appStore',
        'BILLING_STORES does not list it',
      );
    }
    return clients;
  }
}
