import {v4 as createUuid} from 'uuid';

import {parsePushData} from 'src/helpers/pushData';
import type {PushHandlers} from 'src/services/push';

import {FakePush} from './FakePush';
import {hideWebNotification, showWebNotification} from './webNotification';

const TOKEN_KEY = 'stillpost.push.token';
const PERMISSION_KEY = 'stillpost.push.permission';
const POLL_INTERVAL_MS = 1000;

type ExpoMessage = {
  title?: string;
  body?: string;
  categoryId?: string;
  data?: unknown;
};

/** Presents in the browser the pushes that the Expo fake receives. */
export class WebPush extends FakePush {
  private seenPushCount?: number;

  constructor(private readonly fakesUrl: string) {
    super();
    this.token =
      localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${createUuid()}]`;
    localStorage.setItem(TOKEN_KEY, this.token);
    const permission = localStorage.getItem(PERMISSION_KEY);
    this.permission =
      permission === 'granted' || permission === 'denied'
        ? permission
        : 'undetermined';
  }

  override registerHandlers(handlers: PushHandlers) {
    super.registerHandlers(handlers);
    void this.pollPushes();
  }

  override async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, await super.requestPermission());
    return this.permission;
  }

  override dismissNotification(id: string) {
    hideWebNotification(id);
    return super.dismissNotification(id);
  }

  private async pollPushes() {
    const messages = await fetch(
      `${this.fakesUrl}/control/pushes?to=${encodeURIComponent(this.token)}`,
    )
      .then(response =>
        response.ok ? (response.json() as Promise<ExpoMessage[]>) : undefined,
      )
      .catch(() => undefined);
    if (messages) {
      // Pushes from before the page loaded are not shown again.
      messages
        .slice(this.seenPushCount ?? messages.length)
        .forEach(message => this.receiveMessage(message));
      this.seenPushCount = messages.length;
    }
    setTimeout(() => void this.pollPushes(), POLL_INTERVAL_MS);
  }

  private receiveMessage({
    title,
    body = '',
    categoryId,
    data: rawData,
  }: ExpoMessage) {
    const data = parsePushData(rawData);
    if (!data) return;
    void this.deliverPush(data);
    if (!title) return;

    const notification = this.presentNotification(data);
    showWebNotification({
      id: notification.id,
      title,
      body,
      hasActions: Boolean(categoryId),
      onAction: action => void this.sendResponse(notification, action),
    });
  }
}
