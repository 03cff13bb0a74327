import {expect, getTab, pressButton, test} from './support';

const DESK_MESSAGE = {from: 'Facilities Desk <desk@office.test>'};
const LIBRARY_MESSAGE = {from: 'City Library <holds@library.test>'};

test.beforeEach(async ({page, account, mailbox, openApp}) => {
  await account.createDomainRule('Office', 'office.test', 'now');
  for (const message of [DESK_MESSAGE, DESK_MESSAGE, LIBRARY_MESSAGE]) {
    await mailbox.deliverMessage(message);
  }
  await openApp(account);
  await getTab(page, 'Rules').click();
  await pressButton(page, 'Your week');
});

test('Your week counts the mail that the account received', async ({page}) => {
  await expect(
    page.getByText('interruption avoided, out of 3 emails'),
  ).toBeVisible();
  await expect(page.getByText('Now 2', {exact: true})).toBeVisible();
  await expect(page.getByText('Daily 1', {exact: true})).toBeVisible();
});

test('one tap in Your week sends an ignored sender’s next message to Daily', async ({
  page,
  mailbox,
}) => {
  const ruleButton = page.getByRole('button', {
    name: 'To Daily: Facilities Desk',
  });

  await ruleButton.click();
  await expect(ruleButton).toBeHidden();
  const {id} = await mailbox.deliverMessage(DESK_MESSAGE);

  expect(await mailbox.getLabelNames(id)).toContain('Triage/Daily');
});
