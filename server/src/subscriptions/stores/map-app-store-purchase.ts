import {
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Status,
} from '@apple/app-store-server-library';

import type {
  PurchaseReference,
  RenewalState,
  StorePurchase,
} from '../store-purchase.js';
import {createInvalidReceiptError} from '../subscription-errors.js';

interface AppStoreSubscription {
  status: number | undefined;
  transaction: JWSTransactionDecodedPayload;
  renewalInfo: JWSRenewalInfoDecodedPayload;
}

function getRenewalState({
  status,
  renewalInfo,
}: AppStoreSubscription): RenewalState {
  if (renewalInfo.autoRenewStatus !== AutoRenewStatus.ON) {
    return 'cancelled';
  }
  if (
    status === Status.BILLING_GRACE_PERIOD ||
    status === Status.BILLING_RETRY
  ) {
    return 'paymentFailed';
  }
  return status === Status.ACTIVE ? 'renewing' : 'cancelled';
}

export function mapAppStorePurchase(
  reference: PurchaseReference,
  subscription: AppStoreSubscription,
): StorePurchase {
  const {productId, expiresDate, appAccountToken} = subscription.transaction;
  if (!productId || !expiresDate) {
    throw createInvalidReceiptError('the transaction is not a subscription');
  }
  const {gracePeriodExpiresDate = expiresDate} = subscription.renewalInfo;
  const isInGracePeriod = subscription.status === Status.BILLING_GRACE_PERIOD;
  return {
    ...reference,
    storeProductId: productId,
    status:
      subscription.status === Status.ACTIVE || isInGracePeriod
        ? 'active'
        : 'expired',
    renewalState: getRenewalState(subscription),
    expiresAt: new Date(isInGracePeriod ? gracePeriodExpiresDate : expiresDate),
    buyerAccountId: appAccountToken?.toLowerCase(),
  };
}
