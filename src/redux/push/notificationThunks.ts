import {type Message, generatedApi} from 'src/apis/generatedApi';
import {UNCACHED, runQuery} from 'src/apis/requests';
import {isListedIn, listIds} from 'src/helpers/messages';
import {getAnnouncedMessageIds} from 'src/helpers/pushData';
import {selectMessage} from 'src/redux/mail/selectors';
import type {AppThunk} from 'src/redux/store';
import type {PresentedNotification, PushService} from 'src/services/push';

const MAX_PAGE_SIZE = 100;

const isUnreadInNow = (message: Message) =>
  message.unread && isListedIn(message, 'now');

const listMailNotifications = async (push: PushService) =>
  (await push.listNotifications()).filter(
    ({data}) => getAnnouncedMessageIds(data).length > 0,
  );

/** A summary stays until all of its messages are cleared. */
const dismissCleared = async (
  push: PushService,
  notifications: PresentedNotification[],
  isCleared: (messageId: string) => boolean,
) => {
  const clearedNotifications = notifications.filter(({data}) =>
    getAnnouncedMessageIds(data).every(isCleared),
  );
  await Promise.all(
    clearedNotifications.map(({id}) => push.dismissNotification(id)),
  );
};

export const dismissMessageNotifications =
  (messageIds: string[]): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {services: {push}}) =>
    dismissCleared(push, await listMailNotifications(push), id =>
      messageIds.includes(id),
    );

/** A message that is not cached may be newer than the cache, so its notification stays. */
export const reconcileNotificationsWithCache =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {services: {push}}) =>
    dismissCleared(push, await listMailNotifications(push), id => {
      const message = selectMessage(getState(), id);
      return message !== undefined && !isUnreadInNow(message);
    });

/** Covers the silent pushes that the system did not deliver. */
export const reconcileNotificationsWithServer =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services: {push}}) => {
    // Listed first, so that the response is newer than every notification.
    const notifications = await listMailNotifications(push);
    if (notifications.length === 0) return;

    const query = generatedApi.endpoints.listMessages.initiate(
      {intray: 'now', limit: MAX_PAGE_SIZE},
      UNCACHED,
    );
    const page = await dispatch(runQuery(query)).catch(() => undefined);
    if (page) {
      const unreadIds = listIds(page.items.filter(isUnreadInNow));
      await dismissCleared(push, notifications, id => !unreadIds.includes(id));
    }
  };
