import type {Page} from '@playwright/test';

import {expect, getTab, pressButton, test} from './support';
import {createHeldMessage} from './support/heldMail';

async function saveSheet(page: Page) {
  const response = page.waitForResponse(
    candidate => candidate.request().method() === 'PATCH',
  );
  await pressButton(page, 'Save');
  await response;
}

test.beforeEach(async ({page, account, clock, openApp}) => {
  await clock.advanceToTime('10:00');
  await openApp(account);
  await getTab(page, 'Settings').click();
});

test('a new weekly release time survives a restart', async ({page}) => {
  await pressButton(page, /^Weekly release/);
  await page.getByRole('radio', {name: 'Sunday'}).click();
  await page.getByTestId('Weekly release time').fill('09:15');
  await saveSheet(page);

  await page.reload();
  await getTab(page, 'Settings').click();

  await expect(page.getByText('Sun 09:15')).toBeVisible();
});

test('an extra daily time releases held mail earlier', async ({
  page,
  account,
  mailbox,
  clock,
}) => {
  const messageId = await createHeldMessage(account);

  await pressButton(page, /^Daily release/);
  await pressButton(page, 'Add another time');
  await page.getByTestId('Extra release time 1').fill('12:30');
  await saveSheet(page);

  await clock.advanceToTime('12:15');
  expect(await mailbox.getLabelNames(messageId)).not.toContain('INBOX');
  await clock.advanceToTime('12:31');
  await expect.poll(() => mailbox.getLabelNames(messageId)).toContain('INBOX');
});

test('unmatched mail goes to the chosen intray', async ({
  page,
  account,
  mailbox,
}) => {
  await createHeldMessage(account);

  await pressButton(page, /^Unmatched mail/);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Weekly/})
    .click();
  await expect
    .poll(() => account.api.get('/settings'))
    .toMatchObject({unmatchedIntray: 'weekly'});

  const {id} = await mailbox.deliverMessage({from: 'news@elsewhere.test'});
  expect(await mailbox.getLabelNames(id)).toContain('Triage/Weekly');
});

test('notification preferences reach the server', async ({page, account}) => {
  await page.getByRole('switch', {name: 'Hide sender and subject'}).click();
  await pressButton(page, /^Quiet hours/);
  await page.getByTestId('Quiet hours start').fill('21:30');
  await saveSheet(page);

  await expect
    .poll(() => account.api.get('/settings'))
    .toMatchObject({
      hidePushContent: true,
      quietHoursEnabled: true,
      quietHoursStart: '21:30',
    });
});

test.describe('on a device in Tokyo', () => {
  test.use({timezoneId: 'Asia/Tokyo'});

  test('the account adopts the device’s timezone', async ({page, account}) => {
    await expect(page.getByText('timezone: Asia/Tokyo')).toBeVisible();
    await expect
      .poll(() => account.api.get('/account'))
      .toMatchObject({timezone: 'Asia/Tokyo'});
  });
});
