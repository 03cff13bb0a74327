import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen} from '@testing-library/react-native';

import {listArchivedIds, swipeRow} from 'dev/testing/mail';
import {
  advanceTime,
  readPersistedState,
  renderApp,
} from 'dev/testing/renderApp';

import {queueMessageChange} from '../mail/queueThunks';

it('persists a change in the background without waiting for a timer', async () => {
  const {getStore, setOnline, setAppState} = await renderApp();
  await setOnline(false);
  await act(() =>
    getStore().dispatch(queueMessageChange(['bank'], {archived: true})),
  );

  await setAppState('background');

  expect(await readPersistedState()).toMatch(/pendingActions.+kind\W+archive/);
});

describe('a background launch before the first unlock', () => {
  const LOCK_ERROR = new Error('User interaction is not allowed.');

  it('does not end the session', async () => {
    const {services, setAppState, restartApp} = await renderApp();
    await setAppState('background');
    const readToken = jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValue(LOCK_ERROR);
    await restartApp();

    readToken.mockRestore();
    await setAppState('active');

    expect(await screen.findByRole('heading', {name: 'Now'})).toBeOnTheScreen();
  });

  it('does not overwrite the queued actions', async () => {
    const {backend, setOnline, setAppState, restartApp} = await renderApp();
    await setOnline(false);
    await swipeRow('bank', 'right');
    await setAppState('background');
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(LOCK_ERROR);
    await restartApp();

    await setAppState('active');
    await setOnline(true);
    await advanceTime(500);

    expect(listArchivedIds(backend)).toContain('bank');
  });
});
