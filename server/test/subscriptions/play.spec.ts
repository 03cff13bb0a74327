import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {PLAY_TOPIC_NAME} from '../../dev/fakes/stores/fake-play.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {StoreDriver, getSubscription} from './support.js';

let server: TestServer;
let account: TestAccount;
let store: StoreDriver;

beforeAll(async () => {
  server = await startTestServer();
  store = new StoreDriver(server, 'play');
});
beforeEach(async () => {
  account = await server.createTestAccount({skipSetup: true});
});
afterAll(() => server.close());

describe('Google Play', () => {
  const buildTestNotification = () =>
    server.fakes.pubSub.buildEnvelope(PLAY_TOPIC_NAME, {
      testNotification: {version: '1.0'},
    });

  it('acknowledges a verified purchase', async () => {
    const purchase = await store.subscribeAccount(account);

    expect(purchase.isFinished).toBe(true);
  });

  it('refuses a pending purchase', async () => {
    const response = await store.submitPurchase(
      account,
      store.fake.createPurchase({state: 'pending'}),
    );

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'purchase_pending'},
    });
  });

  it('does not entitle a paused subscription', async () => {
    await store.fake.changeState(
      await store.subscribeAccount(account),
      'paused',
    );

    expect(await getSubscription(account)).toMatchObject({status: 'expired'});
  });

  it('retires the purchase that linkedPurchaseToken names', async () => {
    const {id: linkedPurchaseId} = await store.subscribeAccount(account);

    await store.subscribeAccount(
      await server.createTestAccount({skipSetup: true}),
      {linkedPurchaseId},
    );

    expect(await getSubscription(account)).toBeNull();
  });

  it('finds the owner of a resubscription made in the Play Store app', async () => {
    const {id: expiredPurchaseId} = await store.subscribeAccount(account, {
      state: 'expired',
    });

    await store.fake.sendNotification(
      store.fake.createPurchase({expiredPurchaseId}),
    );

    expect(await getSubscription(account)).toMatchObject({status: 'active'});
  });

  it('refuses a notification without a Pub/Sub token', async () => {
    expect(
      await server.api.post('/webhooks/play', buildTestNotification()),
    ).toMatchObject({status: 401});
  });

  it('accepts a test notification', async () => {
    const authorization = `Bearer ${server.fakes.pubSub.signPushToken(`${server.url}/webhooks/play`)}`;

    expect(
      await server.api.post('/webhooks/play', buildTestNotification(), {
        authorization,
      }),
    ).toMatchObject({status: 204});
  });
});
