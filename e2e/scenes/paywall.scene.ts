import {expectLoading, expectText, getTab, pressButton, test} from './support';

test('trial', async ({page, openDemo}) => {
  await openDemo('Rules');
  await pressButton(page, 'Subscribe');
  await expectText(page, /\d a month/);
});

test('nothing to restore', async ({page, openDemo}) => {
  await openDemo('Rules');
  await pressButton(page, 'Subscribe');
  await pressButton(page, 'Restore purchase');
  await expectText(page, 'No subscription found');
});

test('loading', async ({page, interceptor, openDemo}) => {
  await interceptor.stallRequests('/subscription');
  await openDemo('Rules');
  await pressButton(page, 'Subscribe');
  await expectLoading(page);
});

test('error', async ({page, interceptor, openDemo}) => {
  await interceptor.failRequests('/subscription');
  await openDemo('Rules');
  await pressButton(page, 'Subscribe');
  await expectText(page, 'Couldn’t load your subscription');
});

test('offline', async ({page, context, openDemo}) => {
  await openDemo('Rules');
  await context.setOffline(true);
  await pressButton(page, 'Subscribe');
  await expectText(page, 'Subscriptions need a connection');
});

test('subscribed', async ({page, account, openApp}) => {
  await openApp(account);
  await getTab(page, 'Settings').click();
  await pressButton(page, /^Subscription/);
  await pressButton(page, 'Subscribe');
  await expectText(page, 'Thank you');
  await getTab(page, 'Settings').click();
  await pressButton(page, 'Subscription, Active');
  await expectText(page, 'Manage subscription');
});
