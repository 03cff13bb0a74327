import {Injectable, Logger} from '@nestjs/common';
import {DataSource, In} from 'typeorm';
import {z} from 'zod';

import {Account} from '../accounts/account.entity.js';
import {Clock} from '../config/clock.js';
import {Config} from '../config/config.js';
import {type VerifiedPurchase, savePurchase} from './save-purchase.js';
import {
  type PurchaseReference,
  type StorePurchase,
  storeSchema,
} from './store-purchase.js';
import {AppStoreClient} from './stores/app-store-client.js';
import {PlayClient, createPlayReference} from './stores/play-client.js';
import {
  PurchaseRefusedError,
  createInvalidReceiptError,
} from './subscription-errors.js';
import {
  type AppStoreNotification,
  type PlayNotification,
  type PurchaseReceipt,
  type SubscriptionDto,
  type SubscriptionOverview,
  mapSubscription,
} from './subscription.dto.js';
import {Subscription} from './subscription.entity.js';

/**
 * A receipt or a notification only identifies a purchase. Its state is always
 * fetched from the store, so a duplicated, late or replayed one does no harm.
 */
@Injectable()
export class SubscriptionsService {
  private readonly logger = new Logger(SubscriptionsService.name);

  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
    private readonly dataSource: DataSource,
    private readonly appStoreClient: AppStoreClient,
    private readonly playClient: PlayClient,
  ) {}

  async getOverview(accountId: string): Promise<SubscriptionOverview> {
    const {billing} = this.config;
    const subscription = await this.dataSource.manager.findOneBy(Subscription, {
      accountId,
    });
    return {
      productId: billing.productId,
      supportedStores: storeSchema.options.filter(store => billing[store]),
      subscription: subscription && mapSubscription(subscription),
    };
  }

  async verifyPurchase(
    accountId: string,
    {store, purchaseToken}: PurchaseReceipt,
  ): Promise<SubscriptionDto> {
    const reference =
      store === 'play'
        ? createPlayReference(purchaseToken)
        : await this.appStoreClient.verifyTransaction(purchaseToken);
    const purchase = await this.fetchPurchase(reference);
    return mapSubscription(await this.applyPurchase(accountId, purchase));
  }

  async handleAppStoreNotification({
    signedPayload,
  }: AppStoreNotification): Promise<void> {
    const reference =
      await this.appStoreClient.verifyNotification(signedPayload);
    if (reference) {
      await this.refreshPurchase(reference);
    }
  }

  async handlePlayNotification({
    message: {data},
  }: PlayNotification): Promise<void> {
    const event =
      data.subscriptionNotification ?? data.voidedPurchaseNotification;
    if (event) {
      await this.refreshPurchase(createPlayReference(event.purchaseToken));
    }
  }

  /** Saves the current state of a purchase for the account that owns it, if any does. */
  async refreshPurchase(
    reference: PurchaseReference,
  ): Promise<'refreshed' | 'refused'> {
    try {
      const purchase = await this.fetchPurchase(reference);
      const buyerId = await this.findBuyerId(purchase);
      if (buyerId) {
        await this.applyPurchase(buyerId, purchase);
      }
      // Another account keeps the purchase if the buyer is deleted or has one that lasts longer.
      const holderId = await this.findHolderId(purchase);
      if (holderId && holderId !== buyerId) {
        await this.applyPurchase(holderId, purchase);
      }
      return 'refreshed';
    } catch (error) {
      if (error instanceof PurchaseRefusedError) {
        return 'refused';
      }
      throw error;
    }
  }

  private async fetchPurchase(
    reference: PurchaseReference,
  ): Promise<VerifiedPurchase> {
    const lastVerifiedAt = this.clock.now();
    const client =
      reference.store === 'play' ? this.playClient : this.appStoreClient;
    const purchase = await client.fetchPurchase(reference);
    const {productId} = this.config.billing;
    if (purchase.storeProductId !== productId) {
      throw createInvalidReceiptError(
        `expected product ${productId}, received ${purchase.storeProductId}`,
      );
    }
    return {...purchase, lastVerifiedAt};
  }

  private async findBuyerId({
    buyerAccountId,
  }: StorePurchase): Promise<string | undefined> {
    const id = z.uuid().safeParse(buyerAccountId).data;
    return id && (await this.dataSource.manager.existsBy(Account, {id}))
      ? id
      : undefined;
  }

  private async findHolderId({
    store,
    purchaseId,
    replacedPurchaseId = purchaseId,
  }: StorePurchase): Promise<string | undefined> {
    const subscription = await this.dataSource.manager.findOneBy(Subscription, {
      store,
      purchaseId: In([purchaseId, replacedPurchaseId]),
    });
    return subscription?.accountId;
  }

  private async applyPurchase(
    accountId: string,
    purchase: VerifiedPurchase,
  ): Promise<Subscription> {
    const subscription = await this.dataSource.transaction(manager =>
      savePurchase(manager, accountId, purchase),
    );
    if (purchase.needsAcknowledgement && purchase.status === 'active') {
      // The app and the daily verification also acknowledge, so a failure here is not fatal.
      await this.playClient
        .acknowledgePurchase(purchase)
        .catch((error: unknown) =>
          this.logger.warn(
            {err: error, accountId},
            'Purchase acknowledgement failed',
          ),
        );
    }
    return subscription;
  }
}
