import type {Store} from 'src/apis/generatedApi';

export type StorePurchase = {
  token: string;
  /** True until the store has collected the payment. */
  isPending: boolean;
  /** Call only after the server has verified the purchase. Until then the store redelivers it. */
  finishTransaction: () => Promise<void>;
};

export type PurchaseFailure =
  'pending' | 'cancelled' | 'alreadyOwned' | 'storeUnavailable' | 'declined';

export type PurchaseResult =
  {purchase: StorePurchase} | {failure: PurchaseFailure};

/** Every asynchronous member rejects when the store is unavailable. */
export type BillingService = {
  store: Store;
  /** Resolves with the store's localised price, such as "$3.99". */
  getPrice: (productId: string) => Promise<string>;
  requestPurchase: (
    productId: string,
    accountId: string,
  ) => Promise<PurchaseResult>;
  /** Resolves with the current purchases. The store may ask the user to sign in. */
  restorePurchases: () => Promise<StorePurchase[]>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /** Reports purchases that complete outside `requestPurchase`. Returns a function that removes the listener. */
  addPurchaseListener: (
    listener: (purchase: StorePurchase) => void,
  ) => () => void;
  openSubscriptionManagement: (productId: string) => Promise<void>;
};
