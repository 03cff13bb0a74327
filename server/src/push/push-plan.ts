import type {Message} from '../messages/message.entity.js';
import type {PushContent} from './push-content.js';
import type {PushEntry} from './push-entry.entity.js';
import type {QuietHours} from './quiet-hours.js';

/** The state of an account at the time of sending. */
export interface Recipient extends QuietHours {
  timezone: string;
  pushEnabled: boolean;
  pushToken: string | null;
  hidePushContent: boolean;
  reconnectRequired: boolean;
  /** Unread mail in Now, which is the app icon's badge. */
  unreadCount: number;
}

/** `message` is the current row of a message event's message, if it still exists. */
export interface JoinedEntry extends Pick<
  PushEntry,
  'id' | 'event' | 'deferred' | 'sentAt'
> {
  message?: Message | null;
}

export interface PlannedPush {
  /** The unsent entries that this push completes. */
  entryIds: string[];
  content: PushContent;
}

/** Assigns each unsent entry to a push, to `deferredIds` or to `obsoleteIds`. */
export interface PushPlan {
  pushes: PlannedPush[];
  deferredIds: string[];
  obsoleteIds: string[];
}

export function getUnsentIds(entries: JoinedEntry[]): string[] {
  return entries.filter(entry => !entry.sentAt).map(entry => entry.id);
}
