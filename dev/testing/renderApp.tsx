import AsyncStorage from '@react-native-async-storage/async-storage';
import {clearAllListeners} from '@reduxjs/toolkit';
import {act, render, userEvent} from '@testing-library/react-native';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
} from 'react-native-reanimated';

import {type Backend, createBackend} from 'dev/backend/createBackend';
import {SESSION_TOKEN} from 'dev/backend/routes/auth';
import {devConfig} from 'dev/devConfig';
import App from 'src/App';
import {createAppStore} from 'src/redux/store';

import {type TestServices, createTestServices} from './createTestServices';
import {simulateAppState, simulateNetwork} from './simulateDevice';

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

type RenderAppOptions = {
  backend?: Backend;
  services?: Partial<TestServices>;
  signedIn?: boolean;
};

export const PERSISTED_STATE_KEY = 'persist:stillpost';

// Long enough for in-memory requests and for redux-persist's write interval.
const FLUSH_DURATION_MS = 100;

// @gorhom/bottom-sheet causes a dependency-array warning on each render.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

let launchCount = 0;

/** Advances Jest's fake timers and renders the resulting updates. */
export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const readPersistedState = async () =>
  (await AsyncStorage.getItem(PERSISTED_STATE_KEY)) ?? '';

const launchApp = async (
  services: TestServices,
  sendRequest: Backend['handleRequest'],
) => {
  // Each launch has its own host, so that a terminated one gets no responses.
  launchCount += 1;
  const config = {...devConfig, apiUrl: `http://launch-${launchCount}.test`};
  globalThis.fetch = (input, init) => {
    const request = input instanceof Request ? input : new Request(input, init);
    return request.url.startsWith(config.apiUrl)
      ? sendRequest(request)
      : new Promise(() => {});
  };

  const store = createAppStore({config, services});
  const {unmount} = await render(
    <App config={config} services={services} store={store} />,
  );
  // The first pass loads the account; the second, the first screen's data.
  await advanceTime(FLUSH_DURATION_MS);
  await advanceTime(FLUSH_DURATION_MS);

  const terminateApp = async () => {
    await advanceTime(FLUSH_DURATION_MS);
    await unmount();
    store.dispatch(clearAllListeners());
  };
  return {store, terminateApp};
};

/** Renders a fresh install of the whole app on the in-memory backend. */
export const renderApp = async ({
  backend = createBackend(),
  services: serviceOverrides,
  signedIn = true,
}: RenderAppOptions = {}) => {
  const services = {...createTestServices(), ...serviceOverrides};
  const {isOnline, setOnline} = simulateNetwork();
  const {setAppState} = simulateAppState();
  const sendRequest = (request: Request) =>
    isOnline()
      ? backend.handleRequest(request)
      : Promise.reject(new TypeError('Network request failed'));

  // The previous test's store may still have a write scheduled.
  await advanceTime(FLUSH_DURATION_MS);
  await AsyncStorage.clear();
  if (signedIn) {
    await services.secureStorage.setItem('sessionToken', SESSION_TOKEN);
  }
  let launch = await launchApp(services, sendRequest);

  return {
    backend,
    services,
    user: userEvent.setup(),
    setOnline,
    setAppState,
    getStore: () => launch.store,
    reopenApp: async () => {
      await setAppState('background');
      await setAppState('active');
      await advanceTime(FLUSH_DURATION_MS);
    },
    /** Keeps storage, the backend and the network state, as a cold start does. */
    restartApp: async () => {
      await launch.terminateApp();
      launch = await launchApp(services, sendRequest);
    },
  };
};
