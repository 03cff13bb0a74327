import type {
  FakePurchase,
  PurchaseInput,
} from '../../dev/fakes/stores/fake-store.js';
import type {AccountDto} from '../../src/accounts/account.dto.js';
import type {Store} from '../../src/subscriptions/store-purchase.js';
import type {SubscriptionOverview} from '../../src/subscriptions/subscription.dto.js';
import {
  type TestAccount,
  type TestAccountOptions,
  type TestServer,
  requireSuccess,
} from '../support/index.js';

export const INVALID_RECEIPT = {status: 400, body: {code: 'invalid_receipt'}};

/** An account whose trial starts now, with a rule that sorts bank.test into Now. */
export async function createTrialAccount(
  server: TestServer,
  options?: TestAccountOptions,
): Promise<TestAccount> {
  const account = await server.createTestAccount(options);
  await account.createTestRule({
    conditions: [{field: 'fromDomain', value: 'bank.test'}],
    targetIntray: 'now',
  });
  return account;
}

export async function getAccountEntitlement(account: TestAccount) {
  return (await requireSuccess(account.api.get<AccountDto>('/account')))
    .entitlement;
}

export async function getSubscription(account: TestAccount) {
  return (
    await requireSuccess(account.api.get<SubscriptionOverview>('/subscription'))
  ).subscription;
}

/** Acts as the app on a phone of one store. */
export class StoreDriver {
  constructor(
    private readonly server: TestServer,
    private readonly store: Store,
  ) {}

  get fake() {
    return this.server.fakes[this.store];
  }

  async submitPurchase(account: TestAccount, purchase: FakePurchase) {
    return account.api.put('/subscription', {
      store: this.store,
      purchaseToken: await this.fake.issueToken(purchase),
    });
  }

  async subscribeAccount(
    account: TestAccount,
    input?: PurchaseInput,
  ): Promise<FakePurchase> {
    const purchase = this.fake.createPurchase({
      accountId: account.id,
      ...input,
    });
    await requireSuccess(this.submitPurchase(account, purchase));
    return purchase;
  }
}
