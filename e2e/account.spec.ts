import type {Page} from '@playwright/test';

import {
  type Mailbox,
  expect,
  getButton,
  getConsentPage,
  getTab,
  pressButton,
  test,
} from './support';
import {SHOP_MESSAGE, createHeldMessage} from './support/heldMail';
import {openMailbox} from './support/mailbox';

async function confirmSettingsAction(
  page: Page,
  rowLabel: string,
  confirmLabel: string,
) {
  await getTab(page, 'Settings').click();
  await page.getByRole('button', {name: rowLabel}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: confirmLabel})
    .click();
}

async function reconnectAs(page: Page, {emailAddress}: Mailbox) {
  await pressButton(page, 'Reconnect Gmail');
  await getConsentPage(page).getByRole('button', {name: emailAddress}).click();
}

async function listTriageLabels(mailbox: Mailbox) {
  return (await mailbox.listLabelNames()).filter(name =>
    name.startsWith('Triage'),
  );
}

test.describe('after Google access is revoked', () => {
  let heldMessageId: string;

  test.beforeEach(async ({page, account, mailbox, openApp}) => {
    heldMessageId = await createHeldMessage(account);
    await openApp(account);
    await mailbox.injectFault({kind: 'grantRevoked'});
    await page.reload();
  });

  test('check 9: the app shows Reconnect Gmail and no further mail is sorted', async ({
    page,
    mailbox,
    clock,
  }) => {
    await expect(
      page.getByRole('heading', {name: 'Reconnect Gmail'}),
    ).toBeVisible();
    await expect(page.getByText(SHOP_MESSAGE.subject)).toBeVisible();

    const {id} = await mailbox.deliverMessage(SHOP_MESSAGE);
    await clock.advanceBy({minutes: 2});

    const labelNames = await mailbox.getLabelNames(id);
    expect(labelNames).toContain('INBOX');
    expect(labelNames).not.toContain('Triage/Daily');
  });

  test('reconnecting releases overdue mail', async ({page, mailbox, clock}) => {
    await expect(page.getByText('1 email is still waiting')).toBeVisible();
    await clock.advanceBy({days: 1});

    await reconnectAs(page, mailbox);

    await expect(getTab(page, 'Now')).toBeVisible();
    await expect
      .poll(() => mailbox.getLabelNames(heldMessageId))
      .toContain('INBOX');
  });

  test('reconnecting refuses another Google account', async ({
    page,
    server,
  }) => {
    const otherMailbox = await openMailbox(
      server.fakesUrl,
      'other@mailbox.test',
    );

    await reconnectAs(page, otherMailbox);

    await expect(
      page.getByText('That’s a different Google account'),
    ).toBeVisible();
  });
});

test('check 11: deleting the account returns held mail and removes the labels and every row', async ({
  page,
  account,
  mailbox,
  control,
  openApp,
}) => {
  const messageId = await createHeldMessage(account);
  const {id: accountId} = await account.api.get<{id: string}>('/account');
  const listAccountTables = () =>
    control.get<string[]>(`/accounts/${accountId}/tables`);
  expect(await listAccountTables()).not.toEqual([]);
  expect(await listTriageLabels(mailbox)).toContain('Triage/Daily');
  await openApp(account);

  await confirmSettingsAction(page, 'Delete account data', 'Delete');

  await expect(
    page.getByText('The rest arrives when you choose.'),
  ).toBeVisible();
  await expect.poll(() => listTriageLabels(mailbox)).toEqual([]);
  expect(await mailbox.getLabelNames(messageId)).toContain('INBOX');
  await expect.poll(listAccountTables).toEqual([]);
});

test('Remove sorting labels returns held mail and turns sorting off', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  const messageId = await createHeldMessage(account);
  await openApp(account);

  await confirmSettingsAction(page, 'Remove sorting labels', 'Remove labels');

  await expect(getButton(page, 'Resume')).toBeVisible();
  await expect.poll(() => listTriageLabels(mailbox)).toEqual([]);
  expect(await mailbox.getLabelNames(messageId)).toContain('INBOX');
});

test('Resume sorts new mail again', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  await createHeldMessage(account);
  await account.api.delete('/account/labels');
  await openApp(account);

  await pressButton(page, 'Resume');
  await expect(page.getByText('Sorting is off')).toBeHidden();

  const {id} = await mailbox.deliverMessage(SHOP_MESSAGE);
  expect(await mailbox.getLabelNames(id)).toContain('Triage/Daily');
});

test('Sign out ends the session while sorting continues', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  await createHeldMessage(account);
  await openApp(account);

  await confirmSettingsAction(page, 'Sign out', 'Sign out');

  await expect(
    page.getByText('The rest arrives when you choose.'),
  ).toBeVisible();
  await expect(account.api.get('/account')).rejects.toThrow('401');
  const {id} = await mailbox.deliverMessage(SHOP_MESSAGE);
  expect(await mailbox.getLabelNames(id)).toContain('Triage/Daily');
});
