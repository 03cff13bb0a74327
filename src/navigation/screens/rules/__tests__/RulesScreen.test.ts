import {fireEvent, screen} from '@testing-library/react-native';
import {uniq} from 'es-toolkit';

import {createBackend} from 'dev/backend/createBackend';
import {createRule} from 'dev/backend/fixtures/rules';
import {
  openTab,
  pressButton,
  renderTab,
  toggleSwitch,
} from 'dev/testing/interactions';
import {advanceTime, renderApp} from 'dev/testing/renderApp';
import {createBackendWithoutRules} from 'dev/testing/ruleBackends';
import * as ruleSummary from 'src/helpers/ruleSummary';

const BANK_ROW_NAME = 'Bank, From harbor-bank.test, to Now';

const getBankSwitch = () => screen.getByRole('switch', {name: 'Bank'});

const moveBankRule = async (actionName: 'moveUp' | 'moveDown') => {
  await fireEvent(
    screen.getByRole('button', {name: BANK_ROW_NAME}),
    'accessibilityAction',
    {nativeEvent: {actionName}},
  );
  await advanceTime(100);
};

describe('the list', () => {
  it('summarises a rule with the names of its Gmail labels', async () => {
    await renderTab('Rules');

    expect(
      await screen.findByText('Promotions or Social in Gmail'),
    ).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderTab('Rules', createBackendWithoutRules());

    expect(screen.getByText('No rules yet.')).toBeOnTheScreen();
  });

  it('loads on retry after an error', async () => {
    const backend = createBackend();
    backend.setFault('serverError', {route: 'GET /rules'});
    await renderTab('Rules', backend);
    backend.clearFaults();

    await pressButton('Try again');

    expect(getBankSwitch()).toBeOnTheScreen();
  });

  it('says that sorting continues while offline', async () => {
    const {setOnline} = await renderApp();
    await setOnline(false);

    await openTab('Rules');

    expect(screen.getByText(/Sorting carries on/)).toBeOnTheScreen();
  });
});

describe('a toggle', () => {
  it('is saved', async () => {
    const {backend} = await renderTab('Rules');

    await toggleSwitch('Bank');

    expect(backend.state.rules[1]).toMatchObject({
      name: 'Bank',
      enabled: false,
    });
  });

  it('re-renders no other row', async () => {
    await renderTab('Rules');
    // A row formats its summary once in each render.
    const summarySpy = jest.spyOn(ruleSummary, 'formatRuleSummary');

    await toggleSwitch('Bank');

    const renderedRules = uniq(summarySpy.mock.calls.map(([rule]) => rule));
    expect(renderedRules).toMatchObject([{name: 'Bank'}]);
  });

  it('changes before the server responds', async () => {
    const {backend} = await renderTab('Rules');
    backend.setFault('timeout', {route: 'PATCH /rules/:id'});

    await toggleSwitch('Bank');

    expect(getBankSwitch()).not.toBeChecked();
  });

  it('rolls back with a notice when it cannot be saved', async () => {
    const {setOnline} = await renderTab('Rules');
    await setOnline(false);

    await toggleSwitch('Bank');

    expect(getBankSwitch()).toBeChecked();
    expect(screen.getByText(/^Not saved\. No connection/)).toBeOnTheScreen();
  });
});

describe('reordering with a screen reader', () => {
  it.each([
    ['moveUp', ['bank', 'codes', 'tools', 'promotions']],
    ['moveDown', ['codes', 'tools', 'bank', 'promotions']],
  ] as const)('saves the order after %s', async (actionName, expectedIds) => {
    const {backend} = await renderTab('Rules');

    await moveBankRule(actionName);

    expect(backend.state.rules.map(({id}) => id)).toEqual(expectedIds);
  });

  it('restores the order when it cannot be saved', async () => {
    const {setOnline} = await renderTab('Rules');
    await setOnline(false);

    await moveBankRule('moveUp');

    expect(screen.getAllByRole('switch')[1]).toHaveAccessibleName('Bank');
  });
});

describe('enabling the first rule', () => {
  const enableFirstRule = async () => {
    const backend = createBackendWithoutRules();
    backend.state.rules = [createRule({enabled: false})];
    await renderTab('Rules', backend);
    await toggleSwitch('Bank');
    return backend;
  };

  it('says where mail will wait', async () => {
    await enableFirstRule();

    expect(
      screen.getByText(/will wait outside your Gmail inbox/),
    ).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    const backend = await enableFirstRule();

    await pressButton('Cancel');

    expect(backend.state.rules).toMatchObject([{enabled: false}]);
  });

  it('adds the Sign-in codes preset on request', async () => {
    const backend = await enableFirstRule();

    await pressButton('Start sorting');
    await pressButton('Send codes to Now');

    expect(backend.state.rules).toMatchObject([
      {name: 'Bank', enabled: true},
      {name: 'Sign-in codes'},
    ]);
  });
});
