import * as Iap from 'expo-iap';
import {Platform} from 'react-native';

import {nativeBilling} from '../nativeBilling';

jest.mock('expo-iap');

const library = jest.mocked(Iap);
const isIos = Platform.OS === 'ios';

const createOffer = (
  offerTokenAndroid: string,
  displayPrice: string,
  phaseCount: number,
) => ({
  offerTokenAndroid,
  displayPrice,
  pricingPhasesAndroid: {pricingPhaseList: Array.from({length: phaseCount})},
});

const PRODUCT = {
  platform: Platform.OS,
  displayPrice: isIos ? '€3.99' : 'Free',
  subscriptionOffers: [
    createOffer('promotion', 'Free', 2),
    createOffer('base-plan', '€3.99', 1),
  ],
} as Iap.ProductSubscription;

const createPurchase = (overrides?: Partial<Iap.PurchaseAndroid>) =>
  ({
    purchaseToken: 'token',
    purchaseState: 'purchased',
    ...overrides,
  }) as Iap.Purchase;

const emitPurchase = (purchase: Iap.Purchase) =>
  library.purchaseUpdatedListener.mock.calls.forEach(([listener]) =>
    listener(purchase),
  );

const requestPurchase = (emitOutcome: () => void) => {
  library.requestPurchase.mockImplementation(() => {
    emitOutcome();
    return Promise.resolve(null);
  });
  return nativeBilling.requestPurchase('monthly', 'account-id');
};

beforeEach(() => {
  library.initConnection.mockResolvedValue(true);
  library.fetchProducts.mockResolvedValue([PRODUCT]);
  library.purchaseUpdatedListener.mockReturnValue({remove: jest.fn()});
  library.purchaseErrorListener.mockReturnValue({remove: jest.fn()});
});

describe('getPrice', () => {
  it('returns the regular price', async () => {
    expect(await nativeBilling.getPrice('monthly')).toBe('€3.99');
  });

  it('rejects when the store omits the product', async () => {
    library.fetchProducts.mockResolvedValue([]);

    await expect(nativeBilling.getPrice('monthly')).rejects.toThrow('monthly');
  });
});

describe('requestPurchase', () => {
  it('names the account and the base plan', async () => {
    await requestPurchase(() => emitPurchase(createPurchase()));

    expect(library.requestPurchase.mock.lastCall?.[0].request).toMatchObject(
      isIos
        ? {apple: {sku: 'monthly', appAccountToken: 'account-id'}}
        : {
            google: {
              obfuscatedAccountId: 'account-id',
              subscriptionOffers: [{sku: 'monthly', offerToken: 'base-plan'}],
            },
          },
    );
  });

  it('returns the purchase without finishing it', async () => {
    const result = await requestPurchase(() => emitPurchase(createPurchase()));

    expect(result).toMatchObject({
      purchase: {token: 'token', isPending: false},
    });
    expect(library.finishTransaction).not.toHaveBeenCalled();
  });

  it('marks a pending purchase', async () => {
    const result = await requestPurchase(() =>
      emitPurchase(createPurchase({purchaseState: 'pending'})),
    );

    expect(result).toMatchObject({purchase: {isPending: true}});
  });

  it.each([
    [Iap.ErrorCode.UserCancelled, 'cancelled'],
    [Iap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
    [Iap.ErrorCode.DeferredPayment, 'pending'],
    [Iap.ErrorCode.NetworkError, 'storeUnavailable'],
    [Iap.ErrorCode.Unknown, 'declined'],
  ])('maps the error %s to %s', async (code, failure) => {
    const result = await requestPurchase(() =>
      library.purchaseErrorListener.mock.lastCall?.[0](
        Object.assign(new Error(code), {code}),
      ),
    );

    expect(result).toEqual({failure});
  });
});

it('reports only the purchases that no request is waiting for', async () => {
  const listener = jest.fn();
  nativeBilling.addPurchaseListener(listener);

  await requestPurchase(() => emitPurchase(createPurchase()));
  emitPurchase(createPurchase({purchaseToken: 'renewal'}));

  expect(listener.mock.calls).toMatchObject([[{token: 'renewal'}]]);
});

it('finishes the unfinished purchases as non-consumable', async () => {
  const purchase = createPurchase({isAcknowledgedAndroid: false});
  library.getPendingTransactionsIOS.mockResolvedValue([
    purchase as Iap.PurchaseIOS,
  ]);
  library.getAvailablePurchases.mockResolvedValue([
    createPurchase({isAcknowledgedAndroid: true}),
    purchase,
  ]);

  for (const {
    finishTransaction,
  } of await nativeBilling.listUnfinishedPurchases()) {
    await finishTransaction();
  }

  expect(library.finishTransaction.mock.calls).toEqual([
    [{purchase, isConsumable: false}],
  ]);
});

it('returns the available purchases after a restore', async () => {
  library.getAvailablePurchases.mockResolvedValue([createPurchase()]);

  expect(await nativeBilling.restorePurchases()).toMatchObject([
    {token: 'token'},
  ]);
  expect(library.restorePurchases).toHaveBeenCalled();
});
