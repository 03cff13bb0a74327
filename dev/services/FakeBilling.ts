import type {Store} from 'src/apis/generatedApi';
import type {
  BillingService,
  PurchaseFailure,
  PurchaseResult,
  StorePurchase,
} from 'src/services/billing';

export const FAKE_PRICE = '$3.99';

type OwnedPurchase = StorePurchase & {isFinished: boolean};

/** A store in memory, for the in-memory backend. Its fields, and the methods outside BillingService, control it. */
export class FakeBilling implements BillingService {
  store: Store = 'appStore';
  isAvailable = true;
  /** Makes every purchase request fail. */
  failure?: PurchaseFailure;
  hasOpenedManagement = false;
  readonly purchases: OwnedPurchase[] = [];

  private readonly listeners = new Set<(purchase: StorePurchase) => void>();

  getPrice() {
    return this.resolveIfAvailable(FAKE_PRICE);
  }

  async requestPurchase(): Promise<PurchaseResult> {
    const failure = await this.resolveIfAvailable(this.failure);
    return failure ? {failure} : {purchase: this.addPurchase()};
  }

  restorePurchases() {
    return this.resolveIfAvailable(this.purchases);
  }

  listUnfinishedPurchases() {
    return this.resolveIfAvailable(
      this.purchases.filter(purchase => !purchase.isFinished),
    );
  }

  addPurchaseListener(listener: (purchase: StorePurchase) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async openSubscriptionManagement() {
    this.hasOpenedManagement = await this.resolveIfAvailable(true);
  }

  addPurchase(overrides?: Partial<OwnedPurchase>) {
    const purchase: OwnedPurchase = {
      token: `purchase-${this.purchases.length + 1}`,
      isPending: false,
      isFinished: false,
      finishTransaction: async () => {
        purchase.isFinished = await this.resolveIfAvailable(true);
      },
      ...overrides,
    };
    this.purchases.push(purchase);
    return purchase;
  }

  /** Completes a purchase outside the paywall, as when a parent approves it. */
  emitPurchase() {
    const purchase = this.addPurchase();
    this.listeners.forEach(listener => listener(purchase));
  }

  private resolveIfAvailable<Value>(value: Value) {
    return this.isAvailable
      ? Promise.resolve(value)
      : Promise.reject(new Error('The fake store is unavailable'));
  }
}
