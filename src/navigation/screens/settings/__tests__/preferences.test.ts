import {screen, userEvent} from '@testing-library/react-native';

import {createBackend} from 'dev/backend/createBackend';
import {
  fillField,
  pressButton,
  renderTab,
  toggleSwitch,
} from 'dev/testing/interactions';
import {advanceTime} from 'dev/testing/renderApp';
import type {Settings} from 'src/apis/generatedApi';

const renderSettings = (settings: Partial<Settings> = {}) => {
  const backend = createBackend();
  Object.assign(backend.state.settings, settings);
  return renderTab('Settings', backend);
};

const getSwitch = (name: string) => screen.getByRole('switch', {name});

describe('release times', () => {
  it('saves the daily time', async () => {
    const {backend} = await renderSettings();

    await pressButton(/^Daily release/);
    await fillField('Daily release time', '08:30');
    await pressButton('Save');

    expect(backend.state.settings.dailyReleaseTime).toBe('08:30');
  });

  it('sends nothing while a time is being picked', async () => {
    const {backend} = await renderSettings();

    await pressButton(/^Daily release/);
    await fillField('Daily release time', '08:30');
    await advanceTime(1000);

    expect(backend.state.settings.dailyReleaseTime).toBe('17:00');
  });

  it('shows the saved weekly day and time', async () => {
    await renderSettings();

    await pressButton(/^Weekly release/);
    await userEvent.press(screen.getByRole('radio', {name: 'Sunday'}));
    await fillField('Weekly release time', '09:00');
    await pressButton('Save');

    expect(screen.getByText('Sun 09:00')).toBeOnTheScreen();
  });

  it('offers no fourth extra time', async () => {
    await renderSettings({extraDailyReleaseTimes: ['09:00', '12:00']});

    await pressButton(/^Daily release/);
    await pressButton('Add another time');

    expect(screen.queryByText('Add another time')).not.toBeOnTheScreen();
  });

  it('removes an extra time', async () => {
    const {backend} = await renderSettings({
      extraDailyReleaseTimes: ['09:00', '12:00'],
    });

    await pressButton(/^Daily release/);
    await pressButton('Remove extra time 1');
    await pressButton('Save');

    expect(backend.state.settings.extraDailyReleaseTimes).toEqual(['12:00']);
  });

  it('drops an extra time that repeats the daily time', async () => {
    const {backend} = await renderSettings({extraDailyReleaseTimes: ['09:00']});

    await pressButton(/^Daily release/);
    await fillField('Extra release time 1', '17:00');
    await pressButton('Save');

    expect(backend.state.settings.extraDailyReleaseTimes).toEqual([]);
  });

  it('follows the device’s 12-hour clock', async () => {
    const {services, setAppState} = await renderSettings();
    await setAppState('background');
    services.locale.uses24HourClock.mockReturnValue(false);

    await setAppState('active');

    expect(screen.getByText('Fri 5:00 PM')).toBeOnTheScreen();
  });

  it('saves the new timezone when the app returns to the foreground', async () => {
    const {backend, services, setAppState} = await renderSettings();

    await setAppState('background');
    services.locale.getTimezone.mockReturnValue('Asia/Tokyo');
    await setAppState('active');
    await advanceTime(100);

    expect(backend.state.settings.timezone).toBe('Asia/Tokyo');
  });
});

it('saves the unmatched intray', async () => {
  const {backend} = await renderSettings();

  await pressButton(/^Unmatched mail/);
  await pressButton(/^Weekly, Waits/);

  expect(backend.state.settings.unmatchedIntray).toBe('weekly');
});

describe('notifications', () => {
  it('turns notifications off', async () => {
    const {backend} = await renderSettings();

    await toggleSwitch('Notifications');

    expect(backend.state.settings.pushEnabled).toBe(false);
  });

  it('hides the sender and subject', async () => {
    const {backend} = await renderSettings();

    await toggleSwitch('Hide sender and subject');

    expect(backend.state.settings.hidePushContent).toBe(true);
  });

  it('turns quiet hours on when a time is picked', async () => {
    const {backend} = await renderSettings();

    await pressButton(/^Quiet hours/);
    await fillField('Quiet hours start', '21:30');
    await pressButton('Save');

    expect(backend.state.settings).toMatchObject({
      quietHoursEnabled: true,
      quietHoursStart: '21:30',
    });
  });
});

describe('saving', () => {
  it('shows a change before the server responds', async () => {
    const {backend} = await renderSettings();
    backend.setFault('timeout', {route: 'PATCH /settings'});

    await toggleSwitch('Hide sender and subject');

    expect(getSwitch('Hide sender and subject')).toBeChecked();
  });

  it('reverts a rejected change and says so', async () => {
    const {backend} = await renderSettings();
    backend.setFault('rateLimited', {route: 'PATCH /settings'});

    await toggleSwitch('Hide sender and subject');

    expect(getSwitch('Hide sender and subject')).not.toBeChecked();
    expect(
      screen.getByText(/^Not saved\. Too many attempts/),
    ).toBeOnTheScreen();
  });
});
