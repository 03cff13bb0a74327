import {advanceTime, renderApp} from 'dev/testing/renderApp';
import {REQUEST_TIMEOUT_MS} from 'src/apis/baseApi';

import {selectSettings} from '../accountSlice';
import {selectIsOnline} from '../connectionSlice';

const renderAfterTimeout = async () => {
  const app = await renderApp();
  app.backend.setFault('timeout');
  await app.setAppState('background');
  await app.setAppState('active');
  await advanceTime(REQUEST_TIMEOUT_MS + 100);
  return app;
};

it('goes offline when a request times out', async () => {
  const {getStore} = await renderAfterTimeout();

  expect(selectIsOnline(getStore().getState())).toBe(false);
});

it('goes online when the server recovers, without a NetInfo event', async () => {
  const {backend, getStore} = await renderAfterTimeout();

  backend.clearFaults();
  await advanceTime(5000);

  expect(selectIsOnline(getStore().getState())).toBe(true);
});

it('refetches when the network returns', async () => {
  const {backend, getStore, setOnline} = await renderApp();
  await setOnline(false);
  backend.state.settings.dailyReleaseTime = '08:00';

  await setOnline(true);
  await advanceTime(100);

  expect(selectSettings(getStore().getState())?.dailyReleaseTime).toBe('08:00');
});

it('syncs the mailbox at launch and on each return to the foreground', async () => {
  const {backend, reopenApp} = await renderApp();

  await reopenApp();

  expect(backend.getRequests('POST /account/sync')).toHaveLength(2);
});

it('sends no request while in the background', async () => {
  const {backend, setAppState} = await renderApp();
  await advanceTime(1000);
  await setAppState('background');
  backend.requests.length = 0;

  await advanceTime(60_000);

  expect(backend.requests).toEqual([]);
});
