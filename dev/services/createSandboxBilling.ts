import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';

import type {BillingService, StorePurchase} from 'src/services/billing';

import {FAKE_PRICE} from './FakeBilling';

const STORE_USER_KEY = 'stillpost.billing.storeUserId';

type SandboxPurchase = {
  id: string;
  token: string;
  state: string;
  isFinished: boolean;
};

const getStoreUserId = async () => {
  const storeUserId =
    (await AsyncStorage.getItem(STORE_USER_KEY)) ?? createUuid();
  await AsyncStorage.setItem(STORE_USER_KEY, storeUserId);
  return storeUserId;
};

/** Buys from the store fakes, whose tokens the real server verifies. */
export const createSandboxBilling = (fakesUrl: string): BillingService => {
  const store = Platform.OS === 'android' ? 'play' : 'appStore';

  const sendRequest = async <Body>(
    method: string,
    path: string,
    body?: object,
  ) => {
    const response = await fetch(
      `${fakesUrl}/control/stores/${store}/purchases${path}`,
      {
        method,
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify(body),
      },
    );
    if (!response.ok)
      throw new Error(`${method} ${response.url} returned ${response.status}`);
    return (await response.json()) as Body;
  };

  const listPurchases = async () =>
    sendRequest<SandboxPurchase[]>(
      'GET',
      `?storeUserId=${await getStoreUserId()}`,
    );

  const mapPurchase = ({id, token, state}: SandboxPurchase): StorePurchase => ({
    token,
    isPending: state === 'pending',
    finishTransaction: () => sendRequest('PATCH', `/${id}`, {isFinished: true}),
  });

  return {
    store,
    getPrice: () => listPurchases().then(() => FAKE_PRICE),
    requestPurchase: async (productId, accountId) => {
      if ((await listPurchases()).length > 0) return {failure: 'alreadyOwned'};
      const input = {productId, accountId, storeUserId: await getStoreUserId()};
      return {purchase: mapPurchase(await sendRequest('POST', '', input))};
    },
    restorePurchases: async () => (await listPurchases()).map(mapPurchase),
    listUnfinishedPurchases: async () =>
      (await listPurchases())
        .filter(purchase => !purchase.isFinished)
        .map(mapPurchase),
    // The store fakes complete no purchase outside a request.
    addPurchaseListener: () => () => {},
    // In place of the store's page, this cancels or resumes the renewal.
    openSubscriptionManagement: async () => {
      for (const {id, state} of await listPurchases()) {
        await sendRequest('PATCH', `/${id}`, {
          state: state === 'cancelled' ? 'active' : 'cancelled',
        });
      }
    },
  };
};
