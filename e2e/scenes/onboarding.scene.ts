import {getConsentPage} from '../support';
import {
  connectMailbox,
  expectLoading,
  expectText,
  pressButton,
  test,
} from './support';

test.beforeEach(({openApp}) => openApp());

test('welcome', ({page}) => expectText(page, 'Only urgent mail'));

test('cancelled toast', async ({page}) => {
  await pressButton(page, 'Connect Gmail');
  await getConsentPage(page).getByRole('button', {name: 'Cancel'}).click();
  await expectText(page, 'Sign-in cancelled');
});

test('access declined', async ({page, mailbox}) => {
  const consentPage = getConsentPage(page);
  await pressButton(page, 'Connect Gmail');
  await consentPage.getByRole('checkbox').uncheck();
  await consentPage.getByRole('button', {name: mailbox.emailAddress}).click();
  await expectText(page, 'Mail access is required');
});

test('account loading', async ({page, mailbox, interceptor}) => {
  await interceptor.stallRequests('/account');
  await connectMailbox(page, mailbox);
  await expectLoading(page);
});

test('account error', async ({page, mailbox, interceptor}) => {
  await interceptor.failRequests('/account');
  await connectMailbox(page, mailbox);
  await expectText(page, 'Your account didn’t load');
});

test('setup schedule', async ({page, mailbox}) => {
  await connectMailbox(page, mailbox);
  await expectText(page, 'When should the rest arrive?');
});

test('setup notifications', async ({page, mailbox}) => {
  await connectMailbox(page, mailbox);
  await pressButton(page, 'Continue');
  await expectText(page, 'Allow notifications');
});
