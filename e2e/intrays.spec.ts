import type {Page} from '@playwright/test';

import {expect, getTab, pressButton, swipeRow, test} from './support';
import {
  createTeamRule,
  deliverBurst,
  deliverMessages,
  expectLabelledSubjects,
} from './support/intrayMail';

const SUBJECTS = ['Agenda', 'Budget', 'Contract'];
const LONG_PRESS = {delay: 700};

const getRow = (page: Page, subject: string) =>
  page.getByText(subject, {exact: true}).filter({visible: true});

test.describe('Now', () => {
  let messageIds: string[];

  test.beforeEach(async ({page, account, mailbox, openApp}) => {
    await createTeamRule(account, 'now');
    messageIds = await deliverMessages(mailbox, SUBJECTS);
    await openApp(account);
    await expect(page.getByTestId('message-row')).toHaveCount(SUBJECTS.length);
  });

  test('check 8: archives made offline reach the mailbox in order', async ({
    page,
    context,
    mailbox,
  }) => {
    const offlineBar = page.getByText(/^Offline, last synced \d\d:\d\d$/);
    await context.setOffline(true);
    await swipeRow(getRow(page, 'Contract'), 'right');
    await swipeRow(getRow(page, 'Agenda'), 'right');
    await expect(offlineBar).toBeVisible();
    await expect(page.getByTestId('message-row')).toHaveCount(1);
    await expectLabelledSubjects(mailbox, 'INBOX', SUBJECTS);

    await context.setOffline(false);

    await expectLabelledSubjects(mailbox, 'INBOX', ['Budget']);
    const archivedIds = (await mailbox.listLabelChanges())
      .filter(change => change.removedLabelIds.includes('INBOX'))
      .map(change => change.messageId);
    expect(archivedIds).toEqual([messageIds[2], messageIds[0]]);
    await expect(offlineBar).toBeHidden();
  });

  test('a swipe right archives, and Undo restores INBOX', async ({
    page,
    mailbox,
  }) => {
    await swipeRow(getRow(page, 'Budget'), 'right');
    await expectLabelledSubjects(mailbox, 'INBOX', ['Agenda', 'Contract']);

    await pressButton(page, 'Undo');

    await expect(getRow(page, 'Budget')).toBeInViewport();
    await expectLabelledSubjects(mailbox, 'INBOX', SUBJECTS);
  });

  test('a swipe left moves, and Undo ends the hold', async ({
    page,
    mailbox,
  }) => {
    await swipeRow(getRow(page, 'Budget'), 'left');
    await pressButton(page, /^Weekly, /);
    await expectLabelledSubjects(mailbox, 'Triage/Weekly', ['Budget']);

    await pressButton(page, 'Undo');

    await expectLabelledSubjects(mailbox, 'Triage/Now', SUBJECTS);
    await expectLabelledSubjects(mailbox, 'INBOX', SUBJECTS);
  });

  test.describe('with two rows selected', () => {
    test.beforeEach(async ({page}) => {
      await getRow(page, 'Agenda').click(LONG_PRESS);
      await getRow(page, 'Budget').click();
      await expect(
        page.getByRole('heading', {name: '2 selected'}),
      ).toBeVisible();
    });

    test('Archive archives both, and one Undo restores both', async ({
      page,
      mailbox,
    }) => {
      await pressButton(page, 'Archive');
      await expectLabelledSubjects(mailbox, 'INBOX', ['Contract']);

      await pressButton(page, 'Undo');

      await expectLabelledSubjects(mailbox, 'INBOX', SUBJECTS);
    });

    test('Move holds both in the chosen intray', async ({page, mailbox}) => {
      await pressButton(page, 'Move');
      await pressButton(page, /^Daily, /);

      await expectLabelledSubjects(mailbox, 'Triage/Daily', [
        'Agenda',
        'Budget',
      ]);
      await expectLabelledSubjects(mailbox, 'INBOX', ['Contract']);
    });

    test('Mark read updates Gmail and the badge', async ({page, mailbox}) => {
      await pressButton(page, 'Mark read');

      await expectLabelledSubjects(mailbox, 'UNREAD', ['Contract']);
      await expect(getTab(page, 'Now')).toHaveAccessibleName('Now, 1 unread');
    });
  });
});

test.describe('Daily', () => {
  test('Release now returns held mail to the inbox without a push', async ({
    page,
    account,
    mailbox,
    openApp,
  }) => {
    await createTeamRule(account, 'daily');
    await deliverMessages(mailbox, SUBJECTS);
    await openApp(account);
    await getTab(page, 'Daily').click();
    await expect(page.getByText('Arriving at release')).toBeVisible();

    await pressButton(page, 'Release now');

    await expectLabelledSubjects(mailbox, 'INBOX', SUBJECTS);
    await expect(page.getByText('Arriving at release')).toBeHidden();
    expect(await account.getPushes()).toEqual([]);
  });

  test('Archive all clears 60 released messages in two taps and leaves held mail', async ({
    page,
    account,
    mailbox,
    clock,
    openApp,
  }) => {
    await createTeamRule(account, 'daily');
    await deliverBurst(mailbox, 60);
    await clock.advanceToTime('17:00');
    await deliverMessages(mailbox, ['Still held']);
    await openApp(account);
    await getTab(page, 'Daily').click();

    await pressButton(page, 'Archive all');
    await pressButton(page, 'Archive 60 emails');

    await expectLabelledSubjects(mailbox, 'INBOX', []);
    await clock.advanceToTime('17:00');
    await expectLabelledSubjects(mailbox, 'INBOX', ['Still held']);
  });

  test.describe('with two pages of mail', () => {
    const scrollToOldestRow = (page: Page) =>
      expect(async () => {
        await page.mouse.move(200, 500);
        await page.mouse.wheel(0, 3000);
        await expect(getRow(page, 'Oldest')).toBeInViewport({timeout: 300});
      }).toPass({intervals: [100]});

    test.beforeEach(async ({page, account, mailbox, clock, openApp}) => {
      await deliverMessages(mailbox, ['Oldest']);
      await clock.advanceBy({minutes: 1});
      await deliverBurst(mailbox, 119);
      await clock.advanceBy({minutes: 1});
      await openApp(account);
      await getTab(page, 'Daily').click();
      await expect(page.getByText('120 unread')).toBeVisible();
    });

    test('scrolling loads the second page, and a refresh keeps the position', async ({
      page,
      mailbox,
    }) => {
      await scrollToOldestRow(page);
      const box = await getRow(page, 'Oldest').boundingBox();

      const secondPageReload = page.waitForResponse(/\/messages\?.*cursor=/);
      await deliverMessages(mailbox, ['Newest']);
      await secondPageReload;

      await expect(page.getByText('121 unread')).toBeVisible();
      await expect
        .poll(() => getRow(page, 'Oldest').boundingBox())
        .toEqual(box);
    });
  });
});

test('new mail appears in view at the top of an unscrolled list', async ({
  page,
  account,
  mailbox,
  clock,
  openApp,
}) => {
  await createTeamRule(account, 'now');
  await deliverBurst(mailbox, 15);
  await clock.advanceBy({minutes: 1});
  await openApp(account);
  await expect(page.getByText('15 unread')).toBeVisible();

  await deliverMessages(mailbox, ['Newest']);

  await expect(page.getByText('16 unread')).toBeVisible();
  await expect(getRow(page, 'Newest')).toBeInViewport();
});
