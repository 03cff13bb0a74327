import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {HOUR_MS} from '../../src/common/durations.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  DAILY_MAIL,
  NOW_MAIL,
  WEEKLY_MAIL,
  createSortingAccount,
  listCalls,
  listTriageLabelNames,
  runBeforeHistoryRead,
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

describe('sorting with an entitlement', () => {
  it('creates Triage and its three children', () => {
    expect(listTriageLabelNames(account)).toEqual([
      'Triage',
      'Triage/Now',
      'Triage/Daily',
      'Triage/Weekly',
    ]);
  });

  it('labels Now mail and leaves it in INBOX', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);

    expect(account.mailbox.getLabelNames(id)).toEqual(
      expect.arrayContaining(['INBOX', 'Triage/Now']),
    );
  });

  it('names the rule that sorted a message', async () => {
    await account.deliverMessage(NOW_MAIL);

    expect(await account.listMessages('now')).toMatchObject([
      {placedByRuleName: 'Bank'},
    ]);
  });

  it('holds Daily mail with one modify call', async () => {
    await account.deliverMessage(DAILY_MAIL);

    expect(
      listCalls(account, 'messages.modify').map(call => call.body),
    ).toEqual([
      {
        addLabelIds: [account.mailbox.labels.getId('Triage/Daily')],
        removeLabelIds: ['INBOX'],
      },
    ]);
  });

  it('does not push held mail', async () => {
    await account.deliverMessage(DAILY_MAIL);

    expect(account.getPushes()).toEqual([]);
  });

  it('spends at most 33 quota units to sort and hold a message', async () => {
    await server.advanceClock({seconds: 45});
    const unitsBefore = account.mailbox.quota.usage.quotaUnits;

    await account.deliverMessage(DAILY_MAIL);

    expect(
      account.mailbox.quota.usage.quotaUnits - unitsBefore,
    ).toBeLessThanOrEqual(33);
  });

  it('uses the first of two matching rules', async () => {
    await account.createTestRule({
      conditions: [{field: 'fromAddress', value: DAILY_MAIL.from}],
      targetIntray: 'weekly',
    });

    const {id} = await account.deliverMessage(DAILY_MAIL);

    expect(await account.listMessages('daily')).toMatchObject([{id}]);
  });

  it('holds unmatched mail in the unmatched intray', async () => {
    await account.deliverMessage({from: 'stranger@other.test'});

    expect(await account.listMessages('daily')).toMatchObject([
      {section: 'held', placedByRuleName: null},
    ]);
  });

  it('holds more than ten messages with one batchModify call', async () => {
    await runBeforeHistoryRead(account, () =>
      Promise.all(
        Array.from({length: 11}, () =>
          account.mailbox.deliverMessage(DAILY_MAIL),
        ),
      ),
    );

    expect(
      listCalls(account, 'messages.batchModify').map(
        call => call.messageIds.length,
      ),
    ).toEqual([11]);
  });

  it('never touches mail that arrives without INBOX', async () => {
    const {id} = await account.deliverMessage({
      ...DAILY_MAIL,
      labelIds: ['UNREAD'],
    });

    await server.advanceClockToTime('17:00');

    expect(account.mailbox.getLabelNames(id)).toEqual(['UNREAD']);
  });

  it('does not hold mail that is already read and over an hour old', async () => {
    const receivedAt = new Date(server.clock.now().getTime() - 2 * HOUR_MS);

    const {id} = await account.deliverMessage({
      ...DAILY_MAIL,
      labelIds: ['INBOX'],
      receivedAt,
    });

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('matches a thread that the user replied to in Gmail', async () => {
    await account.createTestRule({
      conditions: [{field: 'threadIRepliedTo'}],
      targetIntray: 'now',
    });
    const {threadId} = await account.mailbox.sendMessage({to: 'ana@team.test'});
    await account.waitUntilIdle();

    const {id} = await account.deliverMessage({
      from: 'ana@team.test',
      threadId,
    });

    expect(await account.listMessages('now')).toMatchObject([{id}]);
  });
});

describe('sorting without an enabled rule', () => {
  it('lists new mail in the unmatched intray and leaves Gmail unchanged', async () => {
    const newAccount = await server.createTestAccount();

    await newAccount.deliverMessage(DAILY_MAIL);

    expect(await newAccount.listMessages('daily')).toMatchObject([
      {heldUntil: null},
    ]);
    expect(listCalls(newAccount, 'messages.modify')).toEqual([]);
  });

  it('pushes when the unmatched intray is Now', async () => {
    const newAccount = await server.createTestAccount({
      settings: {unmatchedIntray: 'now'},
    });

    await newAccount.deliverMessage(DAILY_MAIL);

    expect(newAccount.getPushTitles()).toEqual([DAILY_MAIL.from]);
  });
});

describe('sorting after the trial', () => {
  it('lists new mail under Paused without a push', async () => {
    await server.advanceClock({days: 31});

    await account.deliverMessage(NOW_MAIL);

    expect(await account.listMessages('now')).toMatchObject([
      {intray: 'unsorted', section: 'paused'},
    ]);
    expect(account.getPushTitles()).toEqual([]);
  });

  it('still releases mail that was held during the trial', async () => {
    const {id} = await account.deliverMessage(WEEKLY_MAIL);

    await server.advanceClock({days: 31});

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });
});
