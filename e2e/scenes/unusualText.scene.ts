import type {IntraySummary} from 'src/apis/generatedApi';

import type {MessageInput} from '../support';
import {
  expect,
  expectText,
  getMessageBody,
  getMessageRow,
  getTab,
  openMessage,
  pressButton,
  swipeRow,
  test,
} from './support';

const LONG_RULE_NAME =
  'Everyone on the international conference organising team';
const MESSAGES: MessageInput[] = [
  {
    from: 'no-reply-registration-and-ticketing-notifications@summit.test',
    subject: '',
    text: '',
  },
  {
    from: '"🎉 Party Committee" <party@summit.test>',
    subject: '🎂 Cake at four 🎈🎈',
    text: 'Bring a fork 🍴 and tell nobody 🤫',
  },
  // Never the top row: axe takes the first joined letters that it meets for an icon font.
  {
    from: '"ليلى حداد" <layla@summit.test>',
    subject: 'تأكيد موعد الاجتماع يوم الخميس',
    text: 'مرحباً سام، هل يناسبك أن نلتقي يوم الخميس في الساعة العاشرة صباحاً؟',
  },
  {
    from: '"山田 太郎" <yamada@summit.test>',
    subject: '来週の打ち合わせの日程変更についてのご相談とお願い',
    text: 'お世話になっております。来週の打ち合わせを木曜日に変更できますでしょうか。',
  },
  {
    from: '"Dr. Maximiliane Featherstonehaugh-Oyelaran (Programme Committee)" <maximiliane.featherstonehaugh-oyelaran@summit.test>',
    cc: 'yamada@summit.test, layla@summit.test',
    subject:
      'Revised schedule, room allocations and catering arrangements for the second day of the spring summit',
    text: 'The details are at https://summit.test/programme/second-day/room-allocations-and-catering-arrangements',
    attachments: [
      {
        filename:
          'Room allocations and catering, second day (final revision).csv',
        content: 'Room,Session',
      },
    ],
  },
];

test.beforeEach(async ({account, mailbox, openApp}) => {
  await account.createRule({
    name: LONG_RULE_NAME,
    targetIntray: 'now',
    conditions: [{field: 'fromDomain', value: 'summit.test'}],
  });
  for (const message of MESSAGES) {
    await mailbox.deliverMessage(message);
  }
  await openApp(account);
});

test('list with large counts', async ({page, interceptor}) => {
  const summary: IntraySummary = {
    unreadCount: 12_480,
    totalCount: 20_000,
    heldCount: 0,
    nextReleaseAt: null,
  };
  await interceptor.overrideFields('/intrays', {
    now: summary,
    daily: summary,
    weekly: summary,
  });
  await expectText(page, '999+');
});

test('long message', async ({page}) => {
  await openMessage(page, 'Revised schedule');
  await expect(getMessageBody(page)).toContainText('The details');
});

test('right to left message', async ({page}) => {
  await openMessage(page, 'ليلى حداد');
  await expect(getMessageBody(page)).toContainText('مرحباً');
});

test('empty message', async ({page}) => {
  await openMessage(page, 'no-reply-registration');
  await expectText(page, 'This email has no text.');
});

test('reply all', async ({page}) => {
  await openMessage(page, 'Revised schedule');
  await pressButton(page, 'Reply all');
  await expectText(page, 'wrote:');
});

test('moved toast', async ({page}) => {
  await swipeRow(getMessageRow(page, 'Revised schedule'), 'left');
  await pressButton(page, /^Weekly, /);
  await expectText(page, 'Always do this');
});

test('rules', async ({page}) => {
  await getTab(page, 'Rules').click();
  await expectText(page, 'My rules');
});
