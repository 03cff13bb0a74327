import {expect, getConsentPage, test} from './support';

test('cancelling on the consent page stays on Welcome with a toast', async ({
  page,
  openApp,
}) => {
  await openApp();

  await page.getByRole('button', {name: 'Connect Gmail'}).click();
  await getConsentPage(page).getByRole('button', {name: 'Cancel'}).click();

  await expect(page.getByText('Sign-in cancelled')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Connect Gmail'})).toBeEnabled();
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

  await page.getByRole('button', {name: 'Connect Gmail'}).click();
  await consentPage.getByRole('checkbox').uncheck();
  await accountButton.click();
  await expect(page.getByText('Mail access is required')).toBeVisible();

  await page.getByRole('button', {name: 'Try again'}).click();
  await accountButton.click();
  await expect(page.getByText('When should the rest arrive?')).toBeVisible();
});
