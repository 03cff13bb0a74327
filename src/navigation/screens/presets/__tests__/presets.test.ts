import {screen} from '@testing-library/react-native';

import {createPresetPreview} from 'dev/backend/fixtures/rules';
import {openTab, pressButton, toggleSwitch} from 'dev/testing/interactions';
import {renderApp} from 'dev/testing/renderApp';
import {createBackendWithoutRules} from 'dev/testing/ruleBackends';

const CARD_TITLE = 'Start with these rules';

const createBackendWithEmptyNow = () => {
  const backend = createBackendWithoutRules();
  backend.state.messages = backend.state.messages.filter(
    message => message.intray !== 'now',
  );
  return backend;
};

const renderCard = async (backend = createBackendWithEmptyNow()) => {
  const app = await renderApp({backend});
  await screen.findByText('Now 58');
  return app;
};

describe('the card in Now', () => {
  it('compares notifications with and without the rules', async () => {
    await renderCard();

    expect(
      screen.getByText(
        'In the last 30 days they would have notified you 58 times instead of 412, and caught 31 of the 33 emails you answered.',
      ),
    ).toBeOnTheScreen();
  });

  it('updates as mail is imported', async () => {
    const backend = createBackendWithEmptyNow();
    backend.state.account.importProgress = {
      importedCount: 412,
      totalCount: 900,
      isComplete: false,
    };
    await renderCard(backend);

    backend.routes['POST /rules/presets/preview'] = () =>
      createPresetPreview({messageCount: 900});
    backend.state.account.importProgress = {
      importedCount: 900,
      totalCount: 900,
      isComplete: true,
    };

    expect(
      await screen.findByText('58 times instead of 900'),
    ).toBeOnTheScreen();
  });

  it('lists the missed emails after one tap', async () => {
    await renderCard();

    await pressButton('See the 2 they would have missed');

    expect(screen.getByText('Your hold is ready')).toBeOnTheScreen();
  });

  it('accepts the selected presets and senders', async () => {
    const {backend, user} = await renderCard();

    await toggleSwitch('People I write to');
    await user.press(screen.getByRole('checkbox', {name: 'Oakfield School'}));
    await pressButton('Start sorting');

    expect(backend.getRequests('POST /rules/presets')).toMatchObject([
      {
        body: {
          presetKeys: ['signInCodes', 'repliesToMe', 'promotionsAndSocial'],
          senderAddresses: ['office@oakfield.test'],
        },
      },
    ]);
  });

  it('disappears once sorting has started', async () => {
    await renderCard();

    await pressButton('Start sorting');

    expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();
  });

  it('reports a failed acceptance', async () => {
    const {backend} = await renderCard();
    backend.setFault('serverError', {route: 'POST /rules/presets'});

    await pressButton('Start sorting');

    expect(screen.getByText(/^Not saved\./)).toBeOnTheScreen();
  });

  it('stays hidden after a restart', async () => {
    const {restartApp} = await renderCard();

    await pressButton('Hide preset rules');
    await restartApp();

    expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();
  });
});

describe('when Now has mail', () => {
  beforeEach(async () => {
    await renderApp({backend: createBackendWithoutRules()});
    await screen.findByText('Harbor Bank');
  });

  it('leaves out the card', () => {
    expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();
  });

  it('opens the presets from a banner', async () => {
    await pressButton('Start sorting with preset rules');

    expect(
      screen.getByRole('heading', {name: 'Preset rules'}),
    ).toBeOnTheScreen();
  });
});

describe('the Presets screen', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Rules');
    await pressButton(/Preset rules/);
  });

  it('marks the presets that are already rules', () => {
    expect(screen.getAllByText('Added')).toHaveLength(2);
  });

  it('adds the others to My rules', async () => {
    await pressButton('Add to my rules');

    expect(
      await screen.findByText('In a thread I replied to'),
    ).toBeOnTheScreen();
  });
});
