import {getErrorCode, getErrorStatus} from 'src/apis/apiErrors';
import {UNTRACKED} from 'src/apis/requests';
import {subscriptionApi} from 'src/apis/subscriptionApi';
import type {PurchaseFailure, StorePurchase} from 'src/services/billing';

import type {AppThunk} from './store';

export type PurchaseOutcome =
  | Exclude<PurchaseFailure, 'alreadyOwned'>
  | 'subscribed'
  | 'notFound'
  | 'inUse'
  | 'refused'
  | 'unverified';

type PurchaseThunk = AppThunk<Promise<PurchaseOutcome>>;

const mapVerificationError = (error: unknown): PurchaseOutcome => {
  if (getErrorCode(error) === 'purchase_pending') return 'pending';
  if (getErrorCode(error) === 'purchase_in_use') return 'inUse';
  return getErrorStatus(error) === 400 ? 'refused' : 'unverified';
};

/** Finishes the transaction only once the server has verified it. */
export const submitPurchase =
  (purchase: StorePurchase): PurchaseThunk =>
  async (dispatch, _getState, {services}) => {
    if (purchase.isPending) return 'pending';

    const purchaseReceipt = {
      store: services.billing.store,
      purchaseToken: purchase.token,
    };
    const {data: subscription, error} = await dispatch(
      subscriptionApi.endpoints.verifyPurchase.initiate(
        {purchaseReceipt},
        UNTRACKED,
      ),
    );
    if (error) return mapVerificationError(error);

    // A transaction that stays unfinished is submitted again at the next launch.
    await purchase.finishTransaction().catch(console.warn);
    return subscription.status === 'active' ? 'subscribed' : 'notFound';
  };

const submitPurchases =
  (listPurchases: () => Promise<StorePurchase[]>): PurchaseThunk =>
  async dispatch => {
    const purchases = await listPurchases().catch(() => undefined);
    if (!purchases) return 'storeUnavailable';

    const outcomes = await Promise.all(
      purchases.map(purchase => dispatch(submitPurchase(purchase))),
    );
    return outcomes.includes('subscribed')
      ? 'subscribed'
      : (outcomes[0] ?? 'notFound');
  };

export const submitUnfinishedPurchases =
  (): PurchaseThunk =>
  (dispatch, _getState, {services}) =>
    dispatch(submitPurchases(() => services.billing.listUnfinishedPurchases()));

export const restoreSubscription =
  (): PurchaseThunk =>
  (dispatch, _getState, {services}) =>
    dispatch(submitPurchases(() => services.billing.restorePurchases()));

export const buySubscription =
  (productId: string, accountId: string): PurchaseThunk =>
  async (dispatch, _getState, {services}) => {
    const result = await services.billing
      .requestPurchase(productId, accountId)
      .catch(() => undefined);
    if (!result) return 'storeUnavailable';
    if ('purchase' in result) return dispatch(submitPurchase(result.purchase));
    return result.failure === 'alreadyOwned'
      ? dispatch(restoreSubscription())
      : result.failure;
  };
