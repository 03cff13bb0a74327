import {expectLoading, expectText, getTab, test} from './support';

test('suggestions', async ({page, openDemo}) => {
  await openDemo('Rules');
  await expectText(page, 'Would have matched');
});

test('list', async ({page, interceptor, openDemo}) => {
  await interceptor.overrideFields('/suggestions', {items: []});
  await openDemo('Rules');
  await expectText(page, 'My rules');
});

test('empty', async ({page, openNewDemo}) => {
  await openNewDemo('Rules');
  await expectText(page, 'No rules yet.');
});

test('loading', async ({page, interceptor, openDemo}) => {
  await interceptor.stallRequests('/rules|/suggestions');
  await openDemo('Rules');
  await expectLoading(page);
});

test('error', async ({page, interceptor, openDemo}) => {
  await interceptor.failRequests('/rules|/suggestions');
  await openDemo('Rules');
  await expectText(page, 'Try again');
});

test('offline', async ({page, context, openDemo}) => {
  await openDemo('Now');
  await context.setOffline(true);
  await getTab(page, 'Rules').click();
  await expectText(page, 'You’re offline');
});
