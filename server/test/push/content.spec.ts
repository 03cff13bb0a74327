import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {HOUR_MS, addMilliseconds} from '../../src/common/durations.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  BANK_MESSAGE,
  SIGN_IN_MESSAGE,
  createNowAccount,
  holdDailyMessage,
} from './support.js';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await createNowAccount(server);
});
afterAll(() => server.close());

async function deliverMessages(messageCount: number): Promise<void> {
  for (let index = 0; index < messageCount; index++) {
    await account.deliverMessage(BANK_MESSAGE);
  }
}

describe('a Now message', () => {
  it('pushes its sender, subject and snippet with the message actions', async () => {
    const {id} = await account.deliverMessage(BANK_MESSAGE);

    expect(account.getPushes()).toMatchObject([
      {
        title: 'Harbor Bank',
        body: 'Confirm a payment\nWas this you?',
        priority: 'high',
        sound: 'default',
        channelId: 'now',
        categoryId: 'message',
        data: {kind: 'message', messageId: id},
      },
    ]);
  });

  it('does not push when it is already read', async () => {
    await account.deliverMessage({labelIds: ['INBOX']});

    expect(account.getPushes()).toEqual([]);
  });

  it('does not push while notifications are off', async () => {
    await account.api.patch('/settings', {pushEnabled: false});

    await account.deliverMessage(BANK_MESSAGE);

    expect(account.getPushes()).toEqual([]);
  });

  it('fits the payload limit with very long headers', async () => {
    await account.deliverMessage({
      from: `${'📬'.repeat(500)} <a@long.test>`,
      subject: '🎉'.repeat(2000),
      text: '🎈'.repeat(2000),
    });

    expect(account.getPushTitles()).toEqual([`${'📬'.repeat(59)}…`]);
  });

  it('never shows a sign-in code', async () => {
    await account.deliverMessage(SIGN_IN_MESSAGE);

    expect(account.getPushes()).toMatchObject([
      {
        title: 'Sign-in code from Northline Air',
        body: 'Open Stillpost to see it.',
      },
    ]);
  });

  it('joins one summary when it is found over an hour late', async () => {
    const receivedAt = addMilliseconds(server.clock.now(), 1);
    await server.stopApp();
    await account.mailbox.deliverMessage({...BANK_MESSAGE, receivedAt});
    await account.mailbox.deliverMessage({...BANK_MESSAGE, receivedAt});
    await server.clock.advanceBy(2 * HOUR_MS);

    await server.startApp();

    expect(account.getPushTitles()).toEqual(['Now: 2 new emails']);
  });

  it('sends no sender or subject to Expo while content is hidden', async () => {
    await account.api.patch('/settings', {hidePushContent: true});

    await deliverMessages(6);
    await account.deliverMessage(SIGN_IN_MESSAGE);

    expect(account.getPushes()).toHaveLength(7);
    expect(JSON.stringify(account.getPushes())).not.toMatch(
      /Harbor|payment|Was this|Northline/,
    );
  });
});

describe('bundling', () => {
  it('pushes five messages individually, then a summary that grows', async () => {
    await deliverMessages(7);

    expect(account.getPushTitles()).toEqual([
      ...Array<string>(5).fill('Harbor Bank'),
      'Now: 6 new emails',
      'Now: 7 new emails',
    ]);
  });

  it('ends after two minutes', async () => {
    await deliverMessages(6);
    await server.advanceClock({minutes: 2});

    await deliverMessages(1);

    expect(account.getPushTitles().at(-1)).toBe('Harbor Bank');
  });
});

describe('the badge', () => {
  it('counts unread Now mail only', async () => {
    await holdDailyMessage(account);

    await deliverMessages(2);

    expect(account.getPushes().map(push => push.badge)).toEqual([1, 2]);
  });

  it('is updated by a silent push when a message is read in Gmail', async () => {
    const {id} = await account.deliverMessage(BANK_MESSAGE);

    account.mailbox.modifyLabels(id, {remove: ['UNREAD']});
    await account.sync();

    const push = server.fakes.expo.getPushes(account.pushToken).at(-1);
    expect(push).toMatchObject({
      badge: 0,
      contentAvailable: true,
      data: {kind: 'badge', clearedMessageIds: [id]},
    });
    expect(push).not.toHaveProperty('title');
  });
});

describe('quiet hours from 22:00 to 07:00', () => {
  beforeEach(async () => {
    await account.api.patch('/settings', {quietHoursEnabled: true});
    await server.advanceClockToTime('22:30');
  });

  it('list Now mail at once without a push', async () => {
    await deliverMessages(1);

    expect(await account.listMessages('now')).toHaveLength(1);
    expect(account.getPushes()).toEqual([]);
  });

  it('still push a sign-in code', async () => {
    await account.deliverMessage(SIGN_IN_MESSAGE);

    expect(account.getPushTitles()).toEqual([
      'Sign-in code from Northline Air',
    ]);
  });

  it('end with one summary', async () => {
    await deliverMessages(2);
    await server.advanceClockToTime('06:50');
    await deliverMessages(1);

    await server.advanceClockToTime('07:00');
    await server.advanceClock({minutes: 5});

    expect(account.getPushTitles()).toEqual(['Now: 3 new emails']);
  });

  it('end without a summary when the mail was read meanwhile', async () => {
    const {id} = await account.deliverMessage(BANK_MESSAGE);
    await account.api.patch(`/messages/${id}`, {unread: false});

    await server.advanceClockToTime('07:00');

    expect(account.getPushTitles()).toEqual([]);
  });

  it('end when they are turned off', async () => {
    await deliverMessages(1);

    await account.api.patch('/settings', {quietHoursEnabled: false});
    await server.advanceClock({seconds: 5});

    expect(account.getPushTitles()).toEqual(['Now: 1 new email']);
  });

  it('defer a release push', async () => {
    await account.api.patch('/settings', {dailyReleaseTime: '23:00'});
    await holdDailyMessage(account);
    await server.advanceClockToTime('23:00');
    expect(account.getPushTitles()).toEqual([]);

    await server.advanceClockToTime('07:00');

    expect(account.getPushTitles()).toEqual(['Daily: 1 new email']);
  });
});
