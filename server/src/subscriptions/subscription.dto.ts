import {z} from 'zod';

import {createPubsubEnvelopeSchema} from '../pubsub/pubsub-envelope.js';
import {
  renewalStateSchema,
  storeSchema,
  subscriptionStatusSchema,
} from './store-purchase.js';
import type {Subscription} from './subscription.entity.js';

const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

const purchaseTokenSchema = z
  .string()
  .max(MAX_PURCHASE_TOKEN_LENGTH)
  .regex(/^\w[\w.:=-]+$/, 'Expected a purchase token');

export const subscriptionSchema = z
  .object({
    store: storeSchema,
    storeProductId: z.string(),
    status: subscriptionStatusSchema,
    renewalState: renewalStateSchema,
    expiresAt: z.iso.datetime(),
    lastVerifiedAt: z.iso.datetime(),
  })
  .meta({id: 'Subscription'});
export type SubscriptionDto = z.infer<typeof subscriptionSchema>;

export const subscriptionOverviewSchema = z
  .object({
    productId: z.string().describe('The product that the app sells.'),
    supportedStores: z
      .array(storeSchema)
      .describe('The stores whose purchases this server can verify.'),
    subscription: subscriptionSchema.nullable(),
  })
  .meta({id: 'SubscriptionOverview'});
export type SubscriptionOverview = z.infer<typeof subscriptionOverviewSchema>;

export const purchaseReceiptSchema = z
  .object({
    store: storeSchema,
    purchaseToken: purchaseTokenSchema.describe(
      "Apple's signed transaction, or Play's purchase token.",
    ),
  })
  .meta({id: 'PurchaseReceipt'});
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;

export const appStoreNotificationSchema = z.object({signedPayload: z.string()});
export type AppStoreNotification = z.infer<typeof appStoreNotificationSchema>;

const playEventSchema = z
  .object({purchaseToken: purchaseTokenSchema})
  .optional();

export const playNotificationSchema = createPubsubEnvelopeSchema(
  z.object({
    subscriptionNotification: playEventSchema,
    voidedPurchaseNotification: playEventSchema,
  }),
);
export type PlayNotification = z.infer<typeof playNotificationSchema>;

export function mapSubscription(subscription: Subscription): SubscriptionDto {
  return {
    store: subscription.store,
    storeProductId: subscription.storeProductId,
    status: subscription.status,
    renewalState: subscription.renewalState,
    expiresAt: subscription.expiresAt.toISOString(),
    lastVerifiedAt: subscription.lastVerifiedAt.toISOString(),
  };
}
