import {range} from 'es-toolkit';
import {DateTime} from 'luxon';

import type {Intray} from '../messages/intray.js';
import {
  type MessageUsage,
  type SenderUsage,
  getSecondsUntilOpened,
  groupBySender,
  wasUnreadOnArrival,
} from '../usage/message-usage.js';
import type {
  IntrayTotals,
  SenderInsight,
  WeekInsightsDto,
} from './insights.dto.js';

const DAY_COUNT = 7;
const MIN_SENDER_MESSAGE_COUNT = 2;
const MAX_SENDER_COUNT = 5;

export interface WeekInput {
  /** The messages that were sorted on arrival since `weekStart`, newest first. */
  messages: readonly MessageUsage[];
  weekStart: DateTime;
  /** The intray that the current rules would choose. */
  predictIntray: (message: MessageUsage) => Intray;
}

export function computeWeekStart(now: Date, timezone: string): DateTime {
  return DateTime.fromJSDate(now, {zone: timezone})
    .minus({days: DAY_COUNT - 1})
    .startOf('day');
}

/** Lists a sender only while a rule for that sender would change where their mail goes. */
export function summarizeWeek({
  messages,
  weekStart,
  predictIntray,
}: WeekInput): WeekInsightsDto {
  const totals = countByIntray(messages);
  const senders = groupBySender(messages);
  return {
    messageCount: messages.length,
    avoidedCount: totals.daily + totals.weekly,
    totals,
    days: range(DAY_COUNT).map(dayIndex =>
      summarizeDay(messages, weekStart.plus({days: dayIndex})),
    ),
    unopenedSenders: rankSenders(
      senders.filter(sender => sender.messages.every(isUnopened)),
      message =>
        isOptionalNotification(message) && predictIntray(message) === 'now',
    ),
    earlyOpenedSenders: rankSenders(
      senders,
      message =>
        message.events.opened?.whileHeld === true &&
        predictIntray(message) !== 'now',
    ),
  };
}

function summarizeDay(messages: readonly MessageUsage[], day: DateTime) {
  const start = day.startOf('day').toJSDate();
  const end = day.endOf('day').toJSDate();
  return {
    date: day.toFormat('yyyy-MM-dd'),
    totals: countByIntray(
      messages.filter(
        ({receivedAt}) => receivedAt >= start && receivedAt <= end,
      ),
    ),
  };
}

function countByIntray(messages: readonly MessageUsage[]): IntrayTotals {
  const countMessages = (intray: Intray) =>
    messages.filter(message => message.sortedIntray === intray).length;
  return {
    now: countMessages('now'),
    daily: countMessages('daily'),
    weekly: countMessages('weekly'),
  };
}

function isUnopened(message: MessageUsage): boolean {
  return (
    wasUnreadOnArrival(message) && getSecondsUntilOpened(message) === Infinity
  );
}

/** Sign-in codes and replies are excluded: their presets stay above a rule for the sender. */
function isOptionalNotification(message: MessageUsage): boolean {
  return (
    message.sortedIntray === 'now' &&
    !message.containsSignInCode &&
    !message.threadIRepliedTo
  );
}

function rankSenders(
  senders: SenderUsage[],
  isCounted: (message: MessageUsage) => boolean,
): SenderInsight[] {
  return senders
    .map(({name, address, messages}) => ({
      fromName: name,
      fromAddress: address,
      messageCount: messages.filter(isCounted).length,
    }))
    .filter(sender => sender.messageCount >= MIN_SENDER_MESSAGE_COUNT)
    .sort((first, second) => second.messageCount - first.messageCount)
    .slice(0, MAX_SENDER_COUNT);
}
