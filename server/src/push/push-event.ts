import type {ScheduledIntray} from '../messages/intray.js';

export interface ReleaseAnnouncement {
  releaseId: string;
  intray: ScheduledIntray;
  unreadCount: number;
}

export interface ExpiryWarning {
  isTrial: boolean;
  /** ISO 8601. */
  endsAt: string;
}

/** A reason to push. It holds no mail text; the push is worded when it is sent. */
export type PushEvent =
  | {kind: 'message'; messageId: string}
  | {kind: 'badge'; clearedMessageIds: string[]}
  | {kind: 'reconnect'}
  | ({kind: 'release'} & ReleaseAnnouncement)
  | ({kind: 'expiryWarning'} & ExpiryWarning);
