import {
  expectLoading,
  expectText,
  getMessageRow,
  pressButton,
  test,
} from './support';

test.beforeEach(async ({page, openDemo}) => {
  await openDemo('Now');
  await getMessageRow(page).first().waitFor();
  await pressButton(page, 'Search');
});

test('empty', ({page}) => expectText(page, 'Find any email'));

test('results', async ({page}) => {
  await page.getByRole('searchbox').fill('card');
  await expectText(page, /^Archived$/);
});

test('no results', async ({page}) => {
  await page.getByRole('searchbox').fill('passport');
  await expectText(page, 'No results');
});

test('loading', async ({page, interceptor}) => {
  await interceptor.stallRequests('/gmail/messages');
  await page.getByRole('searchbox').fill('passport');
  await pressButton(page, 'Search all of Gmail');
  await expectLoading(page);
});

test('error', async ({page, interceptor}) => {
  await interceptor.failRequests('/messages');
  await page.getByRole('searchbox').fill('passport');
  await expectText(page, 'The search didn’t finish');
});

test('offline', async ({page, context}) => {
  await context.setOffline(true);
  await page.getByRole('searchbox').fill('oakfield');
  await expectText(page, 'Saved on this phone');
});
