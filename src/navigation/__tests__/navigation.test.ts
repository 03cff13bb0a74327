import {act, fireEvent, screen} from '@testing-library/react-native';

import {createBackend} from 'dev/backend/createBackend';
import {createMessage} from 'dev/backend/fixtures/messages';
import {pressButton} from 'dev/testing/interactions';
import {advanceTime, renderApp} from 'dev/testing/renderApp';
import {queueMessageChange} from 'src/redux/mail/queueThunks';

it('applies pending actions to a tab’s unread count', async () => {
  const backend = createBackend();
  backend.state.messages = ['first', 'second'].map(id =>
    createMessage({id, intray: 'now', unread: true}),
  );
  const {getStore, setOnline} = await renderApp({backend});
  await screen.findByLabelText('Now, 2 unread');
  await setOnline(false);

  await act(
    () =>
      void getStore().dispatch(queueMessageChange(['first'], {archived: true})),
  );

  expect(screen.getByLabelText('Now, 1 unread')).toBeOnTheScreen();
});

describe('touching a tab', () => {
  const touchRulesTab = async () => {
    const app = await renderApp();
    await fireEvent(screen.getByTestId('tab-Rules'), 'pressIn');
    await advanceTime(50);
    return app;
  };

  it('loads its screen before the tap ends', async () => {
    const {backend} = await touchRulesTab();

    expect(backend.getRequests('GET /rules')).toHaveLength(1);
  });

  it('keeps the current tab in view', async () => {
    await touchRulesTab();

    expect(screen.getByRole('heading', {name: 'Now'})).toBeOnTheScreen();
    expect(screen.queryByRole('heading', {name: 'Rules'})).toBeNull();
  });
});

it('offers a retry when the account fails to load', async () => {
  const backend = createBackend();
  backend.setFault('serverError', {route: 'GET /account', count: 1});
  await renderApp({backend});
  await screen.findByText('Your account didn’t load');

  await pressButton('Try again');

  expect(await screen.findByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});

describe('a render error', () => {
  beforeEach(async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const HtmlView = () => {
      throw new Error('Render failed');
    };
    await renderApp({services: {HtmlView}});
    await pressButton(/Lease renewal/);
    await screen.findByRole('heading', {name: 'Something went wrong'});
    consoleError.mockRestore();
  });

  it('is recovered from by trying again', async () => {
    await pressButton('Try again');

    expect(await screen.findByRole('heading', {name: 'Now'})).toBeOnTheScreen();
  });

  it('is recovered from by signing out', async () => {
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByText('Connect Gmail')).toBeOnTheScreen();
  });
});
