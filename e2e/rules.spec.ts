import type {Page} from '@playwright/test';

import {
  type Account,
  expect,
  getButton,
  getTab,
  getTextbox,
  pressButton,
  swipeRow,
  test,
} from './support';

const SCHOOL_SENDER = 'Oakfield School <office@oakfield.test>';

async function listRuleNames(account: Account): Promise<string[]> {
  const {items} = await account.api.get<{items: {name: string}[]}>('/rules');
  return items.map(rule => rule.name);
}

async function openBankRule(page: Page): Promise<void> {
  await getTab(page, 'Rules').click();
  await pressButton(page, /^Bank, From/);
}

async function moveToNowAndOpenEditor(
  page: Page,
  subject: string,
): Promise<void> {
  await getTab(page, 'Daily').click();
  await swipeRow(page.getByText(subject), 'left');
  await page.getByRole('dialog').getByRole('button', {name: /^Now/}).click();
  await pressButton(page, 'Always do this for Oakfield School');
}

test.beforeEach(({account}) =>
  account.createDomainRule('Bank', 'bank.test', 'now'),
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
  await pressButton(page, 'Back');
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
  await pressButton(page, 'New rule');
  await pressButton(page, /^Condition:/);
  await pressButton(page, /^Sender’s domain/);
  await getTextbox(page, 'Sender’s domain').fill('@x.test');

  await pressButton(page, 'Save');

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
  await account.createDomainRule('School', 'oakfield.test', 'daily');
  await mailbox.deliverMessage({
    from: SCHOOL_SENDER,
    subject: 'Early pickup today',
  });
  await openApp(account);
  await moveToNowAndOpenEditor(page, 'Early pickup today');

  await pressButton(page, 'Save');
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

  await pressButton(page, 'Save');
  await pressButton(page, 'Move to Now');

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

  await pressButton(page, 'Delete rule');
  await pressButton(page, 'Delete');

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

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('switch', {name: 'Bank'})).toBeVisible();
});
