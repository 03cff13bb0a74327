import {expectText, getTab, pressButton, test} from './support';

test.beforeEach(async ({demoAccount, clock, openDemo}) => {
  await clock.advanceBy({days: 17});
  await demoAccount.mailbox.deliverMessage({
    from: 'Parcel Post <tracking@parcel-post.test>',
    subject: 'Your order has shipped',
    text: 'It arrives on Wednesday.',
  });
  await openDemo('Now');
});

test('now', ({page}) => expectText(page, /^Paused$/));

test('rules', async ({page}) => {
  await getTab(page, 'Rules').click();
  await expectText(page, 'My rules');
});

test('paywall', async ({page}) => {
  await pressButton(page, /^Rules paused/);
  await expectText(page, /\d a month/);
});
