import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import {parsePushData} from 'src/helpers/pushData';

import type {PresentedNotification, PushAction, PushHandlers} from '../push';

const BACKGROUND_TASK_NAME = 'handle-push';

export const MESSAGE_ACTIONS: {identifier: PushAction; buttonTitle: string}[] =
  [
    {identifier: 'archive', buttonTitle: 'Archive'},
    {identifier: 'moveToDaily', buttonTitle: 'Move to Daily'},
  ];

/** The background task receives `data` as unparsed JSON in `dataString`. */
const readPushData = (content: {data?: unknown; dataString?: string}) =>
  parsePushData(content.data ?? JSON.parse(content.dataString ?? 'null'));

export const mapNotification = ({
  request,
}: Notifications.Notification): PresentedNotification | undefined => {
  const data = readPushData(request.content);
  return data && {id: request.identifier, data};
};

/** One response can reach the listener, the background task and the last response. */
const createResponseHandler = (onResponse: PushHandlers['onResponse']) => {
  const handlingByKey = new Map<string, Promise<void>>();

  return async (response: Notifications.NotificationResponse) => {
    Notifications.clearLastNotificationResponse();
    const notification = mapNotification(response.notification);
    if (!notification) return;

    const action =
      MESSAGE_ACTIONS.find(
        ({identifier}) => identifier === response.actionIdentifier,
      )?.identifier ?? 'open';
    const key = [notification.id, response.notification.date, action].join();
    const handling =
      handlingByKey.get(key) ?? onResponse({action, data: notification.data});
    handlingByKey.set(key, handling);
    await handling;
  };
};

const getForegroundBehavior = ({
  request,
}: Notifications.Notification): Notifications.NotificationBehavior => {
  const isVisible = Boolean(request.content.title);
  return {
    shouldShowBanner: isVisible,
    shouldShowList: isVisible,
    shouldPlaySound: isVisible,
    shouldSetBadge: false,
  };
};

export const registerHandlers = ({onPush, onResponse}: PushHandlers) => {
  const handleResponse = createResponseHandler(onResponse);

  Notifications.setNotificationHandler({
    handleNotification: notification =>
      Promise.resolve(getForegroundBehavior(notification)),
  });

  // The task handles silent pushes in every app state, and the listener the visible ones.
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(
    BACKGROUND_TASK_NAME,
    async ({data: payload}) => {
      if ('actionIdentifier' in payload) {
        await handleResponse(payload);
        return;
      }
      const data = readPushData(payload.data);
      if (data?.kind === 'badge') await onPush(data);
    },
  );
  void Notifications.registerTaskAsync(BACKGROUND_TASK_NAME);

  Notifications.addNotificationReceivedListener(({request}) => {
    const data = readPushData(request.content);
    if (data && data.kind !== 'badge') void onPush(data);
  });

  Notifications.addNotificationResponseReceivedListener(
    response => void handleResponse(response),
  );
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void handleResponse(launchResponse);
};
