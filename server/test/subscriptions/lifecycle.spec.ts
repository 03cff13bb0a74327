import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import type {FakePurchase} from '../../dev/fakes/stores/fake-store.js';
import {storeSchema} from '../../src/subscriptions/store-purchase.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  StoreDriver,
  createTrialAccount,
  getAccountEntitlement,
  getSubscription,
} from './support.js';

// The fake stores bill every 30 days and give 6 days of grace.
describe.each(storeSchema.options)('a subscription in store %s', storeName => {
  let server: TestServer;
  let store: StoreDriver;
  let account: TestAccount;
  let purchase: FakePurchase;

  beforeAll(async () => {
    server = await startTestServer();
    store = new StoreDriver(server, storeName);
  });
  beforeEach(async () => {
    store.fake.fault = undefined;
    // Without Setup, advancing the clock syncs no mailbox.
    account = await createTrialAccount(server, {skipSetup: true});
    await account.api.patch('/settings', {pushToken: account.pushToken});
    purchase = await store.subscribeAccount(account);
  });
  afterAll(() => server.close());

  it('is extended by a renewal notification', async () => {
    purchase.periodEndMs = Date.parse('2040-01-01T00:00:00Z');

    await store.fake.sendNotification(purchase);

    expect(await getSubscription(account)).toMatchObject({
      status: 'active',
      expiresAt: '2040-01-01T00:00:00.000Z',
    });
  });

  it('is extended at expiry when no notification arrives', async () => {
    await server.advanceClock({days: 30});

    expect(await getSubscription(account)).toMatchObject({
      status: 'active',
      expiresAt: new Date(purchase.periodEndMs).toISOString(),
    });
    expect(purchase.periodEndMs).toBeGreaterThan(server.clock.now().getTime());
  });

  it('stays active after cancellation until its period ends', async () => {
    await store.fake.changeState(purchase, 'cancelled');

    expect(await getAccountEntitlement(account)).toMatchObject({
      status: 'active',
      remainingDayCount: 30,
    });
  });

  it('expires at the end of a cancelled period when no notification arrives', async () => {
    purchase.state = 'cancelled';

    await server.advanceClock({days: 30});

    expect(await getAccountEntitlement(account)).toMatchObject({
      status: 'expired',
    });
  });

  it.each(['expired', 'refunded'] as const)(
    'ends with the notification for state %s',
    async state => {
      await store.fake.changeState(purchase, state);

      expect(await getSubscription(account)).toMatchObject({status: 'expired'});
    },
  );

  it('stays active during the grace period', async () => {
    purchase.state = 'paymentFailing';

    await server.advanceClock({days: 31});

    expect(await getAccountEntitlement(account)).toMatchObject({
      status: 'active',
      remainingDayCount: 5,
    });
  });

  it('expires when the grace period ends', async () => {
    purchase.state = 'paymentFailing';

    await server.advanceClock({days: 37});

    expect(await getSubscription(account)).toMatchObject({
      status: 'expired',
      renewalState: 'paymentFailed',
    });
  });

  it('resumes within a day of a recovered payment when no notification arrives', async () => {
    await store.fake.changeState(purchase, 'onHold');
    purchase.state = 'active';

    await server.advanceClock({days: 1});

    expect(await getSubscription(account)).toMatchObject({status: 'active'});
  });

  it('ignores a renewal notification that arrives after the refund', async () => {
    await store.fake.changeState(purchase, 'refunded');

    await store.fake.sendNotification({...purchase, state: 'active'});

    expect(await getSubscription(account)).toMatchObject({status: 'expired'});
  });

  it('is not extended by a duplicated notification', async () => {
    const expectedExpiry = (await getSubscription(account))?.expiresAt;

    await Promise.all([
      store.fake.sendNotification(purchase),
      store.fake.sendNotification(purchase),
    ]);

    expect(await getSubscription(account)).toMatchObject({
      status: 'active',
      expiresAt: expectedExpiry,
    });
  });

  it('keeps its status and lastVerifiedAt while the store is down at expiry', async () => {
    const expectedSubscription = await getSubscription(account);
    store.fake.fault = 'serverError';

    await server.advanceClock({days: 31});

    expect(await getSubscription(account)).toEqual(expectedSubscription);
    expect(await getAccountEntitlement(account)).toMatchObject({
      status: 'active',
    });
  });

  it('is verified again once the store recovers', async () => {
    purchase.state = 'cancelled';
    store.fake.fault = 'serverError';
    await server.advanceClock({days: 31});
    store.fake.fault = undefined;

    await server.advanceClock({minutes: 15});

    expect(await getSubscription(account)).toMatchObject({status: 'expired'});
  });

  it('lasts for its paid period when the store no longer knows it', async () => {
    purchase.id = 'removed';

    await server.advanceClock({days: 29});
    expect(await getSubscription(account)).toMatchObject({status: 'active'});

    await server.advanceClock({days: 1});
    expect(await getSubscription(account)).toMatchObject({status: 'expired'});
  });

  it('warns 3 days and 1 day before a cancelled period ends', async () => {
    await store.fake.changeState(purchase, 'cancelled');

    await server.advanceClock({days: 27});
    await server.advanceClock({days: 2});

    expect(account.getPushTitles()).toEqual([
      'Your subscription ends in 3 days',
      'Your subscription ends in 1 day',
    ]);
  });

  it('does not warn while it renews', async () => {
    await server.advanceClock({days: 29, hours: 1});

    expect(account.getPushTitles()).toEqual([]);
  });
});
