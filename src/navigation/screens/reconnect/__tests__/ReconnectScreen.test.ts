import {screen} from '@testing-library/react-native';

import {createBackend} from 'dev/backend/createBackend';
import {createMessage} from 'dev/backend/fixtures/messages';
import {AUTHORIZATION_CODES} from 'dev/backend/routes/auth';
import {BackendError} from 'dev/backend/routing';
import {pressButton} from 'dev/testing/interactions';
import {renderApp} from 'dev/testing/renderApp';
import {createRedirect} from 'dev/testing/testAuthSession';

const createRevokedBackend = () => {
  const backend = createBackend();
  backend.state.account.sortingState = 'reconnectRequired';
  backend.state.messages = [
    createMessage({
      subject: 'Your order has shipped',
      intray: 'daily',
      section: 'held',
      heldUntil: '2099-01-01T17:00:00Z',
    }),
  ];
  return backend;
};

const renderReconnect = () => renderApp({backend: createRevokedBackend()});

it('opens when a request reports a revoked grant', async () => {
  const backend = createBackend();
  backend.routes['POST /account/sync'] = () => {
    throw new BackendError(409, 'reconnect_required', 'The grant was revoked.');
  };

  await renderApp({backend});

  expect(
    await screen.findByRole('heading', {name: 'Reconnect Gmail'}),
  ).toBeOnTheScreen();
});

it('lists the held messages', async () => {
  await renderReconnect();

  expect(await screen.findByText('1 email is still waiting')).toBeOnTheScreen();
  expect(screen.getByText('Your order has shipped')).toBeOnTheScreen();
});

it('says where held mail is even if the list fails to load', async () => {
  const backend = createRevokedBackend();
  backend.setFault('serverError', {route: 'GET /messages'});

  await renderApp({backend});

  expect(
    await screen.findByText(/under Triage\/Daily and Triage\/Weekly/),
  ).toBeOnTheScreen();
});

it('returns to Now after reconnecting', async () => {
  await renderReconnect();

  await pressButton('Reconnect Gmail');

  expect(await screen.findByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});

it('refuses another Google account', async () => {
  const {services} = await renderReconnect();
  services.authSession.openSession.mockImplementation(
    createRedirect({code: AUTHORIZATION_CODES.otherAccount}),
  );

  await pressButton('Reconnect Gmail');

  expect(
    screen.getByText('That’s a different Google account'),
  ).toBeOnTheScreen();
});

it('keeps Sign out reachable', async () => {
  await renderReconnect();

  await pressButton('Sign out');

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});

it('warns that deletion cannot return held mail', async () => {
  await renderReconnect();

  await pressButton('Delete account data');

  expect(
    screen.getByText(/Waiting mail can’t be returned to your inbox/),
  ).toBeOnTheScreen();
});
