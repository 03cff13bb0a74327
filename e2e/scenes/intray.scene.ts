import type {Account} from 'src/apis/generatedApi';

import {createTeamRule} from '../support/intrayMail';
import {
  ACCOUNT_PATHS,
  expectLoading,
  expectSheet,
  expectText,
  getMessageRow,
  getTab,
  pressButton,
  swipeRow,
  test,
} from './support';

test.describe('Now', () => {
  test.beforeEach(async ({page, openDemo}) => {
    await openDemo('Now');
    await getMessageRow(page).first().waitFor();
  });

  test('now', ({page}) => expectText(page, 'Re: Lease renewal'));

  test('offline', async ({page, context}) => {
    await context.setOffline(true);
    await expectText(page, 'Offline, last synced');
  });

  test('refresh error', async ({page, interceptor}) => {
    await interceptor.failRequests('/messages|/intrays');
    await page.reload();
    await expectText(page, 'Couldn’t update this list');
  });

  test('selection', async ({page}) => {
    await getMessageRow(page).first().click({delay: 700});
    await page.getByRole('checkbox', {name: 'Early pickup today'}).click();
    await expectText(page, '2 selected');
  });

  test('swipe', async ({page}) => {
    await getMessageRow(page)
      .nth(2)
      .hover({position: {x: 130, y: 40}});
    await page.mouse.down();
    await page.mouse.move(0, 340, {steps: 8});
    await expectText(page, /^Move$/);
  });

  test('archived toast', async ({page}) => {
    await swipeRow(getMessageRow(page).first(), 'right');
    await expectText(page, 'Undo');
  });
});

test.describe('Daily', () => {
  test.beforeEach(({openDemo}) => openDemo('Daily'));

  test('daily', ({page}) => expectText(page, 'Arriving at release'));

  test('move sheet', async ({page}) => {
    await swipeRow(getMessageRow(page, 'City Library').first(), 'left');
    await expectSheet(page, 'Move to');
  });

  test('moved toast', async ({page}) => {
    await swipeRow(getMessageRow(page, 'City Library').first(), 'left');
    await pressButton(page, /^Now, /);
    await expectText(page, 'Always do this');
  });

  test('archive all sheet', async ({page}) => {
    await pressButton(page, 'Archive all');
    await expectSheet(page, 'Clear Daily');
  });
});

test('weekly', async ({page, openDemo}) => {
  await openDemo('Weekly');
  await expectText(page, 'Fern & Field');
});

test('now empty', async ({page, account, openApp}) => {
  await createTeamRule(account, 'now');
  await openApp(account);
  await expectText(page, 'Nothing here.');
});

test('weekly empty', async ({page, account, openApp}) => {
  await createTeamRule(account, 'now');
  await openApp(account);
  await getTab(page, 'Weekly').click();
  await expectText(page, 'Nothing waiting');
});

test('loading', async ({page, interceptor, openDemo}) => {
  await interceptor.stallRequests('/messages|/intrays');
  await openDemo('Now');
  await expectLoading(page);
});

test('error', async ({page, interceptor, openDemo}) => {
  await interceptor.failRequests('/messages|/intrays');
  await openDemo('Now');
  await expectText(page, 'Try again');
});

test('push refused', async ({page, openDemo}) => {
  await page.addInitScript(() =>
    localStorage.setItem('stillpost.push.permission', 'denied'),
  );
  await openDemo('Now');
  await expectText(page, 'Notifications are off');
});

test('sorting off', async ({page, interceptor, openDemo}) => {
  await interceptor.overrideFields<Account>(ACCOUNT_PATHS, {
    sortingState: 'off',
  });
  await openDemo('Now');
  await expectText(page, 'Sorting is off');
});

test('importing', async ({page, interceptor, openNewDemo}) => {
  await interceptor.overrideFields<Account>(ACCOUNT_PATHS, {
    importProgress: {importedCount: 480, totalCount: 1240, isComplete: false},
  });
  await openNewDemo('Daily');
  await expectText(page, 'Your order has shipped');
});
