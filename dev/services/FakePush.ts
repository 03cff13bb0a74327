import type {PushData} from 'src/helpers/pushData';
import type {
  PresentedNotification,
  PushAction,
  PushHandlers,
  PushPermission,
  PushResponse,
  PushService,
} from 'src/services/push';

export const FAKE_PUSH_TOKEN = 'ExponentPushToken[fake-device]';

/** A phone's notification system. Its fields, and the methods outside PushService, control it. */
export class FakePush implements PushService {
  permission: PushPermission = 'granted';
  /** The user's answer to the system prompt. */
  promptAnswer: PushPermission = 'granted';
  token = FAKE_PUSH_TOKEN;
  badgeCount = 0;
  notifications: PresentedNotification[] = [];
  hasOpenedSystemSettings = false;
  /** Delivered when the app next starts. */
  launchResponse?: PushResponse;

  private handlers?: PushHandlers;
  private presentedCount = 0;
  private readonly tokenListeners = new Set<(token: string) => void>();

  registerHandlers(handlers: PushHandlers) {
    this.handlers = handlers;
    if (this.launchResponse) void handlers.onResponse(this.launchResponse);
    this.launchResponse = undefined;
  }

  getPermission() {
    return Promise.resolve(this.permission);
  }

  requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.getPermission();
  }

  openSystemSettings() {
    this.hasOpenedSystemSettings = true;
    return Promise.resolve();
  }

  getToken() {
    return Promise.resolve(this.token);
  }

  addTokenListener(listener: (token: string) => void) {
    this.tokenListeners.add(listener);
    return () => void this.tokenListeners.delete(listener);
  }

  setBadgeCount(count: number) {
    this.badgeCount = count;
    return Promise.resolve();
  }

  listNotifications() {
    return Promise.resolve(this.notifications);
  }

  dismissNotification(id: string) {
    this.notifications = this.notifications.filter(
      notification => notification.id !== id,
    );
    return Promise.resolve();
  }

  rotateToken(token: string) {
    this.token = token;
    this.tokenListeners.forEach(listener => listener(token));
  }

  /** Shows a notification without telling the app, as the system does in the background. */
  presentNotification(data: PushData): PresentedNotification {
    this.presentedCount += 1;
    const notification = {id: `notification-${this.presentedCount}`, data};
    this.notifications = [...this.notifications, notification];
    return notification;
  }

  async deliverPush(data: PushData) {
    await this.handlers?.onPush(data);
  }

  async sendResponse(notification: PresentedNotification, action: PushAction) {
    if (action === 'open') await this.dismissNotification(notification.id);
    await this.handlers?.onResponse({action, data: notification.data});
  }
}
