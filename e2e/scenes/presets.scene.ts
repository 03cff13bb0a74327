import type {Account} from 'src/apis/generatedApi';

import {
  ACCOUNT_PATHS,
  expectLoading,
  expectSheet,
  expectText,
  pressButton,
  test,
} from './support';

test('card', async ({page, openNewDemo}) => {
  await openNewDemo('Now');
  await expectText(page, 'instead of');
});

test('banner', async ({page, interceptor, openDemo}) => {
  await interceptor.overrideFields<Account>(ACCOUNT_PATHS, {
    sortingState: 'noRules',
  });
  await openDemo('Now');
  await expectText(page, 'Start sorting with preset rules');
});

test('missed mail sheet', async ({page, openNewDemo}) => {
  await openNewDemo('Now');
  await pressButton(page, /they would have missed/);
  await expectSheet(page, 'they would have missed');
});

test('screen', async ({page, openDemo}) => {
  await openDemo('Rules');
  await pressButton(page, 'Preset rules');
  await expectText(page, 'instead of');
});

test('loading', async ({page, interceptor, openNewDemo}) => {
  await interceptor.stallRequests('/rules/presets');
  await openNewDemo('Now');
  await expectLoading(page);
});

test('error', async ({page, interceptor, openDemo}) => {
  await interceptor.failRequests('/rules/presets');
  await openDemo('Rules');
  await pressButton(page, 'Preset rules');
  await expectText(page, 'Try again');
});
