import {median} from 'es-toolkit';

import {type Intray, intraySchema} from '../messages/intray.js';
import {
  type MessageUsage,
  getSecondsUntilOpened,
  wasUnreadOnArrival,
} from '../usage/message-usage.js';

const MIN_CORRECTION_COUNT = 3;
const OPEN_TIME_SAMPLE_SIZE = 7;
const MIN_OPEN_TIME_SAMPLE_SIZE = 3;
const MAX_MEDIAN_OPEN_SECONDS = 15 * 60;
const MIN_ARCHIVE_SAMPLE_SIZE = 5;
const MIN_ARCHIVED_UNREAD_RATIO = 0.8;

export interface Evidence {
  kind: 'moved' | 'openedQuickly' | 'archivedUnread';
  targetIntray: Intray;
  /** The messages that support the suggestion. */
  messages: MessageUsage[];
  /** The number of messages that were considered. */
  sampleSize: number;
}

/** Returns the strongest pattern in one sender's `messages`, which are ordered newest first. */
export function findEvidence(
  messages: readonly MessageUsage[],
): Evidence | undefined {
  const observedMessages = messages.filter(message => !message.imported);
  return (
    findCorrections(messages) ??
    findQuickOpens(observedMessages) ??
    (messages.some(isCorrespondence)
      ? undefined
      : findUnreadArchives(observedMessages))
  );
}

/** True when the user has replied to `message` or written to its sender. */
export function isCorrespondence(message: MessageUsage): boolean {
  return (
    message.events.replied !== undefined ||
    message.threadIRepliedTo ||
    message.senderIsPriorRecipient
  );
}

/** Only the destination of the newest moved message counts, so that an outdated preference is not suggested. */
function findCorrections(
  messages: readonly MessageUsage[],
): Evidence | undefined {
  const newestMove = messages.find(message => message.events.moved)?.events
    .moved;
  const targetIntray = intraySchema.safeParse(newestMove?.toIntray).data;
  if (!targetIntray) {
    return undefined;
  }
  const movedMessages = messages.filter(
    message => message.events.moved?.toIntray === targetIntray,
  );
  if (movedMessages.length < MIN_CORRECTION_COUNT) {
    return undefined;
  }
  return {
    kind: 'moved',
    targetIntray,
    messages: movedMessages,
    sampleSize: messages.length,
  };
}

function findQuickOpens(
  messages: readonly MessageUsage[],
): Evidence | undefined {
  const sample = messages
    .filter(wasUnreadOnArrival)
    .slice(0, OPEN_TIME_SAMPLE_SIZE);
  if (
    sample.length < MIN_OPEN_TIME_SAMPLE_SIZE ||
    median(sample.map(getSecondsUntilOpened)) > MAX_MEDIAN_OPEN_SECONDS
  ) {
    return undefined;
  }
  return {
    kind: 'openedQuickly',
    targetIntray: 'now',
    messages: sample.filter(
      message => getSecondsUntilOpened(message) <= MAX_MEDIAN_OPEN_SECONDS,
    ),
    sampleSize: sample.length,
  };
}

function findUnreadArchives(
  messages: readonly MessageUsage[],
): Evidence | undefined {
  const archivedMessages = messages.filter(
    message => message.events.archivedUnread,
  );
  if (
    messages.length < MIN_ARCHIVE_SAMPLE_SIZE ||
    archivedMessages.length / messages.length < MIN_ARCHIVED_UNREAD_RATIO
  ) {
    return undefined;
  }
  return {
    kind: 'archivedUnread',
    targetIntray: 'weekly',
    messages: archivedMessages,
    sampleSize: messages.length,
  };
}
