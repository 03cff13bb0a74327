import type {SubscriptionOverview} from 'src/apis/generatedApi';

import {expect, getMessageRow, getTab, pressButton, test} from './support';

const BANK_ADDRESS = 'alerts@example-bank.test';
const PAUSED_BANNER = {name: /^Rules paused — subscribe/};

test.beforeEach(async ({account, clock}) => {
  await account.createRule({
    name: 'Bank',
    targetIntray: 'now',
    conditions: [{field: 'fromAddress', value: BANK_ADDRESS}],
  });
  await clock.advanceBy({days: 31});
});

test('check 6: after the trial, mail lands under Paused without a push', async ({
  page,
  account,
  mailbox,
  control,
  openApp,
}) => {
  const {id} = await mailbox.deliverMessage({
    from: BANK_ADDRESS,
    subject: 'Confirm a payment',
  });
  await control.post('/idle');

  await openApp(account);

  await expect(page.getByRole('heading', {name: 'Paused'})).toBeVisible();
  await expect(getMessageRow(page, 'Confirm a payment')).toBeVisible();
  expect(await mailbox.getLabelNames(id)).toContain('INBOX');
  expect(await account.getPushes()).toEqual([]);
  await getTab(page, 'Rules').click();
  await expect(page.getByRole('heading', {name: 'My rules'})).toBeVisible();
  await expect(page.getByRole('button', PAUSED_BANNER)).toBeVisible();
});

test('check 7: a subscription clears the banner and resumes sorting', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  await openApp(account);
  await getTab(page, 'Rules').click();

  await page.getByRole('button', PAUSED_BANNER).click();
  await pressButton(page, 'Subscribe');

  await expect(page.getByRole('heading', {name: 'My rules'})).toBeVisible();
  await expect(page.getByRole('button', PAUSED_BANNER)).toBeHidden();
  const {subscription} =
    await account.api.get<SubscriptionOverview>('/subscription');
  expect(subscription?.status).toBe('active');

  await mailbox.deliverMessage({from: BANK_ADDRESS, subject: 'New device'});
  await getTab(page, 'Now').click();
  await expect(
    getMessageRow(page, 'New device').getByText('Bank', {exact: true}),
  ).toBeVisible();
});
