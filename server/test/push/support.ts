import type {Settings} from '../../src/settings/settings.entity.js';
import type {TestAccount, TestServer} from '../support/index.js';

export const BANK_MESSAGE = {
  from: 'Harbor Bank <alerts@bank.test>',
  subject: 'Confirm a payment',
  text: 'Was this you?',
};
export const SIGN_IN_MESSAGE = {
  from: 'Northline Air <id@air.test>',
  subject: 'Your sign-in code is 481902',
  text: 'Enter 481902 to sign in.',
};

/** An account whose mail all goes to Now. */
export function createNowAccount(
  server: TestServer,
  settings?: Partial<Settings>,
): Promise<TestAccount> {
  return server.createTestAccount({
    settings: {unmatchedIntray: 'now', ...settings},
  });
}

export async function holdDailyMessage(account: TestAccount): Promise<void> {
  await account.createTestRule({
    conditions: [{field: 'fromDomain', value: 'letters.test'}],
    targetIntray: 'daily',
  });
  await account.deliverMessage({from: 'news@letters.test'});
}
