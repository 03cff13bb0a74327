import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import {Platform} from 'react-native';

import {nativePush} from '../nativePush';

// The Android preset lacks the native modules that automatic mocking would load.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {LOW: 4, DEFAULT: 5, HIGH: 6},
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));

const library = jest.mocked(Notifications);
const MESSAGE_DATA = {kind: 'message', messageId: 'm1'};

const createNotification = (content: object) =>
  ({
    date: 1,
    request: {identifier: 'n1', trigger: null, content},
  }) as Notifications.Notification;

const createResponse = (
  actionIdentifier: string,
  content: object = {data: MESSAGE_DATA},
) => ({
  actionIdentifier,
  notification: createNotification(content),
});

const registerHandlers = () => {
  const handlers = {
    onPush: jest.fn().mockResolvedValue(undefined),
    onResponse: jest.fn().mockResolvedValue(undefined),
  };
  nativePush.registerHandlers(handlers);
  return handlers;
};

const runBackgroundTask = (data: object) =>
  jest.mocked(TaskManager.defineTask).mock.lastCall?.[1]({
    data,
    error: null,
    executionInfo: {eventId: '1', taskName: 'task'},
  });

beforeEach(() => {
  library.getExpoPushTokenAsync.mockResolvedValue({
    type: 'expo',
    data: 'ExponentPushToken[phone]',
  });
});

describe('permission and token', () => {
  it.each([
    [{granted: true, canAskAgain: true}, 'granted'],
    [{granted: false, canAskAgain: true}, 'undetermined'],
    [{granted: false, canAskAgain: false}, 'denied'],
  ])('maps %j to %s', async (status, expectedPermission) => {
    library.requestPermissionsAsync.mockResolvedValue(
      status as Notifications.NotificationPermissionsStatus,
    );

    expect(await nativePush.requestPermission()).toBe(expectedPermission);
  });

  it('creates the channels that the server names, on Android only', async () => {
    await nativePush.getToken();

    const channelIds = library.setNotificationChannelAsync.mock.calls.map(
      ([id]) => id,
    );
    expect(channelIds).toEqual(
      Platform.OS === 'android'
        ? ['now', 'summary-updates', 'releases', 'account']
        : [],
    );
  });

  it('registers message actions that do not open the app', async () => {
    await nativePush.getToken();

    expect(library.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
      'message',
      [
        {buttonTitle: 'Archive', options: {opensAppToForeground: false}},
        {buttonTitle: 'Move to Daily', options: {opensAppToForeground: false}},
      ],
    ]);
  });

  it('exchanges a new device token for an Expo token', async () => {
    const devicePushToken = {type: 'ios', data: 'device'} as const;

    const token = await new Promise(resolve => {
      nativePush.addTokenListener(resolve);
      library.addPushTokenListener.mock.lastCall?.[0](devicePushToken);
    });

    expect(token).toBe('ExponentPushToken[phone]');
    expect(library.getExpoPushTokenAsync).toHaveBeenCalledWith({
      devicePushToken,
    });
  });
});

describe('handlers', () => {
  it('receive the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValueOnce(
      createResponse(Notifications.DEFAULT_ACTION_IDENTIFIER),
    );

    expect(registerHandlers().onResponse).toHaveBeenCalledWith({
      action: 'open',
      data: MESSAGE_DATA,
    });
  });

  it('receive an action once when both the task and the listener report it', async () => {
    const {onResponse} = registerHandlers();

    await runBackgroundTask(
      createResponse('archive', {dataString: JSON.stringify(MESSAGE_DATA)}),
    );
    expect(onResponse).toHaveBeenCalledWith({
      action: 'archive',
      data: MESSAGE_DATA,
    });
    library.addNotificationResponseReceivedListener.mock.lastCall?.[0](
      createResponse('archive'),
    );

    expect(onResponse).toHaveBeenCalledTimes(1);
  });

  it('receive a silent push from the background task', async () => {
    const {onPush} = registerHandlers();
    const data = {kind: 'badge', clearedMessageIds: ['m1']};

    await runBackgroundTask({
      notification: null,
      data: {dataString: JSON.stringify(data)},
    });

    expect(onPush).toHaveBeenCalledWith(data);
  });

  it('receive a visible push in the foreground', () => {
    const {onPush} = registerHandlers();

    library.addNotificationReceivedListener.mock.lastCall?.[0](
      createNotification({data: MESSAGE_DATA}),
    );

    expect(onPush).toHaveBeenCalledWith(MESSAGE_DATA);
  });
});

it.each([
  ['Harbor Bank', true],
  [null, false],
])(
  'in the foreground, a push with the title %s shows a banner: %s',
  async (title, shouldShowBanner) => {
    registerHandlers();

    const behavior =
      await library.setNotificationHandler.mock.lastCall?.[0]?.handleNotification(
        createNotification({title}),
      );

    expect(behavior).toMatchObject({shouldShowBanner});
  },
);

it('lists only the notifications whose data it knows', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification({data: MESSAGE_DATA}),
    createNotification({data: {kind: 'future'}}),
  ]);

  expect(await nativePush.listNotifications()).toEqual([
    {id: 'n1', data: MESSAGE_DATA},
  ]);
});

it('sets the badge on iOS only', async () => {
  await nativePush.setBadgeCount(0);

  expect(library.setBadgeCountAsync.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[0]] : [],
  );
});
