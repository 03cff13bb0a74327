import type {Page} from '@playwright/test';

import type {Settings} from 'src/apis/generatedApi';

import {
  type Account,
  expect,
  getMessageRow,
  getTab,
  pressButton,
  test,
} from './support';

const BANK_MESSAGE = {
  from: 'Harbor Bank <alerts@bank.test>',
  subject: 'Confirm a payment',
};

const getNotification = (page: Page) => page.getByLabel('System notification');

const waitForSettings = (
  account: Account,
  expectedSettings: Partial<Settings>,
) =>
  expect
    .poll(() => account.api.get<Settings>('/settings'))
    .toMatchObject(expectedSettings);

test.beforeEach(async ({account}) => {
  await account.createDomainRule('Bank', 'bank.test', 'now');
});

test('quiet hours list mail at once and end with one summary', async ({
  page,
  account,
  mailbox,
  clock,
  openApp,
}) => {
  await clock.advanceToTime('23:00');
  await openApp(account);
  await getTab(page, 'Settings').click();
  await pressButton(page, /^Quiet hours/);
  await page.getByRole('switch', {name: 'Use quiet hours'}).click();
  await pressButton(page, 'Save');
  await waitForSettings(account, {quietHoursEnabled: true});

  await mailbox.deliverMessage(BANK_MESSAGE);
  await mailbox.deliverMessage(BANK_MESSAGE);
  await getTab(page, 'Now').click();

  await expect(getMessageRow(page)).toHaveCount(2);
  expect(await account.getPushes()).toEqual([]);
  await clock.advanceToTime('07:00');
  expect(await account.getPushes()).toMatchObject([
    {title: 'Now: 2 new emails'},
  ]);
});

test('hidden content keeps the sender and subject out of the push', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  await openApp(account);
  await getTab(page, 'Settings').click();
  await page.getByRole('switch', {name: 'Hide sender and subject'}).click();
  await waitForSettings(account, {hidePushContent: true});

  await mailbox.deliverMessage(BANK_MESSAGE);

  await expect
    .poll(account.getPushes)
    .toMatchObject([
      {title: 'New email in Now', body: 'Open Stillpost to read it.'},
    ]);
});

test('a refused permission shows a banner in Now and removes the token', async ({
  page,
  account,
  openApp,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('stillpost.push.permission', 'denied'),
  );

  await openApp(account);

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await waitForSettings(account, {pushToken: null});
});

test.describe('a notification', () => {
  test.beforeEach(async ({page, account, openApp}) => {
    await page.addInitScript(() =>
      localStorage.setItem('stillpost.push.banners', 'on'),
    );
    await openApp(account);
  });

  test('opens its message', async ({page, mailbox}) => {
    await mailbox.deliverMessage(BANK_MESSAGE);

    await getNotification(page).getByText('Harbor Bank').click();

    await expect(
      page.getByRole('heading', {name: BANK_MESSAGE.subject}),
    ).toBeVisible();
  });

  test('moves its message to Daily in Gmail', async ({page, mailbox}) => {
    const {id} = await mailbox.deliverMessage(BANK_MESSAGE);

    await getNotification(page)
      .getByRole('button', {name: 'Move to Daily'})
      .click();

    await expect
      .poll(() => mailbox.getLabelNames(id))
      .toContain('Triage/Daily');
  });
});
