import {act, screen} from '@testing-library/react-native';

import {createBackend} from 'dev/backend/createBackend';
import {FakePush} from 'dev/services/FakePush';
import {pressButton} from 'dev/testing/interactions';
import {advanceTime, renderApp} from 'dev/testing/renderApp';

const BANNER_TITLE = 'Notifications are off';
const NEW_TOKEN = 'ExponentPushToken[new]';

const renderWithPush = async (
  fields: Partial<FakePush>,
  backend = createBackend(),
) => {
  const push = Object.assign(new FakePush(), fields);
  return {push, ...(await renderApp({backend, services: {push}}))};
};

describe('the push token', () => {
  it('is registered when the server has another one', async () => {
    const {backend} = await renderWithPush({token: NEW_TOKEN});

    expect(backend.state.settings.pushToken).toBe(NEW_TOKEN);
  });

  it('is not sent again when the server has it', async () => {
    const {backend} = await renderApp();

    expect(backend.getRequests('PATCH /settings')).toEqual([]);
  });

  it('is replaced when the system rotates it', async () => {
    const {backend, services} = await renderApp();

    await act(() => services.push.rotateToken(NEW_TOKEN));
    await advanceTime(100);

    expect(backend.state.settings.pushToken).toBe(NEW_TOKEN);
  });

  it('is removed when the permission is refused', async () => {
    const {backend} = await renderWithPush({permission: 'denied'});

    expect(backend.state.settings.pushToken).toBeNull();
  });

  it('is registered on the next return to the app after a failure', async () => {
    const backend = createBackend();
    backend.setFault('serverError', {route: 'PATCH /settings', count: 1});
    const {reopenApp} = await renderWithPush({token: NEW_TOKEN}, backend);

    await reopenApp();

    expect(backend.state.settings.pushToken).toBe(NEW_TOKEN);
  });
});

describe('the permission banner', () => {
  it('is hidden while the permission is granted', async () => {
    await renderApp();

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  it('is hidden when notifications are off in Settings', async () => {
    const backend = createBackend();
    backend.state.settings.pushEnabled = false;

    await renderWithPush({permission: 'denied'}, backend);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  it('shows the system prompt if it was never answered', async () => {
    await renderWithPush({permission: 'undetermined'});

    await pressButton('Turn on');

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  it('opens the system settings after a refusal', async () => {
    const {push} = await renderWithPush({permission: 'denied'});

    await pressButton('Turn on');

    expect(push.hasOpenedSystemSettings).toBe(true);
  });

  it('disappears once the permission is granted in the system settings', async () => {
    const {push, setAppState} = await renderWithPush({permission: 'denied'});
    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();

    await setAppState('background');
    push.permission = 'granted';
    await setAppState('active');

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });
});
