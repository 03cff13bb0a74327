import {z} from 'zod';

export const storeSchema = z.enum(['appStore', 'play']).meta({id: 'Store'});
export type Store = z.infer<typeof storeSchema>;

export const subscriptionStatusSchema = z.enum(['active', 'expired']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

/** `paymentFailed` is the grace period while active, and billing retry or account hold once expired. */
export const renewalStateSchema = z.enum([
  'renewing',
  'cancelled',
  'paymentFailed',
]);
export type RenewalState = z.infer<typeof renewalStateSchema>;

export interface PurchaseReference {
  store: Store;
  /** Apple's original transaction id, or Play's purchase token. */
  purchaseId: string;
  /** Selects Apple's sandbox environment, which App Review and TestFlight use. */
  sandbox: boolean;
}

/** The current state of a purchase, as its store reports it. */
export interface StorePurchase extends PurchaseReference {
  storeProductId: string;
  status: SubscriptionStatus;
  renewalState: RenewalState;
  /** Includes the grace period. */
  expiresAt: Date;
  /** The account that the app named when it was bought. */
  buyerAccountId?: string;
  /** The earlier Play purchase that this one succeeds. */
  replacedPurchaseId?: string;
  /** Play refunds a purchase that is not acknowledged within 3 days. */
  needsAcknowledgement?: boolean;
}
