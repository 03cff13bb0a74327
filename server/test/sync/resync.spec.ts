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

function runWithStaleCursor<Result>(action: () => Result | Promise<Result>) {
  return runBeforeHistoryRead(account, async () => {
    const result = await action();
    account.mailbox.faults.inject({kind: 'historyExpired'});
    return result;
  });
}

describe('a stale history cursor', () => {
  it('sorts only the missed mail', async () => {
    await account.deliverMessage({from: 'first@bank.test'});

    await runWithStaleCursor(() =>
      account.mailbox.deliverMessage({from: 'second@bank.test'}),
    );

    expect(account.getPushTitles()).toEqual([
      'first@bank.test',
      'second@bank.test',
    ]);
  });

  it('keeps the release of held mail', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await runWithStaleCursor(() => undefined);
    await server.advanceClockToTime('17:00');

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('does not release mail that was trashed during the gap', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await runWithStaleCursor(() => account.mailbox.trashMessage(id));
    await server.advanceClockToTime('17:00');

    expect(account.mailbox.getLabelNames(id)).not.toContain('INBOX');
  });

  it('mirrors an archive made during the gap', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);

    await runWithStaleCursor(() =>
      account.mailbox.modifyLabels(id, {remove: ['INBOX']}),
    );

    expect(await account.listMessages('now')).toEqual([]);
  });
});
