import {uniq} from 'es-toolkit';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {listAccountTables} from '../../dev/list-account-tables.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
  waitUntil,
} from '../support/index.js';
import {
  DAILY_MAIL,
  NOW_MAIL,
  createSortingAccount,
  listTriageLabelNames,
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

function listCallOrder(methods: string[]) {
  return uniq(
    account.mailbox.calls
      .map(call => call.method)
      .filter(method => methods.includes(method)),
  );
}

/** Polls, because pg-boss's queue statistics name a running job until their next refresh. */
async function expectNoAccountRows() {
  await expect
    .poll(() => listAccountTables(server.dataSource, account.id), {
      timeout: 20_000,
      interval: 500,
    })
    .toEqual([]);
}

describe('DELETE /account/labels', () => {
  it('leaves held mail in INBOX and no Triage label', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await account.api.delete('/account/labels');
    await account.waitUntilIdle();

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
    expect(listTriageLabelNames(account)).toEqual([]);
  });

  it('keeps a Triage label under which the user has filed mail', async () => {
    await account.deliverMessage({
      labelIds: [account.mailbox.labels.getId('Triage')],
    });

    await account.api.delete('/account/labels');
    await account.waitUntilIdle();

    expect(listTriageLabelNames(account)).toEqual(['Triage']);
  });

  it('keeps the labels while held mail cannot be returned', async () => {
    await account.deliverMessage(DAILY_MAIL);
    account.mailbox.faults.inject({
      kind: 'serverError',
      method: 'messages.modify',
    });

    await account.api.delete('/account/labels');

    expect(listTriageLabelNames(account)).toHaveLength(4);
  });

  it('leaves later mail unsorted', async () => {
    await account.api.delete('/account/labels');

    await account.deliverMessage(DAILY_MAIL);

    expect(await account.listMessages('now')).toMatchObject([
      {intray: 'unsorted'},
    ]);
  });

  it('sorts again after Resume', async () => {
    await account.api.delete('/account/labels');
    await account.api.post('/account/sorting');

    const {id} = await account.deliverMessage(DAILY_MAIL);

    expect(account.mailbox.getLabelNames(id).toSorted()).toEqual([
      'Triage/Daily',
      'UNREAD',
    ]);
  });
});

describe('DELETE /account', () => {
  it('restores INBOX, then deletes the labels, then stops the watch', async () => {
    await account.deliverMessage(DAILY_MAIL);
    account.mailbox.calls.length = 0;
    const expectedOrder = ['messages.modify', 'labels.delete', 'stop'];

    await account.api.delete('/account');
    await account.waitUntilIdle();

    expect(listCallOrder(expectedOrder)).toEqual(expectedOrder);
  });

  it('leaves no row or job of the account', async () => {
    await account.deliverMessage(NOW_MAIL);
    await account.deliverMessage(DAILY_MAIL);

    await account.api.delete('/account');
    await account.waitUntilIdle();

    await expectNoAccountRows();
  });

  it('returns a message that a running sync is holding', async () => {
    const holdWrite = account.mailbox.faults.pauseCall({
      method: 'messages.modify',
    });
    const {id} = await account.mailbox.deliverMessage(DAILY_MAIL);
    await holdWrite.reached;

    const deletion = account.api.delete('/account');
    await waitUntil(
      async () => (await account.api.get('/account')).status === 401,
    );
    holdWrite.resume();
    await deletion;
    await account.waitUntilIdle();

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('resumes after a restart', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    account.mailbox.faults.inject({
      kind: 'serverError',
      method: 'messages.modify',
    });
    await account.api.delete('/account');

    await server.stopApp();
    await server.advanceClock({minutes: 2});
    await server.startApp();

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
    await expectNoAccountRows();
  });

  it('erases an account whose grant is revoked', async () => {
    await account.deliverMessage(DAILY_MAIL);
    account.mailbox.revokeGrant();

    await account.api.delete('/account');
    await account.waitUntilIdle();

    await expectNoAccountRows();
  });
});
