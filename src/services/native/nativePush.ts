import {openSettings} from 'expo-linking';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import type {PushPermission, PushService} from '../push';
import {
  MESSAGE_ACTIONS,
  mapNotification,
  registerHandlers,
} from './nativePushHandlers';

// The server names these ids in its pushes.
const MESSAGE_CATEGORY_ID = 'message';
const ANDROID_CHANNELS: Record<string, Notifications.NotificationChannelInput> =
  {
    now: {name: 'Now', importance: Notifications.AndroidImportance.HIGH},
    'summary-updates': {
      name: 'Updates to a Now summary',
      importance: Notifications.AndroidImportance.LOW,
    },
    releases: {
      name: 'Daily and Weekly',
      importance: Notifications.AndroidImportance.DEFAULT,
      showBadge: false,
    },
    account: {
      name: 'Account',
      importance: Notifications.AndroidImportance.DEFAULT,
      showBadge: false,
    },
  };

/** Android shows neither the permission prompt nor a push until its channel exists. */
const registerChannels = async () => {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(ANDROID_CHANNELS).map(([id, channel]) =>
      Notifications.setNotificationChannelAsync(id, channel),
    ),
  );
};

const registerMessageCategory = () =>
  Notifications.setNotificationCategoryAsync(
    MESSAGE_CATEGORY_ID,
    MESSAGE_ACTIONS.map(action => ({
      ...action,
      options: {opensAppToForeground: false, isAuthenticationRequired: true},
    })),
  );

const mapPermission = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

export const nativePush: PushService = {
  registerHandlers,

  getPermission: async () =>
    mapPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => {
    await registerChannels();
    return mapPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: openSettings,

  getToken: async () => {
    await Promise.all([registerChannels(), registerMessageCategory()]);
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  addTokenListener: listener => {
    // Without `devicePushToken`, the library would request one and call this listener again.
    const subscription = Notifications.addPushTokenListener(devicePushToken => {
      Notifications.getExpoPushTokenAsync({devicePushToken}).then(
        ({data}) => listener(data),
        console.warn,
      );
    });
    return () => subscription.remove();
  },

  setBadgeCount: async count => {
    // Android derives its badge from the notifications, and dismisses all of them for a count of 0.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },

  listNotifications: async () => {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.flatMap(
      notification => mapNotification(notification) ?? [],
    );
  },

  dismissNotification: id => Notifications.dismissNotificationAsync(id),
};
