import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {FakeAppStore} from '../../dev/fakes/stores/fake-app-store.js';
import {APPLICATION_ID} from '../../dev/fakes/stores/fake-store.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {INVALID_RECEIPT, StoreDriver, getSubscription} from './support.js';

let server: TestServer;
let account: TestAccount;
let store: StoreDriver;

beforeAll(async () => {
  server = await startTestServer();
  store = new StoreDriver(server, 'appStore');
});
beforeEach(async () => {
  account = await server.createTestAccount({skipSetup: true});
});
afterAll(() => server.close());

describe('the App Store', () => {
  it('verifies a production purchase', async () => {
    await store.subscribeAccount(account, {environment: 'Production'});

    expect(await getSubscription(account)).toMatchObject({status: 'active'});
  });

  it('verifies a production notification', async () => {
    const purchase = await store.subscribeAccount(account, {
      environment: 'Production',
    });

    await store.fake.changeState(purchase, 'refunded');

    expect(await getSubscription(account)).toMatchObject({status: 'expired'});
  });

  it('refuses a transaction signed by another certificate chain', async () => {
    const purchaseToken = await new FakeAppStore(server.clock).issueToken(
      store.fake.createPurchase({}),
    );

    const response = await account.api.put('/subscription', {
      store: 'appStore',
      purchaseToken,
    });

    expect(response).toMatchObject(INVALID_RECEIPT);
  });

  it('refuses a notification signed by another certificate chain', async () => {
    const notification = await new FakeAppStore(server.clock).buildNotification(
      store.fake.createPurchase({accountId: account.id}),
    );

    expect(
      await server.api.post('/webhooks/app-store', notification),
    ).toMatchObject(INVALID_RECEIPT);
  });

  it('accepts a test notification', async () => {
    const signedPayload = await server.fakes.appStore.signPayload({
      notificationType: 'TEST',
      data: {bundleId: APPLICATION_ID, environment: 'Sandbox'},
    });

    expect(
      await server.api.post('/webhooks/app-store', {signedPayload}),
    ).toMatchObject({status: 204});
  });

  it('requests redelivery of a notification while the API is down', async ({
    onTestFinished,
  }) => {
    const notification = await server.fakes.appStore.buildNotification(
      await store.subscribeAccount(account),
    );
    store.fake.fault = 'serverError';
    onTestFinished(() => {
      store.fake.fault = undefined;
    });

    expect(
      await server.api.post('/webhooks/app-store', notification),
    ).toMatchObject({status: 503});
  });
});
