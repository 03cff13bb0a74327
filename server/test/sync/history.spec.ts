import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  NOW_MAIL,
  createSortingAccount,
  listCalls,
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

describe('reading history', () => {
  it('sorts and pushes through the poll when no notification arrives', async () => {
    await server.advanceClock({seconds: 45});
    account.mailbox.faults.inject({kind: 'notificationDropped'});
    await account.deliverMessage(NOW_MAIL);
    expect(account.getPushTitles()).toEqual([]);

    await server.advanceClock({seconds: 46});

    expect(account.getPushTitles()).toEqual([NOW_MAIL.from]);
  });

  it('does not poll within one interval of a sync', async () => {
    await server.advanceClock({seconds: 45});
    await server.advanceClock({seconds: 25});
    await account.deliverMessage(NOW_MAIL);
    const readCount = listCalls(account, 'history.list').length;

    await server.advanceClock({seconds: 25});

    expect(listCalls(account, 'history.list')).toHaveLength(readCount);
  });

  it('follows a history page that holds only a page token', async () => {
    account.mailbox.faults.inject({kind: 'emptyHistoryPage'});

    const {id} = await account.deliverMessage(NOW_MAIL);

    expect(await account.listMessages('now')).toMatchObject([{id}]);
  });

  it('handles a message once when notifications are duplicated and reordered', async () => {
    await account.mailbox.deliverMessage(NOW_MAIL);
    for (const historyId of [1710, 1710, 1705]) {
      await server.fakes.gmail.publishNotification(account.mailbox, historyId);
    }
    await account.waitUntilIdle();

    expect(listCalls(account, 'messages.modify')).toHaveLength(1);
    expect(account.getPushTitles()).toHaveLength(1);
  });

  it("lists history from the stored cursor, not from a notification's id", async () => {
    const cursor = String(account.mailbox.state.historyId);

    await account.deliverMessage(NOW_MAIL);

    expect(listCalls(account, 'history.list')[0]?.query).toMatchObject({
      startHistoryId: cursor,
    });
  });

  it.each(['rateLimited', 'quotaExceeded', 'serverError'] as const)(
    'backs off and resumes after %s',
    async kind => {
      account.mailbox.faults.inject({kind, method: 'history.list'});

      const {id} = await account.deliverMessage(NOW_MAIL);

      expect(await account.listMessages('now')).toMatchObject([{id}]);
    },
  );
});

describe('a message that cannot be read', () => {
  function deliverUnreadableMessage(
    kind: 'notFound' | 'serverError',
    count: number,
  ) {
    return runBeforeHistoryRead(account, async () => {
      const unreadable = await account.mailbox.deliverMessage(NOW_MAIL);
      const readable = await account.mailbox.deliverMessage(NOW_MAIL);
      account.mailbox.faults.inject({
        kind,
        count,
        method: 'messages.get',
        messageId: unreadable.id,
      });
      return {unreadableId: unreadable.id, readableId: readable.id};
    });
  }

  async function advanceMinutes(minuteCount: number) {
    for (let minute = 0; minute < minuteCount; minute += 1) {
      await server.advanceClock({minutes: 1});
    }
  }

  it('does not delay the other messages', async () => {
    const {readableId} = await deliverUnreadableMessage('notFound', 1000);

    expect(await account.listMessages('now')).toMatchObject([{id: readableId}]);
  });

  it('is sorted after a single 404', async () => {
    const {unreadableId} = await deliverUnreadableMessage('notFound', 1);

    await server.advanceClock({seconds: 2});

    expect(account.mailbox.getLabelNames(unreadableId)).toContain('Triage/Now');
  });

  it('is skipped after six 404 responses', async () => {
    const {unreadableId} = await deliverUnreadableMessage('notFound', 1000);

    await advanceMinutes(7);

    const reads = listCalls(account, 'messages.get').filter(call =>
      call.messageIds.includes(unreadableId),
    );
    expect(reads).toHaveLength(6);
  });

  it('is retried for as long as Gmail answers with server errors', async () => {
    const {unreadableId} = await deliverUnreadableMessage('serverError', 7);

    await advanceMinutes(7);

    expect(account.mailbox.getLabelNames(unreadableId)).toContain('Triage/Now');
  });
});
