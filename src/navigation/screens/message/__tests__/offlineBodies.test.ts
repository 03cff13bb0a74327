import {act, fireEvent, screen} from '@testing-library/react-native';

import {createBackend} from 'dev/backend/createBackend';
import {createMessages} from 'dev/backend/fixtures/messages';
import {pressButton} from 'dev/testing/interactions';
import {
  advanceTime,
  readPersistedState,
  renderApp,
} from 'dev/testing/renderApp';
import {listIds} from 'src/helpers/messages';
import {messageOpened} from 'src/redux/bodies/openedMessagesSlice';
import {signedOut} from 'src/redux/sessionSlice';

const PREFETCH_DURATION_MS = 2000;

const renderWithPrefetch = async (backend = createBackend()) => {
  const app = await renderApp({backend});
  await advanceTime(PREFETCH_DURATION_MS);
  return app;
};

it('shows an unread Now body offline after a restart', async () => {
  const {setOnline, restartApp} = await renderWithPrefetch();
  await setOnline(false);
  await restartApp();

  await pressButton(/Lease renewal/);

  expect(screen.getByText(/The landlord agreed/)).toBeOnTheScreen();
});

it('shows a previously opened body offline after a restart', async () => {
  const {setOnline, restartApp} = await renderWithPrefetch();
  await pressButton(/Q1 budget/);
  await setOnline(false);
  await restartApp();
  await advanceTime(PREFETCH_DURATION_MS);

  await pressButton(/Q1 budget/);

  expect(screen.getByText(/<p>Approved/)).toBeOnTheScreen();
});

it('loads a body that is not stored when the connection returns', async () => {
  const {setOnline} = await renderWithPrefetch();
  await setOnline(false);
  await pressButton(/Q1 budget/);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await setOnline(true);

  expect(await screen.findByText(/<p>Approved/)).toBeOnTheScreen();
});

describe('touching a row', () => {
  const touchRow = async (name: RegExp) => {
    await fireEvent(screen.getByRole('button', {name}), 'pressIn');
    await advanceTime(50);
  };

  it('reads its stored body before the tap ends', async () => {
    const {services} = await renderWithPrefetch();
    await touchRow(/Lease renewal/);
    const getItem = jest.spyOn(services.bodyStorage, 'getItem');

    await fireEvent.press(screen.getByRole('button', {name: /Lease renewal/}));

    expect(screen.getByText(/The landlord agreed/)).toBeOnTheScreen();
    expect(getItem).not.toHaveBeenCalled();
  });

  it('does not download a body that is not stored', async () => {
    const {backend} = await renderWithPrefetch();

    await touchRow(/Q1 budget/);

    expect(backend.getRequests('GET /messages/:id')).not.toContainEqual(
      expect.objectContaining({params: {id: 'budget'}}),
    );
  });
});

it('stores only the newest 20 unread Now bodies', async () => {
  const backend = createBackend();
  backend.state.messages = createMessages(22);

  const {services} = await renderWithPrefetch(backend);

  expect(await services.bodyStorage.listKeys()).toEqual(
    listIds(createMessages(20)),
  );
});

it('stores only the last 20 opened bodies', async () => {
  const backend = createBackend();
  backend.state.messages = createMessages(22, {unread: false});
  const {services, getStore} = await renderWithPrefetch(backend);
  const messageIds = listIds(backend.state.messages);

  await act(() =>
    messageIds.forEach(id => getStore().dispatch(messageOpened(id))),
  );
  await advanceTime(PREFETCH_DURATION_MS);

  expect(new Set(await services.bodyStorage.listKeys())).toEqual(
    new Set(messageIds.slice(2)),
  );
});

it('keeps bodies out of the persisted state', async () => {
  await renderWithPrefetch();
  await pressButton(/Lease renewal/);

  expect(await readPersistedState()).not.toContain('The landlord agreed');
});

it('deletes the bodies and the downloads at sign-out', async () => {
  const {services, getStore} = await renderWithPrefetch();

  await act(() => void getStore().dispatch(signedOut()));

  expect(await services.bodyStorage.listKeys()).toEqual([]);
  expect(services.fileSharing.deleteDownloads).toHaveBeenCalled();
});
