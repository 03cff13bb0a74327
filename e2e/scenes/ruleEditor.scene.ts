import {
  expectDialog,
  expectSheet,
  expectText,
  fillField,
  getTab,
  pressButton,
  test,
} from './support';

test.describe('a saved rule', () => {
  test.beforeEach(async ({page, openDemo}) => {
    await openDemo('Rules');
    await pressButton(page, /^Bank, From/);
  });

  test('preview', ({page}) => expectText(page, /matched \d+ of the last/));

  test.describe('that the server refuses', () => {
    test.use({expectedErrorPattern: /\/rules\/.+ returned 400/});

    test('invalid', async ({page}) => {
      await fillField(page, 'Name', '');
      await fillField(page, 'Sender’s domain', '@harbor-bank.test');
      await pressButton(page, 'Add condition');
      await pressButton(page, /^Sent only to me/);
      await pressButton(page, 'Save');
      await expectText(page, 'Leave out the @');
    });
  });

  test('condition sheet', async ({page}) => {
    await pressButton(page, /^Condition:/);
    await expectSheet(page, 'What to check');
  });

  test('label sheet', async ({page}) => {
    await pressButton(page, /^Condition:/);
    await pressButton(page, /^Gmail label/);
    await pressButton(page, /^Label:/);
    await expectText(page, /^Promotions$/);
  });

  test('offline', async ({page, context}) => {
    await context.setOffline(true);
    await expectText(page, 'You’re offline');
  });

  test('delete dialog', async ({page}) => {
    await pressButton(page, 'Delete rule');
    await expectDialog(page);
  });

  test('discard dialog', async ({page}) => {
    await fillField(page, 'Name', 'Money');
    await pressButton(page, 'Back');
    await expectDialog(page);
  });
});

test('first rule', async ({page, account, openApp}) => {
  await openApp(account);
  await getTab(page, 'Rules').click();
  await pressButton(page, 'New rule');
  await expectText(page, 'Your first rule starts sorting');
});
