import type {androidpublisher_v3} from '@googleapis/androidpublisher';

import type {PurchaseReference, StorePurchase} from '../store-purchase.js';
import {
  PurchaseRefusedError,
  createInvalidReceiptError,
} from '../subscription-errors.js';

type PlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

function mapState(
  subscriptionState: PlaySubscription['subscriptionState'],
  isPeriodOver: boolean,
): Pick<StorePurchase, 'status' | 'renewalState'> {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return {status: 'active', renewalState: 'renewing'};
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return {status: 'active', renewalState: 'paymentFailed'};
    case 'SUBSCRIPTION_STATE_CANCELED':
      return {
        status: isPeriodOver ? 'expired' : 'active',
        renewalState: 'cancelled',
      };
    case 'SUBSCRIPTION_STATE_ON_HOLD':
      return {status: 'expired', renewalState: 'paymentFailed'};
    case 'SUBSCRIPTION_STATE_PAUSED':
      return {status: 'expired', renewalState: 'renewing'};
    default:
      return {status: 'expired', renewalState: 'cancelled'};
  }
}

export function mapPlayPurchase(
  reference: PurchaseReference,
  subscription: PlaySubscription,
  now: Date,
): StorePurchase {
  const {
    subscriptionState,
    lineItems,
    outOfAppPurchaseContext: resubscription,
  } = subscription;
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    throw new PurchaseRefusedError(
      409,
      'purchase_pending',
      'The payment for purchaseToken is pending',
    );
  }
  const {productId, expiryTime} = lineItems?.[0] ?? {};
  if (!productId || !expiryTime) {
    throw createInvalidReceiptError('the purchase has no paid line item');
  }
  const expiresAt = new Date(expiryTime);
  // A resubscription in the Play Store app names its owner only through the expired purchase.
  const buyer =
    subscription.externalAccountIdentifiers ??
    resubscription?.expiredExternalAccountIdentifiers;
  return {
    ...reference,
    ...mapState(subscriptionState, expiresAt <= now),
    storeProductId: productId,
    expiresAt,
    buyerAccountId: buyer?.obfuscatedExternalAccountId ?? undefined,
    replacedPurchaseId:
      subscription.linkedPurchaseToken ??
      resubscription?.expiredPurchaseToken ??
      undefined,
    needsAcknowledgement:
      subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
