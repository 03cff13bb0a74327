import {partition} from 'es-toolkit';

import {HOUR_MS, MINUTE_MS} from '../common/durations.js';
import type {Message} from '../messages/message.entity.js';
import {buildMessagePush, buildSummaryPush, mutePush} from './push-content.js';
import {type JoinedEntry, type PlannedPush, getUnsentIds} from './push-plan.js';

export const BUNDLING_WINDOW_MS = 2 * MINUTE_MS;
const MAX_INDIVIDUAL_PUSH_COUNT = 5;
const LATE_THRESHOLD_MS = HOUR_MS;

type MessageEntry = JoinedEntry & {message: Message};

function hasMessage(entry: JoinedEntry): entry is MessageEntry {
  return Boolean(entry.message);
}

function isUnreadInNow({intray, unread, archived, trashed}: Message): boolean {
  return intray === 'now' && unread && !archived && !trashed;
}

export function isLate(message: Message, now: Date): boolean {
  return now.getTime() - message.receivedAt.getTime() > LATE_THRESHOLD_MS;
}

/** One summary of the mail that was found late or arrived in quiet hours. */
function planBacklogSummary(
  entries: MessageEntry[],
  isContentHidden: boolean,
): PlannedPush[] {
  const messages = entries
    .filter(entry => !entry.sentAt)
    .map(entry => entry.message);
  const [oldestMessage] = messages;
  if (!oldestMessage) {
    return [];
  }
  const content = buildSummaryPush(
    `backlog-${oldestMessage.id}`,
    messages,
    isContentHidden,
  );
  return [{entryIds: getUnsentIds(entries), content}];
}

/** One summary of the whole bundling window. Only its first version makes a sound. */
function planBundleSummary(
  windowEntries: MessageEntry[],
  isContentHidden: boolean,
): PlannedPush[] {
  const bundledEntries = windowEntries.slice(MAX_INDIVIDUAL_PUSH_COUNT);
  const entryIds = getUnsentIds(bundledEntries);
  if (entryIds.length === 0) {
    return [];
  }
  const messages = windowEntries
    .map(entry => entry.message)
    .filter(isUnreadInNow);
  const content = buildSummaryPush('bundle', messages, isContentHidden);
  const isReplacement = bundledEntries.some(entry => entry.sentAt);
  return [{entryIds, content: isReplacement ? mutePush(content) : content}];
}

export function planMessagePushes(
  entries: JoinedEntry[],
  isContentHidden: boolean,
  now: Date,
): PlannedPush[] {
  const messageEntries = entries
    .filter(hasMessage)
    .filter(entry => entry.sentAt || isUnreadInNow(entry.message));
  const [backlogEntries, recentEntries] = partition(
    messageEntries,
    entry => entry.deferred || isLate(entry.message, now),
  );
  const [codeEntries, windowEntries] = partition(
    recentEntries,
    entry => entry.message.containsSignInCode,
  );
  const individualPushes = [
    ...codeEntries,
    ...windowEntries.slice(0, MAX_INDIVIDUAL_PUSH_COUNT),
  ]
    .filter(entry => !entry.sentAt)
    .map(entry => ({
      entryIds: [entry.id],
      content: buildMessagePush(entry.message, isContentHidden),
    }));
  return [
    ...planBacklogSummary(backlogEntries, isContentHidden),
    ...individualPushes,
    ...planBundleSummary(windowEntries, isContentHidden),
  ];
}
