import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
} from 'vitest';

import {storeSchema} from '../../src/subscriptions/store-purchase.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  INVALID_RECEIPT,
  StoreDriver,
  getAccountEntitlement,
  getSubscription,
} from './support.js';

let server: TestServer;
let account: TestAccount;
let store: StoreDriver;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await server.createTestAccount({skipSetup: true});
});
afterAll(() => server.close());

it('names the product and the stores that it can verify', async () => {
  const {body} = await account.api.get('/subscription');

  expect(body).toEqual({
    productId: 'stillpost_monthly',
    supportedStores: ['appStore', 'play'],
    subscription: null,
  });
});

describe.each(storeSchema.options)('a purchase in store %s', storeName => {
  beforeEach(() => {
    store = new StoreDriver(server, storeName);
  });
  afterEach(() => {
    store.fake.fault = undefined;
  });

  it.each(['active', 'trial'] as const)(
    'entitles the account in state %s',
    async state => {
      await store.subscribeAccount(account, {state});

      expect(await getAccountEntitlement(account)).toMatchObject({
        status: 'active',
        endsAt: null,
      });
    },
  );

  it('does not entitle the account once expired', async () => {
    await store.subscribeAccount(account, {state: 'expired'});

    expect(await getSubscription(account)).toMatchObject({status: 'expired'});
  });

  it('is not replaced by an expired one', async () => {
    await store.subscribeAccount(account);

    await store.subscribeAccount(account, {state: 'expired'});

    expect(await getSubscription(account)).toMatchObject({status: 'active'});
  });

  it.each([{applicationId: 'app.other'}, {productId: 'other_product'}])(
    'is refused with %o',
    async input => {
      const response = await store.submitPurchase(
        account,
        store.fake.createPurchase(input),
      );

      expect(response).toMatchObject(INVALID_RECEIPT);
      expect(await getSubscription(account)).toBeNull();
    },
  );

  it('is refused when the store did not issue its token', async () => {
    const response = await account.api.put('/subscription', {
      store: storeName,
      purchaseToken: 'not.a.token',
    });

    expect(response).toMatchObject(INVALID_RECEIPT);
  });

  it('reports a malformed token as a field error', async () => {
    const {body} = await account.api.put('/subscription', {
      store: storeName,
      purchaseToken: 'a b/c',
    });

    expect(body).toMatchObject({
      fieldErrors: {purchaseToken: 'Expected a purchase token'},
    });
  });

  it('stays refunded when its earlier token is submitted again', async () => {
    const purchase = await store.subscribeAccount(account);
    const purchaseToken = await store.fake.issueToken(purchase);
    await store.fake.changeState(purchase, 'refunded');

    const {body} = await account.api.put('/subscription', {
      store: storeName,
      purchaseToken,
    });

    expect(body).toMatchObject({status: 'expired'});
  });

  it.each(['serverError', 'timeout'] as const)(
    'keeps its status and lastVerifiedAt after a %s',
    async fault => {
      const purchase = await store.subscribeAccount(account);
      const expectedSubscription = await getSubscription(account);
      store.fake.fault = fault;

      const response = await store.submitPurchase(account, purchase);

      expect(response).toMatchObject({
        status: 503,
        body: {code: 'store_unavailable'},
      });
      expect(await getSubscription(account)).toEqual(expectedSubscription);
    },
  );

  it('is refused for a second account', async () => {
    const purchase = await store.subscribeAccount(account);
    const otherAccount = await server.createTestAccount({skipSetup: true});

    const response = await store.submitPurchase(otherAccount, purchase);

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'purchase_in_use'},
    });
  });

  it('entitles one of two accounts that submit it at once', async () => {
    const purchase = store.fake.createPurchase({});
    const accounts = [
      account,
      await server.createTestAccount({skipSetup: true}),
    ];

    const responses = await Promise.all(
      accounts.map(submitter => store.submitPurchase(submitter, purchase)),
    );

    expect(new Set(responses.map(response => response.status))).toEqual(
      new Set([200, 409]),
    );
  });

  it('moves to the account that bought it', async () => {
    const otherAccount = await server.createTestAccount({skipSetup: true});
    const purchase = await store.subscribeAccount(otherAccount, {
      accountId: account.id,
    });

    await store.submitPurchase(account, purchase);

    expect(await getSubscription(account)).toMatchObject({status: 'active'});
    expect(await getSubscription(otherAccount)).toBeNull();
  });

  it('ends for the account that restored it while its buyer has another', async () => {
    await store.subscribeAccount(account);
    const otherAccount = await server.createTestAccount({skipSetup: true});
    const purchase = await store.subscribeAccount(otherAccount, {
      accountId: account.id,
    });

    await store.fake.changeState(purchase, 'refunded');

    expect(await getSubscription(otherAccount)).toMatchObject({
      status: 'expired',
    });
  });

  it('can be restored after its account is deleted', async () => {
    const deletedAccount = await server.createTestAccount();
    const purchase = await store.subscribeAccount(deletedAccount);
    await deletedAccount.api.delete('/account');
    await deletedAccount.waitUntilIdle();

    await store.submitPurchase(account, purchase);

    expect(await getAccountEntitlement(account)).toMatchObject({
      status: 'active',
    });
  });

  it('entitles its buyer from the notification alone', async () => {
    await store.fake.sendNotification(
      store.fake.createPurchase({accountId: account.id}),
    );

    expect(await getAccountEntitlement(account)).toMatchObject({
      status: 'active',
    });
  });
});
