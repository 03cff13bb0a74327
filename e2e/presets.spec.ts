import {expect, getButton, getTab, pressButton, signIn, test} from './support';

test.beforeEach(async ({server, mailbox, openApp}) => {
  await mailbox.deliverMessage({
    from: 'Northline Air <login@northline.test>',
    subject: 'Your sign-in code is 481 902',
  });
  await mailbox.deliverMessage({
    from: 'Oakfield School <office@oakfield.test>',
    subject: 'Early pickup today',
  });
  await mailbox.deliverMessage({
    from: 'Alder Cycles <news@alder.test>',
    subject: 'Winter sale',
    labelIds: ['INBOX', 'CATEGORY_PROMOTIONS'],
  });
  const account = await signIn(server, mailbox);
  await account.completeSetup();
  await openApp(account);
});

test('the preview follows the chosen senders', async ({page}) => {
  await expect(page.getByText('1 time instead of 3')).toBeVisible();

  await page.getByRole('checkbox', {name: 'Oakfield School'}).click();

  await expect(page.getByText('2 times instead of 3')).toBeVisible();
});

test('accepting the presets re-sorts imported mail in the app only', async ({
  page,
  mailbox,
}) => {
  await pressButton(page, 'Start sorting');

  await expect(
    getButton(page, /Your sign-in code.*Sign-in codes/),
  ).toBeVisible();
  await getTab(page, 'Weekly').click();
  await expect(getButton(page, /Winter sale/)).toBeVisible();
  expect(await mailbox.listLabelChanges()).toEqual([]);
});
