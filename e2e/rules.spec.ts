import type {Page} from '@playwright/test';

import {type Account, expect, getTab, swipeRow, test} from './support';

const SCHOOL_SENDER = 'Oakfield School <office@oakfield.test>';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

const getTextbox = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

async function listRuleNames(account: Account): Promise<string[]> {
  const {items} = await account.api.get<{items: {name: string}[]}>('/rules');
  return items.map(rule => rule.name);
}

async function openBankRule(page: Page): Promise<void> {
  await getTab(page, 'Rules').click();
  await getButton(page, /^Bank, From/).click();
}

async function moveToNowAndOpenEditor(
  page: Page,
  subject: string,
): Promise<void> {
  await getTab(page, 'Daily').click();
  await swipeRow(page.getByText(subject), 'left');
  await page.getByRole('dialog').getByRole('button', {name: /^Now/}).click();
  await getButton(page, 'Always do this for Oakfield School').click();
}

test.beforeEach(({account}) =>
  account.createRule({
    name: 'Bank',
    targetIntray: 'now',
    conditions: [{field: 'fromDomain', value: 'bank.test'}],
  }),
);

test('check 4: "Always do this" after a move opens the prefilled editor', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  const {id} = await mailbox.deliverMessage({
    from: SCHOOL_SENDER,
    subject: 'Early pickup today',
  });
  await openApp(account);

  await moveToNowAndOpenEditor(page, 'Early pickup today');

  await expect(getTextbox(page, 'Sender’s address')).toHaveValue(
    'office@oakfield.test',
  );
  await expect(page.getByRole('radio', {name: 'Now'})).toBeChecked();
  await expect
    .poll(() => mailbox.getLabelNames(id))
    .toEqual(expect.arrayContaining(['INBOX', 'Triage/Now']));
  await getButton(page, 'Back').click();
  await getTab(page, 'Now').click();
  await expect(getButton(page, /Early pickup today/)).toBeVisible();
});

test('check 5: an empty name and a domain with "@" block saving', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await getTab(page, 'Rules').click();
  await getButton(page, 'New rule').click();
  await getButton(page, /^Condition:/).click();
  await getButton(page, /^Sender’s domain/).click();
  await getTextbox(page, 'Sender’s domain').fill('@x.test');

  await getButton(page, 'Save').click();

  const getFieldError = (name: string) =>
    getTextbox(page, name).locator('..').getByRole('alert');
  await expect(getFieldError('Name')).toHaveText('Give this rule a name');
  await expect(getFieldError('Sender’s domain')).toHaveText(
    'Leave out the @, like x.test',
  );
  expect(await listRuleNames(account)).toEqual(['Bank']);
});

test('a saved correction pushes the sender’s next message', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  await account.createRule({
    name: 'School',
    targetIntray: 'daily',
    conditions: [{field: 'fromDomain', value: 'oakfield.test'}],
  });
  await mailbox.deliverMessage({
    from: SCHOOL_SENDER,
    subject: 'Early pickup today',
  });
  await openApp(account);
  await moveToNowAndOpenEditor(page, 'Early pickup today');

  await getButton(page, 'Save').click();
  await expect(page.getByText('Rule saved')).toBeVisible();
  await mailbox.deliverMessage({from: SCHOOL_SENDER, subject: 'Snow day'});

  await expect
    .poll(account.getPushes)
    .toMatchObject([{title: 'Oakfield School'}]);
});

test('a saved rule can be applied to held mail', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  const {id} = await mailbox.deliverMessage({from: SCHOOL_SENDER});
  await openApp(account);
  await openBankRule(page);
  await getTextbox(page, 'Sender’s domain').fill(' Oakfield.test ');
  await expect(
    page.getByText('Would have matched 1 of the last 1 message'),
  ).toBeVisible();

  await getButton(page, 'Save').click();
  await getButton(page, 'Move to Now').click();

  await expect.poll(() => mailbox.getLabelNames(id)).toContain('INBOX');
});

test('dragging a rule changes the order', async ({page, account, openApp}) => {
  await account.createRule({
    name: 'Direct',
    targetIntray: 'daily',
    conditions: [{field: 'toMeOnly'}],
  });
  await openApp(account);
  await getTab(page, 'Rules').click();
  const handles = page.getByTestId('drag-handle');

  await handles.first().dragTo(handles.last(), {steps: 20});

  await expect.poll(() => listRuleNames(account)).toEqual(['Direct', 'Bank']);
  await expect(page.getByRole('switch').first()).toHaveAccessibleName('Direct');
});

test('a rule is deleted after confirmation', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openBankRule(page);

  await getButton(page, 'Delete rule').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No rules yet.')).toBeVisible();
});

test('leaving the editor asks before discarding changes', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openBankRule(page);
  await getTextbox(page, 'Name').fill('Money');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('switch', {name: 'Bank'})).toBeVisible();
});
