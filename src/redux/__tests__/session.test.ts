import {act, screen, waitFor} from '@testing-library/react-native';

import {SESSION_TOKEN} from 'dev/backend/routes/auth';
import {pressButton} from 'dev/testing/interactions';
import {
  advanceTime,
  readPersistedState,
  renderApp,
} from 'dev/testing/renderApp';

import {queueMessageChange} from '../mail/queueThunks';
import {signedOut} from '../sessionSlice';

/** The session expires while one archive action is queued. */
const renderExpiredSession = async () => {
  const app = await renderApp();
  const messageIds = app.backend.state.messages.slice(0, 1).map(({id}) => id);
  app.backend.setFault('unauthorized');
  await act(
    () =>
      void app
        .getStore()
        .dispatch(queueMessageChange(messageIds, {archived: true})),
  );
  await screen.findByText('You’ve been signed out');
  app.backend.clearFaults();
  app.backend.requests.length = 0;
  return app;
};

it('persists the account without the session token', async () => {
  const {backend} = await renderApp();

  const persistedState = await readPersistedState();

  expect(persistedState).toContain(backend.state.account.id);
  expect(persistedState).not.toContain(SESSION_TOKEN);
});

it('starts offline from the persisted account', async () => {
  const {setOnline, restartApp} = await renderApp();

  await setOnline(false);
  await restartApp();

  expect(screen.getByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});

it('stays signed in after a restart that follows sign-in', async () => {
  const {restartApp} = await renderApp({signedIn: false});
  await pressButton('Connect Gmail');

  await restartApp();

  expect(screen.getByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});

it('opens Welcome when secure storage is unreadable', async () => {
  const {services, restartApp} = await renderApp();
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Decryption failed'));

  await restartApp();

  expect(screen.getByText('Connect Gmail')).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('deletes the stored token', async () => {
    const {services, getStore} = await renderApp();

    await act(() => getStore().dispatch(signedOut()));

    expect(await services.secureStorage.getItem('sessionToken')).toBeNull();
  });

  it('leaves no mail address in the persisted state', async () => {
    const {getStore} = await renderApp();

    await act(() => getStore().dispatch(signedOut()));
    await advanceTime(100);

    expect(await readPersistedState()).not.toContain('@');
  });
});

describe('an expired session', () => {
  it('replays queued actions after the same account signs in', async () => {
    const {backend, restartApp} = await renderExpiredSession();
    await restartApp();

    await pressButton('Connect Gmail');

    await waitFor(() => expect(backend.state.messages[0]?.archived).toBe(true));
  });

  it('discards queued actions when another account signs in', async () => {
    const {backend} = await renderExpiredSession();
    backend.state.account.id = 'another-account-id';

    await pressButton('Connect Gmail');
    await screen.findByRole('heading', {name: 'Now'});
    await advanceTime(5000);

    expect(backend.getRequests('PATCH /messages/:id')).toEqual([]);
  });
});
