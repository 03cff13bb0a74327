import {expect, getButton, getConsentPage, pressButton, test} from './support';

test('cancelling on the consent page stays on Welcome with a toast', async ({
  page,
  openApp,
}) => {
  await openApp();

  await pressButton(page, 'Connect Gmail');
  await getConsentPage(page).getByRole('button', {name: 'Cancel'}).click();

  await expect(page.getByText('Sign-in cancelled')).toBeVisible();
  await expect(getButton(page, 'Connect Gmail')).toBeEnabled();
});

test('a declined mail scope is explained, and a retry opens Setup', async ({
  page,
  mailbox,
  openApp,
}) => {
  const consentPage = getConsentPage(page);
  const accountButton = consentPage.getByRole('button', {
    name: mailbox.emailAddress,
  });
  await openApp();

  await pressButton(page, 'Connect Gmail');
  await consentPage.getByRole('checkbox').uncheck();
  await accountButton.click();
  await expect(page.getByText('Mail access is required')).toBeVisible();

  await pressButton(page, 'Try again');
  await accountButton.click();
  await expect(page.getByText('When should the rest arrive?')).toBeVisible();
});
