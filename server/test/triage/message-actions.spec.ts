import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  DAILY_MAIL,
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

async function updateMessage(
  id: string,
  body: object,
  headers?: Record<string, string>,
) {
  const response = await account.api.patch(`/messages/${id}`, body, headers);
  await account.waitUntilIdle();
  return response;
}

describe('PATCH /messages/{id}', () => {
  it('archives in Gmail', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);

    await updateMessage(id, {archived: true});

    expect(account.mailbox.getLabelNames(id)).not.toContain('INBOX');
  });

  it('marks read in Gmail', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);

    await updateMessage(id, {unread: false});

    expect(account.mailbox.getLabelNames(id)).not.toContain('UNREAD');
  });

  it('holds mail that is moved to Weekly', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);

    await updateMessage(id, {intray: 'weekly'});

    expect(account.mailbox.getLabelNames(id).toSorted()).toEqual([
      'Triage/Weekly',
      'UNREAD',
    ]);
  });

  it('does not push mail that is moved to Now', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await updateMessage(id, {intray: 'now'});

    expect(account.getPushTitles()).toEqual([]);
  });

  it('does not hold moved mail while sorting is off', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);
    await account.api.delete('/account/labels');

    await updateMessage(id, {intray: 'daily'});

    expect(account.mailbox.getLabelNames(id).toSorted()).toEqual([
      'INBOX',
      'UNREAD',
    ]);
  });

  it('restores the row exactly when a move is undone', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    await account.api.post('/intrays/daily/release');
    const expectedRows = await account.listMessages('daily');
    await updateMessage(id, {intray: 'weekly'});

    await updateMessage(id, {intray: 'daily', section: 'released'});

    expect(await account.listMessages('daily')).toEqual(expectedRows);
  });

  it('keeps the hold when an archive of held mail is undone', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    await updateMessage(id, {archived: true});

    expect(await updateMessage(id, {archived: false})).toMatchObject({
      body: {section: 'held'},
    });
  });

  it('ignores an offline archive and undo after the user archived in Gmail', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);
    account.mailbox.modifyLabels(id, {remove: ['INBOX']});
    await account.waitUntilIdle();

    await updateMessage(id, {archived: true, version: 0});
    await updateMessage(id, {archived: false, version: 0});

    expect(account.mailbox.getLabelNames(id)).not.toContain('INBOX');
  });

  it('applies a repeated Idempotency-Key once', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);
    await updateMessage(id, {archived: true}, {'Idempotency-Key': 'archive'});
    await updateMessage(id, {archived: false}, {'Idempotency-Key': 'undo'});

    await updateMessage(id, {archived: true}, {'Idempotency-Key': 'archive'});

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('writes single actions in the order of their requests', async () => {
    const first = await account.deliverMessage(NOW_MAIL);
    const second = await account.deliverMessage(NOW_MAIL);

    await runBeforeHistoryRead(account, async () => {
      await account.api.patch(`/messages/${second.id}`, {archived: true});
      await account.api.patch(`/messages/${first.id}`, {archived: true});
    });

    expect(
      account.mailbox.labelChanges.slice(-2).map(change => change.messageId),
    ).toEqual([second.id, first.id]);
  });

  it("answers 404 for another account's message", async () => {
    const otherAccount = await server.createTestAccount();
    const {id} = await otherAccount.deliverMessage(NOW_MAIL);

    expect(await updateMessage(id, {archived: true})).toMatchObject({
      status: 404,
    });
  });

  it.each([
    [{}, {request: expect.stringContaining('at least one')}],
    [{archive: true}, {request: expect.stringContaining('"archive"')}],
    [{intray: 'unsorted'}, {intray: expect.stringContaining('undo')}],
  ])('refuses the changes %j', async (changes, fieldErrors) => {
    expect(await updateMessage('abc', changes)).toMatchObject({
      status: 400,
      body: {fieldErrors},
    });
  });

  it('names the invalid field', async () => {
    const response = await updateMessage('abc', {intray: 'monthly'});

    expect(response).toMatchObject({
      status: 400,
      body: {fieldErrors: {intray: expect.any(String)}},
    });
  });
});

describe('POST /messages/batch', () => {
  it('archives many messages with one Gmail write', async () => {
    const messages = await runBeforeHistoryRead(account, () =>
      Promise.all(
        Array.from({length: 30}, () =>
          account.mailbox.deliverMessage(NOW_MAIL),
        ),
      ),
    );
    account.mailbox.calls.length = 0;

    await account.api.post('/messages/batch', {
      messages,
      changes: {archived: true},
    });
    await account.waitUntilIdle();

    expect(account.mailbox.listMessages('INBOX')).toEqual([]);
    expect(listCalls(account, 'messages.batchModify')).toHaveLength(1);
  });

  it('names the limit of 1,000 messages', async () => {
    const messages = Array.from({length: 1001}, (_, index) => ({
      id: `id${index}`,
    }));

    const response = await account.api.post('/messages/batch', {
      messages,
      changes: {archived: true},
    });

    expect(response).toMatchObject({
      status: 400,
      body: {fieldErrors: {messages: expect.stringContaining('1000')}},
    });
  });
});
