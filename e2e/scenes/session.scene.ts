import {createHeldMessage} from '../support/heldMail';
import {openMailbox} from '../support/mailbox';
import {connectMailbox, expectText, pressButton, test} from './support';

test.describe('after Google access is revoked', () => {
  test.beforeEach(async ({page, account, mailbox, openApp}) => {
    await createHeldMessage(account);
    await openApp(account);
    await mailbox.injectFault({kind: 'grantRevoked'});
    await page.reload();
  });

  test('reconnect', ({page}) => expectText(page, 'still waiting'));

  test('reconnect refused', async ({page, server}) => {
    await connectMailbox(
      page,
      await openMailbox(server.fakesUrl, 'other@mailbox.test'),
    );
    await expectText(page, 'That’s a different Google account');
  });
});

test('expired', async ({page, account, openApp}) => {
  await openApp(account);
  await expectText(page, 'Start sorting');
  await account.api.post('/auth/revoke');
  await expectText(page, 'You’ve been signed out');
});

test.describe('after a render error', () => {
  test.use({expectedErrorPattern: /Cannot read properties of null/});

  test('recovery', async ({page, interceptor, openDemo}) => {
    await interceptor.overrideFields('/insights/week', {days: null});
    await openDemo('Rules');
    await pressButton(page, 'Your week');
    await expectText(page, 'Your mail is safe in Gmail');
  });
});
