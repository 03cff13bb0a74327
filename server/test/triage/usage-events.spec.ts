import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {UsageEvent} from '../../src/usage/usage-event.entity.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  DAILY_MAIL,
  NOW_MAIL,
  createSortingAccount,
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

async function listEvents() {
  await account.waitUntilIdle();
  return server.dataSource.manager.findBy(UsageEvent, {accountId: account.id});
}

describe('usage events', () => {
  it('records none for our own hold and release', async () => {
    await account.deliverMessage(DAILY_MAIL);
    await server.advanceClockToTime('17:00');

    expect(await listEvents()).toEqual([]);
  });

  it('records how long after receipt a message was opened', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);
    await server.advanceClock({minutes: 5});

    await account.api.patch(`/messages/${id}`, {unread: false});

    expect(await listEvents()).toMatchObject([
      {kind: 'opened', secondsAfterReceive: expect.closeTo(300, -2)},
    ]);
  });

  it('records a read in Gmail', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    account.mailbox.modifyLabels(id, {remove: ['UNREAD']});

    expect(await listEvents()).toMatchObject([
      {kind: 'opened', whileHeld: true},
    ]);
  });

  it('records an unread archive in Gmail', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);

    account.mailbox.modifyLabels(id, {remove: ['INBOX']});

    expect(await listEvents()).toMatchObject([{kind: 'archivedUnread'}]);
  });

  it('records a reply sent from Gmail', async () => {
    const {id, threadId} = await account.deliverMessage(NOW_MAIL);

    await account.mailbox.sendMessage({to: NOW_MAIL.from, threadId});

    expect(await listEvents()).toMatchObject([
      {kind: 'replied', messageId: id},
    ]);
  });

  it('records a move with both intrays', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await account.api.patch(`/messages/${id}`, {intray: 'now'});

    expect(await listEvents()).toMatchObject([
      {kind: 'moved', fromIntray: 'daily', toIntray: 'now'},
    ]);
  });

  it('drops the event of an undone move', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    await account.api.patch(`/messages/${id}`, {intray: 'now'});

    await account.api.patch(`/messages/${id}`, {
      intray: 'daily',
      section: 'held',
    });

    expect(await listEvents()).toEqual([]);
  });

  it('records none for a bulk mark-as-read in the app', async () => {
    const messages = [
      await account.deliverMessage(NOW_MAIL),
      await account.deliverMessage(NOW_MAIL),
    ];

    await account.api.post('/messages/batch', {
      messages,
      changes: {unread: false},
    });

    expect(await listEvents()).toEqual([]);
  });

  it('records none for a bulk mark-as-read in Gmail', async () => {
    const messages = await Promise.all(
      Array.from({length: 5}, () => account.deliverMessage(NOW_MAIL)),
    );

    await runBeforeHistoryRead(account, () => {
      for (const {id} of messages) {
        account.mailbox.modifyLabels(id, {remove: ['UNREAD']});
      }
    });

    expect(await listEvents()).toEqual([]);
  });
});
