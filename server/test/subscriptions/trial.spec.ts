import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  StoreDriver,
  createTrialAccount,
  getAccountEntitlement,
} from './support.js';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await createTrialAccount(server);
});

describe('the trial', () => {
  it('counts down from 30 days', async () => {
    await server.advanceClock({days: 18});

    expect(await getAccountEntitlement(account)).toMatchObject({
      status: 'trial',
      remainingDayCount: 12,
    });
  });

  it('is not restarted by another rule', async () => {
    await server.advanceClock({days: 31});

    await account.createTestRule({
      conditions: [{field: 'toMeOnly'}],
      targetIntray: 'now',
    });

    expect(await getAccountEntitlement(account)).toMatchObject({
      status: 'expired',
    });
  });

  it('leaves later mail in INBOX', async () => {
    await server.advanceClock({days: 31});

    const {id} = await account.deliverMessage({from: 'news@letters.test'});

    expect(account.mailbox.getLabelNames(id)).toEqual(['INBOX', 'UNREAD']);
  });

  it('releases on time the mail that was held before it ended', async () => {
    await server.advanceClock({days: 29, hours: 23});
    const {id} = await account.deliverMessage({from: 'news@letters.test'});
    await server.advanceClock({hours: 1});
    expect(account.mailbox.getLabelNames(id)).not.toContain('INBOX');

    await server.advanceClockToTime('17:00');

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('is followed by sorting again after a purchase', async () => {
    await server.advanceClock({days: 31});
    await new StoreDriver(server, 'appStore').subscribeAccount(account);

    await account.deliverMessage({from: 'alerts@bank.test'});

    expect(await account.listMessages('now')).toMatchObject([
      {intray: 'now', placedByRuleName: 'Rule 1'},
    ]);
  });
});

describe('trial warnings', () => {
  it('are sent once 3 days before the end and once 1 day before', async () => {
    for (const days of [26, 1, 1, 1, 0.5, 1]) {
      await server.advanceClock({days});
    }

    expect(account.getPushTitles()).toEqual([
      'Your trial ends in 3 days',
      'Your trial ends in 1 day',
    ]);
  });

  it('become one when both are overdue', async () => {
    await server.advanceClock({days: 29, hours: 12});
    await server.advanceClock({hours: 1});

    expect(account.getPushTitles()).toEqual(['Your trial ends in 1 day']);
  });

  it('expire at Expo when the trial ends', async () => {
    await server.advanceClock({days: 29, hours: 23});

    expect(account.getPushes()[0]?.ttl).toBeLessThanOrEqual(3600);
  });

  it('are not sent while sorting is off', async () => {
    await account.api.delete('/account/labels');

    await server.advanceClock({days: 28});

    expect(account.getPushTitles()).toEqual([]);
  });

  it('wait until quiet hours end', async () => {
    await server.advanceClockToTime('23:00');
    account = await createTrialAccount(server, {
      settings: {quietHoursEnabled: true},
    });
    await server.advanceClock({days: 27});
    expect(account.getPushTitles()).toEqual([]);

    await server.advanceClockToTime('07:00');

    expect(account.getPushTitles()).toEqual(['Your trial ends in 3 days']);
  });
});
