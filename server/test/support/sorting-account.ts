import type {GmailMethodName} from '../../dev/fakes/gmail/gmail-call.js';
import type {TestAccount, TestAccountOptions} from './test-account.js';
import type {TestServer} from './test-server.js';

export const NOW_MAIL = {from: 'alerts@bank.test'};
export const DAILY_MAIL = {from: 'cron@ops.test'};
export const WEEKLY_MAIL = {from: 'digest@news.test'};

/** Creates an account whose rules sort the three senders above, with an empty call log. */
export async function createSortingAccount(
  server: TestServer,
  options?: TestAccountOptions,
): Promise<TestAccount> {
  const account = await server.createTestAccount(options);
  const rules = [
    {name: 'Bank', value: 'bank.test', targetIntray: 'now'},
    {name: 'Operations', value: 'ops.test', targetIntray: 'daily'},
    {name: 'News', value: 'news.test', targetIntray: 'weekly'},
  ] as const;
  for (const {value, ...rule} of rules) {
    await account.createTestRule({
      ...rule,
      conditions: [{field: 'fromDomain', value}],
    });
  }
  await account.waitUntilIdle();
  account.mailbox.calls.length = 0;
  return account;
}

export function listCalls(account: TestAccount, method: GmailMethodName) {
  return account.mailbox.calls.filter(call => call.method === method);
}

export function listTriageLabelNames(account: TestAccount): string[] {
  return account.mailbox.labels
    .list()
    .map(label => label.name)
    .filter(name => name.startsWith('Triage'));
}

/** Runs `action` while a sync waits to read history, so that one read contains all of its changes. */
export async function runBeforeHistoryRead<Result>(
  account: TestAccount,
  action: () => Result | Promise<Result>,
): Promise<Result> {
  const historyRead = account.mailbox.faults.pauseCall({
    method: 'history.list',
  });
  const syncResponse = account.api.post('/account/sync');
  await historyRead.reached;
  const result = await action();
  historyRead.resume();
  await syncResponse;
  await account.waitUntilIdle();
  return result;
}
