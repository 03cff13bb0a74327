import type {PushData} from 'src/helpers/pushData';

/** `denied` means that only the system settings can grant the permission. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushAction = 'open' | 'archive' | 'moveToDaily';

export type PresentedNotification = {id: string; data: PushData};

export type PushResponse = {action: PushAction; data: PushData};

/** A background task stays alive until its handler resolves. */
export type PushHandlers = {
  onPush: (data: PushData) => Promise<void>;
  onResponse: (response: PushResponse) => Promise<void>;
};

export type PushService = {
  /**
   * Call once while the bundle loads, because the system can start the app
   * without a screen. Also delivers the response that launched the app.
   */
  registerHandlers: (handlers: PushHandlers) => void;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Rejects without a network. */
  getToken: () => Promise<string>;
  /** Returns a function that removes the listener. */
  addTokenListener: (listener: (token: string) => void) => () => void;
  setBadgeCount: (count: number) => Promise<void>;
  listNotifications: () => Promise<PresentedNotification[]>;
  dismissNotification: (id: string) => Promise<void>;
};
