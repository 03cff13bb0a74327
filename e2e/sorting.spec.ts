import moment from 'moment';

import {
  expect,
  getConsentPage,
  getMessageRow,
  getTab,
  pressButton,
  test,
} from './support';

test('check 1: connecting Gmail leads through Setup to Now and imports the last 30 days', async ({
  page,
  mailbox,
  clock,
  openApp,
}) => {
  const now = await clock.getTime();
  const deliverPastMessage = (subject: string, ageDays: number) =>
    mailbox.deliverMessage({
      subject,
      receivedAt: moment(now).subtract(ageDays, 'days').toDate(),
    });
  await deliverPastMessage('From 31 days ago', 31);
  await deliverPastMessage('From 29 days ago', 29);
  await deliverPastMessage('From yesterday', 1);

  await openApp();
  await pressButton(page, 'Connect Gmail');
  await getConsentPage(page)
    .getByRole('button', {name: mailbox.emailAddress})
    .click();
  await expect(page.getByText('When should the rest arrive?')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow notifications');

  await expect(getTab(page, 'Now')).toHaveAttribute('aria-selected', 'true');
  await getTab(page, 'Daily').click();
  await expect(getMessageRow(page, 'From yesterday')).toBeVisible();
  await expect(getMessageRow(page, 'From 29 days ago')).toBeVisible();
  await expect(getMessageRow(page, 'From 31 days ago')).toHaveCount(0);
});

test('check 2: mail that matches a Now rule is pushed and listed with the rule name', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  await account.createDomainRule('Money', 'example-bank.test', 'now');
  await openApp(account);
  await expect(page.getByText('Nothing here')).toBeVisible();
  const deliveryTimeMs = performance.now();

  await mailbox.deliverMessage({
    from: 'Example Bank <alerts@example-bank.test>',
    subject: 'Confirm a card payment',
  });

  await expect.poll(account.getPushes).toMatchObject([
    {
      title: 'Example Bank',
      body: expect.stringContaining('Confirm a card payment'),
    },
  ]);
  await expect(getMessageRow(page, 'Confirm a card payment')).toContainText(
    'Money',
  );
  expect(performance.now() - deliveryTimeMs).toBeLessThan(60_000);
});

test('check 3: Daily mail is held until 17:00, then returns to the inbox with one push', async ({
  page,
  account,
  mailbox,
  clock,
  openApp,
}) => {
  await account.createDomainRule('Library', 'library.test', 'daily');
  await clock.advanceToTime('10:00');
  const {id} = await mailbox.deliverMessage({
    from: 'City Library <notices@library.test>',
    subject: 'Your book is ready',
  });
  const heldHeader = page.getByText('Arriving at release', {exact: true});
  const senderName = getMessageRow(page, 'Your book is ready').getByText(
    'City Library',
  );

  await clock.advanceToTime('16:55');
  await openApp(account);
  await getTab(page, 'Daily').click();

  await expect(heldHeader).toBeVisible();
  const secondaryColor = await heldHeader.evaluate(
    element => getComputedStyle(element).color,
  );
  await expect(senderName).toHaveCSS('color', secondaryColor);
  expect(await mailbox.getLabelNames(id)).toEqual(['UNREAD', 'Triage/Daily']);
  expect(await account.getPushes()).toEqual([]);

  await clock.advanceToTime('17:00');

  await expect.poll(() => mailbox.getLabelNames(id)).toContain('INBOX');
  await expect(heldHeader).toBeHidden();
  await expect(senderName).not.toHaveCSS('color', secondaryColor);
  expect(await account.getPushes()).toMatchObject([
    {title: 'Daily: 1 new email'},
  ]);
});
