import type {Intray} from '../../../src/messages/intray.js';
import type {ReleaseSchedule} from '../../../src/triage/compute-next-release.js';

/** Epoch milliseconds on the shared clock. An app request takes effect somewhere in its interval. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export interface MessageAction extends Interval {
  kind:
    'archive' | 'restore' | 'move' | 'trash' | 'untrash' | 'read' | 'delete';
  source: 'app' | 'gmail';
  /** The target of a move. */
  intray?: Intray;
  /** The mailbox's history id after the action. */
  historyId: number;
}

export interface MessageRecord {
  id: string;
  /** Where the account's rules sort the sender. */
  intray: Intray;
  receivedMs: number;
  /** False when a Gmail filter archived the message. */
  arrivedInInbox: boolean;
  /** Oldest first. They never overlap. */
  actions: MessageAction[];
}

/** The harness's own record of what one user received and did. */
export class UserRecord {
  readonly messages: MessageRecord[] = [];
  /** The first one is Setup. */
  readonly scheduleChanges: (Interval & {schedule: ReleaseSchedule})[] = [];
  /** When sorting may be paused or off. */
  readonly suspensions: Interval[] = [];
  /** Requests that release held mail without a push. */
  readonly manualReleases: Interval[] = [];
  readonly sends: {subject: string; isConfirmed: boolean}[] = [];
  isDeleted = false;
}

/** The last action that asked for the message to be archived or not, as of `timeMs`. */
export function findInboxIntent(
  {actions}: MessageRecord,
  timeMs = Infinity,
): MessageAction | undefined {
  return actions.findLast(({kind, startMs, endMs}) =>
    kind === 'archive'
      ? endMs <= timeMs
      : (kind === 'restore' || kind === 'move') && startMs <= timeMs,
  );
}

export function isArchived(message: MessageRecord): boolean {
  const intent = findInboxIntent(message);
  return intent ? intent.kind === 'archive' : !message.arrivedInInbox;
}

export function findOverlap(
  intervals: Interval[],
  startMs: number,
  endMs: number,
): Interval | undefined {
  return intervals.find(
    interval => interval.startMs <= endMs && interval.endMs >= startMs,
  );
}
