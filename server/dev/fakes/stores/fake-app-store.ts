import {
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  NotificationTypeV2,
  OfferDiscountType,
  type ResponseBodyV2DecodedPayload,
  Status,
  Type,
} from '@apple/app-store-server-library';
import {generateKeyPairSync, randomInt, randomUUID} from 'node:crypto';

import {createAppStoreSigner} from './app-store-signer.js';
import {
  type FakePurchase,
  FakeStore,
  type PurchaseState,
  getGracePeriodEndMs,
} from './fake-store.js';

const APP_ID = 1_000_000_001;

const STATUS_BY_STATE: Partial<Record<PurchaseState, Status>> = {
  gracePeriod: Status.BILLING_GRACE_PERIOD,
  onHold: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

const NOTIFICATION_TYPE_BY_STATE: Partial<
  Record<PurchaseState, NotificationTypeV2>
> = {
  cancelled: NotificationTypeV2.DID_CHANGE_RENEWAL_STATUS,
  gracePeriod: NotificationTypeV2.DID_FAIL_TO_RENEW,
  onHold: NotificationTypeV2.GRACE_PERIOD_EXPIRED,
  expired: NotificationTypeV2.EXPIRED,
  refunded: NotificationTypeV2.REFUND,
};

type SignedPayload =
  | JWSTransactionDecodedPayload
  | JWSRenewalInfoDecodedPayload
  | ResponseBodyV2DecodedPayload;

export class FakeAppStore extends FakeStore {
  webhookUrl?: string;
  readonly apiKeyPair = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  private readonly signer = createAppStoreSigner();

  protected override createPurchaseId(): string {
    return String(randomInt(1e13, 1e14));
  }

  override async getEnvironment(): Promise<NodeJS.ProcessEnv> {
    return {
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_ISSUER_ID: 'development-issuer',
      APP_STORE_KEY_ID: 'development-key',
      APP_STORE_PRIVATE_KEY: this.apiKeyPair.privateKey
        .export({type: 'pkcs8', format: 'pem'})
        .toString(),
      APP_STORE_ROOT_CERTIFICATES: (await this.signer).rootCertificate,
    };
  }

  override issueToken(purchase: FakePurchase): Promise<string> {
    return this.signPayload({
      type: Type.AUTO_RENEWABLE_SUBSCRIPTION,
      originalTransactionId: purchase.id,
      transactionId: `${purchase.id}${purchase.periodEndMs}`,
      bundleId: purchase.applicationId,
      productId: purchase.productId,
      environment: purchase.environment,
      appAccountToken: purchase.accountId,
      expiresDate: purchase.periodEndMs,
      offerDiscountType:
        purchase.state === 'trial' ? OfferDiscountType.FREE_TRIAL : undefined,
      revocationDate:
        purchase.state === 'refunded' ? this.clock.now().getTime() : undefined,
    });
  }

  override async sendNotification(purchase: FakePurchase): Promise<void> {
    if (this.webhookUrl) {
      await fetch(this.webhookUrl, {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: JSON.stringify(await this.buildNotification(purchase)),
      });
    }
  }

  async buildNotification(
    purchase: FakePurchase,
  ): Promise<{signedPayload: string}> {
    const {environment, applicationId, state} = purchase;
    const signedPayload = await this.signPayload({
      version: '2.0',
      notificationUUID: randomUUID(),
      notificationType:
        NOTIFICATION_TYPE_BY_STATE[state] ?? NotificationTypeV2.DID_RENEW,
      data: {
        ...(await this.buildLastTransaction(purchase)),
        environment,
        bundleId: applicationId,
        appAppleId: environment === 'Production' ? APP_ID : undefined,
      },
    });
    return {signedPayload};
  }

  async buildLastTransaction(
    purchase: FakePurchase,
  ): Promise<LastTransactionsItem> {
    const {id, state, environment, productId} = purchase;
    return {
      originalTransactionId: id,
      status: STATUS_BY_STATE[state] ?? Status.ACTIVE,
      signedTransactionInfo: await this.issueToken(purchase),
      signedRenewalInfo: await this.signPayload({
        originalTransactionId: id,
        environment,
        productId,
        autoRenewStatus:
          state === 'cancelled' || state === 'expired'
            ? AutoRenewStatus.OFF
            : AutoRenewStatus.ON,
        gracePeriodExpiresDate:
          state === 'gracePeriod' ? getGracePeriodEndMs(purchase) : undefined,
      }),
    };
  }

  async signPayload(payload: SignedPayload): Promise<string> {
    return (await this.signer).signPayload({
      ...payload,
      signedDate: this.clock.now().getTime(),
    });
  }
}
