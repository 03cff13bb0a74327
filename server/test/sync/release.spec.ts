import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  DAILY_MAIL,
  WEEKLY_MAIL,
  createSortingAccount,
} from '../support/sorting-account.js';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await createSortingAccount(server);
});
afterAll(() => server.close());

describe('a scheduled release', () => {
  beforeEach(() => server.advanceClockToTime('10:00'));

  it('leaves mail out of INBOX before its time', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await server.advanceClockToTime('16:58');

    expect(account.mailbox.getLabelNames(id)).not.toContain('INBOX');
  });

  it('restores INBOX and does not hold the mail again', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await server.advanceClockToTime('17:00');
    await account.sync();

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
    expect(await account.listMessages('daily')).toMatchObject([
      {section: 'released', heldUntil: null},
    ]);
  });

  it('sends one push that counts unread mail only', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    await account.deliverMessage(DAILY_MAIL);
    await account.deliverMessage(DAILY_MAIL);
    await account.api.patch(`/messages/${id}`, {unread: false});
    await account.waitUntilIdle();

    await server.advanceClockToTime('17:00');

    expect(account.getPushTitles()).toEqual(['Daily: 2 new emails']);
  });

  it('sends no push when nothing is held', async () => {
    await server.advanceClockToTime('17:00');

    expect(account.getPushes()).toEqual([]);
  });

  it('pushes only after the mail is back in INBOX', async () => {
    await account.deliverMessage(DAILY_MAIL);
    account.mailbox.faults.inject({
      kind: 'serverError',
      method: 'messages.modify',
    });
    await server.advanceClockToTime('17:00');
    await account.waitUntilIdle();
    expect(account.getPushes()).toEqual([]);

    await server.advanceClock({seconds: 61});

    expect(account.getPushTitles()).toHaveLength(1);
  });

  it('skips mail that was archived while held', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    await account.api.patch(`/messages/${id}`, {archived: true});

    await server.advanceClockToTime('17:00');

    expect(account.mailbox.getLabelNames(id)).not.toContain('INBOX');
  });

  it('runs once at restart when the server was down at its time', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    await server.advanceClockToTime('16:55');

    await server.stopApp();
    await server.advanceClockToTime('17:20');
    await server.startApp();

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
    expect(account.getPushTitles()).toHaveLength(1);
  });
});

describe('POST /intrays/{intray}/release', () => {
  it('releases only that intray', async () => {
    const dailyMessage = await account.deliverMessage(DAILY_MAIL);
    await account.deliverMessage(WEEKLY_MAIL);

    await account.api.post('/intrays/daily/release');
    await account.waitUntilIdle();

    expect(account.mailbox.listMessages('INBOX')).toMatchObject([
      {id: dailyMessage.id},
    ]);
  });

  it('sends no push', async () => {
    await account.deliverMessage(DAILY_MAIL);

    await account.api.post('/intrays/daily/release');
    await account.waitUntilIdle();

    expect(account.getPushes()).toEqual([]);
  });

  it('rejects Now, which holds nothing', async () => {
    expect(await account.api.post('/intrays/now/release')).toMatchObject({
      status: 400,
    });
  });
});

describe('a schedule change', () => {
  it('moves the hold to the new release time', async () => {
    await account.deliverMessage(DAILY_MAIL);

    await account.api.patch('/settings', {dailyReleaseTime: '20:30'});

    expect(await account.listMessages('daily')).toMatchObject([
      {heldUntil: expect.stringContaining('T20:30')},
    ]);
  });

  it('releases Weekly mail at once when London becomes Tokyo on Friday at 16:00', async () => {
    await server.advanceClock(new Date('2027-02-05T07:00:00Z'));
    const londonAccount = await createSortingAccount(server, {
      timezone: 'Europe/London',
    });
    const {id} = await londonAccount.deliverMessage(WEEKLY_MAIL);
    await server.advanceClockToTime('16:00', 'Europe/London');

    await londonAccount.api.patch('/settings', {timezone: 'Asia/Tokyo'});
    await londonAccount.waitUntilIdle();

    expect(londonAccount.mailbox.getLabelNames(id)).toContain('INBOX');
  });
});
