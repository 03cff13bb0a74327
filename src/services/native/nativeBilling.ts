import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import {Platform} from 'react-native';

import type {
  BillingService,
  PurchaseFailure,
  PurchaseResult,
  StorePurchase,
} from '../billing';

const FAILURE_BY_ERROR_CODE = new Map<unknown, PurchaseFailure>([
  [Iap.ErrorCode.UserCancelled, 'cancelled'],
  [Iap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [Iap.ErrorCode.DuplicatePurchase, 'alreadyOwned'],
  [Iap.ErrorCode.DeferredPayment, 'pending'],
  [Iap.ErrorCode.Pending, 'pending'],
  [Iap.ErrorCode.BillingUnavailable, 'storeUnavailable'],
  [Iap.ErrorCode.IapNotAvailable, 'storeUnavailable'],
  [Iap.ErrorCode.NetworkError, 'storeUnavailable'],
  [Iap.ErrorCode.ServiceDisconnected, 'storeUnavailable'],
  [Iap.ErrorCode.ServiceError, 'storeUnavailable'],
  [Iap.ErrorCode.ServiceTimeout, 'storeUnavailable'],
]);

let isPurchaseRequestActive = false;

/** Returns at once when the connection is already open. */
const connectToStore = async () => {
  if (!(await Iap.initConnection())) {
    throw new Error('initConnection returned false');
  }
};

const mapPurchase = (purchase: Iap.Purchase): StorePurchase => ({
  token: purchase.purchaseToken ?? '',
  isPending: purchase.purchaseState === 'pending',
  finishTransaction: () =>
    Iap.finishTransaction({purchase, isConsumable: false}),
});

/** The regular monthly price. On Android that is the base plan, which has one pricing phase. */
const fetchOffer = async (productId: string) => {
  await connectToStore();
  const [product] =
    (await Iap.fetchProducts({skus: [productId], type: 'subs'})) ?? [];
  if (product?.platform === 'ios') return {price: product.displayPrice};

  const basePlan = product?.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) {
    throw new Error(`The store does not sell productId ${productId}`);
  }
  return {
    price: basePlan.displayPrice,
    subscriptionOffers: [
      {sku: productId, offerToken: basePlan.offerTokenAndroid},
    ],
  };
};

/** The library reports the outcome of a request through its listeners. */
const sendPurchaseRequest = (
  request: Iap.RequestSubscriptionPropsByPlatforms,
) =>
  new Promise<PurchaseResult>(resolve => {
    const endRequest = (result: PurchaseResult) => {
      isPurchaseRequestActive = false;
      subscriptions.forEach(subscription => subscription.remove());
      resolve(result);
    };
    const handleError = ({code}: {code?: unknown}) =>
      endRequest({failure: FAILURE_BY_ERROR_CODE.get(code) ?? 'declined'});
    const subscriptions = [
      // The App Store answers a repeated purchase with a transaction that it has already reported.
      Iap.purchaseUpdatedListener(
        purchase => endRequest({purchase: mapPurchase(purchase)}),
        {dedupeTransactionIOS: false},
      ),
      Iap.purchaseErrorListener(handleError),
    ];
    isPurchaseRequestActive = true;
    Iap.requestPurchase({type: 'subs', request}).catch(handleError);
  });

const listUnacknowledgedPurchases = async () =>
  (await Iap.getAvailablePurchases()).filter(
    purchase =>
      'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid,
  );

export const nativeBilling: BillingService = {
  store: Platform.OS === 'ios' ? 'appStore' : 'play',

  getPrice: async productId => (await fetchOffer(productId)).price,

  requestPurchase: async (productId, accountId) => {
    const {subscriptionOffers} = await fetchOffer(productId);
    return sendPurchaseRequest({
      apple: {sku: productId, appAccountToken: accountId},
      google: {
        skus: [productId],
        subscriptionOffers,
        obfuscatedAccountId: accountId,
      },
    });
  },

  restorePurchases: async () => {
    await connectToStore();
    await Iap.restorePurchases();
    return (await Iap.getAvailablePurchases()).map(mapPurchase);
  },

  listUnfinishedPurchases: async () => {
    await connectToStore();
    const purchases = await (Platform.OS === 'ios'
      ? Iap.getPendingTransactionsIOS()
      : listUnacknowledgedPurchases());
    return purchases.map(mapPurchase);
  },

  addPurchaseListener: listener => {
    const subscription = Iap.purchaseUpdatedListener(purchase => {
      if (!isPurchaseRequestActive) listener(mapPurchase(purchase));
    });
    return () => subscription.remove();
  },

  openSubscriptionManagement: productId =>
    Iap.deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    }),
};
