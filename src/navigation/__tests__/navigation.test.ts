import {act, screen} from '@testing-library/react-native';

import {createBackend} from 'dev/backend/createBackend';
import {createMessage} from 'dev/backend/fixtures/messages';
import {openTab, pressButton} from 'dev/testing/interactions';
import {renderApp} from 'dev/testing/renderApp';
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

it('offers a retry when the account fails to load', async () => {
  const backend = createBackend();
  backend.setFault('serverError', {route: 'GET /account', count: 1});
  await renderApp({backend});
  await screen.findByText('Your account didn’t load');

  await pressButton('Try again');

  expect(await screen.findByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});

it('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const {services} = await renderApp();
  services.locale.uses24HourClock.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await openTab('Settings');
  await screen.findByRole('heading', {name: 'Something went wrong'});
  services.locale.uses24HourClock.mockReturnValue(true);
  consoleError.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});
