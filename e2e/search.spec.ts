import type {Page} from '@playwright/test';
import moment from 'moment';

import {expect, pressButton, signIn, test} from './support';
import {createHeldMessage} from './support/heldMail';
import {createTeamRule, deliverMessages} from './support/intrayMail';

const searchFor = async (page: Page, text: string) => {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').pressSequentially(text);
};

const getResults = (page: Page) =>
  page.getByTestId('search-list').getByTestId('message-row');

test('search finds held and archived mail, ignoring case and accents', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  await createHeldMessage(account);
  const [archivedId] = await deliverMessages(mailbox, ['Café órder', 'Budget']);
  await account.api.patch(`/messages/${archivedId}`, {archived: true});
  await openApp(account);

  await searchFor(page, 'ORDER');

  await expect(getResults(page).filter({hasText: 'Café órder'})).toContainText(
    'Archived',
  );
  await expect(
    getResults(page).filter({hasText: 'Your order has shipped'}),
  ).toContainText('Waiting in Daily');
  await expect(getResults(page)).toHaveCount(2);
});

test('"Search all of Gmail" reaches mail older than the import', async ({
  page,
  server,
  mailbox,
  clock,
  openApp,
}) => {
  const receivedAt = moment(await clock.getTime())
    .subtract(1, 'year')
    .toDate();
  await mailbox.deliverMessage({
    subject: 'Signed lease',
    labelIds: [],
    receivedAt,
  });
  const account = await signIn(server, mailbox);
  await account.completeSetup();
  await openApp(account);
  await searchFor(page, 'lease');
  await expect(page.getByText('No results')).toBeVisible();

  await pressButton(page, 'Search all of Gmail');

  await expect(getResults(page)).toContainText('Signed lease');
});

test('search covers the cached rows while offline', async ({
  page,
  context,
  account,
  mailbox,
  openApp,
}) => {
  await createTeamRule(account, 'now');
  await deliverMessages(mailbox, ['Agenda', 'Budget']);
  await openApp(account);
  await expect(page.getByText('Budget', {exact: true})).toBeVisible();
  await context.setOffline(true);

  await searchFor(page, 'budg');

  await expect(
    page.getByText('Saved on this phone', {exact: true}),
  ).toBeVisible();
  await expect(getResults(page)).toContainText('Budget');
});
