import {screen} from '@testing-library/react-native';

import {createBackend} from 'dev/backend/createBackend';
import {createWeekInsights} from 'dev/backend/fixtures/insights';
import {pressButton, renderTab} from 'dev/testing/interactions';
import type {WeekInsights} from 'src/apis/generatedApi';

const WEEK_ROUTE = 'GET /insights/week';

const createWeekBackend = (overrides: Partial<WeekInsights>) => {
  const backend = createBackend();
  backend.routes[WEEK_ROUTE] = () => createWeekInsights(overrides);
  return backend;
};

const renderYourWeek = async (backend = createBackend()) => {
  const app = await renderTab('Rules', backend);
  await pressButton('Your week');
  return app;
};

describe('YourWeekScreen', () => {
  it('states the interruptions avoided', async () => {
    await renderYourWeek();

    expect(screen.getByText('86')).toBeOnTheScreen();
    expect(
      screen.getByText('interruptions avoided, out of 104 emails'),
    ).toBeOnTheScreen();
  });

  it('describes each bar of the chart to screen readers', async () => {
    const days = [{date: '2027-01-08', totals: {now: 4, daily: 8, weekly: 0}}];

    await renderYourWeek(createWeekBackend({days}));

    expect(
      screen.getByLabelText('Friday: 4 in Now, 8 in Daily, 0 in Weekly'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['To Daily: Facilities Desk', 'desk@office.test', 'daily'],
    ['To Now: City Library', 'holds@library.test', 'now'],
  ])(
    'creates a rule with one tap on "%s"',
    async (buttonName, value, targetIntray) => {
      const {backend} = await renderYourWeek();

      await pressButton(buttonName);

      expect(backend.state.rules.at(-1)).toMatchObject({
        conditions: [{field: 'fromAddress', value}],
        targetIntray,
      });
    },
  );

  it('deletes the rule on Undo after its row is gone', async () => {
    const {backend} = await renderYourWeek();
    const expectedRules = backend.state.rules;
    backend.routes[WEEK_ROUTE] = () =>
      createWeekInsights({unopenedSenders: []});
    await pressButton('To Daily: Facilities Desk');

    await pressButton('Undo');

    expect(backend.state.rules).toEqual(expectedRules);
  });

  it('reports a rule that was not saved', async () => {
    const {setOnline} = await renderYourWeek();
    await setOnline(false);

    await pressButton('To Daily: Facilities Desk');

    expect(screen.getByText(/^Rule not added/)).toBeOnTheScreen();
  });

  it('explains a week without sorted mail', async () => {
    await renderYourWeek(createWeekBackend({messageCount: 0}));

    expect(screen.getByText('Nothing sorted this week.')).toBeOnTheScreen();
  });

  it('retries after a failed load', async () => {
    const backend = createBackend();
    backend.setFault('serverError', {route: WEEK_ROUTE, count: 1});
    await renderYourWeek(backend);

    await pressButton('Try again');

    expect(screen.getByText('86')).toBeOnTheScreen();
  });
});
