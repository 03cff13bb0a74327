import type {WeekInsights} from 'src/apis/generatedApi';

import {expectLoading, expectText, pressButton, test} from './support';

const WEEK_PATH = '/insights/week';

test.describe('after two weeks', () => {
  test.beforeEach(({openDemo}) => openDemo('Rules'));

  test('summary', async ({page}) => {
    await pressButton(page, 'Your week');
    await expectText(page, 'interruptions avoided');
  });

  test('nothing to adjust', async ({page, interceptor}) => {
    await interceptor.overrideFields<WeekInsights>(WEEK_PATH, {
      unopenedSenders: [],
      earlyOpenedSenders: [],
    });
    await pressButton(page, 'Your week');
    await expectText(page, 'Nothing to adjust');
  });

  test('loading', async ({page, interceptor}) => {
    await interceptor.stallRequests(WEEK_PATH);
    await pressButton(page, 'Your week');
    await expectLoading(page);
  });

  test('error', async ({page, interceptor}) => {
    await interceptor.failRequests(WEEK_PATH);
    await pressButton(page, 'Your week');
    await expectText(page, 'Try again');
  });

  test('offline', async ({page, context}) => {
    await context.setOffline(true);
    await pressButton(page, 'Your week');
    await expectText(page, 'You’re offline');
  });
});

test('empty', async ({page, openNewDemo}) => {
  await openNewDemo('Rules');
  await pressButton(page, 'Your week');
  await expectText(page, 'Nothing sorted this week');
});
