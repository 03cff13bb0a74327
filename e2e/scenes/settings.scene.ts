import {
  expectDialog,
  expectSheet,
  expectText,
  pressButton,
  test,
} from './support';

test.beforeEach(({openDemo}) => openDemo('Settings'));

test('list', ({page}) => expectText(page, 'Daily release'));

test('offline', async ({page, context}) => {
  await context.setOffline(true);
  await expectText(page, 'Offline');
});

test('daily sheet', async ({page}) => {
  await pressButton(page, /^Daily release/);
  await expectSheet(page, 'Daily release');
  await pressButton(page, 'Add another time');
  await expectText(page, 'Also at');
});

for (const label of ['Weekly release', 'Unmatched mail', 'Quiet hours']) {
  test(`${label} sheet`, async ({page}) => {
    await pressButton(page, new RegExp(`^${label}`));
    await expectSheet(page, label);
  });
}

for (const label of [
  'Remove sorting labels',
  'Sign out',
  'Delete account data',
]) {
  test(`${label} dialog`, async ({page}) => {
    await pressButton(page, label);
    await expectDialog(page);
  });
}
